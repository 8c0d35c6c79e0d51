import assert from 'node:assert/strict';
import { test } from 'node:test';
import { roundsOf } from './rounds.js';

/** Three matches a round, each on a day of March. A negative day has been played. */
const calendar = rounds =>
  Object.entries(rounds).flatMap(([round, days]) =>
    days.map(day => ({
      round,
      scheduledAt: new Date(Date.UTC(2027, 2, Math.abs(day))).toISOString(),
      ending: day < 0 ? 'played' : null,
    })),
  );

const spell = rounds =>
  roundsOf(calendar(rounds))
    .map(({ round, current }) => (current ? `[${round}]` : round))
    .join(' ');

test('the current round is the first, and then the one being played', () => {
  assert.equal(spell({ 9: [1, 1, 1], 10: [8, 8, 8] }), '[9] 10');
  assert.equal(spell({ 9: [-1, -1, -1], 10: [-6, 8, 8] }), '9 [10]');
});

test('a match played early or late moves neither its round nor the current one', () => {
  assert.equal(spell({ 1: [-1, -1, -1], 2: [-8, -8, -8], 3: [29, 29, -9] }), '1 [2] 3');
  assert.equal(
    spell({ Opening: [-1, -1, -9], Middle: [-8, -8, -8], Closing: [15, 15, 15] }),
    'Opening [Middle] Closing',
  );
});
