import assert from 'node:assert/strict';
import { test } from 'node:test';
import { column } from '../server/testing/checks.js';
import { inMenu, openTab } from './testing/officePages.js';
import { openScene } from './testing/scene.js';

test("a secretary sets up 12 pairs in three groups, with quarter-finals, from the office's pages alone", async t => {
  const { f, officeOf, phoneOf } = await openScene(t);
  const office = await officeOf(f.staff);
  const choose = (label, option) => office.field(label).selectOption({ label: option });
  await office.tap('Competitions', 'Create competition');
  await office.field('Name').fill('Parejas');
  await choose('Table rules', 'Professional mano');
  await office.tap('Create competition');
  for (const letter of 'ABCDEFGHIJKL') {
    await office.tap('Add team');
    await office.field('Name').fill(`Pair ${letter}`);
    await choose('Club', f.club.name);
    await office.tap('Add team');
    await office.page.getByRole('dialog').waitFor({ state: 'hidden' });
  }

  await office.tap('Plan stages');
  for (const [label, value] of Object.entries({
    'Number of groups': '3',
    'Best of those placed next': '2',
    'First round': '2027-03-13T18:00',
  }))
    await office.field(label).fill(value);
  await choose('Group C, entrant 1', 'Pair A');
  await office.sees('3 rounds, from Sat 3 Apr 2027, 18:00');
  await office.tap('Save the plan');
  await openTab(office, 'Stages');
  await office.sees('Quarter-final 4', '2nd best 3rd');

  const competition = (await f.guest.list('/competitions')).find(({ name }) => name === 'Parejas');
  const [groups] = await f.guest.list(`/competitions/${competition.id}/stages`);
  assert.deepEqual(
    [
      competition.matchCount,
      competition.table.points.win,
      column(groups.seats, 'length'),
      groups.seats[2][0].name,
    ],
    [25, 1, [4, 4, 4], 'Pair A'],
  );

  const guest = await phoneOf(null);
  await guest.tap('Competitions', /^Parejas/);
  await guest.sees('Group A', 'To Finals: 1st, 2nd.', 'the best 2 of those placed 3rd');
  await guest.tap('Finals');
  await guest.control(/^Quarter-final 1, 1st of Group A v 2nd best 3rd/).waitFor();
});

test('a secretary withdraws a pair in mid-league in one step, and a guest reads why the table changed', async t => {
  const { f, officeOf, phoneOf } = await openScene(t);
  const office = await officeOf(f.staff);
  await office.tap('Competitions', 'First Division');
  await openTab(office, 'Teams');
  await (
    await inMenu(
      office,
      'Withdraw',
      office.page.getByRole('row', { name: /^Ribalta.* Aldapa Pilota/ }),
    )
  ).tap();
  await office.sees('Aldapa v Ribalta: won by Aldapa, w/o');
  await office.field(/^Reason/).fill('Both players have left the club.');
  await office.tap('Withdraw');
  await openTab(office, 'Standings');
  await office.sees('Ribalta (withdrawn)');

  const guest = await phoneOf(null, { width: 320, height: 568 });
  await guest.tap('Competitions', /^First Division/);
  await guest.control(/^Aldapa: place 1, played 1, won 1/).waitFor();
  await guest.sees(
    'Withdrawn · Ruling 1',
    '1. Ribalta has withdrawn',
    'Both players have left the club.',
  );
});
