import assert from 'node:assert/strict';
import { test } from 'node:test';
import { column, openLeague, refused, titlesFor } from '../../../testing/checks.js';

const toldTo = async user => (await titlesFor(user)).sort();
const starter = ({ id }, position) => ({ userId: id, slot: 'starter', position });

/** All the fixed teams are of one club, so their match is a derby. */
async function openDerby(t) {
  const f = await openLeague(t);
  const url = `/matches/${f.match.id}`;
  const sideOf = (delegate, team) => ({
    field: (...entries) => delegate.put(`${url}/lineups/${team.id}`, { entries }),
    offered: () => delegate.list(`${url}/lineups/${team.id}/stand-ins`),
    view: async () => (await delegate.get(`/me${url}`)).teams[0],
  });
  return {
    f,
    url,
    standIn: await f.account(['player'], 'Zuriñe Zabala'),
    home: sideOf(f.homeDelegate, f.home),
    away: sideOf(f.awayDelegate, f.away),
  };
}

const setRoster = (f, team, members) => f.staff.patch(`/staff/teams/${team.id}`, { members });
const joining = (team, { id }) => [...team.members, { userId: id, role: 'player' }];

test('a stand-in is a member of that one match, until dropped', async t => {
  const { f, url, standIn, home } = await openDerby(t);
  const other = await f.schedule(f.league, f.home, f.third, { scheduledAt: f.inDays(3) });
  await f.player.put(`${url}/survey`, { available: false, reason: 'A private matter' });
  await refused(standIn.get(`/me${url}`), 403);
  await home.field(starter(standIn));
  await home.field(starter(standIn));

  assert.deepEqual(column(await standIn.list('/me/matches'), 'id'), [f.match.id]);
  assert.deepEqual(column((await standIn.get('/me/home')).tasks, 'kind'), ['call_up', 'survey']);
  const seen = await standIn.get(`/me${url}`);
  assert.deepEqual(column(seen.teams[0].lineup, 'fullName'), ['Zuriñe Zabala']);
  assert.doesNotMatch(JSON.stringify(seen), /A private matter|no_license/);
  await refused(standIn.get(`/me/matches/${other.id}`), 403);
  await refused(standIn.get(`/reports/${f.match.id}`), 403);

  await standIn.put(`${url}/survey`, { available: true });
  await standIn.post(`${url}/call-up/confirm`);
  assert.equal((await home.view()).players.at(-1).callUp, 'confirmed');
  const { starters } = await f.referee.get(`/reports/${f.match.id}`);
  assert.ok(column(starters, 'userId').includes(standIn.id));

  await home.field();
  assert.deepEqual(await toldTo(standIn), ['You are called up', 'You are no longer called up']);
  assert.deepEqual(await standIn.list('/me/matches'), []);
  await refused(standIn.get(`/me${url}`), 403);
  await refused(standIn.put(`${url}/survey`, { available: true }), 403);
});

test("the delegate sees the report's own marks, and nothing private", async t => {
  const { f, url, standIn, home } = await openDerby(t);
  await f.staff.patch(`/staff/competitions/${f.league.id}`, { category: 'Under-22' });
  const young = await f.member('Young Hand', ['player'], { birthDate: '2010-01-01' });
  await f.license(young);
  const [borrowed] = f.third.players;
  const offered = await home.offered();
  assert.deepEqual(offered[0], {
    userId: young.id,
    fullName: 'Young Hand',
    marks: ['not_on_roster'],
  });
  assert.deepEqual(
    column(offered, 'userId').sort(),
    column([young, standIn, ...f.third.players], 'id').sort(),
  );

  const marks = ['not_on_roster', 'other_roster', 'no_license', 'too_old'];
  const marksIn = players => players.find(({ userId }) => userId === borrowed.id);
  await home.field(starter(borrowed));
  assert.deepEqual(marksIn(offered).marks, marks);
  assert.deepEqual(marksIn((await home.view()).players).marks, marks);
  assert.deepEqual(marksIn((await f.referee.get(`/reports/${f.match.id}`)).marks).reasons, marks);
  assert.doesNotMatch(JSON.stringify(await home.view()), /birthDate|expiresAt|email/);
  for (const user of [f.awayDelegate, f.player])
    await refused(user.get(`${url}/lineups/${f.home.id}/stand-ins`), 403);
});

