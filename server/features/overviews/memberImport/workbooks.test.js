import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WORKBOOK_TYPE } from '@pelota/rules/importFiles';
import { refused } from '../../../testing/checks.js';
import { openFederation } from '../../../testing/standIn.js';
import { padded, workbookOf } from '../../../testing/workbook.js';

const BORN = new Date('2012-02-01');
const EXPIRY = new Date('2027-12-31');
const LIST = [
  ['Nombre', 'Nacimiento', 'Licencia', 'Caducidad'],
  ['Uxue Goñi Martín', BORN, padded(6083), EXPIRY],
];
const UXUE = ['Uxue Goñi Martín', '2012-02-01', '06083', '2027-12-31'];

async function openWorkbooks(t) {
  const f = await openFederation(t);
  const upload = file =>
    f.staff.post(`/staff/users/import?preview=true&clubId=${f.club.id}`, file, {
      'content-type': WORKBOOK_TYPE,
    });
  async function read(...book) {
    const reply = await upload(workbookOf(...book));
    const rows = reply.items.map(({ fullName, birthDate, license }) => [
      fullName,
      birthDate,
      license?.number,
      license?.expiresAt,
    ]);
    return { ...reply, rows };
  }
  return { upload, read };
}

test('dates of either epoch and numbers are read as the sheet shows them', async t => {
  const { read } = await openWorkbooks(t);
  for (const epoch of [1900, 1904])
    assert.deepEqual((await read({ Socios: LIST }, { epoch })).rows, [UXUE]);
  const long = await read({ Socios: [LIST[0], ['Jon Goia', BORN, 123456789012, EXPIRY]] });
  assert.equal(long.rows[0][2], '123456789012');
  await refused(read({ Socios: [LIST[0], ['#N/A', BORN]] }), 422, /Name: This cell is empty/);
});

test('the first visible sheet with a header is read, past a chart, a cover and a hidden one', async t => {
  const { read } = await openWorkbooks(t);
  const hidden = { rows: [LIST[0], ['Last Year', BORN]], isHidden: true };
  const { rows, items, ignoredSheets } = await read({
    Gráfico: { isChart: true },
    Portada: [['Club Aldapa']],
    Antes: hidden,
    Socios: [['Temporada', 2027], [], ...LIST],
  });
  assert.deepEqual([rows, items[0].line, ignoredSheets], [[UXUE], 4, ['Portada', 'Antes']]);
  await refused(read({ Portada: [['Club Aldapa']], Antes: hidden }), 422, /No header was found/);
});

test('a heading may be merged over columns, or take two rows', async t => {
  const { read } = await openWorkbooks(t);
  const row = ['Uxue', 'Goñi', 'Martín', BORN, padded(6083), EXPIRY];
  for (const [merges, ...headings] of [
    ['B1:C1', ['Nombre', 'Apellidos', '', 'Nacimiento', 'Licencia', 'Caducidad']],
    [
      'A1:F1 B2:C2',
      ['Jugadores'],
      ['Nombre', 'Apellidos', '', 'Nacimiento', 'Licencia', 'Caducidad'],
    ],
    [
      'A1:A2 B1:C1 D1:D2 E1:F1',
      ['Nombre', 'Apellidos', '', 'Nacimiento', 'Licencia'],
      ['', 'Primero', 'Segundo', '', 'Número', 'Caducidad'],
    ],
    [
      'A1:C1 E1:F1',
      ['Datos personales', '', '', 'Fecha de', 'Licencia'],
      ['Nombre', 'Apellido 1', 'Apellido 2', 'nacimiento', 'Nº', 'Vence'],
    ],
    ['A1:A2 B1:C2 D1:D2 E1:E2 F1:F2', ['Nombre', 'Apellidos', '', ...LIST[0].slice(1)], []],
  ]) {
    const { rows, ignoredColumns } = await read({
      Socios: { rows: [...headings, row], merges: merges.split(' ') },
    });
    assert.deepEqual([rows, ignoredColumns], [[UXUE], []], merges);
  }
});

test('a cell that is merged down counts in each row, and a column with no heading is named', async t => {
  const { read } = await openWorkbooks(t);
  const { items, ignoredColumns } = await read({
    Socios: {
      rows: [
        ['Nombre', '', 'Nacimiento', 'Correo'],
        ['Uxue', 'Goñi', BORN, 'home@example.org'],
        ['Jon', 'Goñi', BORN],
      ],
      merges: ['D2:D3'],
    },
  });
  assert.equal(items[1].email, 'home@example.org');
  assert.deepEqual(ignoredColumns, ['column 2 (no heading)']);
});

test('a workbook that is broken, or unpacks past the limit, is refused', async t => {
  const { upload, read } = await openWorkbooks(t);
  await refused(upload(workbookOf({ Socios: LIST }).subarray(0, 400)), 422, /cannot be read/);
  await refused(read({ Big: [[' '.repeat(49 * 2 ** 20)]] }), 422, /at most 48 MB/);
});
