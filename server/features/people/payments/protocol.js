// What the server and the federation's payment page say to each other: see docs/payments.md.
import { createHmac, timingSafeEqual } from 'node:crypto';

const SIGNED_FIELDS = {
  order: ['reference', 'amountCents', 'currency', 'confirmUrl', 'returnUrl', 'concept'],
  confirmation: ['reference', 'amountCents', 'currency', 'result'],
};

/** The message with its `signature`. `kind` is 'order' or 'confirmation', and is signed too. */
export function signMessage(secret, kind, message) {
  const lines = [kind, ...SIGNED_FIELDS[kind].map(field => message[field])];
  return {
    ...message,
    signature: createHmac('sha256', secret).update(lines.join('\n')).digest('hex'),
  };
}

export function isSigned(secret, kind, message) {
  const [given, right] = [message, signMessage(secret, kind, message)].map(({ signature }) =>
    Buffer.from(signature.toLowerCase()),
  );
  return given.length === right.length && timingSafeEqual(given, right);
}
