import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../../testing/arbitraries.js';
import { Championship } from '../../testing/championship.js';
import { qualifierSlots } from '../plans.js';

const GROUPS = ['ABCDEF', 'GHIJKL', 'MNOPQR'];
const groupOf = teamId => GROUPS.findIndex(group => group.includes(teamId));

/** Groups that end in the order of the alphabet. `margins` say which has the best of each place. */
function afterGroups(margins, onward, keepApart) {
  const groups = GROUPS.slice(0, margins.length).map(group => group.slice(0, onward.goOn + 2));
  const c = new Championship(groups.join('')).add('groups', { groups });
  for (const match of c.matchesOf('groups')) {
    const [winner, loser] = [match.homeTeamId, match.awayTeamId].sort();
    const points = loser === groups[groupOf(loser)].at(-1) ? margins[groupOf(loser)] : 10;
    c.sign(match, [winner === match.homeTeamId ? [22, points] : [points, 22]]);
  }
  return c.add('cup', { entrants: qualifierSlots('groups', groups.length, onward), keepApart });
}

const slotsOf = c => c.derived.stages[1].rounds[0].flatMap(tie => [tie.home, tie.away]);
const clashesIn = slots =>
  slots.filter(
    (id, index) => index % 2 && id && slots[index - 1] && groupOf(id) === groupOf(slots[index - 1]),
  ).length;

const anyMargins = fc.uniqueArray(fc.nat(20), { minLength: 2, maxLength: 3 });
const anyOnward = fc.record({
  goOn: fc.integer({ min: 1, max: 4 }),
  best: fc.integer({ min: 1, max: 2 }),
});

/** Plays as many of the knockout's matches as there are `picks`, in any order that it allows. */
function playSome(c, picks) {
  for (const pick of picks) {
    const open = c
      .matchesOf('cup')
      .filter(match => match.homeTeamId && match.awayTeamId && !match.result);
    if (open.length) c.sign(open[pick % open.length], [pick % 3 ? [22, 5] : [5, 22]]);
  }
}
const anyPicks = fc.array(fc.nat(), { maxLength: 7 });

test('of two groups, the seconds change places so that the best third meets the other group', () => {
  const slots = margins => slotsOf(afterGroups(margins, { goOn: 2, best: 1 }, true));
  for (const margins of [
    [0, 9],
    [9, 0],
  ]) {
    const [first, , , third, second] = slots(margins);
    assert.deepEqual([first, second, third], ['A', 'G', margins[0] ? 'I' : 'C']);
    assert.equal(clashesIn(slots(margins)), 0);
  }
});

test('no swap of two teams would leave fewer meeting their own group, and play changes no seat', () =>
  holds(anyMargins, anyOnward, anyPicks, (margins, onward, picks) => {
    const c = afterGroups(margins, onward, true);
    const slots = slotsOf(c);
    for (const [one, a] of slots.entries())
      for (const [other, b] of slots.entries())
        if (a && b) assert.ok(clashesIn(slots.with(one, b).with(other, a)) >= clashesIn(slots));
    playSome(c, picks);
    assert.deepEqual([slotsOf(c), c.derived.contradicted], [slots, []]);
  }));

test('a bracket that was begun with no swap contradicts none of its results', () =>
  holds(anyMargins, anyOnward, anyPicks, (margins, onward, picks) => {
    const c = afterGroups(margins, onward, false);
    playSome(c, picks);
    c.stages[1].keepApart = true;
    assert.deepEqual(c.derived.contradicted, []);
    const slots = slotsOf(c);
    playSome(c, picks);
    assert.deepEqual([slotsOf(c), c.derived.contradicted], [slots, []]);
  }));
