import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { presetFormat } from '../match/formats.js';
import { countedResult } from '../match/results.js';
import { holds, setsOf } from '../testing/arbitraries.js';
import { buildTable } from './table.js';

const entrants = names => [...names].map(name => ({ id: name, name }));
const result = (home, away, score) => ({
  home: [home],
  away: [away],
  ...countedResult({ ending: 'played', sets: setsOf(score) }, presetFormat('Frontenis')),
});
const column = (rows, key) => rows.map(row => row[key]);

test('rows still level share a place and are listed by name, whatever its accents', () => {
  const rows = buildTable(entrants('ZÁBD'), [
    ...['ZÁ', 'ÁB', 'BZ', 'ZD', 'ÁD', 'BD'].map(([home, away]) => result(home, away, '15-5 15-5')),
  ]);
  assert.deepEqual(column(rows, 'name'), ['Á', 'B', 'Z', 'D']);
  assert.deepEqual(column(rows, 'place'), [1, 1, 1, 4]);
  assert.deepEqual(column(rows, 'tiebreak'), ['level', 'level', 'level', null]);
});

test('set difference comes before points difference', () => {
  const rows = buildTable(entrants('ABCD'), [
    result('A', 'C', '15-14 15-14'),
    result('B', 'D', '15-0 14-15 10-0'),
  ]);
  assert.deepEqual(column(rows, 'name'), ['A', 'B', 'D', 'C']);
  assert.equal(rows[0].tiebreak, 'sets');
});

test('points difference parts teams, and not points scored', () => {
  const rows = buildTable(entrants('ABCD'), [
    result('A', 'C', '15-14 14-15 10-9'),
    result('B', 'D', '15-0 5-15 10-0'),
  ]);
  assert.deepEqual(column(rows, 'name'), ['B', 'A', 'C', 'D']);
  assert.deepEqual(column(rows, 'pointsFor').slice(0, 2), [30, 39]);
});

test('the books balance, and the order of the results does not move a place', () => {
  const anyResult = fc
    .tuple(
      fc.shuffledSubarray([...'ABCDE'], { minLength: 2, maxLength: 2 }),
      fc.nat(14),
      fc.boolean(),
    )
    .map(([[home, away], points, long]) =>
      result(home, away, long ? `15-${points} 3-15 10-4` : `15-${points} 15-9`),
    );
  holds(fc.array(anyResult, { maxLength: 30, size: 'max' }), results => {
    const rows = buildTable(entrants('ABCDE'), results);
    const sum = key => rows.reduce((total, row) => total + row[key], 0);
    assert.deepEqual(['points', 'won', 'setsWon', 'pointsFor'].map(sum), [
      2 * results.length,
      ...['lost', 'setsLost', 'pointsAgainst'].map(sum),
    ]);
    assert.ok(rows.every(row => row.form.length === Math.min(5, row.played)));
    const reversed = buildTable(entrants('EDCBA'), results.toReversed());
    for (const key of ['id', 'place']) assert.deepEqual(column(reversed, key), column(rows, key));
  });
});
