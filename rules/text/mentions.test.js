import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mentionFinder } from './mentions.js';

test("a name is found as a whole word, in any spelling, and not in the club's own name", () => {
  const mentionsIn = mentionFinder(['Martín de la Leza-Ortiz', 'M. Marcel·lí']);
  const counts = {
    'MARTIN and ortiz': 2,
    'Martínez, Lezama, de la M.': 0,
    "d'Ortiz/Leza": 2,
    Marcel·lí: 1,
    'San Martín B': 0,
    'San Martín: Martín / Gil': 1,
  };
  for (const [text, count] of Object.entries(counts))
    assert.equal(mentionsIn(text, 'San Martin').length, count, text);
});
