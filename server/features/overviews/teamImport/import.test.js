import assert from 'node:assert/strict';
import { test } from 'node:test';
import { presetFormat } from '@pelota/rules/match/formats';
import { column, refused } from '../../../testing/checks.js';
import { openFederation } from '../../../testing/standIn.js';
import { workbookOf } from '../../../testing/workbook.js';

const MEMBERS = `Name,Birth date,Club,Role,License number,Category,Expiry
Iñaki Peña Muñoz,1998-03-04,Aldapa Pilota,player,0042,Senior,2027-12-31
Zoé D’Arc,2001-08-01,Aldapa Pilota,player,10500,Senior,2027-12-31
Ander Goñi,1999-01-01,Aldapa Pilota,player,BI-7,Senior,2027-12-31
Unai de la Fuente,2000-02-02,Aldapa Pilota,player,44,Senior,2027-12-31
Miren Sanz,2010-05-05,Haizpe,player,45,Senior,2027-12-31
Leire Sanz,1990-06-06,Haizpe,player,,,
Jon Ugalde,1991-07-07,Haizpe,player,46,Senior,2027-12-31
Jon Ugalde,1995-08-08,Aldapa Pilota,player,,,
Koldo Arana,1970-09-09,Aldapa Pilota,delegate,,,
Edurne Lasa,1972-10-10,Aldapa Pilota,delegate,,,`;

const HEADER = 'Competition,Club,Team,Player 1,Player 2,Delegate,Venue';
const CLEAN = `${HEADER}
First Series,Aldapa Pilota,,Iñaki Peña Muñoz,Zoé D’Arc,Koldo Arana,Frontón Aldapa
First Series,Aldapa Pilota,,BI-7,44,,
Youth,Haizpe,Las Sanz,Miren Sanz,Leire Sanz,,
`;

const rosterOf = team => column(team.members, 'fullName').sort().join(', ');

async function openImport(t) {
  const f = await openFederation(t);
  const send = (path, file, headers) =>
    f.staff.post(path, Buffer.from(file), { 'content-type': 'text/csv', ...headers });
  await f.staff.post('/staff/clubs', { name: 'Haizpe' });
  await send('/staff/users/import', MEMBERS);
  const first = await f.competition('league', { name: 'First Series' });
  const youth = await f.competition('league', { name: 'Youth', category: 'Under-18' });
  const upload = (file, query = '', headers) =>
    send(`/staff/teams/import?season=2027${query}`, file, headers);
  const teamsOf = ({ id }) => f.guest.list(`/competitions/${id}/teams`);
  return {
    f,
    first,
    youth,
    upload,
    teamsOf,
    preview: (file, query = '') => upload(file, `&preview=true${query}`),
    stored: async competition =>
      (await teamsOf(competition)).map(team => [team.name, rosterOf(team), team.venue]),
    member: async search => (await f.staff.list(`/staff/users?search=${search}`))[0],
    /** Asserts a file's faults, each as `[line, column, pattern]`. */
    async hasFaults(file, expected, query) {
      const { status, body } = await upload(file, query).then(assert.fail, error => error);
      assert.equal(status, 422);
      assert.deepEqual(
        body.problems.map(problem => [problem.line, problem.column]),
        expected.map(fault => fault.slice(0, 2)),
      );
      body.problems.forEach(({ cause }, at) => assert.match(cause, expected[at][2]));
    },
  };
}

const countsOf = ({ added, updated, known }) => [added, updated, known];

