import { dayIn } from '../services/calendar.js';
import { transact } from '../transact.js';
import { onceForKey } from './idempotency.js';
import * as s from './schema.js';
import { assertNotStale } from './staleCheck.js';

/** What a handler is given. `now` is an ISO time, and `today` the federation's calendar day. */
function callOf(request, reply, { clock, ...services }) {
  const { user, params, query, body } = request;
  const now = clock().toISOString();
  return {
    ...services,
    request,
    reply,
    user,
    params,
    query,
    body,
    now,
    get today() {
      return dayIn(services.settings.timeZone, now);
    },
  };
}

export const reading =
  ({ handler }, services) =>
  async (request, reply) =>
    handler(callOf(request, reply, services));

/** What the sender saw is for the stale check alone, so no handler can store it by mistake. */
function withoutWas(call) {
  const body = { ...call.body };
  delete body.was;
  return { ...call, body };
}

/** Runs a route's handler in one transaction, with what the route declares: see router.js. */
export const writing =
  (
    { prepare, staleCheck, handler, previews, audited, secret, publishes = [], reply: shape },
    services,
  ) =>
  async (request, reply) => {
    const outside = callOf(request, reply, services);
    const prepared = await prepare?.(outside);
    if (previews?.(outside)) return handler(outside, prepared);
    async function work(call) {
      if (staleCheck) await assertNotStale(staleCheck, call);
      if (audited) await call.emit('staffActing');
      const answer = await handler(staleCheck ? withoutWas(call) : call, prepared);
      call.publish(...publishes);
      if (audited)
        await call.emit('staffActed', audited === true ? answer : audited(answer, call.body));
      return shape === s.done ? { ok: true } : answer;
    }
    return transact(callOf(request, reply, services), call =>
      secret ? work(call) : onceForKey(call, () => work(call)),
    );
  };
