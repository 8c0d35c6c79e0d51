import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Championship, placesIn } from '../../testing/championship.js';
import { playerTable, teamTables } from './tables.js';

const league = () =>
  new Championship('ABCDEF').add('league', { groups: ['ABCDEF'] }).playOut('league');
const titles = ({ derived }) => derived.stages.map(stage => stage.forTitle);

test('a play-out gives no title, and its teams share out the places that they held', () => {
  const c = league().add('out', { entrants: placesIn('league', 5, 6) });
  assert.deepEqual(
    [titles(c), c.derived.champion, c.derived.finished],
    [[true, false], 'A', false],
  );
  c.beat('out', 'F', 'E');
  assert.deepEqual([c.derived.champion, c.derived.finished], ['A', true]);
  assert.deepEqual(c.finishes, { A: 1, B: 2, C: 3, D: 4, F: 5, E: 6 });
  assert.deepEqual([c.matchesOf('out')[0].round, c.derived.stages[1].champion], ['stage', null]);
});

test('four beaten quarter-finalists finish 5th to 8th', () => {
  const from = field => [1, 2, 3, 4].map(tie => ({ stageId: 'quarters', [field]: tie }));
  const c = new Championship('ABCDEFGH')
    .add('quarters', { entrants: 'AHDEBGCF', rounds: 1 })
    .add('finals', { entrants: from('winnerOf') })
    .add('fifth', { entrants: from('loserOf'), thirdPlace: true });
  for (const { id } of c.stages) c.playOut(id);
  assert.deepEqual(c.finishes, { A: 1, B: 2, C: 3, D: 3, E: 5, F: 6, G: 7, H: 8 });
  assert.deepEqual(
    c.matchesOf('fifth').map(match => match.round),
    ['stage:1', 'stage:1', 'losers', 'stage:2'],
  );
});

test('a stage is for the title if staff say so, or if it feeds one that is', () => {
  const c = league().add('second chance', { entrants: placesIn('league', 2, 3), forTitle: false });
  assert.deepEqual(titles(c), [true, false]);
  c.add('final', {
    entrants: [...placesIn('league', 1), { stageId: 'second chance', winnerOf: 1 }],
  });
  assert.deepEqual(titles(c), [true, true, true]);
  assert.deepEqual(
    titles(league().add('cup', { entrants: placesIn('league', 2, 3), forTitle: true })),
    [true, true],
  );
});

test('a team that withdrew from a group finishes after all who completed theirs, and its players have no finish', () => {
  const c = new Championship('ABCDEF').add('groups', { groups: ['AB', 'CDEF'] }).playOut('groups');
  c.rule('groups', 'withdrawal', { teamId: 'B', results: 'keep' });
  assert.deepEqual(c.finishes, { A: 1, C: 1, D: 3, E: 4, F: 5, B: 6 });
  assert.equal(playerTable(c, c.derived, id => id).find(row => row.id === 'B').finish, null);
});

test('a final that is awarded against both has two runners-up, in every table', () => {
  const c = new Championship('ABCD')
    .add('cup', { entrants: 'ACBD' })
    .beat('cup', 'A', 'C')
    .beat('cup', 'B', 'D');
  c.award(c.next('cup'), null);
  assert.deepEqual(c.finishes, { A: 2, B: 2, C: 3, D: 3 });
  assert.deepEqual(
    teamTables(c, c.derived).overall.map(row => row.place),
    [2, 2, 3, 3],
  );
});

test("a walkover counts in its own stage's format", () => {
  const format = { setsToWin: 2, pointsPerSet: 15, decidingSetPoints: 10 };
  const c = league().add('final', { entrants: placesIn('league', 1, 2), format });
  const [{ result }] = c.award(c.next('final'), 'away').matchesOf('final');
  assert.deepEqual([result.awaySets, result.awayPoints], [2, 30]);
});
