import assert from 'node:assert/strict';
import { test } from 'node:test';
import { presetFormat } from './formats.js';
import { withScore } from './games.js';

test("correcting the loser's score drops the score that had ended the set", () => {
  const set = { home: 15, away: 2, games: '3-0, 3-2, 15-2' };
  const corrected = withScore(set, { home: 15, away: 3 }, presetFormat('Paleta'), 0);
  assert.equal(corrected.games, '3-0, 3-2, 15-3');
});
