import assert from 'node:assert/strict';
import { test } from 'node:test';
import Fastify from 'fastify';
import { NEWS, raiseEditions } from '../db/editions.js';
import { insertAll } from '../db/rows.js';
import { rebuildAll } from '../features/competitions/facts/rebuild.js';
import { newUserRow } from '../features/people/accounts/users.js';
import { HOME_WIN, column, competitionOf, openLeague, refused } from '../testing/checks.js';
import { until } from '../testing/served.js';
import { openFederation } from '../testing/standIn.js';
import { publicCache } from './publicCache.js';

const LIMIT = 40;
const LIMITED = { env: { RATE_LIMIT: String(LIMIT) } };

const times = (length, make) => Array.from({ length }, (_, index) => make(index));

/** How many are refused, of five calls more than the limit. None of them uses a socket. */
async function refusals(f, requestOf) {
  const replies = await Promise.all(
    times(LIMIT + 5, index => f.transport.send({ url: '/me', ...requestOf(index) })),
  );
  return replies.filter(reply => reply.status === 429).length;
}

test('by default, only a proxy on loopback is believed about who calls', async t => {
  const f = await openFederation(t, LIMITED);
  const from = addresses => ({ headers: { 'x-forwarded-for': addresses } });
  assert.equal(await refusals(f, n => from(`192.0.2.${n}`)), 0);
  assert.equal(await refusals(f, n => from(`192.0.2.${n}, 192.0.2.200`)), 5);
  assert.equal(
    await refusals(f, n => ({ ...from(`192.0.2.${n}`), remoteAddress: '192.0.2.201' })),
    5,
  );
});

test('a crowd on one address does not stop its referee, and made-up tokens gain it nothing', async t => {
  const f = await openLeague(t, LIMITED);
  assert.equal(await refusals(f, n => ({ headers: { authorization: `Bearer made-up-${n}` } })), 5);
  assert.equal((await f.sign(f.match, HOME_WIN)).status, 'signed');
  assert.equal((await f.referee.list(`/competitions/${f.league.id}/standings`)).length, 3);
  await refused(f.guest.get('/me'), 429);
});

test("an account's sign-ins share one allowance", async t => {
  const f = await openFederation(t, LIMITED);
  const tokens = [f.referee.token, (await f.as(f.referee)).token];
  assert.equal(
    await refusals(f, n => ({
      url: '/live',
      headers: { authorization: `Bearer ${tokens[n % 2]}` },
    })),
    5,
  );
  assert.equal((await f.guest.list('/clubs')).length, 1);
});

test('simultaneous misses are computed once, but a call after a change joins no earlier one', async t => {
  const { db } = await openFederation(t);
  let [computed, held] = [0, true];
  async function slowly() {
    const serial = ++computed;
    await until(() => !held);
    return { serial };
  }
  const app = Fastify().get(
    '/',
    publicCache({ db, clock: Date.now }, () => {})(slowly, { cached: NEWS }),
  );
  const read = async () => (await app.inject('/')).json().serial;
  await app.ready();

  const early = times(20, read);
  await until(() => computed);
  await raiseEditions(db, [NEWS]);
  const late = read();
  await until(() => computed > 1);
  held = false;
  assert.deepEqual(new Set(await Promise.all(early)), new Set([1]));
  assert.equal(await late, 2);
});

test("a signing leaves another category's rankings and profiles cached, and none of them goes stale", async t => {
  const f = await openLeague(t);
  const cadets = await competitionOf(f, 'league', 'AB', { category: 'Cadet' });
  const play = async (league, ...teams) => f.sign(await f.schedule(league, ...teams), HOME_WIN);
  const { A, B } = cadets.teams;
  await play(cadets, A, B);
  const [cadet] = A.players;
  const read = async () => [
    (await f.guest.get(`/players/${cadet.id}/stats`)).totals.played,
    (await f.guest.get('/rankings?category=cadet')).items.find(({ userId }) => userId === cadet.id)
      .played,
  ];
  assert.deepEqual(await read(), [1, 1]);

  // Behind the server's back, so that a reply that was made again would show it.
  await f.db.updateTable('rankings').set({ played: 7 }).where('userId', '=', cadet.id).execute();
  await play(f.league, f.third, f.away);
  assert.deepEqual(await read(), [1, 1]);
  await play(cadets, A, B);
  assert.deepEqual(await read(), [2, 2]);

  const seniors = await f.team(f.league, 'Seniors', { players: [cadet] });
  for (const played of [3, 4]) {
    await play(f.league, seniors, f.away);
    assert.deepEqual(await read(), [played, 2]);
  }
});

test('a rebuild makes cached replies stale only where it mends something', async t => {
  const f = await openLeague(t);
  const read = () => f.guest.send('GET', `/competitions/${f.league.id}/standings`);
  await f.db.updateTable('standings').set({ won: 9 }).execute();
  assert.equal((await read()).body.items[0].won, 9);
  await rebuildAll(f.app.services);
  const mended = await read();
  assert.equal(mended.body.items[0].won, 1);
  await rebuildAll(f.app.services);
  assert.equal((await read()).headers.etag, mended.headers.etag);
});

test('with a very large club, pages of /me/sheets stay small and lose no match or likely player', async t => {
  const f = await openLeague(t);
  const crowd = times(1500, n =>
    newUserRow(f.startedAt, {
      fullName: `Aitor ${1000 + n}`,
      clubId: f.club.id,
      roles: ['player'],
    }),
  );
  await insertAll(f.db, 'users', crowd);
  await f.license(await f.member('Zuriñe Zubiri'));
  const matches = [f.match];
  for (let day = 1; day < 12; day++)
    matches.push(await f.schedule(f.league, f.home, f.away, { scheduledAt: f.inDays(day) }));

  assert.ok(JSON.stringify(await f.referee.get('/me/sheets')).length < 150000);
  const bundles = await f.referee.list('/me/sheets');
  assert.deepEqual(
    bundles.map(bundle => bundle.match.id),
    column(matches, 'id'),
  );
  for (const name of ['Zuriñe Zubiri', 'Unai Sarasola'])
    assert.ok(column(bundles[0].players, 'fullName').includes(name), name);
  const found = await f.referee.list(`/reports/${f.match.id}/players?search=2499`);
  assert.deepEqual(column(found, 'fullName'), ['Aitor 2499']);
});
