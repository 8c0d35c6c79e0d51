import { sidesDown } from '@pelota/rules/competition/drawing/tree';
import { asMatch } from '../../matches/tie';
import { faceOf } from './tieFace';

const pair = (home, away) => ({ home, away });
const played = (leg, set) => ({ leg, legs: 2, ending: 'played', sets: [set] });
const single = {
  roundKey: 'semi_finals',
  number: 1,
  home: { teamId: 'a', name: 'Arrotzeta' },
  away: { teamId: 'b', name: 'Bera' },
  scheduledAt: '2026-03-01T10:00:00Z',
  status: 'reported',
  ending: 'played',
  winnerId: 'a',
  sets: [pair(15, 9), pair(15, 3)],
};
const face = (tie, width) => faceOf(asMatch(tie), null, width);

test('a single match, as earlier releases saved it too, marks its host only when that is drawn below', () => {
  expect([sidesDown(single), face(single, 170).host, face(single, 170).head.title]).toEqual([
    ['home', 'away'],
    undefined,
    '15-9, 15-3',
  ]);
  const turned = { ...single, turned: true };
  expect([sidesDown(turned), face(turned, 170).host, face(turned, 170).head.title]).toEqual([
    ['away', 'home'],
    'home',
    '9-15, 3-15',
  ]);
});

test('a tie has a column for each leg, and drops the name from its state before the figures', () => {
  const tie = {
    ...single,
    sets: [],
    matches: [played(1, pair(22, 10)), played(2, pair(22, 20))],
    wins: pair(1, 1),
    totals: { wins: pair(1, 1), points: pair(42, 32) },
    decidedBy: 'points',
  };
  expect(face(tie, 290)).toMatchObject({
    head: { title: 'Arrotzeta won on points, 42-32' },
    scores: [pair(22, 10), pair(20, 22)],
  });
  expect(face(tie, 170).head.title).toBe('On points, 42-32');
});
