import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SIDES, presetFormat, winnerOnSets } from '../match/formats.js';
import { scoreLine } from '../match/matches.js';
import { countedResult } from '../match/results.js';
import { addPoint } from '../match/scoring.js';
import { afterRallies, anyFormat, anyRallies, holds, setsOf } from '../testing/arbitraries.js';
import { draftErrors, signingErrors } from './checks.js';
import { emptyContent } from './content.js';

const FRONTENIS = presetFormat('Frontenis');
const MOST_TAPS = 6;
const MATCH = { homeTeamId: 'H', awayTeamId: 'A' };
const starters = [
  { teamId: 'H', userId: 'h1' },
  { teamId: 'A', userId: 'a1' },
];
const report = (score, changes) => ({
  ...emptyContent(),
  starters,
  sets: setsOf(score),
  ...changes,
});
const swap = (outId, inId, set = 1) => ({ teamId: 'H', outId, inId, set });

for (const [name, content, fields] of [
  ['a set in play and a level score', report('15-3 7-7'), []],
  ['more balls broken than used', report('', { ballsUsed: 3, ballsBroken: 4 }), ['ballsBroken']],
  ['a fraction', report('1.5-0'), ['sets.0']],
  ['a negative minute', report('', { incidents: [{ minute: -1, text: 'x' }] }), ['incidents.0']],
  ['four sets of three', report('1-0 1-0 1-0 1-0'), ['sets']],
  [
    'one player on both sides',
    report('', { starters: [...starters, { teamId: 'A', userId: 'h1' }] }),
    ['starters.2'],
  ],
  [
    'taking off someone who is not on court',
    report('', { substitutions: [swap('h2', 'h3')] }),
    ['substitutions.0'],
  ],
  [
    'bringing on an opponent',
    report('', { substitutions: [swap('h1', 'a1')] }),
    ['substitutions.0'],
  ],
  [
    'a substituted player coming on for the opponent',
    report('', { substitutions: [swap('h1', 'h2'), { ...swap('a1', 'h1'), teamId: 'A' }] }),
    ['substitutions.1'],
  ],
  [
    'a return to court, entered out of order',
    report('', { substitutions: [swap('h2', 'h1', 2), swap('h1', 'h2', 1)] }),
    [],
  ],
]) {
  test(`a draft with ${name} has the errors [${fields}]`, () =>
    assert.deepEqual(Object.keys(draftErrors(content, FRONTENIS, MATCH)), fields));
}

for (const [name, content, fields] of [
  ['15-14 in both sets', report('15-14 15-14'), []],
  ['one set each', report('15-3 3-15'), ['sets']],
  ['a tied set', report('15-15 15-3 10-3'), ['sets.0']],
  ['a decider played to 15', report('15-3 3-15 15-3'), ['sets.2']],
  ['15-14 in a decider to 10', report('15-3 3-15 15-14'), ['sets.2']],
  ['16-15 in a set to 15', report('16-15 15-3'), ['sets.0']],
  ['a retirement at 40-40', report('40-40', { ending: 'retired', winner: 'home' }), ['sets.0']],
  [
    'games that end past the score',
    report('', {
      ending: 'retired',
      winner: 'home',
      sets: [{ home: 8, away: 10, games: '3-0, 10-8' }],
    }),
    ['sets.0'],
  ],
  ['a set after the match was won', report('15-3 15-3 10-3'), ['sets.2']],
  ['no starters', report('15-3 15-3', { starters: [] }), ['starters']],
  [
    'a timeout in a set not played',
    report('15-3 15-3', { timeouts: [{ teamId: 'H', set: 3 }] }),
    ['timeouts.0'],
  ],
  ['a retirement with no winner', report('7-3', { ending: 'retired' }), ['winner']],
  [
    'a retirement after the win',
    report('15-3 15-3', { ending: 'retired', winner: 'home' }),
    ['ending'],
  ],
  ['a walkover with a set', report('1-0', { ending: 'walkover', winner: 'home' }), ['sets']],
  ['a double no-show', report('', { ending: 'walkover', starters: [] }), []],
]) {
  test(`signing ${name} has the errors [${fields}]`, () =>
    assert.deepEqual(Object.keys(signingErrors(content, FRONTENIS, MATCH)), fields));
}

test('retirements and walkovers are counted as if the winner took all that was left', () => {
  const counted = (score, ending, winner, format = FRONTENIS) =>
    Object.values(countedResult(report(score, { ending, winner }), format));
  assert.deepEqual(counted('15-9 7-3', 'retired', 'away'), ['away', 1, 2, 22, 34]);
  assert.deepEqual(counted('16-15', 'retired', 'away', { ...FRONTENIS, winBy: 2 }), [
    'away',
    0,
    2,
    16,
    33,
  ]);
  assert.deepEqual(counted('', 'walkover', 'home'), ['home', 2, 0, 30, 0]);
  assert.deepEqual(counted('', 'walkover', null), [null, 0, 0, 0, 0]);
});

