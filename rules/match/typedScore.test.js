import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scoreLine } from './matches.js';
import { readTypedScore } from './typedScore.js';

const READINGS = {
  '22-10': [
    '22–10',
    '22—10',
    '22−10',
    '22:10',
    '22 10',
    '22/10',
    '22,10',
    ' 22 - 10 ',
    '２２-１０',
  ],
  '15-9, 11-15': [
    '15-9 11-15',
    '15-9,11-15,',
    '15 - 9 ; 11 - 15',
    '15/9 11/15',
    '15-9/11-15',
    '15 9 / 11 15',
    '15 9 11 15',
    '15:09\t11:15',
    '(15-9) (11-15).',
  ],
};

test('the usual spellings of a score give the same sets', () => {
  for (const [score, spellings] of Object.entries(READINGS))
    for (const typed of [score, ...spellings])
      assert.equal(scoreLine(readTypedScore(typed)), score, typed);
});

test('what cannot be read is not guessed at, and the cause is named', () => {
  for (const typed of ['', '-', '2210', '22-', '15-9, 11', '15, 9-11, 15', '15-9-11, 15'])
    assert.match(readTypedScore(typed).fault, /two figures/, typed);
  assert.match(readTypedScore('22-1O').fault, /“O” is not part/);
  assert.match(readTypedScore('7-3 ret.').fault, /“ret” is not part/);
});