test("only the club's validated players stand in, and one who then changes club can stay", async t => {
  const { f, standIn, home } = await openDerby(t);
  const { id: clubId } = await f.staff.post('/staff/clubs', { name: 'Elsewhere' });
  const foreign = await f.member('Far Away', ['player'], { clubId });
  for (const person of [foreign, await f.signUp('Not Yet'), f.homeDelegate, { id: 'nobody' }])
    await refused(home.field(starter(person)), 422, /neither on the roster nor/);
  await home.field(starter(standIn));
  await f.staff.patch(`/staff/users/${standIn.id}`, { clubId });
  assert.equal((await home.field(starter(standIn), starter(f.player))).items.length, 2);
});

test("in a derby no side takes the other's player, or reads a reason given to the other", async t => {
  const { f, url, standIn, home, away } = await openDerby(t);
  await refused(away.field(starter(f.player)), 422, /on the other side's roster/);
  await home.field(starter(standIn));
  await refused(away.field(starter(standIn)), 422, /in the other side's lineup/);
  assert.ok(!column(await away.offered(), 'userId').includes(standIn.id));

  await standIn.put(`${url}/survey`, { available: false, reason: 'Not with them' });
  await home.field();
  await away.field(starter(standIn));
  const { survey, callUp } = (await away.view()).players.at(-1);
  assert.deepEqual([survey, callUp], [null, 'called']);
});

test('a stand-in who joins the other side is never prefilled twice, and that side can claim them', async t => {
  const { f, standIn, home, away } = await openDerby(t);
  await home.field(starter(standIn));
  await setRoster(
    f,
    f.away,
    joining({ members: [{ userId: f.awayDelegate.id, role: 'delegate' }] }, standIn),
  );
  assert.equal((await f.referee.get(`/reports/${f.match.id}`)).starters.length, 1);
  await away.field(starter(standIn));
  assert.deepEqual((await home.view()).lineup, []);
  assert.deepEqual(await toldTo(f.homeDelegate), ['A starter cannot come']);
});

test('a roster edit keeps a stand-in, and drops whoever leaves the roster', async t => {
  const { f, standIn, home } = await openDerby(t);
  const linedUp = async () => column((await home.view()).lineup, 'userId');
  await home.field(starter(f.player), starter(standIn));
  const members = f.home.members.filter(({ userId }) => userId !== f.player.id);
  await setRoster(f, f.home, members);
  assert.deepEqual(await linedUp(), [standIn.id]);
  await setRoster(f, f.home, joining({ members }, standIn));
  await setRoster(f, f.home, members);
  assert.deepEqual(await linedUp(), []);
});

test('an entry of a team that is not a side of the match gives no access, and holds nobody', async t => {
  const { f, url, standIn, home, away } = await openDerby(t);
  await home.field(starter(standIn));
  await f.db.updateTable('lineupEntries').set({ teamId: f.third.id }).execute();
  assert.deepEqual(await standIn.list('/me/matches'), []);
  await refused(standIn.post(`${url}/call-up/confirm`), 403);
  assert.equal((await away.field(starter(standIn))).items.length, 1);
});

test('a changed position is told to that player alone, once', async t => {
  const { f, standIn, home } = await openDerby(t);
  await home.field(starter(f.player, 'front'), starter(standIn));
  await home.field(starter(f.player, 'Front'), starter(standIn, 'back'));
  await home.field(starter(f.player, 'front'), starter(standIn, 'back'));
  assert.deepEqual(await toldTo(f.player), ['You are called up']);
  assert.deepEqual(await toldTo(standIn), ['You are called up', 'Your position has changed']);
});

test('a stand-in keeps their answer when the opponent changes, and hears of each change', async t => {
  const { f, url, standIn, home } = await openDerby(t);
  await home.field(starter(standIn), starter(f.player));
  await standIn.put(`${url}/survey`, { available: true });
  await f.staff.patch(`/staff${url}`, { awayTeamId: f.third.id });
  assert.equal((await standIn.get(`/me${url}`)).survey?.available, true);
  await f.staff.patch(`/staff${url}`, { scheduledAt: f.inDays(2) });
  await f.staff.delete(`/staff${url}`);
  for (const user of [standIn, f.player])
    assert.deepEqual(await toldTo(user), [
      'Match called off',
      'New match date',
      'New pairing',
      'You are called up',
    ]);
});
