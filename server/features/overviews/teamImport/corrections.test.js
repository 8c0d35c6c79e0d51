import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openLeague } from '../../../testing/checks.js';

test('the preview says whom a corrected row takes out, and that its matches follow its venue', async t => {
  const f = await openLeague(t);
  await f.staff.patch(`/staff/teams/${f.home.id}`, { venue: f.match.venue });
  const other = await f.competition('league', { name: 'Second Division' });
  await f.team(other, 'Reserves', { players: [f.player] });
  const file = Buffer.from(
    'Club,Team,Player 1,Player 2,Venue\nAldapa Pilota,Aldapa,Iñaki Peña,,Labrit',
  );
  const { items } = await f.staff.post(
    `/staff/teams/import?competitionId=${f.league.id}&preview=true`,
    file,
    { 'content-type': 'text/csv' },
  );
  assert.match(
    items[0].notes.join(' '),
    /Also entered in Second Division.* takes out of the team: Unai Sarasola.* home matches move/,
  );
});
