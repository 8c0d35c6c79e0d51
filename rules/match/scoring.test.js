import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { afterRallies, anyFormat, anyRallies, holds, setsOf } from '../testing/arbitraries.js';
import { presetFormat, setState } from './formats.js';
import { NO_QUINZES, addQuinze } from './quinzes.js';
import { countedSets } from './results.js';
import { addPoint, scoreboard, takeBackPoint } from './scoring.js';

const FRONTENIS = presetFormat('Frontenis');
const run = (side, points) => Array(points).fill(side);

test('games lists the score at the end of each run', () => {
  assert.deepEqual(
    afterRallies(FRONTENIS, [...run('home', 3), ...run('away', 2), ...run('home', 4)]),
    [{ home: 7, away: 2, games: '3-0, 3-2, 7-2' }],
  );
});

test('a Valencian game counts in fives, and the match ends at its target', () => {
  const sets = afterRallies(presetFormat('Raspall'), ['away', ...run('home', 9)]);
  assert.deepEqual(sets, [{ home: 25, away: 5, games: '0-5, 25-5' }]);
});

test('set point and match point follow the format', () => {
  const chances = (score, format = FRONTENIS) =>
    Object.values(scoreboard(format, setsOf(score)).chances);
  assert.deepEqual(chances('13-13'), [null, null]);
  assert.deepEqual(chances('14-3'), ['set', null]);
  assert.deepEqual(chances('15-3 14-14'), ['match', 'set']);
  assert.deepEqual(chances('15-3 3-15 9-9'), ['match', 'match']);
  assert.deepEqual(chances('14-14', { ...FRONTENIS, winBy: 2 }), [null, null]);
  assert.deepEqual(chances('17-18', { ...FRONTENIS, winBy: 2 }), [null, 'set']);
});

test('tapping never plays past the end of a set or of the match', () => {
  holds(anyFormat, anyRallies, (format, rallies) => {
    const sets = afterRallies(format, [...rallies, ...run('home', 60)]);
    const { winner, won } = scoreboard(format, sets);
    assert.ok(sets.every((set, index) => setState(format, index, set) === 'finished'));
    assert.equal(won[winner], format.setsToWin);
    assert.equal(addPoint(format, sets, 'away'), null);
  });
});

test('every point can be taken back exactly, also over a typed score and typed games', () => {
  const typed = fc.record({
    home: fc.nat(1),
    away: fc.nat(1),
    games: fc.constantFrom('', 'a slow start', '1-0', '0-1, 1-1'),
  });
  holds(anyFormat, fc.array(typed, { maxLength: 1 }), anyRallies, (format, start, rallies) => {
    let sets = start.map(set => ({
      ...set,
      home: set.home * format.step,
      away: set.away * format.step,
    }));
    for (const side of rallies) {
      const next = addPoint(format, sets, side);
      if (next) assert.deepEqual(takeBackPoint(format, next.sets, next.point), sets);
      sets = next?.sets ?? sets;
    }
  });
});

test('a game goes to the first side with four quinzes and a lead of two', () => {
  holds(anyRallies, rallies => {
    let [quinzes, won] = [NO_QUINZES, NO_QUINZES];
    for (const side of rallies) {
      [quinzes, won] = [addQuinze(quinzes, side), { ...won, [side]: won[side] + 1 }];
      assert.equal(quinzes === null, won[side] >= 4 && Math.abs(won.home - won.away) >= 2);
      if (!quinzes) [quinzes, won] = [NO_QUINZES, NO_QUINZES];
    }
  });
});

test('play goes on from a starting score, which a side keeps if it retires but not if it stays away', () => {
  const format = { ...presetFormat('Escala i corda'), startScore: 15 };
  assert.deepEqual(afterRallies(format, ['home', 'home', 'away']), [
    { home: 25, away: 20, games: '25-15, 25-20' },
  ]);
  const counted = ending => countedSets({ ending, winner: 'home', sets: [] }, format);
  assert.deepEqual(counted('retired'), [{ home: 60, away: 15 }]);
  assert.deepEqual(counted('walkover'), [{ home: 60, away: 0 }]);
});
