import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openGroupsAndFinals } from '../server/testing/championship.js';
import { inRow } from './testing/inRow.js';
import { openTab, openToDo } from './testing/officePages.js';
import { openScene } from './testing/scene.js';

async function save(office) {
  await office.tap('Save');
  await office.page.getByRole('dialog').waitFor({ state: 'detached' });
}

test("two secretaries work from the same pages, and neither undoes the other's change", async t => {
  const { f, officeOf } = await openScene(t);
  const offices = [await officeOf(f.staff), await officeOf(f.staff)];
  const [first, second] = offices;

  await t.test('each adds a player to one roster', async () => {
    async function addPlayer(office, name) {
      await inRow(office, 'Teams', 'Iñaki Peña', 'Edit').click();
      await office.field('Players').fill(name);
      await office.page.getByRole('button', { name: new RegExp(`^Add ${name}`) }).click();
    }
    for (const office of offices) {
      await office.tap('Competitions', 'First Division');
      await openTab(office, 'Teams');
    }
    await addPlayer(first, 'Ander Goñi');
    await addPlayer(second, 'Beñat Iriarte');
    await second.field('Home venue (optional)').fill('Labrit');
    await save(first);
    await second.tap('Save');
    await second.sees(/changed meanwhile, so nothing was saved/);
    assert.equal(await second.field('Home venue (optional)').inputValue(), 'Labrit');

    await second.tap('Cancel', 'Discard');
    await second.sees('Ander Goñi, Iñaki Peña, Unai Sarasola');
    await addPlayer(second, 'Beñat Iriarte');
    await save(second);
    await second.sees('Ander Goñi, Beñat Iriarte, Iñaki Peña, Unai Sarasola');
  });

  await t.test('each rewords a name after an erasure', async () => {
    await f.staff.patch(`/staff/teams/${f.home.id}`, { name: 'Peña-Sarasola' });
    await f.staff.delete(`/staff/users/${f.player.id}`);
    for (const office of offices) {
      await openToDo(office, 'Text that may name');
      await office.tap('Reword');
    }
    await first.field('Name').fill('Sarasola');
    await save(first);
    await second.tap('Save');
    await second.sees(/Someone else has reworded this/);
    assert.equal((await f.guest.get(`/teams/${f.home.id}`)).name, 'Sarasola');
    await second.tap('Cancel');
    await second.control('Reword').waitFor({ state: 'detached' });
  });
});

test('a form that rewrites what it read is not taken for stale', async t => {
  const { f, officeOf } = await openScene(t);
  const format = { ...f.league.format, setsToWin: 1, pointsPerSet: 15, decidingSetPoints: 22 };
  const c = await openGroupsAndFinals(t, { name: 'Spring Cup', format }, f);
  const office = await officeOf(f.staff);
  await office.tap('Competitions', 'Spring Cup');

  await office.control('Edit').first().click();
  await office.field('The match is to').fill('30');
  await save(office);
  assert.equal((await f.guest.get(`/competitions/${c.id}`)).format.decidingSetPoints, 30);

  await openTab(office, 'Stages');
  await office.control('Edit stage').first().click();
  await office.field('Name').fill('Pools');
  await save(office);
  assert.equal((await c.read('stages')).items[0].name, 'Pools');
});
