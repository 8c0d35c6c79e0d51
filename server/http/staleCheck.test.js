import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ROUTES } from '../app.js';
import { openChampionship } from '../testing/championship.js';
import { column, openLeague, refused } from '../testing/checks.js';

/** The edits that declare no `staleCheck`, and why. */
const UNCHECKED = {
  'PUT /reports/:id': 'A draft has its own revision, and its refusal carries the stored report.',
  'PUT /staff/news/:id/image':
    'The body is the image, which replaces the old one and nothing else.',
  'PUT /me/availability/:date': "One referee's own yes or no for one day.",
  'PATCH /me': "One person's own switch.",
  'PUT /me/favorites/:teamId': "One person's own mark, which has no value to overwrite.",
};

const isStale = (call, fields) =>
  assert.rejects(call, ({ status, body }) => {
    assert.deepEqual([status, body.code, body.stale], [409, 'changed_meanwhile', fields]);
    return true;
  });

const asMember = ({ id }) => ({ userId: id, role: 'player' });
const rosterOf = async (f, { id }) =>
  (await f.guest.list(`/competitions/${f.league.id}/teams`)).find(team => team.id === id).members;

test('every edit declares a stale check, or is listed with its reason', () => {
  const unchecked = ROUTES.filter(each => /^(PATCH|PUT) /.test(each.route) && !each.staleCheck);
  assert.deepEqual(column(unchecked, 'route').sort(), Object.keys(UNCHECKED).sort());
});

test('of two stale roster edits the second is refused, also when they arrive together', async t => {
  const f = await openLeague(t);
  const add = (player, members) =>
    f.staff.send('PATCH', `/staff/teams/${f.home.id}`, {
      members: [asMember(player), ...members],
      was: { members: members.toReversed() },
    });
  for (let round = 0; round < 5; round++) {
    const seen = await rosterOf(f, f.home);
    const players = [await f.member(`Ane ${'Ab'.repeat(round + 1)}`), await f.member('Jon Zubia')];
    const replies = await Promise.all(players.map(player => add(player, seen)));
    assert.deepEqual(column(replies, 'status').sort(), [200, 409]);
    const first = players[replies.findIndex(reply => reply.status === 200)];
    assert.equal((await add(first, seen)).status, 200);
    assert.deepEqual(
      column(await rosterOf(f, f.home), 'userId').sort(),
      [first.id, ...column(seen, 'userId')].sort(),
    );
  }
});

test('each edit can be repeated, and only one of two from the same page is saved', async t => {
  const f = await openLeague(t);
  const license = await f.license(f.player, 100);
  const news = await f.staff.post('/staff/news', { title: 'Finals', body: 'On Sunday' });
  const c = await openChampionship(t, 'ABC', {}, f);
  const stage = await c.stage('Cup', { entrants: c.named('ABC') });
  const ruling = await f.staff.post(`/staff/competitions/${f.league.id}/rulings`, {
    kind: 'deduction',
    teamId: f.home.id,
    points: 1,
    reason: 'Late',
  });
  const cup = await f.guest.get(`/competitions/${c.id}`);
  const member = await f.staff.get(`/staff/users/${f.player.id}`);
  const formatTo = pointsPerSet => ({ ...cup.format, pointsPerSet });
  const tableOf = win => ({ points: { win } });

  for (const [route, record, field, ...values] of [
    [`PATCH /staff/clubs/${f.club.id}`, f.club, 'name', 'Uno', 'Dos'],
    [`PATCH /staff/users/${member.id}`, member, 'fullName', 'Iñaki Uno', 'Iñaki Dos'],
    [`PATCH /staff/users/${member.id}`, member, 'roles', ['delegate', 'player'], ['delegate']],
    [`PATCH /staff/licenses/${license.id}`, license, 'category', 'veteranos', 'under-22'],
    [`PATCH /staff/licenses/${license.id}`, license, 'expiresAt', '2029-01-01', '2030-01-01'],
    ['PUT /staff/fees/referee', { amountCents: null }, 'amountCents', 0, 500],
    [`PATCH /staff/competitions/${c.id}`, cup, 'table', tableOf(3), tableOf(4)],
    [`PATCH /staff/competitions/${c.id}`, cup, 'format', formatTo(18), formatTo(22)],
    [`PATCH /staff/competitions/${c.id}`, cup, 'ranking', { win: 5 }, { win: 6 }],
    [`PATCH /staff/teams/${f.home.id}`, f.home, 'name', 'Uno', 'Dos'],
    [`PATCH /staff/teams/${c.idOf('A')}`, c.teams.A, 'venue', null, 'Labrit'],
    [`PATCH /staff/stages/${stage.id}`, stage, 'name', 'Uno', 'Dos'],
    [`PATCH /staff/stages/${stage.id}`, stage, 'entrants', c.named('CBA'), c.named('BAC')],
    [`PATCH /staff/matches/${f.match.id}`, f.match, 'scheduledAt', f.inDays(2), f.inDays(3)],
    [`PATCH /staff/news/${news.id}`, news, 'body', 'Uno', 'Dos'],
    [`PATCH /staff/rulings/${ruling.id}`, ruling, 'reason', 'Uno', 'Dos'],
  ])
    await t.test(`${route.split('/', 3).join('/')}: ${field}`, async () => {
      const save = value =>
        f.staff.send(...route.split(' '), { [field]: value, was: { [field]: record[field] } });
      const replies = await Promise.all(values.map(save));
      assert.deepEqual(column(replies, 'status').sort(), [200, 409]);
      const saved = replies.findIndex(reply => reply.status === 200);
      assert.deepEqual(replies[1 - saved].body.stale, [field]);
      const { status, body } = await save(values[saved]);
      assert.deepEqual([status, body], [200, replies[saved].body]);
    });
});

test('two people who change different fields both succeed, whatever else they saw', async t => {
  const f = await openLeague(t);
  const edit = changes => f.staff.patch(`/staff/teams/${f.home.id}`, { ...changes, was: f.home });
  await edit({ name: 'Aldapa B' });
  const { name, venue } = await edit({ venue: 'Labrit' });
  assert.deepEqual([name, venue], ['Aldapa B', 'Labrit']);
  await isStale(edit({ name: 'Aldapa C', venue: 'Labrit' }), ['name']);
});

test('a `was` of the wrong shape is bad content, and one that is empty or partial is compared', async t => {
  const f = await openLeague(t);
  const edit = members =>
    f.staff.patch(`/staff/teams/${f.home.id}`, { members: [], was: { members } });
  for (const members of [5, [null], {}]) await refused(edit(members), 422);
  for (const members of [null, [], [{}]]) await isStale(edit(members), ['members']);
  await isStale(
    f.staff.patch(`/staff/competitions/${f.league.id}`, {
      format: { ...f.league.format, pointsPerSet: 18 },
      was: { format: { discipline: null } },
    }),
    ['format'],
  );
});

test('someone with no access learns nothing from a stale request', async t => {
  const f = await openLeague(t);
  const url = `/matches/${f.match.id}`;
  const entries = [{ userId: f.player.id, slot: 'starter' }];
  await f.homeDelegate.put(`${url}/lineups/${f.home.id}`, { entries });
  for (const was of [[], entries])
    await refused(f.awayDelegate.put(`${url}/lineups/${f.home.id}`, { entries: [], was }), 403);
  const stranger = await f.account(['player'], 'Nahia Ugalde');
  await refused(stranger.put(`${url}/survey`, { available: true, scheduledAt: f.inDays(9) }), 403);
});
