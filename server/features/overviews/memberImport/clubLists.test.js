import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WORKBOOK_TYPE } from '@pelota/rules/memberFiles';
import { column, refused } from '../../../testing/checks.js';
import { openFederation } from '../../../testing/standIn.js';
import { workbookOf } from '../../../testing/workbook.js';

async function openRegister(t) {
  const f = await openFederation(t);
  const send = (file, query = '', type = 'text/csv') =>
    f.staff.post(`/staff/users/import?${query}`, Buffer.from(file), { 'content-type': type });
  const rows = (...lines) =>
    send(['Name;Email;Birth date;License number;Category;Expiry', ...lines].join('\n'));
  return { f, send, rows };
}

test('headings, roles and dates are read in five languages, with names in one column or several', async t => {
  const { send } = await openRegister(t);
  for (const file of [
    'First name;Last name;D.O.B.;Role\nUxue;Goia Sáez;1st August 1998;Referee',
    'nº socio,nombre,apellidos,fecha_nacimiento,rol\n7,Uxue,Goia Sáez,01/08/1998,Árbitra',
    '1er Apellido;2º Apellido;Nombre;F. Nac. (dd/mm/aaaa);Estamento;Nombre del padre\nGoia;Sáez;Uxue;1-ago-98;Árbitro/a;Jon',
    'Apellidos y nombre;Fecha de nacimiento;Lugar de nacimiento;Función\nGoia Sáez, Uxue;1 de agosto de 1998;Eibar;Jueza',
    'Nom;Prénom;Né(e) le;Fonction\nGoia Sáez;Uxue;1er aout 1998;Arbitre',
    'Izena;Abizenak;Jaiotze-data;Rola\nUxue;Goia Sáez;1998ko abuztuaren 1a;Epailea',
    'Izen-abizenak;Jaioteguna;Funtzioa\nUxue Goia Sáez;1998/08/01;epaile',
    "Nom;Cognoms;Data de naixement;Funció\nUxue;Goia Sáez;1 d'agost de 1998;Àrbitre",
  ]) {
    const [{ fullName, birthDate, roles }] = (await send(file, 'preview=true')).items;
    assert.deepEqual(
      [fullName, birthDate, roles],
      ['Uxue Goia Sáez', '1998-08-01', ['referee']],
      file,
    );
  }
  await refused(send('Prénom;Date de naissance\nUxue;1/8/98'), 422, /lacks a column: Name/);
});

test('a club and a role are assumed, and a number with no expiry column gives no license', async t => {
  const { f, send } = await openRegister(t);
  const file = 'Licence;Nom;Naissance\n004512;Uxue Goia;1/8/98';
  const [row] = (await send(file, `clubId=${f.club.id}&role=delegate`)).items;
  assert.deepEqual([row.clubName, row.roles, row.license], [f.club.name, ['delegate'], null]);
  assert.match(row.notes[0], /No license is given/);
  await refused(send(file, 'clubId=none'), 422, /no such club/);
});

test('grouped numbers are read whole, a total is no member, and a new category is pointed out', async t => {
  const { rows } = await openRegister(t);
  const { items, newCategories } = await rows(
    'Ane Total;;4/3/98;12.040;under 12;31/12/27',
    'Jon Azken;;5/3/98;12 041;Senoir;31/12/27',
    'Total;;;2;;',
  );
  assert.deepEqual(
    items.map(({ license }) => `${license.number} ${license.category}`),
    ['12040 Under-12', '12041 Senoir'],
  );
  assert.deepEqual(newCategories, ['Senoir']);
  await refused(rows('Uxue Goia;;4/3/98;1,2E+11;;31/12/27'), 422, /not a license number/);
});