test('a file is previewed, stored once by two secretaries at a time, and logged', async t => {
  const { f, first, youth, upload, preview, stored } = await openImport(t);
  const { digest, ...shown } = await preview(CLEAN);
  assert.deepEqual([countsOf(shown), await stored(first)], [[3, 0, 0], []]);

  const both = await Promise.all([1, 2].map(() => upload(CLEAN, `&digest=${digest}`)));
  assert.deepEqual(column(both, 'added').sort(), [0, 3]);
  assert.deepEqual(await stored(first), [
    ['Aldapa Pilota', 'Iñaki Peña Muñoz, Koldo Arana, Zoé D’Arc', 'Frontón Aldapa'],
    ['Aldapa Pilota 2', 'Ander Goñi, Unai de la Fuente', ''],
  ]);
  assert.deepEqual(await stored(youth), [['Las Sanz', 'Leire Sanz, Miren Sanz', '']]);
  assert.equal((await f.guest.get(`/competitions/${first.id}/standings`)).items.length, 2);
  const log = (await f.staff.list('/staff/log')).filter(line => line.summary === 'Import teams');
  assert.deepEqual(column(log, 'subject').sort(), [
    'First Series, Youth · New: 0. Changed: 0. Already entered: 3.',
    'First Series, Youth · New: 3. Changed: 0. Already entered: 0.',
  ]);
});

test('lists as people write them, in five languages, read like the clean one', async t => {
  const { f, upload, preview } = await openImport(t);
  const read = async file => (await preview(file)).items.map(row => ({ ...row, line: 0 }));
  const clean = await read(CLEAN);
  const headed = header => CLEAN.replace(HEADER, header);
  const files = [
    ...[
      'CAMPEONATO,Sociedad,Pareja,Pelotari 1,Pelotari 2,Delegado/a,Frontón',
      'Competición,Club,Nombre del equipo,Delantero,Zaguero,Delegado,Cancha local',
      'Txapelketa,Kluba,Bikotea,1. pilotaria,2. pilotaria,Ordezkaria,Pilotalekua',
      'Compétition,Club,Équipe,Joueur n°1,2e joueur,Délégué,Lieu',
      'Competicio,Club,Equip,Primer jugador,Segon jugador,Delegat,Trinquet',
    ].map(headed),
    `Entries for 2027\n\n${CLEAN.replaceAll('\n', '\n,,,\n')}Total,3\n`,
    Buffer.from(CLEAN.replaceAll(',', ';').replace('’', '\x92'), 'latin1'),
    ...[
      '"Peña Muñoz, Iñaki"',
      'PENA MUNOZ INAKI',
      'Iñaki Peña-Muñoz',
      '0042',
      '42',
      '"Iñaki, Peña Muñoz"',
    ].map(name => CLEAN.replace('Iñaki Peña Muñoz', name)),
    CLEAN.replace('Zoé D’Arc', '10.500')
      .replace('BI-7', 'bi-7')
      .replace(',44', ',de la Fuente Unai'),
    CLEAN.replace('Youth,Haizpe', ' youth ,HAIZPE'),
    workbookOf({
      Teams: {
        rows: CLEAN.replace('Player 1,Player 2', 'Players,')
          .trim()
          .split('\n')
          .map(row => row.split(',')),
        merges: ['D1:E1'],
      },
    }),
  ];
  for (const file of files) assert.deepEqual(await read(file), clean, String(file));

  const templates = new Set();
  for (const language of ['en', 'es', 'eu', 'fr', 'ca']) {
    const template = String(
      await f.staff.get('/staff/teams/import/template', undefined, { 'accept-language': language }),
    );
    templates.add(template);
    assert.deepEqual(await read(headed(template.trim()).replaceAll(',', ';')), clean, language);
  }
  assert.equal(templates.size, 5);
  await refused(upload('Club,Player 1\nHaizpe,45'), 422, /lacks a column: Competition/);
  await refused(upload('Hello'), 422, /needs these columns: Competition, Club, Player 1/);
  await refused(upload(HEADER + '\nYouth,Haizpe,,45'.repeat(2001)), 422, /at most 2,000 rows/);
});

