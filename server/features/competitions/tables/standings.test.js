import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AWAY_WIN, HOME_WIN, column, competitionOf, refused } from '../../../testing/checks.js';
import { openFederation } from '../../../testing/standIn.js';

async function threeTeams(t) {
  const f = await openFederation(t);
  const league = await competitionOf(f, 'league', 'ABC');
  const match = ([home, away], round = 1) =>
    f.schedule(league, league.teams[home], league.teams[away], {
      round: String(round),
      scheduledAt: f.inDays(round - 9),
    });
  return { f, league, match, table: async () => (await league.read('standings')).items };
}

test('three teams with a win each are parted by sets', async t => {
  const { f, match, table } = await threeTeams(t);
  await f.sign(await match('AB'), [
    [15, 14],
    [0, 15],
    [10, 9],
  ]);
  await f.sign(await match('BC'), [
    [15, 14],
    [15, 14],
  ]);
  await f.sign(await match('CA'), [
    [15, 0],
    [14, 15],
    [10, 0],
  ]);
  assert.deepEqual(column(await table(), 'name'), ['B', 'A', 'C']);
  assert.deepEqual(column(await table(), 'tiebreak'), ['sets', 'sets', 'sets']);
});

test('a complete but unsigned draft counts for nothing, and shows no score', async t => {
  const { f, match, table } = await threeTeams(t);
  await f.sign(await match('AB'), HOME_WIN);
  const drafted = await match('BC');
  await f.save(drafted, HOME_WIN);
  assert.deepEqual(
    (await table()).map(row => [row.name, row.played]),
    [
      ['A', 1],
      ['C', 0],
      ['B', 1],
    ],
  );
  const { status, homeSets, awaySets, sets, players } = await f.guest.get(`/matches/${drafted.id}`);
  assert.deepEqual(
    [status, homeSets, awaySets, sets, players],
    ['in_progress', null, null, [], []],
  );
});

test('form follows the dates of play, and movement is since the previous round', async t => {
  const { f, match, table } = await threeTeams(t);
  await f.sign(await match('AB', 2), [
    [0, 15],
    [0, 15],
  ]);
  await f.sign(await match('AB', 1), HOME_WIN);
  assert.deepEqual(
    (await table()).map(row => [row.name, row.form, row.movement]),
    [
      ['B', 'LW', 2],
      ['A', 'WL', -1],
      ['C', '', null],
    ],
  );
});

test('a cached table is not sent again until a signing changes it', async t => {
  const { f, league, match } = await threeTeams(t);
  const played = await match('AB');
  const read = etag =>
    f.guest.send(
      'GET',
      `/competitions/${league.id}/standings`,
      undefined,
      etag && { 'if-none-match': etag },
    );
  const { etag } = (await read()).headers;
  assert.equal((await read(etag)).status, 304);
  await f.sign(played, AWAY_WIN);
  assert.equal((await read(etag)).body.items[0].name, 'B');
});

test("a signing, an invoice or a news item leaves another competition's ETags alone, and a renamed player does not", async t => {
  const { f, match } = await threeTeams(t);
  const other = await competitionOf(f, 'league', 'XY');
  const { X, Y } = other.teams;
  const urls = [
    `/competitions/${other.id}/standings`,
    `/matches?competitionId=${other.id}`,
    `/matches/${(await f.schedule(other, X, Y)).id}`,
    `/teams/${X.id}`,
  ];
  const etags = () =>
    Promise.all(urls.map(async url => (await f.guest.send('GET', url)).headers.etag));
  const before = await etags();

  await f.sign(await match('AB'), HOME_WIN);
  await f.staff.post('/staff/invoices', {
    userId: X.players[0].id,
    concept: 'Fee',
    amountCents: 100,
  });
  await f.staff.post('/staff/news', { title: 'Title', body: 'Text' });
  assert.deepEqual(await etags(), before);
  await f.staff.patch(`/staff/users/${X.players[0].id}`, { fullName: 'Renamed' });
  assert.equal((await f.guest.get(urls[3])).members[0].fullName, 'Renamed');
  await f.staff.patch(`/staff/clubs/${f.club.id}`, { name: 'Renamed' });
  assert.equal((await f.guest.get(urls[3])).clubName, 'Renamed');
});

test('table rules change in mid-season, replace the old ones whole, and leave the players at 2 a win', async t => {
  const { f, league, match, table } = await threeTeams(t);
  await f.sign(await match('AB'), HOME_WIN);
  const change = async rules =>
    (await f.staff.patch(`/staff/competitions/${league.id}`, { table: rules })).table;
  await change({ points: { win: 3, loss: 1 }, tiebreaks: ['wins'] });
  assert.deepEqual(column(await table(), 'points'), [3, 1, 0]);
  assert.deepEqual(column((await league.read('rankings')).items, 'points'), [2, 0]);
  assert.deepEqual(await change({}), league.table);
  await refused(change({ tiebreaks: ['luck'] }), 422);
});
