import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LevelHistory } from './levelHistory.js';
import { levelAt, rateMatch, scoresOf } from './levels.js';

const DAY = 864e5;
const matchOf = (home, away, [won, lost], more) => ({
  ...{ id: '', at: 0, order: 0, division: null, step: 1, headStart: 0 },
  home: { userIds: [...home], rallies: won },
  away: { userIds: [...away], rallies: lost },
  ...more,
});
const settled = levels => id =>
  levels[id] && { after: levels[id], variance: 400, played: 30, match: { at: 0 } };
const moveOf = ({ before, after }) => after - before;

test('a gap of 100 expects 22-17, and losing narrowly to a far better side raises a level', () => {
  const [better] = rateMatch(matchOf('A', 'B', [22, 17]), settled({ A: 1100, B: 1000 }), 0);
  assert.deepEqual(
    [scoresOf(better).expected, Math.abs(Math.round(moveOf(better)))],
    [{ own: 22, other: 17 }, 0],
  );
  const [winner, , loser] = rateMatch(
    matchOf('AB', 'CD', [22, 20]),
    settled({ A: 1300, B: 1100, C: 1000, D: 1000 }),
    0,
  );
  assert.ok(moveOf(winner) < 0 && moveOf(loser) > 0);
  assert.deepEqual(scoresOf(loser), {
    scored: { own: 20, other: 22 },
    expected: { own: 13, other: 22 },
  });
});

test('a newcomer starts near their opponents, or by their division, and moves fast, as does one long absent', () => {
  const [newcomer, regular] = rateMatch(matchOf('N', 'A', [22, 10]), settled({ A: 1200 }), -20);
  assert.equal(newcomer.before, 1180);
  assert.ok(moveOf(newcomer) > -10 * moveOf(regular));
  assert.equal(
    rateMatch(matchOf('N', 'M', [22, 10], { division: 3 }), settled({}), -20)[0].before,
    800,
  );
  const [soon, late] = [1, 700].map(
    days =>
      rateMatch(
        matchOf('A', 'B', [22, 10], { at: days * DAY }),
        settled({ A: 1000, B: 1000 }),
        0,
      )[0],
  );
  assert.ok(moveOf(late) > 3 * moveOf(soon));
});

test('levels put made-up players in the order of their true strength', () => {
  const history = new LevelHistory();
  const strengths = { A: 22, B: 18, C: 14, D: 10 };
  const matches = Array.from({ length: 60 }, (_, index) => {
    const [home, away] = ['AB', 'CD', 'AC', 'BD', 'AD', 'BC'][index % 6];
    return matchOf(home, away, [22, Math.round((22 * strengths[away]) / strengths[home])], {
      at: index * DAY,
    });
  });
  history.change([], matches);
  const levels = [...'ABCD'].map(id => history.latest.get(id).after);
  assert.deepEqual(
    levels,
    levels.toSorted((a, b) => b - a),
  );
  const trueGap = (100 * Math.log(22 / 10)) / Math.log(22 / 17);
  assert.ok(Math.abs(levels[0] - levels[3] - trueGap) < 25);
  const [first, second] = history.stepsOf('A');
  assert.deepEqual(
    [0, DAY, 3 * DAY].map(time => levelAt(history.latest.get('A'), time)),
    [first.before, first.after, second.after],
  );
});