test('one bad row stores nothing, and each fault has its line, column and cause', async t => {
  const { f, first, stored, hasFaults, preview } = await openImport(t);
  await f.signUp('Nahia Berri');
  for (const name of ['Cup', 'CUP']) await f.competition('cup', { name });
  await f.competition('league', { name: 'Old', season: 2026 });
  await hasFaults(
    `${CLEAN}Old,Nowhere,,45,,,
,,,,,,Labrit
Cup,Haizpe,,45,,,
Youth,Haizpe,,Jon Ugalde,999,Nobody Known,
Youth,Haizpe,,Nahia Berri,,,
Youth,Haizpe,,45,Miren Sanz,,
Youth,Haizpe,,45,,Leire Sanz,
Youth,Haizpe,las sanz,45,46,,
Youth,Haizpe,${'x'.repeat(121)},45,,,`,
    [
      [5, 'Competition', /2027 has no competition called "Old"/],
      [5, 'Club', /no club called "Nowhere"/],
      ...['Competition', 'Club', 'Player 1'].map(name => [6, name, /is empty/]),
      [7, 'Competition', /Several competitions/],
      [
        8,
        'Player 1',
        /Jon Ugalde \(Aldapa Pilota, 8 August 1995\); Jon Ugalde \(Haizpe, 7 July 1991, 46\)/,
      ],
      [8, 'Player 2', /Nobody has the license number 999/],
      [8, 'Delegate', /No member is called "Nobody Known"/],
      [9, 'Player 1', /not a validated player/],
      [10, 'Player 2', /listed twice/],
      [11, 'Delegate', /not a validated delegate/],
      [12, 'Team', /Line 4 has the same entry/],
      [13, 'Team', /at most 120/],
    ],
  );
  assert.deepEqual(await stored(first), []);
  const { items } = await preview(`${HEADER}\nYouth,Haizpe,,46,Jon Ugalde (08/08/1995),,`);
  assert.equal(new Set(column(items[0].members, 'userId')).size, 2);
});

test('a corrected row changes its team, or is a fault, and never makes a twin', async t => {
  const { f, first, upload, preview, stored, teamsOf, hasFaults } = await openImport(t);
  await upload(CLEAN);
  const [one, two] = await teamsOf(first);
  const match = await f.schedule(first, one, two, { venue: 'Frontón Aldapa' });

  const corrected = CLEAN.replace('Koldo Arana,Frontón Aldapa', 'Edurne Lasa,Labrit');
  assert.equal((await preview(corrected)).items[0].was.venue, 'Frontón Aldapa');
  assert.deepEqual(countsOf(await upload(corrected)), [0, 1, 2]);
  assert.equal((await f.guest.get(`/matches/${match.id}`)).venue, 'Labrit');
  assert.deepEqual(
    countsOf(await upload(CLEAN.replace('Koldo Arana,Frontón Aldapa', ','))),
    [0, 0, 3],
  );

  await hasFaults(corrected.replace('BI-7,44', 'BI-7,46'), [
    [3, 'Team', /Ander Goñi is already entered with Aldapa Pilota 2/],
  ]);
  await upload(
    corrected.replace(',BI-7,44', 'aldapa pilota 2,BI-7,46').replace(',,Iñaki', ',Aldapa A,Iñaki'),
  );
  assert.deepEqual(await stored(first), [
    ['Aldapa A', 'Edurne Lasa, Iñaki Peña Muñoz, Zoé D’Arc', 'Labrit'],
    ['Aldapa Pilota 2', 'Ander Goñi, Jon Ugalde', ''],
  ]);
  assert.deepEqual(column(await teamsOf(first), 'id'), [one.id, two.id]);

  const { items } = await preview(`${HEADER}\nFirst Series,Haizpe,,Miren Sanz,Leire Sanz,,`);
  assert.match(items[0].notes.at(-1), /Also entered in Youth/);
});

