import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TOWNS, openTownLeague } from '../server/testing/playOffs.js';
import { isOnTab, openTab, openToDo } from './testing/officePages.js';
import { openScene } from './testing/scene.js';

test('the office says why play-offs wait for a late team, and offers both ways on', async t => {
  const { f, officeOf } = await openScene(t);
  const c = await openTownLeague(f, TOWNS.slice(0, 4));
  await c.enter('Getaria');
  const [semi] = await c.addPlayOffs();
  for (const match of await c.matches())
    await c.enterResult(match, [match.homeName, match.awayName].sort()[0], 5);

  const office = await officeOf(f.staff);
  await openToDo(office, 'Stages held up');
  await office.sees(/No matches yet for: Getaria/);
  await office.tap('Competitions', c.name);
  await isOnTab(office, 'Stages Held up');
  await office.control('Add missing matches').waitFor();
  await office.tap('Mark finished');
  await office.tap('Mark finished');
  await office.sees('Open again');
  assert.equal((await c.read(semi)).homeName, 'Aia');

  await openTab(office, 'Matches');
  await office.tap('Add missing matches');
  await office.field('First round').fill('2027-03-20T18:00');
  await office.tap('Add missing matches');
  await office.page.getByRole('dialog').waitFor({ state: 'hidden' });
  assert.deepEqual([(await c.matches()).length, (await c.read(semi)).homeName], [10, null]);
});
