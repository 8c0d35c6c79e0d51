import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseEuros } from './money.js';

test('an amount is read with either decimal mark, and an ambiguous one is not read', () => {
  assert.deepEqual(['45', ' 45,5 €', '€19.99', '1.250', '1,250.00', '-3', ''].map(parseEuros), [
    4500,
    4550,
    1999,
    null,
    null,
    null,
    null,
  ]);
});
