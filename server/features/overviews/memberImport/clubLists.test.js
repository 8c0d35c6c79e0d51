import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Driver } from '../../../demo/driver.js';
import { column, refused } from '../../../testing/checks.js';
import { openFederation, startStandIn } from '../../../testing/standIn.js';

async function openRegister(t) {
  const f = await openFederation(t);
  const send = (file, query = '') =>
    f.staff.post(`/staff/users/import?${query}`, Buffer.from(file), { 'content-type': 'text/csv' });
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
    'Jugador;Nacimiento;Rol\nUxue Goia Sáez;1/8/98;Jueza',
    'Pelotari;Apellidos;Nacimiento;Rol\nUxue;Goia Sáez;1/8/98;Jueza',
    'Jugador/a;Nombre;Nacimiento;Rol\nNo;Uxue Goia Sáez;1/8/98;Jueza',
    'Nombre y;Fecha de;Rol\napellidos;nacimiento;\nUxue Goia Sáez;1/8/98;Jueza',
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

test('the same file again leaves a license where staff have moved it, and a new category does not', async t => {
  const { f, rows } = await openRegister(t);
  const file = (category, expiry = '31/12/27') => rows(`Ane Goia;;4/3/13;77;${category};${expiry}`);
  const stored = async () => (await f.staff.list('/staff/licenses'))[0];
  await file('Under-14');
  await f.staff.patch(`/staff/licenses/${(await stored()).id}`, { category: 'Under-16' });

  const again = await file('Under-14');
  assert.deepEqual([again.licensesUpdated, (await stored()).category], [0, 'Under-16']);
  assert.match(again.items[0].notes[0], /Staff have moved their license to Under-16/);

  await file('Under-22');
  assert.equal((await stored()).category, 'Under-22');
  await f.staff.patch(`/staff/licenses/${(await stored()).id}`, { category: 'Senior' });
  await file('Under-22');
  assert.equal((await stored()).category, 'Senior');
  await file('Under-22', '31/12/28');
  assert.equal((await stored()).category, 'Under-22');
});

test('a license that staff moved before the upgrade stays where it is too', async t => {
  let license;
  const { transport, close } = await startStandIn({
    release: '0.2.0',
    async beforeUpgrade(db) {
      license = await db
        .selectFrom('licenses')
        .innerJoin('users', 'users.id', 'userId')
        .select(['licenses.id', 'userId', 'type', 'fullName', 'birthDate', 'clubId'])
        .where('decision', '=', 'approved')
        .where('type', '=', 'player')
        .executeTakeFirst();
      const { id, userId } = license;
      const action = `PATCH /staff/licenses/${id}`;
      await db
        .insertInto('staffLog')
        .values({ id: 'edit', userId, at: '', summary: '', action, subjectId: id })
        .execute();
    },
  });
  t.after(close);
  const staff = await new Driver(transport).as(
    await transport.addAccount({ email: 'new@example.org', fullName: 'Ane', roles: ['staff'] }),
  );
  const { items } = await staff.post(
    `/staff/users/import?clubId=${license.clubId}`,
    Buffer.from(`Name;Birth date;Category\n${license.fullName};${license.birthDate};Former`),
    { 'content-type': 'text/csv' },
  );
  assert.equal(items[0].licenseUpdate, null);
  assert.match(items[0].notes[0], /Staff have moved their license/);
});

test("a known player's row with another role shows the roles that stay, and gives no license", async t => {
  const { f, send, rows } = await openRegister(t);
  await rows('Ane Goia;;4/3/98');
  for (const role of ['delegate', 'referee']) {
    const [row] = (await send(`Name;Birth date;Role;Expiry\nAne Goia;4/3/98;${role};31/12/27`))
      .items;
    assert.deepEqual([row.roles, row.license], [['player'], null]);
    assert.match(row.notes.at(-1), /neither it nor its license/);
  }
  assert.deepEqual(await f.staff.list('/staff/licenses'), []);
});
