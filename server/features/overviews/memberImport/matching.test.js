import assert from 'node:assert/strict';
import { test } from 'node:test';
import { column, refused } from '../../../testing/checks.js';
import { openFederation } from '../../../testing/standIn.js';
import { transact } from '../../../transact.js';
import { importMembers, prepareImport } from './importing.js';

const MARIA = 'María Sanz Gil;home@example.org;4/3/13;77;Under-14;31/12/27';
const NAMES = 'Ane Jon Uxue Peio Leire Mikel Irati Oier Xabier'.split(' ');

const fileOf = lines =>
  Buffer.from(['Name;Email;Birth date;License number;Category;Expiry', ...lines].join('\n'));
const siblings = names => names.map(name => `${name} Goia;home@example.org;1/1/10`);

async function openRegister(t) {
  const f = await openFederation(t);
  const send = (lines, preview) =>
    f.staff.post(`/staff/users/import?clubId=${f.club.id}&preview=${preview}`, fileOf(lines), {
      'content-type': 'text/csv',
    });
  return {
    f,
    store: (...lines) => send(lines, false),
    preview: async (...lines) => (await send(lines, true)).items,
    members: () => f.staff.list('/staff/users?role=player'),
    licenses: () => f.staff.list('/staff/licenses'),
  };
}

test("Marta, twin of María, joins the family's address and leaves María's license alone", async t => {
  const { store, preview, members, licenses } = await openRegister(t);
  await store(MARIA);
  const [before] = await licenses();
  const marta = 'Marta Sanz Gil;home@example.org;4/3/13;;Under-16;31/12/28';
  const [{ outcome, notes, notedIds }] = await preview(marta);
  assert.deepEqual([outcome, notedIds], ['new', [before.userId]]);
  assert.ok(notes.includes('This address will be shared with María Sanz Gil.'));

  await store(marta);
  assert.deepEqual(
    (await members()).map(each => [each.fullName, each.email, each.likelyRecord]),
    [
      ['María Sanz Gil', 'home@example.org', null],
      ['Marta Sanz Gil', 'home@example.org', null],
    ],
  );
  assert.deepEqual(
    (await licenses()).filter(({ id }) => id === before.id),
    [before],
  );
  assert.deepEqual(column(await preview(MARIA, marta), 'notes'), [[], []]);
});

test('a license number with the birth date finds its holder, and never makes two rows one person', async t => {
  const { store, members } = await openRegister(t);
  await store(MARIA);
  const [row] = (await store('Mari Sanz;;4/3/13;77;;31/12/28')).items;
  assert.deepEqual(
    [row.outcome, row.fullName, row.licenseUpdate.expiresAt],
    ['known', 'María Sanz Gil', '2028-12-31'],
  );
  assert.match(row.notes[0], /By the license number, "Mari Sanz" is María Sanz Gil/);

  await refused(store('Mari Sanz;;5/3/13;77;;31/12/28'), 422, /Another license has the number 77/);
  const twin = MARIA.replace('María', 'Marta');
  await refused(store(MARIA, twin), 422, /Line 3.*line 2 are one person/);
  await refused(store(twin, MARIA), 422, /Line 3.*line 2 are one person/);
  await refused(store('Ane;;1/1/10;5;;1/1/28', 'Jon;;1/1/10;5;;1/1/28'), 422, /the number 5/);
  assert.equal((await members()).length, 1);
});

test("an address takes eight people, counted across the file and the register, and a staff account's none", async t => {
  const { f, store, preview, members } = await openRegister(t);
  assert.deepEqual(column(await preview(...siblings(['Ane', 'Jon'])), 'notes'), [
    ['This address will be shared with Jon Goia.'],
    ['This address will be shared with Ane Goia.'],
  ]);
  await store(...siblings(NAMES.slice(0, 5)), 'Xabier Goia;;1/1/10');
  await refused(store(...siblings(NAMES.slice(3))), 422, /Line 7, column Email: .* at most 8/);
  await refused(store(`Ane Lasa;${f.staff.email};1/1/10`), 422, /staff account/);
  assert.equal((await members()).length, 6);

  await store(...siblings(NAMES.slice(5)), 'Ane Goia;own@example.org;1/1/10');
  assert.equal((await members()).filter(({ email }) => email === 'home@example.org').length, 8);
});

test('nobody is moved from an address at which anyone has signed in', async t => {
  const { f, store, members } = await openRegister(t);
  await store(...siblings(['Ane', 'Jon']));
  await f.as((await members())[0]);
  await refused(store('Jon Goia;other@example.org;1/1/10'), 422, /signed in as home@/);
});

test('a lookalike of a member or of another row is pointed out, and stays another person', async t => {
  const { store, preview, members } = await openRegister(t);
  const first = [
    'José María Olano;;1/1/70',
    'Pedro Sanz;;2/2/80',
    'Ane Goia;;4/3/98',
    'Nahia Ugalde;;5/5/05',
  ];
  const second = [
    'José Mª Olano;;1/1/70',
    'Pedro Sanz Gil;;2/2/80',
    'Ane Goia;;3/4/98',
    'Nahia Ugadle;;5/5/05',
  ];
  const nameOf = line => line.split(';')[0];
  for (const [index, row] of (await preview(...first, ...second)).slice(4).entries())
    assert.match(row.notes[0], new RegExp(`^Line ${index + 2} has ${nameOf(first[index])},`));

  assert.ok(!(await store(...first)).items.some(row => row.hasLookalike));
  for (const [index, row] of (await store(...second)).items.entries()) {
    assert.ok(row.hasLookalike);
    assert.match(row.notes[0], new RegExp(`^${nameOf(first[index])}, .* already registered`));
  }
  assert.equal((await members()).filter(member => member.likelyRecord).length, 8);
});

test('a long file finds the same people as a short one', async t => {
  const { store, preview } = await openRegister(t);
  await store(MARIA, 'Pedro Sanz;;2/3/80');
  const lines = ['Mari Sanz;;4/3/13;77;;31/12/28', 'Pedro Sanz Gil;home@example.org;3/2/80'];
  const others = Array.from({ length: 600 }, (_, n) => `Player ${n};;1/1/00`);
  assert.deepEqual((await preview(...lines, ...others)).slice(0, 2), await preview(...lines));
});

test('what someone else stores while a file is being read is counted', async t => {
  const { f, store, members } = await openRegister(t);
  const now = f.app.services.clock().toISOString();
  const query = { clubId: f.club.id };
  const call = { ...f.app.services, now, today: now.slice(0, 10), query };
  const prepare = names => prepareImport({ ...call, body: fileOf(siblings(names)) });
  const finish = prepared => transact(call, inside => importMembers(inside, prepared));
  const [withAne, withNinth] = [await prepare(['Ane', 'Oier']), await prepare(['Xabier'])];

  await store(...siblings(NAMES.slice(0, 7)));
  assert.deepEqual(column((await finish(withAne)).items, 'outcome'), ['known', 'new']);
  await assert.rejects(finish(withNinth), /at most 8/);
  assert.equal((await members()).length, 8);
});
