import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES, inLanguage } from '../language.js';

import '../languages/all.js';
import { parseEuros, showEuros } from './money.js';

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

test('an amount is read back as any language shows it, with any space before the sign', () => {
  const shown = Object.keys(LANGUAGES).map(code => inLanguage(code, () => showEuros(124550)));
  for (const text of [...shown, '1245,50\u00a0€', '1245,50\u202f€'])
    assert.equal(parseEuros(text), 124550, text);
});
