import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tieLine } from './tieText.js';

const pair = ([home, away]) => ({ home, away });
const lineOf = (wins, more) =>
  tieLine({
    home: { teamId: 'a', name: 'Aia' },
    away: { teamId: 'b', name: 'Bera' },
    totals: { wins: pair(wins), sets: pair([2, 3]), points: pair([32, 42]) },
    ...more,
  });

test('a tie under way names its leader, whose figure comes first', () => {
  assert.deepEqual(
    [lineOf([0, 0]), lineOf([2, 1]), lineOf([0, 1]), lineOf([1, 1]), tieLine({ winnerId: 'a' })],
    ['', 'Aia lead 2-1', 'Bera lead 1-0', 'Level at 1-1', ''],
  );
});

test('a finished tie says what decided it', () => {
  const by = (decidedBy, wins = [1, 1]) => lineOf(wins, { decidedBy, winnerId: 'b' });
  assert.equal(by('wins', [2, 4]), 'Bera won 4-2');
  assert.equal(by('sets'), 'Bera won on sets, 3-2');
  assert.equal(by('points'), 'Bera won on points, 42-32');
  assert.equal(by('ruling'), "Bera won by the federation's ruling");
  assert.equal(by('withdrawal', [3, 1]), 'Bera won by withdrawal');
  assert.equal(lineOf([0, 0], { decidedBy: 'wins', winnerId: null }), 'Lost by both sides');
  assert.equal(lineOf([1, 1], { level: true }), 'Level at 1-1, awaiting the federation');
});
