import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { competitionOf } from '../server/testing/checks.js';
import { inRow } from './testing/inRow.js';
import { inMenu, isOnTab, openTab, tabOf } from './testing/officePages.js';
import { openScene } from './testing/scene.js';

const png = fs.readFileSync(new URL('../server/demo/images/cup.png', import.meta.url));

test("the office's tabs, menus and dialogs", async t => {
  const { f, officeOf } = await openScene(t);
  const office = await officeOf(f.staff);
  const { page } = office;
  const dialog = page.getByRole('dialog');
  const question = page.getByRole('alertdialog', { name: 'Leave without saving?' });
  const hasFocus = locator => locator.and(page.locator(':focus')).waitFor();
  async function save() {
    await dialog.locator('[type=submit]').click();
    await dialog.waitFor({ state: 'detached' });
  }
  const league = await competitionOf(f, 'league', 'A', { name: 'Spring League' });

  await t.test(
    'a competition opens on the next thing to do, and then stays where it is',
    async () => {
      await office.tap('Competitions', 'Spring League');
      await isOnTab(office, 'Teams');
      await f.team(league, 'B', { venue: 'Court B' });
      await office.tap('Add team');
      await office.field('Name').fill('C');
      await office.field('Club').selectOption({ label: f.club.name });
      await save();
      await office.control('Make fixtures').waitFor();
      await isOnTab(office, 'Teams 3');
      await page.reload();
      await isOnTab(office, 'Teams');

      await page.goBack();
      await office.tap('Spring League');
      await isOnTab(office, 'Matches');
      await office.tap('Make fixtures');
      await office.field('First round').fill('2027-03-20T18:00');
      await save();

      await office.field('Round').selectOption({ index: 2 });
      const round = await office.field('Round').inputValue();
      await tabOf(office, 'Rulings').press('Enter');
      await office.sees(/^No rulings yet/);
      await page.goBack();
      await isOnTab(office, 'Matches 6');
      assert.equal(await office.field('Round').inputValue(), round);
      await office.field('Round').selectOption('');
    },
  );

  await t.test('a swap of sides saves the venue and the time that its form shows', async () => {
    const matches = await f.staff.list(`/staff/matches?competitionId=${league.id}`);
    for (const [home, away, typed] of [
      ['A', 'B'],
      ['C', 'A', ''],
    ]) {
      const match = matches.find(each => each.homeName === home && each.awayName === away);
      await inRow(office, 'Matches', `${home} v ${away}`, 'Change').click();
      await office.field('Home').selectOption({ label: away });
      await office.field('Away').selectOption({ label: home });
      const venue = office.field('Venue (optional)');
      assert.equal(await venue.inputValue(), `Court ${away}`);
      if (typed !== undefined) await venue.fill(typed);
      await save();
      const saved = await f.guest.get(`/matches/${match.id}`);
      assert.deepEqual(
        [saved.homeName, saved.venue, saved.scheduledAt],
        [away, typed ?? `Court ${away}`, match.scheduledAt],
      );
    }
  });

  await t.test("Delete is only in a row's menu, which works by keyboard", async () => {
    const row = page.getByRole('row', { name: /^B v C/ });
    const more = office.control('More actions', row);
    assert.equal(await office.control('Delete').count(), 0);
    await more.press('Enter');
    for (const key of ['Tab', 'Enter']) await page.keyboard.press(key);
    await office.sees(/will wait for a new date/);
    await page.keyboard.press('Escape');
    await dialog.waitFor({ state: 'detached' });
    await hasFocus(more);

    await (await inMenu(office, 'Delete', row)).click();
    await save();
    await row.waitFor({ state: 'detached' });
  });

  await t.test('a late team is offered its matches where it was added', async () => {
    await openTab(office, 'Teams');
    await office.tap('Add team');
    await office.field('Name').fill('D');
    await office.field('Club').selectOption({ label: f.club.name });
    await save();
    await office.sees(/^No matches yet for: D/);
    await office.tap('Add missing matches');
    await office.field('First round').fill('2027-05-15T18:00');
    await save();
    await isOnTab(office, 'Matches');
    await office.sees('D v A');
  });

  await t.test('a refused ruling says why once', async () => {
    await page.goto(`${f.url}/office/reports/${f.match.id}`);
    await office.tap('Award');
    await f.staff.post(`/staff/competitions/${f.league.id}/rulings`, {
      kind: 'award',
      matchId: f.match.id,
      winner: 'home',
      reason: 'By the committee',
    });
    await office.field('Award it to').selectOption('away');
    await office.field(/^Reason/).fill('They did not come');
    await office.sees(/already has an award/);
    const askedAgain = page.waitForResponse(/preview$/);
    await dialog.locator('[type=submit]').click();
    await askedAgain;
    await dialog.locator('[type=submit]:enabled').waitFor();
    assert.equal(await dialog.getByRole('alert').count(), 1);
    await office.sees(/already has an award/);
    await office.tap('Cancel', 'Discard');
  });

  await t.test(
    'typed news is not lost without a question, and its image can be removed',
    async () => {
      const choose = () =>
        office
          .field('Image (optional)')
          .setInputFiles({ name: 'cup.png', mimeType: 'image/png', buffer: png });
      const images = async () => (await f.guest.list('/news')).map(item => Boolean(item.imageUrl));
      await office.tap('News', 'Write news');
      await office.field('Title').fill('Final on Sunday');
      await office.field('Text').fill('At noon.');
      for (const leave of [
        () => page.keyboard.press('Escape'),
        () => office.tap('Cancel'),
        () => page.evaluate(() => window.history.back()),
      ]) {
        await leave();
        await office.control('Keep editing', question).click();
      }
      for (let times = 0; times < 5; times++) await page.keyboard.press('Escape');
      await office.control('Keep editing', question).click();
      assert.equal(await office.field('Text').inputValue(), 'At noon.');

      await choose();
      await office.tap('Remove');
      await save();
      assert.deepEqual(await images(), [false]);
      await office.tap('Edit');
      await choose();
      await save();
      assert.deepEqual(await images(), [true]);
      await page.locator('td img').waitFor();
      await office.tap('Edit', 'Remove the image');
      await save();
      assert.deepEqual(await images(), [false]);
    },
  );
});
