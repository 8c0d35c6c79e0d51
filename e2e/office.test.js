import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Served } from '../server/testing/served.js';
import { followLink, phoneShop, signReport, typeSets } from './testing/scene.js';

const TRICKY = '<script>alert("x")</script>';
const MEMBERS = `Socios 2027;;;;
Name;Email;Birth date;Club;Role
Iñaki Peña Muñoz;;04/03/1998;Aldapa;Player
Unai ${TRICKY};;05/06/1999;ALDAPA;player
Maite Etxarri;maite@example.org;07/08/1985;;Referee`;

/** Opens a form, fills in its fields by label, and sends it. */
async function fillIn({ page }, opener, fields) {
  await (
    typeof opener === 'string' ? page.getByRole('button', { name: opener, exact: true }) : opener
  ).click();
  const form = page.getByRole('dialog');
  for (const [label, value] of Object.entries(fields)) {
    const field = form.getByLabel(label, { exact: true });
    await ((await field.evaluate(element => element.tagName)) === 'SELECT'
      ? field.selectOption({ label: value })
      : field.fill(value));
    if (await field.getAttribute('placeholder'))
      await form.getByRole('button', { name: /^Add .*\(/ }).click();
  }
  await form.locator('[type=submit]').click();
  await form.waitFor({ state: 'detached' });
}

test('a secretary takes an empty federation to a signed report, and reopens it', async t => {
  const served = await Served.prepare(t);
  await served.run('staff-add', 'secretary@example.org', 'Nekane Arbizu');
  const open = await phoneShop(t, (await served.start()).url);
  async function signIn(device, path, email) {
    await device.page.goto(served.url + path);
    await device.field('E-mail address').fill(email);
    await device.tap('Send me a link');
    await followLink(device, await served.takeLink(email));
  }
  const office = await open({
    width: 1280,
    height: 800,
    isMobile: false,
    timezoneId: 'America/New_York',
  });
  const rowsOf = part =>
    office.page.getByRole('region', { name: part, exact: true }).getByRole('row');
  await signIn(office, '/office/', 'secretary@example.org');

  await office.tap('Clubs');
  await fillIn(office, 'Add club', { Name: 'Aldapa' });
  await office.tap('Import members');
  await office.field('Workbook or CSV file').setInputFiles({
    name: 'socios.csv',
    mimeType: 'application/vnd.ms-excel',
    buffer: Buffer.from(MEMBERS, 'latin1'),
  });
  await office.tap('Preview');
  await office.sees('Iñaki Peña Muñoz', /4\sMar\s1998/, `Unai ${TRICKY}`);
  await office.tap('Import');
  await office.sees(/Imported 3 new members/);

  for (const [Kind, step, fields] of [
    [
      'Cup',
      'Make the draw',
      { How: 'Slot by slot, as drawn in public', 'Slot 1': 'Blues', 'Slot 2': 'Reds' },
    ],
    ['League', 'Make fixtures', {}],
  ]) {
    await office.tap('Competitions');
    await fillIn(office, 'Create competition', {
      Kind,
      Name: `Our ${Kind}`,
      'The match is to': '18',
    });
    await fillIn(office, 'Add team', { Name: 'Reds', Club: 'Aldapa', Players: 'pena' });
    await fillIn(office, 'Add team', { Name: 'Blues', Club: 'Aldapa', Players: 'unai' });
    await fillIn(office, step, { 'First round': '2027-01-09T18:00', ...fields });
    await office.sees('Blues v Reds', 'Sat 9 Jan 2027, 18:00');
  }
  await fillIn(office, office.control('Officials').first(), {
    'Referee (optional)': 'Maite Etxarri',
  });

  const phone = await open();
  await signIn(phone, '/app/sign-in', 'maite@example.org');
  await phone.tap('Referee');
  await phone.sees(/18:00/);
  await phone.tap('Start report');
  await typeSets(phone, ['Blues', 'Reds'], [[11, 18]]);
  await signReport(phone);
  await phone.sees(`Blues: Unai ${TRICKY}`);

  await office.page.reload();
  assert.match(await rowsOf('Standings').nth(1).innerText(), /^1\sReds\s1\s1\s0\s1\s7\s2$/);
  await office.tap('Blues v Reds');
  await fillIn(office, 'Issue receipt', { 'Amount in euros': '35,50' });
  await fillIn(office, 'Reopen', { Reason: 'The columns were swapped' });
  await office.sees(/The old result stands/, 'The columns were swapped');
  await office.tap('News');
  await fillIn(office, 'Write news', { Title: TRICKY, Text: `Body ${TRICKY}` });
  await office.sees(TRICKY);

  await phone.go();
  await phone.sees('Finish the report', /€35.50/);
  await phone.tap(/^<script>/);
  await phone.sees(`Body ${TRICKY}`);
});