test('garbled and invisible names, and undeliverable addresses, are refused', async t => {
  const { send, rows } = await openRegister(t);
  const fromMacOrDos = [
    'I\x96aki',
    'Garc\x92a',
    'Ra\x9cl',
    '\xe7lvaro',
    'GARC\xeaA',
    'Pe\xa4a',
    'Gonz\xa0lez',
    '?ukasz',
  ];
  for (const name of fromMacOrDos)
    await refused(
      send(Buffer.from(`Name;Birth date\n${name};4/3/98`, 'latin1')),
      422,
      /workbook or as CSV UTF-8/,
    );
  await refused(rows('IÃ±aki;;4/3/98'), 422, /garbled/);
  await refused(rows('\u3164;;4/3/98'), 422, /can be seen/);
  await refused(rows('Ane;ane..goia@example.org;4/3/98'), 422, /not an e-mail address/);
});

test("a child's or a twin's row with someone else's address is a fault, and a slip in one's own is pointed out", async t => {
  const { f, rows } = await openRegister(t);
  await rows('Ane Goia;home@example.org;4/3/80');
  for (const row of [
    'Jon Goia;home@example.org;1/1/16',
    'Jon Goia;home@example.org;4/3/80',
    'Ane Goia;home@example.org;1/1/16',
  ])
    await refused(rows(`${row};;Under-12;31/12/27`), 422, /belongs to Ane Goia/);
  assert.deepEqual(await f.staff.list('/staff/licenses'), []);
  const [{ outcome, notes }] = (await rows('Anne Goia;home@example.org;4/3/80')).items;
  assert.match(`${outcome} ${notes}`, /^known .*"Anne Goia" is Ane Goia/);
});

test('another apostrophe or a corrected address makes no second member', async t => {
  const { f, rows } = await openRegister(t);
  await rows('Ane D’Urkoi;wrong@example.org;4/3/98');
  assert.equal(
    (await rows("Ane D'Urkoi;right@example.org;4/3/98")).items[0].outcome,
    'address_changed',
  );
  const players = await f.staff.list('/staff/users?role=player');
  assert.deepEqual(column(players, 'email'), ['right@example.org']);
  await f.as(players[0]);
  await refused(rows('Ane D’Urkoi;third@example.org;4/3/98'), 422, /has signed in as right@/);
});

test("next season's file updates a license and cancels its renewal, and last season's does not undo that", async t => {
  const { f, rows } = await openRegister(t);
  const lastSeason = 'Ane Goia;ane@example.org;4/3/13;77;Under-14;31/12/26';
  await rows(lastSeason);
  const ane = await f.as((await f.staff.list('/staff/users?role=player'))[0]);
  await f.staff.put('/staff/fees/player', { amountCents: 3000 });
  await ane.post(`/licenses/${(await ane.list('/me/licenses'))[0].id}/renew`);

  assert.equal((await rows('Ane Goia;;4/3/13;77;Under-16;31/12/28')).licensesUpdated, 1);
  assert.equal((await rows(lastSeason)).licensesUpdated, 0);
  const [{ number, category, season, expiresAt }] = await ane.list('/me/licenses');
  assert.deepEqual([number, category, season, expiresAt], ['77', 'Under-16', 2028, '2028-12-31']);
  assert.deepEqual(column(await f.staff.list('/staff/invoices'), 'status'), ['cancelled']);
});

test('a workbook is read from the sheet that has the members, unless it is broken or unpacks past the limit', async t => {
  const { send } = await openRegister(t);
  const upload = file => send(file, '', WORKBOOK_TYPE);
  const book = workbookOf({
    Portada: [['Club Aldapa']],
    Socios: [
      ['Temporada', 2027],
      [],
      ['Nombre', 'Nacimiento', 'Licencia', 'Caducidad'],
      ['Iñaki Pérez', new Date('1998-03-04'), 12040, '31/12/2027'],
    ],
  });
  const {
    items: [row],
    ignoredSheets,
  } = await upload(book);
  assert.deepEqual(
    [row.line, row.fullName, row.birthDate, row.license.number, ignoredSheets],
    [4, 'Iñaki Pérez', '1998-03-04', '12040', ['Portada']],
  );
  await refused(upload(book.subarray(0, 400)), 422, /cannot be read/);
  await refused(upload(workbookOf({ Big: [[' '.repeat(49 * 2 ** 20)]] })), 422, /at most 48 MB/);
});