test('a match stopped at any point can be signed, and nobody loses a point that they won', () => {
  holds(anyFormat, anyRallies, fc.constantFrom('home', 'away'), (format, rallies, winner) => {
    const sets = afterRallies(format, rallies);
    const onCourt = winnerOnSets(format, sets);
    const content = report('', { sets, ...(!onCourt && { ending: 'retired', winner }) });
    const result = countedResult(content, format);
    assert.deepEqual(signingErrors(content, format, MATCH), {});
    assert.equal(result[`${onCourt ?? winner}Sets`], format.setsToWin);
    for (const side of ['home', 'away'])
      assert.ok(result[`${side}Points`] >= sets.reduce((sum, set) => sum + set[side], 0));
  });
});

/** Every score of a match, as its text and whether it is over: by the sport's rule, one point at a time. */
function everyScore({ startScore, setsToWin, pointsPerSet, decidingSetPoints, winBy, step }) {
  const scores = new Map();
  const start = SIDES.map(() => startScore / step);
  function play(done, won, points) {
    const text = [...done, points.map(count => count * step).join('-')];
    const target = (done.length === 2 * setsToWin - 2 ? decidingSetPoints : pointsPerSet) / step;
    const taker = [0, 1].find(
      side => points[side] >= target && points[side] - points[1 - side] >= winBy,
    );
    const over = won[taker] + 1 === setsToWin;
    if (Math.max(...points) > MOST_TAPS || scores.has(text.join(' '))) return;
    scores.set(text.join(' '), over);
    const plusOne = (counts, side) => counts.map((count, each) => count + Number(each === side));
    if (taker === undefined) for (const side of [0, 1]) play(done, won, plusOne(points, side));
    else if (!over) play(text, plusOne(won, taker), start);
  }
  play([], [0, 0], start);
  return scores;
}

/** Whether tapping gives these sets, with the sides kept level for as long as can be. */
function canBeTapped(format, sets) {
  const rallies = sets.flatMap(set =>
    Array.from({ length: MOST_TAPS }, (_, count) =>
      SIDES.filter(side => format.startScore + count * format.step < set[side]),
    ).flat(),
  );
  const tapped = rallies.reduce((so, side) => so && addPoint(format, so, side)?.sets, []);
  return Boolean(tapped) && scoreLine({ sets: tapped }) === scoreLine({ sets });
}

test('a typed score can be signed exactly when tapping can reach it', () => {
  const smallFormat = fc
    .record({
      setsToWin: fc.integer({ min: 1, max: 2 }),
      pointsPerSet: fc.integer({ min: 2, max: 4 }),
      decidingSetPoints: fc.integer({ min: 1, max: 3 }),
      winBy: fc.constantFrom(1, 2),
      step: fc.constantFrom(1, 5),
      start: fc.constantFrom(0, 0, 1, 2),
    })
    .map(({ start, ...format }) => ({
      ...format,
      startScore:
        Math.min(start, format.pointsPerSet - 1, format.decidingSetPoints - 1) * format.step,
      pointsPerSet: format.pointsPerSet * format.step,
      decidingSetPoints: format.decidingSetPoints * format.step,
      playersPerSide: 1,
    }));
  const anySet = fc
    .tuple(fc.nat(MOST_TAPS), fc.nat(MOST_TAPS))
    .filter(([home, away]) => home + away);
  const seen = { played: 0, retired: 0, none: 0 };

  holds(
    smallFormat,
    fc.array(fc.tuple(fc.nat(), fc.nat(3), anySet), { minLength: 40 }),
    (format, typings) => {
      const scores = everyScore(format);
      const endsUnplayed = text =>
        text.split(' ').pop() === `${format.startScore}-${format.startScore}`;
      const real = [...scores.keys()].filter(text => !endsUnplayed(text));
      for (const [pick, index, taps] of typings) {
        const typed = real[pick % real.length].split(' ');
        typed.splice(index, 1, taps.map(count => count * format.step).join('-'));
        const text = typed.join(' ');
        if (endsUnplayed(text)) continue;
        const signable = ['played', 'retired'].filter(
          ending =>
            !Object.keys(signingErrors(report(text, { ending, winner: 'home' }), format, MATCH))
              .length,
        );
        const right = scores.has(text) ? [scores.get(text) ? 'played' : 'retired'] : [];
        assert.deepEqual(signable, right, text);
        assert.equal(canBeTapped(format, setsOf(text)), scores.has(text), text);
        seen[signable[0] ?? 'none']++;
      }
    },
  );
  assert.ok(
    Object.values(seen).every(count => count > 300),
    JSON.stringify(seen),
  );
});
