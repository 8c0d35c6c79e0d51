import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { freePort } from '../server/testing/freePort.js';
import { openFederation } from '../server/testing/standIn.js';
import { inMenu, openToDo } from './testing/officePages.js';
import { followLink, openScene, phoneShop } from './testing/scene.js';

test('a secretary mends a file and imports it, merges a sign-up into its record, and erases them', async t => {
  const f = await openFederation(t, { port: await freePort() });
  const office = await (await phoneShop(t, f.url))({ width: 1280, height: 800, isMobile: false });
  await f.guest.post('/auth/link', { email: f.staff.email });
  await followLink(office, (await f.linksTo(f.staff.email))[0]);

  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'pelota-'));
  t.after(() => fs.rmSync(folder, { recursive: true }));
  async function saveAndPreview(birthDate, savedAt) {
    const file = path.join(folder, 'socios.csv');
    fs.writeFileSync(file, `Nombre;Apellidos;Nacimiento\nNahia;Ugalde Sáez;${birthDate}`);
    fs.utimesSync(file, savedAt, savedAt);
    // As the browser's own dialog does it. Playwright's way always tells the page of a change.
    const { result } = await office.devTools.send('Runtime.evaluate', {
      expression: "document.querySelector('[type=file]')",
    });
    await office.devTools.send('DOM.setFileInputFiles', {
      objectId: result.objectId,
      files: [file],
    });
    await office.tap('Preview');
  }
  await office.tap('Import members');
  await office.field('Club, if the file has no such column').selectOption({ label: f.club.name });
  await saveAndPreview('31/9/2004', new Date('2026-01-01'));
  await office.sees(/not a real date/);
  await saveAndPreview('2/9/2004', new Date('2026-01-02'));
  await office.tap('Import');
  await office.sees(/Imported 1 new member/);

  await office.tap('Members', 'Add member');
  await office.field('Name').fill('nahia ugalde');
  await office.field('Birth date').fill('2004-09-02');
  await office.sees(/Nahia Ugalde Sáez .*Aldapa.* is already registered/);
  await office.tap('Cancel', 'Discard');

  const newcomer = await f.signUp('Nahia Ugalde');
  await openToDo(office, 'Sign-ups waiting');
  await office.sees(/May be the same person as Nahia Ugalde Sáez/);
  await office.tap('Merge', 'Merge');
  await office.sees('Nothing is left in this list.');
  assert.equal((await newcomer.get('/me')).fullName, 'Nahia Ugalde Sáez');

  await office.tap('Members');
  const row = office.page.getByRole('row', { name: /Nahia/ });
  await (await inMenu(office, 'Erase', row)).tap();
  await office.sees(/invoices stay/);
  await office.tap('Erase');
  await row.waitFor({ state: 'detached' });
  assert.equal((await newcomer.send('GET', '/me')).status, 401);
});

test('the preview and the forms say who shares an address, and who looks like whom', async t => {
  const { f, officeOf } = await openScene(t);
  await f.member('María Sanz Gil', ['player'], {
    email: 'home@example.org',
    birthDate: '2013-03-04',
  });
  const office = await officeOf(f.staff);

  await office.tap('Import members');
  await office.field('Club, if the file has no such column').selectOption({ label: f.club.name });
  await office.page.locator('[type=file]').setInputFiles({
    name: 'socios.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(
      'Pelotari;Correo;Nacimiento\nMarta Sanz Gil;home@example.org;4/3/2013\nJosé María Olano;;2/9/1970\nJosé Mª Olano;;2/9/1970',
    ),
  });
  await office.tap('Preview');
  await office.sees('This address will be shared with María Sanz Gil.');
  await office.sees(/Line 3 has José María Olano/);
  await office.sees(/2 new members look like someone else/);
  await office.tap('Import');
  await office.sees(/Imported 3 new members/);

  await office.tap('Members', 'Add member');
  await office.field('Name').fill('María Sanz');
  await office.field(/E-mail address/).fill('Home@example.org');
  await office.field('Birth date').fill('2013-04-03');
  await office.sees(/shared with María Sanz Gil, Marta Sanz Gil\./);
  await office.sees(/María Sanz Gil .* is already registered/);
  await office.tap('Cancel', 'Discard');

  await office.control('Edit', office.page.getByRole('row', { name: /^Marta/ })).tap();
  await office.sees(/shared with María Sanz Gil\./);
});
