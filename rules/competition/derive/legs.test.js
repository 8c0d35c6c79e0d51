import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Championship, placesIn } from '../../testing/championship.js';

const final = ties => new Championship('AB').add('cup', { entrants: 'AB', ties });
const tieOf = c => c.derived.stages.at(-1).rounds.at(-1)[0];
const hostsIn = (c, stageId) =>
  c
    .matchesOf(stageId)
    .map(match => match.homeTeamId)
    .join('');

test('the sides swap from leg to leg, and nobody goes on until every match has a result', () => {
  const c = final({ legs: 2, matches: ['Cadet', 'Junior', 'Senior'] });
  assert.equal(hostsIn(c, 'cup'), 'AAABBB');
  for (let played = 0; played < 5; played++) c.beat('cup', 'B', 'A');
  assert.deepEqual([tieOf(c).totals.wins, c.derived.champion], [{ home: 0, away: 5 }, null]);
  assert.equal(c.beat('cup', 'A', 'B').derived.champion, 'B');
});

test('level on matches, a tie goes by points, and then waits for an order', () => {
  const onPoints = final({ legs: 2 }).beat('cup', 'A', 'B', 20).beat('cup', 'B', 'A', 10);
  assert.deepEqual(
    [tieOf(onPoints).decidedBy, tieOf(onPoints).totals.points, onPoints.derived.champion],
    ['points', { home: 32, away: 42 }, 'B'],
  );
  const c = final({ legs: 2 }).beat('cup', 'A', 'B').beat('cup', 'B', 'A');
  assert.deepEqual([c.derived.stages[0].levelTies, c.derived.finished], [[['A', 'B']], false]);
  assert.equal(c.rule('cup', 'order', { teamIds: ['B', 'A'] }).derived.champion, 'B');
});

test('a third leg is played only after two that leave the sides level on matches', () => {
  const swept = final({ legs: 3 }).beat('cup', 'A', 'B').beat('cup', 'A', 'B');
  assert.deepEqual([swept.matchesOf('cup')[2].annulled, swept.derived.champion], [true, 'A']);
  const c = final({ legs: 3 }).beat('cup', 'A', 'B', 0).beat('cup', 'B', 'A', 21);
  assert.equal(c.derived.champion, null);
  assert.equal(c.beat('cup', 'B', 'A', 21).derived.champion, 'B');
});

test('a team that withdraws with matches to play loses the tie, whatever its lead', () => {
  const c = final({ legs: 2, matches: ['Cadet', 'Senior'] });
  for (let played = 0; played < 3; played++) c.beat('cup', 'A', 'B');
  assert.equal(c.rule('cup', 'withdrawal', { teamId: 'A', results: 'keep' }).derived.champion, 'B');
});

test('the better place is at home in the last leg', () => {
  for (const [legs, hosts] of [
    [1, 'ABB'],
    [2, 'DCABDB'],
    [3, 'ABDCBDB'],
  ]) {
    const c = new Championship('ABCD').add('league', { groups: ['ABCD'] }).playOut('league');
    c.add('play-offs', {
      entrants: placesIn('league', 1, 4, 2, 3),
      betterHosts: true,
      ties: { legs },
    });
    for (let leg = 0; leg < Math.min(legs, 2); leg++)
      c.beat('play-offs', 'D', 'A').beat('play-offs', 'B', 'C');
    const played = c.matchesOf('play-offs').filter(match => !match.annulled);
    assert.equal(played.map(match => match.homeTeamId).join(''), hosts);
  }
});

test('a correction that only swaps two places leaves a tie as it was begun', () => {
  const c = new Championship('AB').add('league', { groups: ['AB'] }).playOut('league');
  c.add('final', { entrants: placesIn('league', 1, 2), betterHosts: true, ties: { legs: 2 } }).beat(
    'final',
    'A',
    'B',
  );
  c.rule('league', 'deduction', { teamId: 'A', points: 5 });
  assert.deepEqual([hostsIn(c, 'final'), c.derived.contradicted], ['BA', []]);
});
