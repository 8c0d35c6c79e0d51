import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setsOf } from '../testing/arbitraries.js';
import { emptyContent } from './content.js';
import { combine, recordSave } from './sections.js';

const MATCH = { homeTeamId: 'H', awayTeamId: 'A' };
const starters = [
  { teamId: 'H', userId: 'h1' },
  { teamId: 'A', userId: 'a1' },
];
const said = (...texts) => ({ incidents: texts.map(text => ({ minute: 0, text })) });
const swap = (teamId, outId, inId) => ({ substitutions: [{ teamId, outId, inId, set: 1 }] });
const timeout = teamId => ({ timeouts: [{ teamId, set: 1 }] });
const base = { ...emptyContent(), starters, ...said('Lights') };

for (const [name, mine, theirs, joined] of [
  [
    'a typed start and a tapped score',
    { startedAt: 'typed' },
    { startedAt: 'tapped', sets: setsOf('5-0') },
    { startedAt: 'typed', sets: setsOf('5-0') },
  ],
  [
    'a timeout for each side',
    timeout('H'),
    timeout('A'),
    { timeouts: [...timeout('H').timeouts, ...timeout('A').timeouts] },
  ],
  ['one timeout noted by both', timeout('H'), timeout('H'), timeout('H')],
  [
    'a finished sentence and a new incident',
    said('Lights failed '),
    said('Lights', 'Crowd'),
    said('Lights failed ', 'Crowd'),
  ],
  ['two wordings of one incident', said('Lights out'), said('Lights on'), null],
  ['two substitutes for one player', swap('H', 'h1', 'h2'), swap('H', 'h1', 'h3'), null],
  [
    'a substitution of a starter whom the other removed',
    swap('H', 'h1', 'h2'),
    { starters: [starters[1]] },
    null,
  ],
]) {
  test(`${name} ${joined ? 'combine' : 'clash'}`, () => {
    const { content, clashes } = combine(
      { base, mine: { ...base, ...mine }, theirs: { ...base, ...theirs } },
      MATCH,
    );
    assert.deepEqual([content, clashes.length > 0], [{ ...base, ...(joined ?? mine) }, !joined]);
  });
}

test('a higher score by another run of points overrules, and one by the same run does not', () => {
  const scored = (home, away, games) => ({ ...base, sets: [{ home, away, games }] });
  const before = scored(3, 2, '3-0, 3-2');
  const { ledger } = recordSave({}, { before: base, after: before, match: MATCH, by: 'referee' });
  const overruled = after =>
    recordSave(ledger, { before, after, match: MATCH, by: 'delegate' }).overruledIds;
  assert.deepEqual(overruled(scored(6, 2, '0-2, 6-2')), ['referee']);
  assert.deepEqual(overruled(scored(6, 3, '3-0, 3-3, 6-3')), []);
});
