import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOME_WIN, openLeague } from '../server/testing/checks.js';
import { FIXED_TIME, shiftDate } from '../server/testing/fixedTime.js';
import { freePort } from '../server/testing/freePort.js';
import { phoneShop } from './testing/scene.js';

/** In the page: where each of `words` is, in the drawing or else in the app. */
function placesOf(words) {
  const root = document.getElementById('shared') ?? document.getElementById('app');
  const leaves = [...root.querySelectorAll('*')].filter(each => !each.children.length);
  return words.map(word => {
    const range = document.createRange();
    range.selectNodeContents(leaves.find(each => each.textContent === word && each.offsetParent));
    const { x, y } = range.getBoundingClientRect();
    return [x, y];
  });
}

/** Opens a link with its scripts held back. `takeOver()` lets them in, and fails if any of `words` moves. */
async function openHeld(phone, path, words) {
  const { page } = phone;
  await phone.context.addInitScript(shiftDate, FIXED_TIME);
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route('**/*.js', route => released.then(() => route.continue()));
  await page.goto(`${phone.url}/app${path}`, { waitUntil: 'commit' });
  await phone.sees(...words);
  await page.evaluate(() =>
    Promise.all([...document.fonts].map(face => face.status === 'loading' && face.loaded)),
  );
  return async function takeOver() {
    const before = await page.evaluate(placesOf, words);
    const taken = page.evaluate(
      `new Promise(resolve => new MutationObserver(() => resolve((${placesOf})(${JSON.stringify(words)})))
        .observe(document.body, { childList: true }))`,
    );
    release();
    for (const [index, [x, y]] of (await taken).entries()) {
      const moved = Math.hypot(x - before[index][0], y - before[index][1]);
      assert.ok(moved < 1.5, `${words[index]} moved by ${moved}`);
    }
  };
}

test('a shared link is read before any script, and the app takes over in place', async t => {
  const f = await openLeague(t, { port: await freePort() });
  for (let number = 10; number < 22; number++)
    await f.team(f.league, `Larrazabal eta Goikoetxea ${number}`, { players: [] });
  const openPhone = await phoneShop(t, f.url);

  await t.test(
    'a table keeps its scroll, takes in a result signed meanwhile, and then opens offline',
    async () => {
      const phone = await openPhone({ width: 320, height: 640, locale: 'eu' });
      const words = ['Sailkapena', 'Larrazabal eta Goikoetxea 21', 'Ribalta'];
      const takeOver = await openHeld(phone, `/competitions/${f.league.id}`, words);
      await phone.text('Ribalta').scrollIntoViewIfNeeded();
      await f.sign(f.match, HOME_WIN);
      await takeOver();
      await phone.page.getByLabel(/^Aldapa\. Postua: 1,/).waitFor({ state: 'attached' });

      await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
      await phone.page.waitForLoadState('networkidle');
      await phone.context.setOffline(true);
      await phone.page.reload();
      assert.equal(await phone.page.locator('#shared').count(), 0);
      await phone.sees('Sailkapena', 'Haizpe');
    },
  );

  await t.test('a match and a team', async () => {
    for (const [path, ...words] of [
      [`/matches/${f.played.id}`, 'Haizpe', '2–1', '15-12, 13-15, 10-8'],
      [`/teams/${f.third.id}`, 'Haizpe', 'Points against', 'Beñat Iriarte'],
    ])
      await (
        await openHeld(await openPhone({ serviceWorkers: 'block' }), path, words)
      )();
  });
});
