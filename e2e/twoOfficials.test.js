import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openScene } from './testing/scene.js';

const RALLIES = ['Aldapa', 'Aldapa', 'Ribalta', 'Aldapa', 'Ribalta', 'Aldapa'];

test('two officials who both tap every rally that they can leave the true score, across a take-over', async t => {
  const { phoneOf, f } = await openScene(t);
  await f.appoint(f.match, { delegate: f.homeDelegate });
  const phones = [await phoneOf(f.referee), await phoneOf(f.homeDelegate)];
  const [referee, delegate] = phones;
  for (const phone of phones) await phone.go(`/reports/${f.match.id}`);
  await delegate.sees('Maite Etxarri keeps the score');

  async function rally(name) {
    for (const phone of phones) {
      if (await phone.control(`+1 ${name}`).count()) await phone.tap(`+1 ${name}`);
      await phone.page.waitForTimeout(1000);
    }
  }
  for (const name of RALLIES.slice(0, 4)) await rally(name);
  await delegate.tap('Timeout for Ribalta');
  await referee.control('Timeout for Ribalta').getByText(/^1/).waitFor();
  await referee.sees('Undo 3-1');

  await delegate.field('Score: 3-1').waitFor();
  await delegate.tap('Take over the score');
  await delegate.page.waitForTimeout(600);
  await delegate.tap(`+1 ${RALLIES[4]}`);
  await referee.sees('Amaia Goikoa keeps the score');
  await rally(RALLIES[5]);

  for (const phone of phones) await phone.field('Score: 4-2').waitFor();
  const { sets, scorerId, timeouts } = await f.referee.get(`/reports/${f.match.id}`);
  assert.deepEqual(sets, [{ home: 4, away: 2, games: '2-0, 2-1, 3-1, 3-2, 4-2' }]);
  assert.deepEqual([scorerId, timeouts.length], [f.homeDelegate.id, 1]);
});
