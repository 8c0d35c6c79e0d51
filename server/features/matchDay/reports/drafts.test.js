import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOME_WIN, column, openLeague, refused } from '../../../testing/checks.js';

test('a new report is prefilled from rosters no larger than a side', async t => {
  const f = await openLeague(t);
  const extra = await f.member('Third Player');
  await f.staff.patch(`/staff/teams/${f.away.id}`, {
    members: [...f.away.members, { userId: extra.id, role: 'player' }],
  });
  const { revision, status, starters } = await f.referee.get(`/reports/${f.match.id}`);
  assert.deepEqual(
    [revision, status, column(starters, 'teamId')],
    [0, 'draft', [f.home.id, f.home.id]],
  );
});

test('a save can be repeated, and a stale one gets the current report', async t => {
  const f = await openLeague(t);
  const url = `/reports/${f.match.id}`;
  const body = { ...(await f.referee.get(url)), sets: [{ home: 3, away: 1, games: '' }] };
  assert.equal((await f.referee.put(url, body)).revision, 1);
  assert.equal((await f.referee.put(url, body)).revision, 1);
  const stale = await f.referee.send('PUT', url, { ...body, ballsUsed: 2 });
  assert.deepEqual(
    [stale.status, stale.body.current.revision, stale.body.current.sets],
    [409, 1, body.sets],
  );
});

test('of two officials saving at one instant, one wins and the other is told', async t => {
  const f = await openLeague(t);
  await f.appoint(f.match, { delegate: f.homeDelegate });
  const replies = await Promise.all(
    [f.referee, f.homeDelegate].map((official, home) =>
      official.send('PUT', `/reports/${f.match.id}`, { revision: 0, sets: [{ home, away: 5 }] }),
    ),
  );
  assert.deepEqual(column(replies, 'status').sort(), [200, 409]);
});

test('an impossible draft is refused at its field', async t => {
  const f = await openLeague(t);
  const reply = await f.referee.send('PUT', `/reports/${f.match.id}`, {
    revision: 0,
    sets: [],
    ballsUsed: 3,
    ballsBroken: 4,
  });
  assert.deepEqual(
    [reply.status, reply.body.fields],
    [422, { ballsBroken: 'Balls broken cannot be more than balls used.' }],
  );
  await refused(
    f.save(f.match, [], { starters: [{ teamId: f.home.id, userId: f.referee.id }] }),
    422,
    /not a validated player/,
  );
});

test("only the match's own officials reach its report", async t => {
  const f = await openLeague(t);
  for (const other of [f.player, f.homeDelegate, await f.account(['referee'])])
    await refused(f.save(f.match, [], { by: other }), 403, /no access/);
  await refused(f.save(f.match, [], { by: f.staff }), 403);
  await f.appoint(f.match, { delegate: f.homeDelegate });
  assert.equal((await f.sign(f.match, HOME_WIN, { by: f.homeDelegate })).status, 'signed');

  await f.staff.patch(`/staff/users/${f.referee.id}`, { roles: ['delegate'] });
  await refused(f.referee.get(`/reports/${f.match.id}`), 403);
});

test('a stand-in and a license that ends before the match day are marked, and do not block signing', async t => {
  const f = await openLeague(t);
  const [[licensed, lapsed], [standIn]] = [f.home.players, f.third.players];
  await Promise.all([f.license(licensed, 0), f.license(lapsed, -1), f.license(standIn)]);
  const starters = [
    [f.home, licensed],
    [f.home, lapsed],
    [f.away, standIn],
  ].map(([team, player]) => ({ teamId: team.id, userId: player.id }));
  const { marks } = await f.sign(f.match, HOME_WIN, { starters });
  assert.deepEqual(
    marks.map(mark => [mark.userId, mark.reasons]),
    [
      [lapsed.id, ['no_license']],
      [standIn.id, ['not_on_roster', 'other_roster']],
    ],
  );
  assert.ok(
    column(await f.staff.list('/staff/matches?needs=eligibility'), 'id').includes(f.match.id),
  );
});

test("the bundles hold each unsigned assignment with its clubs' players, and a search finds the rest", async t => {
  const f = await openLeague(t);
  const club = await f.staff.post('/staff/clubs', { name: 'Far Away' });
  await f.member('José Ibáñez', ['player'], { clubId: club.id });
  const sheets = await f.referee.list('/me/sheets');
  assert.deepEqual(
    sheets.map(sheet => [sheet.match.id, sheet.players.length]),
    [[f.match.id, 6]],
  );
  assert.deepEqual(
    column(await f.referee.list(`/reports/${f.match.id}/players?search=IBANEZ`), 'fullName'),
    ['José Ibáñez'],
  );
  assert.deepEqual(await f.referee.list(`/reports/${f.match.id}/players?search=%25`), []);
});
