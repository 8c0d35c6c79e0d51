import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Championship } from '../testing/championship.js';
import { laterStage, rivalStages } from './laterStages.js';
import { entrantTitle } from './stages.js';

function feederOf(fields, beaten) {
  const { stages, teams } = new Championship('ABCDEFGHIJKL').add('first', fields);
  return { from: stages[0], teams, beaten };
}

function slotsOf(feeder, shape) {
  const { stage, fault } = laterStage(feeder, shape);
  const title = entrant => entrantTitle(entrant, [feeder.from], feeder.teams);
  return fault ?? stage.entrants.map(title).join(', ');
}

const threeGroups = feederOf({ groups: ['ABCD', 'EFGH', 'IJKL'] });

test('lower places go by group where a whole place is in, and by rank where only part of it is', () => {
  assert.equal(
    slotsOf(threeGroups, { shape: 'fifthPlace' }),
    '2nd best 2nd, 2nd best 3rd, 3rd best 2nd, Best 3rd',
  );
  assert.equal(
    slotsOf(threeGroups, { shape: 'playOut', fromBottom: 4 }),
    '3rd best 3rd, 4th of Group C, 4th of Group A, 4th of Group B',
  );
  assert.match(slotsOf(threeGroups, { shape: 'playOut', fromBottom: 13 }), /only 12 teams/);
});

test('places 5 to 8 of a cup are its beaten quarter-finalists, once they are known', () => {
  const after = beaten =>
    slotsOf(feederOf({ entrants: 'ABCDEFGH' }, beaten), { shape: 'fifthPlace' });
  assert.equal(after([null, null, ...'BDFH']), 'B, H, D, F');
  assert.match(after([null, null, null, ...'DFH']), /once those teams have gone out/);
});

test('a play-out of all the thirds may share a team with a knockout that takes the best of them', () => {
  const finals = laterStage(threeGroups, { shape: 'knockout', goOn: 2, best: 2 }).stage;
  const inDoubt = fromBottom =>
    rivalStages(laterStage(threeGroups, { shape: 'playOut', fromBottom }).stage, [finals]).flatMap(
      rival => rival.entrants,
    ).length;
  assert.deepEqual([4, 5, 6].map(inDoubt), [0, 1, 3]);
});
