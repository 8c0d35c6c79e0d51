import assert from 'node:assert/strict';
import { test } from 'node:test';
import PQueue from 'p-queue';
import { HOME_WIN, openLeague, refused } from '../testing/checks.js';
import { openFederation } from '../testing/standIn.js';

const FOLLOWERS = 1000;
// The browser build's files, which the page and then its service worker each fetch.
const FILES_OF_FIRST_VISIT = 30;
const POLLS_IN_A_MINUTE = 30;

/** However slow the machine, every request falls within one minute. */
const stopTheClock = t => t.mock.timers.enable({ apis: ['Date'], now: Date.now() });

/** Sends `requestOf(n)` so many times from one address, a hundred at once. Gives how many got 429. */
async function refusals(f, count, requestOf) {
  const queue = new PQueue({ concurrency: 100 });
  let total = 0;
  for (let n = 0; n < count; n++) {
    await queue.onSizeLessThan(100);
    queue.add(async () => {
      const { statusCode } = await f.app.inject(requestOf(n));
      assert.ok(statusCode < 500);
      if (statusCode === 429) total++;
    });
  }
  await queue.onIdle();
  return total;
}

async function assertRefereeSignsIn(f) {
  for (const url of ['/app/', '/federation', '/health'])
    assert.notEqual((await f.guest.send('GET', url)).status, 429, url);
  await f.guest.post('/auth/link', { email: f.referee.email });
  const link = new URL((await f.linksTo(f.referee.email)).at(-1));
  assert.match(await f.guest.get(link.pathname + link.search), /Open the app/);
  const { user } = await f.guest.post('/auth/verify', { token: link.searchParams.get('token') });
  assert.equal(user.id, f.referee.id);
}

test('with default settings, a hall of 1,000 followers is served through its first minute, and a flood is not', async t => {
  const f = await openLeague(t, { env: { RATE_LIMIT: undefined } });
  stopTheClock(t);
  const everyone = async (times, request) =>
    assert.equal(await refusals(f, times * FOLLOWERS, () => request), 0, request.url ?? request);
  const league = `/competitions/${f.league.id}`;
  const screen = [league, `${league}/stages`, `${league}/standings`, `${league}/rulings`];
  const live = `/live?competitionId=${f.league.id}`;

  await everyone(FILES_OF_FIRST_VISIT, '/app/icon.svg');
  for (const url of ['/federation', '/competitions', ...screen]) await everyone(1, url);
  const { etag } = (await f.app.inject(live)).headers;
  await everyone(POLLS_IN_A_MINUTE, { url: live, headers: { 'if-none-match': etag } });
  await f.sign(f.match, HOME_WIN);
  for (const url of screen) await everyone(1, url);
  await assertRefereeSignsIn(f);

  assert.ok((await refusals(f, 6100, n => `/clubs?new=${n}`)) >= 100);
  await assertRefereeSignsIn(f);
});

test('each allowance refuses its own flood, and leaves the others whole', async t => {
  const LIMIT = 10;
  const allowances = [
    [20 * LIMIT, { url: '/live' }],
    [20 * LIMIT, { url: '/app/' }],
    [LIMIT, { url: '/auth/verify', method: 'POST', body: { token: 'guessed' } }],
    [LIMIT, { url: '/no-such-route' }],
  ];
  const f = await openFederation(t, { env: { RATE_LIMIT: String(LIMIT) } });
  stopTheClock(t);
  for (const [most, request] of allowances)
    assert.equal(await refusals(f, most + 5, () => request), 5, request.url);
  t.mock.timers.tick(60000);
  for (const [, request] of allowances) assert.equal(await refusals(f, 1, () => request), 0);
});

test('reads that find no reply ready are held to RATE_LIMIT, and ready ones go on', async t => {
  const f = await openFederation(t, { env: { RATE_LIMIT: '10' } });
  stopTheClock(t);
  await f.guest.get('/clubs');
  assert.equal(await refusals(f, 14, n => `/teams/none${n}`), 5);
  assert.equal((await f.guest.send('GET', '/news')).headers['retry-after'], '60');
  assert.equal((await f.guest.list('/clubs')).length, 1);

  await refusals(f, 200, () => '/clubs');
  await refused(f.guest.get('/clubs'), 429);
  await assertRefereeSignsIn(f);
});
