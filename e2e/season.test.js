import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOME_WIN, column } from '../server/testing/checks.js';
import { chooseReferee } from './testing/officePages.js';
import { openScene } from './testing/scene.js';
import { CLUBS, SERIES, seasonFiles } from './testing/season.js';

const [SATURDAY, SUNDAY] = ['2027-03-13', '2027-03-14'];

/** Counts, in the page, each click and each field that is changed. */
function countSteps() {
  const touched = new Set();
  const count = () => (window.steps = (window.steps ?? 0) + 1);
  document.addEventListener('click', count, true);
  document.addEventListener(
    'input',
    ({ target }) => touched.has(target) || (touched.add(target) && count()),
    true,
  );
}

test('a secretary sets up a season from two files, and runs a weekend', async t => {
  const { f, officeOf } = await openScene(t);
  await f.staff.delete(`/staff/matches/${f.match.id}`);
  for (const name of CLUBS) await f.staff.post('/staff/clubs', { name });
  for (const name of SERIES) await f.competition('league', { name });
  const files = seasonFiles();
  const office = await officeOf(f.staff);
  const { page } = office;
  await page.evaluate(countSteps);
  async function stepsOf(job) {
    await page.evaluate(() => (window.steps = 0));
    await job();
    return page.evaluate(() => window.steps);
  }
  const picture = name => page.screenshot({ path: `screenshots/season/${name}.png` });
  const dialogCloses = () => page.getByRole('dialog').waitFor({ state: 'hidden' });
  const dayOf = name => page.getByRole('region', { name: new RegExp(`^${name}`) });
  const weekend = async () => (await f.staff.get(`/staff/calendar?from=${SATURDAY}`)).matches;
  async function importFile(file, ...way) {
    await office.tap(...way);
    await office.field('Workbook or CSV file').setInputFiles(file);
    await office.tap('Preview');
    await office.control('Import').waitFor();
    await picture(file.name.replace('.csv', ''));
    await office.tap('Import');
  }

  await t.test('150 pairs are entered from one file, in under 10 steps', async () => {
    await importFile(files.members, 'Import members');
    await office.sees(/^Imported 345 new members/);
    assert.equal(await stepsOf(() => importFile(files.teams, 'Competitions', 'Import teams')), 5);
    await office.sees(/^The file is imported. New: 150\./);
  });

  await t.test('867 fixtures share their courts, with no clash and no move', async () => {
    const steps = await stepsOf(async () => {
      for (const name of SERIES) {
        await office.tap('Competitions', name, 'Make fixtures');
        await office.field('Times that each pair meets').fill('1');
        if (name === SERIES[0]) {
          await office.field('Days with no matches 1').fill('2027-03-27');
          await office.field('First round').fill(`${SATURDAY}T16:00`);
        }
        // The preview moves the button as it arrives.
        await office.sees(/^\d\d matches, from/);
        if (name === SERIES.at(-1)) {
          await office.sees(/^66 matches, from Sat 13 Mar 2027/, /matches find no free turn/);
          await picture('fixtures');
        }
        await office.tap('Make fixtures');
        await dialogCloses();
      }
    });
    assert.equal(steps, 5 * SERIES.length + 2);
    const matches = await f.guest.list(`/matches?from=${SATURDAY}`);
    const turns = new Set(matches.map(({ venue, scheduledAt }) => `${venue} ${scheduledAt}`));
    assert.deepEqual([matches.length, turns.size], [867, 867]);
    assert.ok(!matches.some(({ scheduledAt }) => scheduledAt.startsWith('2027-03-27')));
    const marks = (await weekend()).map(match => String(column(match.marks, 'kind')));
    assert.deepEqual(marks, Array(75).fill('noReferee'));
  });

  await t.test("a court's day takes its referee in one step", async () => {
    const referees = (await f.staff.list('/staff/users?role=referee')).filter(
      ({ id }) => id !== f.referee.id,
    );
    await office.tap('Matches');
    const courts = dayOf('Saturday').locator('tbody');
    await courts.first().waitFor();
    assert.ok((await page.getByRole('option').count()) < 2 * 75);
    const steps = await stepsOf(async () => {
      for (const [index, court] of (await courts.all()).entries())
        await chooseReferee(court.getByRole('combobox').first(), referees[index]);
    });
    const saturday = async () => (await weekend()).filter(({ day }) => day === SATURDAY);
    assert.equal(steps, new Set(column(await saturday(), 'venue')).size);
    await dayOf('Saturday').getByText('No main referee.').last().waitFor({ state: 'detached' });
    await page.evaluate(() => window.scrollTo(0, 0));
    await picture('week');
    assert.deepEqual(
      (await saturday()).flatMap(match => match.marks),
      [],
    );
  });

  await t.test('a Sunday is postponed in one step', async () => {
    const sunday = (await weekend()).filter(({ day }) => day === SUNDAY);
    const steps = await stepsOf(async () => {
      await office.control('Postpone the day', dayOf('Sunday')).tap();
      await office.sees(`${sunday.length} matches will be postponed.`);
      await picture('postpone');
      await office.tap('Postpone');
      await dialogCloses();
    });
    assert.equal(steps, 2);
    const postponed = (await weekend()).filter(({ state }) => state === 'postponed');
    assert.deepEqual(column(postponed, 'id'), column(sunday, 'id'));
  });

  const played = (await weekend()).filter(({ day }) => day === SATURDAY).slice(2);
  f.setClock(`${SUNDAY}T08:00:00Z`);
  const emails = new Map(
    (await f.staff.list('/staff/users?role=referee')).map(each => [each.id, each.email]),
  );
  for (const {
    id,
    officials: [{ userId }],
  } of played)
    await f.sign({ id }, HOME_WIN, { by: await f.as({ id: userId, email: emails.get(userId) }) });

  await t.test("a month's receipts are issued in one step", async () => {
    const steps = await stepsOf(async () => {
      await office.tap('Receipts', 'Issue for a period');
      await office.field('First day').fill(SATURDAY);
      await office.field('Last day').fill('2027-03-31');
      await office.field('Amount in euros').fill('25');
      await office.sees(new RegExp(`${played.length} receipts to \\d+ referees`));
      await picture('receipts');
      await office.tap('Issue receipts');
      await dialogCloses();
    });
    assert.equal(steps, 6);
    const receipts = await f.staff.list('/staff/receipts');
    assert.deepEqual(column(receipts, 'matchId').sort(), column(played, 'id').sort());
  });

  await t.test('To do on Monday is one screen of counts', async () => {
    f.setClock('2027-03-15T08:00:00Z');
    await office.tap('To do');
    await office.control('2 Reports overdue').waitFor();
    assert.equal(await page.evaluate(() => document.documentElement.scrollHeight), 800);
    assert.equal(await page.getByRole('row').count(), 0);
    await office.tap('2 Reports overdue');
    await page.getByRole('row').nth(2).waitFor();
    await picture('to-do');
  });
});
