import assert from 'node:assert/strict';
import { test } from 'node:test';
import { prospectOf, seatsFrom, openingStage } from './qualifying.js';

const rows = [...'ABCD'].map((teamId, index) => ({ teamId, group: 1, place: index + 1 }));
const final = {
  id: 'final',
  kind: 'knockout',
  entrants: [1, 2].map(place => ({ stageId: 'league', group: 1, place })),
  seats: [[{ teamId: 'A' }, { teamId: 'B' }]],
};

function through(...rulings) {
  const inFinal = rulings.map(ruling => ({ stageId: 'final', ...ruling }));
  const seats = seatsFrom([final], 'league', inFinal);
  return rows.flatMap(row => (prospectOf(seats, row, rows) ? row.teamId : [])).join('');
}

test('a place in a later stage passes to a replacement, and ends with a withdrawal', () => {
  const replace = (teamId, byTeamId) => ({ kind: 'replacement', teamId, byTeamId });
  assert.equal(through(), 'AB');
  assert.equal(through(replace('B', 'C')), 'AC');
  assert.equal(through(replace('B', 'C'), replace('C', 'D')), 'AD');
  assert.equal(through(replace('B', 'C'), { kind: 'withdrawal', teamId: 'C' }), 'A');
  assert.equal(through({ kind: 'withdrawal', teamId: 'A', stageId: 'another' }), 'AB');
});

test('a competition opens on a stage in play, and at its end on the last for the title', () => {
  const opened = (...finished) =>
    openingStage(
      [true, false, true, false].map((forTitle, id) => ({
        id,
        forTitle,
        finished: finished.includes(id),
      })),
    ).id;
  assert.deepEqual([opened(), opened(0), opened(0, 2), opened(0, 1, 2, 3)], [0, 2, 1, 2]);
});
