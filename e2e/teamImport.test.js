import assert from 'node:assert/strict';
import { test } from 'node:test';
import { column } from '../server/testing/checks.js';
import { inMenu } from './testing/officePages.js';
import { openScene } from './testing/scene.js';

test('the secretary mends and imports a list of teams, sees its notes, and moves one', async t => {
  const { f, officeOf } = await openScene(t);
  const [first, second] = [
    await f.competition('league', { name: 'First Series' }),
    await f.competition('league', { name: 'Second Series' }),
  ];
  for (const name of ['Miren Sanz', 'Leire Lasa']) await f.license(await f.member(name));
  for (const name of ['Jon Ugalde', 'Koldo Arana']) await f.member(name);
  const list = `Campeonato;Club;Pareja;Pelotari 1;Pelotari 2
First Series;Aldapa Pilota;Goikoak;Sanz, Miren;Lasa, Leire
Second Series;Aldapa Pilota;;Jon Ugalde;Koldo Arana`;

  const office = await officeOf(f.staff);
  async function preview(text) {
    await office
      .field('Workbook or CSV file')
      .setInputFiles({ name: 'teams.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
    await office.tap('Preview');
  }
  await office.tap('Competitions', 'Import teams');
  await preview(list.replace('Koldo', 'Kolda'));
  await office.sees(/^No member is called "Kolda Arana"/);
  await preview(list);
  await office.sees(/Jon Ugalde has no valid license/);
  await office.tap('Import');
  await office.sees(/The file is imported. New: 2/);

  await office.tap('Competitions', 'Second Series');
  await office.sees(/Koldo Arana has no valid license/);
  await (
    await inMenu(office, 'Move', office.page.getByRole('row', { name: /Jon Ugalde/ }))
  ).click();
  await office.field('Competition').selectOption(first.id);
  await office.tap('Move');
  await office.sees('Nobody is entered yet.');
  const namesIn = async ({ id }) => column(await f.guest.list(`/competitions/${id}/teams`), 'name');
  assert.deepEqual(
    [await namesIn(first), await namesIn(second)],
    [['Aldapa Pilota', 'Goikoak'], []],
  );
});
