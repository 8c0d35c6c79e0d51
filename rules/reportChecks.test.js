import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { presetFormat, winnerOnSets } from './formats.js';
import { draftErrors, signingErrors } from './reportChecks.js';
import { emptyContent } from './reportContent.js';
import { countedResult } from './results.js';
import { afterRallies, anyFormat, anyRallies, holds, setsOf } from './testing/arbitraries.js';

const FRONTENIS = presetFormat('Frontenis');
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
  ['a decider played to 15', report('15-3 3-15 15-3'), ['sets.2', 'sets']],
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
