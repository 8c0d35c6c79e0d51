/**
 * Gives `withKey(request, send)` for a client. It calls `send(headers)`, which gives `{data}` or
 * `{error}`. A POST keeps one Idempotency-Key until one succeeds, so sending the same thing again
 * after a lost reply does nothing twice, even from a form that was closed and filled in anew.
 */
export function idempotencyKeys(newKey) {
  const unsettled = new Map();
  return async ({ method, url, params, data }, send) => {
    if (method !== 'POST') return send({});
    const content = JSON.stringify([url, params, data]);
    const key = unsettled.get(content) ?? newKey();
    unsettled.set(content, key);
    const reply = await send({ 'Idempotency-Key': key });
    // After any success the screens are read again, so whatever is sent next is meant as new.
    if (reply.error) unsettled.set(content, key);
    else unsettled.clear();
    return reply;
  };
}
