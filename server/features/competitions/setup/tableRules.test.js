import assert from 'node:assert/strict';
import { test } from 'node:test';
import { presetFormat } from '@pelota/rules/match/formats';
import { refused } from '../../../testing/checks.js';
import { openFederation } from '../../../testing/standIn.js';

const narrowFrom = score => ({ points: { narrowLoss: 1, narrowFrom: score } });

test('a loss worth more than a win is refused, and so is a narrow score that no loser reaches', async t => {
  const f = await openFederation(t);
  const create = (table, preset = 'Raspall') =>
    f.competition('league', { table, format: presetFormat(preset) });
  await refused(create({ points: { win: 1, loss: 2 } }), 422, /more than winning/);
  await refused(create(narrowFrom(50)), 422, /scores 20 at most/);
  await create(narrowFrom(20));

  const { id } = await create(narrowFrom(50), 'Escala i corda');
  const edit = fields => f.staff.patch(`/staff/competitions/${id}`, fields);
  await refused(edit({ format: presetFormat('Raspall') }), 422, /scores 20 at most/);
  await refused(edit({ table: { points: { narrowLoss: 3 } } }), 422, /more than winning/);
});

test('odd points that are already stored stay through other edits and a copy', async t => {
  const f = await openFederation(t);
  const { id } = await f.competition('league');
  const points = { win: 1, loss: 2 };
  await f.db
    .updateTable('competitions')
    .set({ table: JSON.stringify({ points }) })
    .where('id', '=', id)
    .execute();
  const edit = fields => f.staff.patch(`/staff/competitions/${id}`, fields);
  await edit({ name: 'Renamed', table: { points, tiebreaks: ['wins'] } });
  const copy = await f.staff.post(`/staff/competitions/${id}/copy`, { name: 'Next', season: 2028 });
  assert.equal(copy.table.points.loss, 2);
  await refused(edit({ table: { points: { win: 1, loss: 3 } } }), 422, /more than winning/);
});