test('a team typed by hand is known by its players, and a stale preview stores nothing', async t => {
  const { f, first, youth, upload, preview, stored, member, hasFaults } = await openImport(t);
  const players = [await member('ander'), await member('unai')];
  const typed = await f.team(first, 'Los de Aldapa', { players });
  const { digest, items } = await preview(CLEAN);
  assert.deepEqual([items[1].outcome, items[1].id], ['known', typed.id]);

  await f.staff.delete(`/staff/teams/${typed.id}`);
  await refused(upload(CLEAN, `&digest=${digest}`), 409, /Preview the file again/);
  assert.deepEqual(await stored(youth), []);
  for (const name of ['A', 'B']) await f.team(first, name, { players });
  await hasFaults(CLEAN, [[3, 'Team', /fits several teams: A, B/]]);
});

test('too old, unlicensed and entered twice are noted, in the preview and after a copy', async t => {
  const { f, youth, upload } = await openImport(t);
  const file = 'Club,Player 1,Player 2\nHaizpe,45,Leire Sanz\nHaizpe,45,46\nHaizpe,46,45';
  const { items } = await upload(file, `&competitionId=${youth.id}`);
  assert.deepEqual(column(items, 'notes'), [
    [
      'Miren Sanz also plays for Haizpe 2.',
      'Leire Sanz is too old for the category.',
      'Leire Sanz has no valid license.',
    ],
    ['Miren Sanz also plays for Haizpe.', 'Jon Ugalde is too old for the category.'],
    ['This row repeats line 3, and is entered once.'],
  ]);
  assert.deepEqual(countsOf(await upload(file, `&competitionId=${youth.id}`)), [0, 0, 3]);

  const notesIn = async ({ id }) =>
    column(await f.staff.list(`/staff/competitions/${id}/entries`), 'notes')
      .flat()
      .sort();
  assert.deepEqual(await notesIn(youth), [...items[0].notes, ...items[1].notes].sort());
  const copy = await f.staff.post(`/staff/competitions/${youth.id}/copy`, {
    name: 'Youth',
    season: 2029,
  });
  const notes = await notesIn(copy);
  for (const note of [
    'is too old for the category',
    'has no valid license',
    'also plays for Haizpe',
  ])
    assert.ok(notes.includes(`Miren Sanz ${note}.`), note);
});

test('singles are entered under their own names, once, and a cup only while it has room', async t => {
  const { f, upload, teamsOf, hasFaults, member } = await openImport(t);
  const format = presetFormat('Mano, traditional, singles');
  for (const kind of ['individual', 'cup']) {
    const singles = await f.competition(kind, { format });
    const [file, query] = ['Club,Team,Player\nHaizpe,Ignored,45', `&competitionId=${singles.id}`];
    await upload(file, query);
    assert.deepEqual(countsOf(await upload(file, query)), [0, 0, 1]);
    const [{ name, playerId }] = await teamsOf(singles);
    assert.deepEqual([name, playerId], ['Miren Sanz', (await member('miren')).id]);
    await hasFaults(`${file}\nAldapa Pilota,,45`, [[3, 'Player 1', /same entry/]], query);
    await hasFaults(`${HEADER}\nYouth,Haizpe,,45`, [[2, 'Competition', /and not for/]], query);
    if (kind === 'individual')
      await hasFaults(`${HEADER}\n,Haizpe,,45,46`, [[2, 'Player 2', /exactly one/]], query);
    else
      await hasFaults(
        HEADER + Array.from({ length: 256 }, (_, n) => `\n,Haizpe,Team ${n},45,46`).join(''),
        [[257, 'Competition', /at most 256/]],
        query,
      );
  }
  await refused(upload(CLEAN, '&competitionId=gone'), 404);
});

test('an erasure finds an imported name, and an old file does not bring it back', async t => {
  const { f, youth, upload, stored, member } = await openImport(t);
  await upload(CLEAN.replace('Las Sanz', 'Leire y Miren'));
  await f.staff.delete(`/staff/users/${(await member('leire')).id}`);
  await upload(`${HEADER}\nYouth,Haizpe,Leire y Miren,45,46,,`);
  assert.deepEqual(await stored(youth), [['Haizpe', 'Jon Ugalde, Miren Sanz', '']]);
});
