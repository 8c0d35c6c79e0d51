import assert from 'node:assert/strict';
import { test } from 'node:test';
import { column, refused } from '../../../testing/checks.js';
import { openFederation } from '../../../testing/standIn.js';

const HEADER = 'Name,Email,Birth date,Club,Role';
const CLEAN = `${HEADER},License number,Category,Expiry
Iñaki Peña Muñoz,inaki@example.org,1998-03-04,Aldapa Pilota,player,0042,Senior,2027-12-31
Zoé D’Arc,,2015-08-01,Aldapa Pilota,player and delegate,,,
`;

async function openImport(t) {
  const f = await openFederation(t);
  const upload = (file, query = '') =>
    f.staff.post(`/staff/users/import${query}`, Buffer.from(file), { 'content-type': 'text/csv' });
  return { f, upload, members: () => f.staff.list('/staff/users?role=player') };
}

const windows1252 = text => Buffer.from(text.replace('’', '\x92'), 'latin1');

test('a Windows-1252 file from Spain is stored with its name and as 4 March, once', async t => {
  const { f, upload, members } = await openImport(t);
  const file = windows1252(CLEAN.replaceAll(',', ';').replace('1998-03-04', '04/03/1998'));
  assert.equal((await upload(file, '?preview=true')).added, 2);
  assert.deepEqual(await members(), []);

  const outcomes = await Promise.all([upload(file), upload(file)]);
  assert.deepEqual(column(outcomes, 'added').sort(), [0, 2]);
  assert.deepEqual(
    (await members()).map(each => [each.fullName, each.birthDate]),
    [
      ['Iñaki Peña Muñoz', '1998-03-04'],
      ['Zoé D’Arc', '2015-08-01'],
    ],
  );
  assert.deepEqual(
    (await f.staff.list('/staff/licenses')).map(each => [each.number, each.status]),
    [['0042', 'active']],
  );
});

test('files as people really save them read like the clean one', async t => {
  const { upload } = await openImport(t);
  const read = async file =>
    (await upload(file, '?preview=true')).items.map(row => ({ ...row, line: 0 }));
  const dated = [
    '4-3-1998',
    '04.03.1998',
    '4 Mar 1998',
    '4 de marzo de 1998',
    '4 mars 1998',
    '"March 4, 1998"',
    '1998/3/4',
    '04/03/1998 0:00',
    '1998-03-04T00:00:00',
  ];
  const variants = [
    `\ufeff${CLEAN}`,
    Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
    `Members, season 2027\n,,,\n${CLEAN.replaceAll('\n', '\r\n,,,\r\n')}`,
    `sep=;\r${CLEAN.replaceAll(',', ' ; ').replaceAll('\n', '\r')}`,
    CLEAN.replace(/Name|Birth date|Aldapa Pilota|player|inaki@|Senior/g, word =>
      word.toUpperCase(),
    ),
    CLEAN.replace(/^(.*?),(.*)$/gm, '$2,"$1"'),
    CLEAN.replace('1998-03-04', '4/3/98')
      .replace('2015-08-01', '1/8/15')
      .replace('2027-12-31', '31/12/27'),
    CLEAN.normalize('NFD'),
    CLEAN.replace('2015-08-01', '1 août 2015'),
    ...dated.map(day => CLEAN.replace('1998-03-04', day)),
  ];
  for (const variant of variants)
    assert.deepEqual(await read(variant), await read(CLEAN), String(variant));
});

test('one bad row stores nothing, and each is named by line, column and cause', async t => {
  const { f, upload, members } = await openImport(t);
  const rows = [
    '"Two\nLines",,01/01/2000,Aldapa Pilota,player',
    '',
    'A,,31/02/2000,Aldapa Pilota,player',
    'B,,01/01/2000,Nowhere,player',
    'C,,12/25/2000,Aldapa Pilota,coach',
  ];
  const { body } = await f.staff.send(
    'POST',
    '/staff/users/import',
    Buffer.from(['Title', HEADER, ...rows].join('\n')),
    { 'content-type': 'text/csv' },
  );
  assert.match(body.message, /Line 6, column Birth date: "31\/02\/2000" is not a real date/);
  assert.deepEqual(
    body.problems.map(problem => `${problem.line} ${problem.column}`),
    ['6 Birth date', '7 Club', '8 Birth date', '8 Role'],
  );

  await refused(
    upload(`${CLEAN}Other,,01/01/2000,Aldapa Pilota,player,0042,,2027-12-31`),
    422,
    /number 0042/,
  );
  await refused(upload('Name,Club\nAne,Aldapa Pilota'), 422, /lacks a column: Birth date/);
  await refused(
    upload(`${HEADER}\n"Ane,,01/01/2000,Aldapa Pilota,player`),
    422,
    /Line 2 has a quotation mark/,
  );
  assert.deepEqual(await members(), []);
});

test('a child who gains an address stays the same person', async t => {
  const { upload, members } = await openImport(t);
  await upload(CLEAN);
  const before = await members();
  await upload(CLEAN.replace('D’Arc,', 'D’Arc,zoe@example.org'));
  assert.deepEqual(await members(), [before[0], { ...before[1], email: 'zoe@example.org' }]);
});

test('20,000 rows are imported, and one more is refused', async t => {
  const { upload } = await openImport(t);
  const file = count =>
    [
      HEADER,
      ...Array.from(
        { length: count },
        (_, n) => `Player ${n},p${n}@example.org,01/01/2000,Aldapa Pilota,player`,
      ),
    ].join('\n');
  await refused(upload(file(20001)), 422, /at most 20,000 rows/);
  assert.equal((await upload(file(20000))).added, 20000);
});

test('lines are counted through a long file, with quoted line breaks and empty rows', async t => {
  const { upload } = await openImport(t);
  const rows = Array.from(
    { length: 3000 },
    (_, n) =>
      `"Player\r\n${n}",,01/01/2000,"Aldapa Pilota",player\r\n${'\r\n'.repeat(n % 2 ? 20 : 0)}`,
  );
  const file = `${HEADER}\r\n${rows.join('')}`;
  const { items } = await upload(file, '?preview=true');
  assert.deepEqual(
    column(items, 'fullName'),
    rows.map((_, n) => `Player ${n}`),
  );
  await refused(upload(`${file}"Ane,,01/01/2000`), 422, /Line 36002 has a quotation mark/);
});

test('a preview leaves no trace, and the log says whose list was imported', async t => {
  const { f, upload } = await openImport(t);
  const traces = async () => [
    await f.staff.list('/staff/log'),
    await f.db.selectFrom('editions').selectAll().orderBy('scope').execute(),
  ];
  const before = await traces();
  await upload(CLEAN, '?preview=true');
  assert.deepEqual(await traces(), before);

  f.setClock(f.inDays(0.001));
  await upload(CLEAN, '?preview=false');
  const [entry, ...earlier] = await f.staff.list('/staff/log');
  assert.deepEqual(earlier, before[0]);
  assert.match(entry.subject, /Aldapa Pilota/);
});
