import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../testing/arbitraries.js';
import { clubsOf, withClubsApart } from './clubsApart.js';
import { firstRound, seededSlots } from './draw.js';
import { dealt, planStages } from './plans.js';
import { teamsLeftOut } from './stages.js';

/** A team's id starts with the letter of its club. */
const teamsOf = clubs => [...clubs].map((clubId, index) => ({ id: clubId + index, clubId }));
const idsOf = teams => teams.map(team => team.id);
const inTies = order => firstRound(seededSlots(order));

const clubmatesIn = lists =>
  lists.flatMap(list =>
    list.flatMap((id, index) => list.slice(0, index).filter(other => other[0] === id[0])),
  ).length;

/** The fewest pairs of clubmates over every order of the clubs that are `left`. */
function fewest(placed, left, meetingsOf) {
  if (!left.length) return clubmatesIn(meetingsOf(placed));
  return Math.min(
    ...[...new Set(left)].map(club =>
      fewest([...placed, club], left.toSpliced(left.indexOf(club), 1), meetingsOf),
    ),
  );
}

const anyClubs = fc.array(fc.constantFrom(...'aaabbcd'), {
  minLength: 4,
  maxLength: 9,
  size: 'max',
});

for (const [name, meetingsOf] of Object.entries({
  'first round': inTies,
  'pair of groups': order => dealt(order, 2),
  'set of four groups': order => dealt(order, 4),
}))
  test(`no ${name} that keeps the seeds has fewer clubmates together`, () =>
    holds(anyClubs, fc.nat(4), (clubs, seedCount) => {
      const teams = teamsOf(clubs);
      const drawn = idsOf(teams);
      const order = withClubsApart(drawn, meetingsOf(drawn), clubsOf(teams, seedCount));
      assert.deepEqual(order.toSorted(), drawn.toSorted());
      assert.deepEqual(order.slice(0, seedCount), drawn.slice(0, seedCount));
      assert.equal(
        clubmatesIn(meetingsOf(order)),
        fewest(clubs.slice(0, seedCount), clubs.slice(seedCount), meetingsOf),
      );
      if (!clubmatesIn(meetingsOf(drawn))) assert.deepEqual(order, drawn);
    }));

test('a bye stays with the team that drew it, where the ties can be parted without it', () => {
  const teams = teamsOf('cdabba');
  const order = withClubsApart(idsOf(teams), inTies(idsOf(teams)), clubsOf(teams, 0));
  assert.deepEqual([order.slice(0, 2), clubmatesIn(inTies(order))], [['c0', 'd1'], 0]);
});

test('256 teams are parted, even if every one of them drew a clubmate', () => {
  const half = Array.from({ length: 128 }, (_, index) => 'ab'[index % 2]);
  const teams = teamsOf([...half, ...half.toReversed()]);
  const drawn = idsOf(teams);
  const order = withClubsApart(drawn, inTies(drawn), clubsOf(teams, 0));
  assert.deepEqual([drawn, order].map(inTies).map(clubmatesIn), [128, 0]);
});

test('a plan parts clubmates in its preliminary round and in its groups', () => {
  const teams = teamsOf('abbacdaa');
  const shape = { shape: 'groups', groupCount: 2, goOn: 1, legs: 1, preliminaries: 1 };
  const stages = planStages(idsOf(teams), shape, clubsOf(teams, 0));
  const named = list => list.flatMap(({ teamId }) => teamId ?? []);
  assert.deepEqual(
    [
      clubmatesIn([named(stages[0].entrants)]),
      stages[1].groups.map(group => named(group).filter(id => id[0] === 'a').length).sort(),
      teamsLeftOut(stages, teams),
    ],
    [0, [1, 2], []],
  );
});
