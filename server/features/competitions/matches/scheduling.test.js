import assert from 'node:assert/strict';
import { test } from 'node:test';
import { column, competitionOf, openLeague, refused } from '../../../testing/checks.js';
import { openFederation } from '../../../testing/standIn.js';

test("fixtures keep their hour across the change to summer time, at the home side's venue", async t => {
  const f = await openFederation(t);
  const league = await competitionOf(f, 'league', 'AB');
  const make = () =>
    f.staff.post(`/staff/competitions/${league.id}/fixtures`, {
      legs: 2,
      firstAt: '2027-03-27T18:00:00+01:00',
      daysBetweenRounds: 7,
    });
  const { items } = await make();
  assert.deepEqual(
    items.map(match => [match.scheduledAt, match.venue]),
    [
      ['2027-03-27T17:00:00.000Z', 'Court A'],
      ['2027-04-03T16:00:00.000Z', 'Court B'],
    ],
  );
  await refused(make(), 409, /already has matches/);
});

test('nothing that a signed report refers to can be deleted or reshaped, even after a withdrawal', async t => {
  const f = await openLeague(t);
  await refused(
    f.staff.patch(`/staff/matches/${f.played.id}`, { homeTeamId: f.home.id }),
    409,
    /has a result/,
  );
  await f.staff.post(`/staff/reports/${f.played.id}/reopen`, {
    reason: 'Wrong match',
    withdrawResult: true,
  });
  for (const path of [
    `matches/${f.played.id}`,
    `teams/${f.third.id}`,
    `competitions/${f.league.id}`,
  ])
    await refused(f.staff.delete(`/staff/${path}`), 409, /signed report/);
  await refused(f.staff.delete(`/staff/clubs/${f.club.id}`), 409, /members or teams/);
  await refused(
    f.staff.patch(`/staff/competitions/${f.league.id}`, {
      format: { ...f.league.format, pointsPerSet: 20 },
    }),
    409,
    /format/,
  );
  assert.equal(
    (
      await f.staff.patch(`/staff/competitions/${f.league.id}`, {
        name: 'Premier',
        format: f.league.format,
      })
    ).name,
    'Premier',
  );
});

test('a team or a competition that has not played can be deleted, and a drawn cup is then undrawn', async t => {
  const f = await openLeague(t);
  await f.staff.delete(`/staff/teams/${f.home.id}`);
  assert.deepEqual(column(await f.guest.list('/matches'), 'id'), [f.played.id]);

  const cup = await competitionOf(f, 'cup', 'ABC');
  await f.draw(cup, {});
  await f.staff.delete(`/staff/teams/${cup.teams.A.id}`);
  assert.deepEqual((await cup.read('bracket')).rounds, []);
  assert.deepEqual(column((await f.draw(cup, {})).rounds, 'name'), ['Final']);
  await f.staff.delete(`/staff/competitions/${cup.id}`);
  await refused(cup.read('bracket'), 404);
  assert.ok(
    (await f.staff.list('/staff/log')).some(
      ({ action, fullName }) =>
        action === `DELETE /staff/competitions/${cup.id}` && fullName === f.staff.fullName,
    ),
  );
});

test('staff see who is unavailable or busy, and may still name them', async t => {
  const f = await openLeague(t);
  await f.referee.put('/me/availability/2027-03-10', { available: false });
  const later = await f.schedule(f.league, f.home, f.third, {
    scheduledAt: '2027-03-10T22:30:00Z',
  });
  const [referee] = await f.staff.list(`/staff/matches/${later.id}/referees`);
  assert.deepEqual(
    [referee.unavailable, column(referee.sameDay, 'scheduledAt')],
    [true, [f.match.scheduledAt]],
  );
  await refused(f.appoint(later, { referees: [f.player] }), 422, /not a validated referee/);
});

test('the to-do lists hold matches with no referee and overdue reports', async t => {
  const f = await openLeague(t);
  const needing = async what => column(await f.staff.list(`/staff/matches?needs=${what}`), 'id');
  assert.deepEqual([await needing('referee'), await needing('report')], [[], []]);
  await f.appoint(f.match, { referees: [] });
  f.setClock(f.inDays(1));
  assert.deepEqual(
    [await needing('referee'), await needing('report')],
    [[f.match.id], [f.match.id]],
  );
});
