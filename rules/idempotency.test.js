import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idempotencyKeys } from './idempotency.js';

test('a retry keeps its key, but doing the same again after undoing it gets a new one', async () => {
  let count = 0;
  const withKey = idempotencyKeys(() => ++count);
  const sent = [];
  for (const [url, error] of [
    ['/validate', 'lost'],
    ['/validate', 'lost'],
    ['/reject'],
    ['/validate'],
  ])
    await withKey({ method: 'POST', url }, async headers => {
      sent.push(headers['Idempotency-Key']);
      return { error };
    });
  assert.deepEqual(sent, [1, 1, 2, 3]);
});
