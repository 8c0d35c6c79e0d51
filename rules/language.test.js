import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stageTitle } from './competition/stageText.js';
import { bestLanguage, inLanguage, ordinal, spellDate, tn } from './language.js';
import { matchTitle } from './match/matches.js';
import { showEuros } from './people/money.js';
import { labelled, withSemicolons } from './text/punctuation.js';

import './languages/all.js';

const inEach = write => ['en', 'es', 'eu', 'fr', 'ca'].map(language => inLanguage(language, write));

test('ordinals, money and dates follow the language', () => {
  assert.deepEqual(
    inEach(() => [1, 2, 3, 4, 5, 21].map(ordinal).join(' ')),
    [
      '1st 2nd 3rd 4th 5th 21st',
      '1.º 2.º 3.º 4.º 5.º 21.º',
      '1. 2. 3. 4. 5. 21.',
      '1er 2e 3e 4e 5e 21e',
      '1r 2n 3r 4t 5é 21é',
    ],
  );
  assert.deepEqual(
    inEach(() => showEuros(4550)),
    ['€45.50', ...Array(4).fill('45,50\u00a0€')],
  );
  assert.equal(
    inLanguage('es', () => spellDate(new Date(2027, 3, 3), 'd MMMM yyyy')),
    '3 de abril de 2027',
  );
  assert.deepEqual(
    inEach(() => spellDate(new Date(2027, 2, 10), 'EEE')),
    ['Wed', 'mié', 'az.', 'mer.', 'dc.'],
  );
});

test('French spaces its punctuation, and has an ordinal for the first of a month alone', () => {
  assert.deepEqual(
    inEach(() => labelled('{{a}}', withSemicolons(['b, c', '$&']))),
    [...Array(3).fill('{{a}}: b, c; $&'), '{{a}}\u00a0: b, c\u00a0; $&', '{{a}}: b, c; $&'],
  );
  const inFrench = pattern =>
    [1, 2, 21].map(day => inLanguage('fr', () => spellDate(new Date(2027, 9, day), pattern)));
  assert.deepEqual(inFrench('d MMMM'), ['1er octobre', '2 octobre', '21 octobre']);
  assert.deepEqual(inFrench('EEE d MMM'), ['ven. 1er oct.', 'sam. 2 oct.', 'jeu. 21 oct.']);
});

test('a count takes the singular as its language does', () => {
  const sets = count =>
    tn(count, 'One side must win {{count}} set.', 'One side must win {{count}} sets.');
  assert.deepEqual(
    [0, 1, 2].map(count => inLanguage('fr', () => /manches/.test(sets(count)))),
    [false, false, true],
  );
  assert.deepEqual(
    [0, 1, 2].map(count => /sets/.test(sets(count))),
    [true, false, true],
  );
});

test('what people typed stays as typed', () => {
  const homeName = '{{away}} $t(Final) $& <b>';
  assert.equal(matchTitle({ homeName, awayName: 'B' }), `${homeName} v B`);
  assert.deepEqual(
    inLanguage('es', () =>
      ['Finals', ':finals', 'constructor'].map(stageKey => stageTitle({ stageKey }) === stageKey),
    ),
    [true, false, true],
  );
});

test("the language is the first of the reader's that the product speaks", () => {
  assert.deepEqual([['gl', 'ca-ES-valencia', 'es'], ['EU_es'], ['de'], []].map(bestLanguage), [
    'ca',
    'eu',
    'en',
    'en',
  ]);
});
