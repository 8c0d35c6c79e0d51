import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SIGNATURE } from '../../../demo/driver.js';
import {
  AWAY_WIN,
  HOME_WIN,
  column,
  openLeague,
  readPdf,
  refused,
  titlesFor,
} from '../../../testing/checks.js';

const svg = inside => `<svg viewBox="0 0 300 120">${inside}</svg>`;
const signAs = (official, f, revision, signatureImage = SIGNATURE) =>
  official.post(`/reports/${f.match.id}/sign`, { revision, signatureImage });
const reopen = (f, more) =>
  f.staff.post(`/staff/reports/${f.match.id}/reopen`, { reason: 'Columns swapped', ...more });
const homeRecord = async f => {
  const { played, won } = await f.guest.get(`/teams/${f.home.id}`);
  return { played, won };
};

test('signing needs the stored revision and a complete report', async t => {
  const f = await openLeague(t);
  await refused(
    f.sign(f.match, [
      [15, 3],
      [7, 7],
    ]),
    422,
    /Set 2 is not finished/,
  );
  const { revision } = await f.save(f.match, HOME_WIN);
  await refused(signAs(f.referee, f, revision - 1), 409);
});

test('a tap, an empty image and a cleared pad are refused, and a vertical stroke is kept whole', async t => {
  const f = await openLeague(t);
  const { revision } = await f.save(f.match, HOME_WIN);
  for (const image of [
    '<svg/>',
    svg(''),
    svg('<path d="M 9 9 L 9 9"/>'),
    svg('<path d="M 9 9 L 10 10 M 200 90 L 200 91"/>'),
    'signed',
  ]) {
    await refused(signAs(f.referee, f, revision, image), 422, /signature/);
  }
  const signed = await signAs(
    f.referee,
    f,
    revision,
    svg('<script>alert(1)</script><path onclick="x()" d="M150,5 L150,115"/>'),
  );
  assert.equal(
    signed.signatureImage,
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 120"><path d="M 150 5 L 150 115"/></svg>',
  );
});

test('a signed report counts once and is read-only', async t => {
  const f = await openLeague(t);
  await f.appoint(f.match, { delegate: f.homeDelegate });
  const { revision } = await f.save(f.match, HOME_WIN);
  const [first, repeat] = await Promise.all([
    signAs(f.referee, f, revision),
    signAs(f.referee, f, revision),
  ]);
  assert.deepEqual(repeat, first);
  await refused(signAs(f.homeDelegate, f, revision), 409, /signed/);
  await refused(f.save(f.match, HOME_WIN), 409, /signed/);
  assert.deepEqual(await homeRecord(f), { played: 1, won: 1 });
});

test('a reopened result stands until its correction is signed, and every version is kept', async t => {
  const f = await openLeague(t);
  const first = await f.sign(f.match, HOME_WIN);
  const draft = await reopen(f);
  assert.deepEqual(
    [draft.status, draft.revision, draft.sets],
    ['draft', first.revision + 1, first.sets],
  );
  await f.save(f.match, AWAY_WIN);
  assert.deepEqual(await homeRecord(f), { played: 1, won: 1 });

  await f.sign(f.match, AWAY_WIN);
  assert.deepEqual(await homeRecord(f), { played: 1, won: 0 });
  const versions = await f.staff.list(`/staff/reports/${f.match.id}/versions`);
  assert.deepEqual(
    versions.map(each => [each.stands, each.sets[0].home, each.reopenReason]),
    [
      [true, 9, null],
      [false, 15, 'Columns swapped'],
    ],
  );
  for (const told of [f.referee, f.homeDelegate, f.awayDelegate])
    assert.ok((await titlesFor(told)).includes('Report reopened'));
});

test('a withdrawal leaves an empty draft and a scheduled match, also after a reopening', async t => {
  const f = await openLeague(t);
  await f.sign(f.match, HOME_WIN);
  await reopen(f);
  const { sets, revision } = await reopen(f, { withdrawResult: true });
  assert.deepEqual(
    [sets, revision, (await f.guest.get(`/matches/${f.match.id}`)).status],
    [[], 3, 'scheduled'],
  );
  assert.deepEqual(await homeRecord(f), { played: 0, won: 0 });
  assert.deepEqual(column(await f.staff.list(`/staff/reports/${f.match.id}/versions`), 'status'), [
    'archived',
    'signed',
  ]);
  await refused(reopen(f), 409, /no signed report/);
});

test('a busy report is one page, with its accents, and its text as text', async t => {
  const f = await openLeague(t);
  await refused(f.referee.get(`/reports/${f.match.id}/pdf`), 409);
  const incidents = Array.from({ length: 12 }, (_, minute) => ({
    minute,
    text: `<script>"x"</script> ${'Rain stopped play. '.repeat(24)}`,
  }));
  await f.sign(f.match, HOME_WIN, {
    incidents,
    timeouts: Array(10).fill({ teamId: f.home.id, set: 1 }),
  });
  const { pages, text } = await readPdf(await f.staff.get(`/reports/${f.match.id}/pdf`));
  assert.equal(pages, 1);
  for (const words of [
    'Aldapa v Ribalta',
    '15-9, 15-7',
    'Iñaki Peña',
    'Álvaro Muñoz',
    'Signed by Maite Etxarri',
    'Minute 11: <script>"x"</script>',
  ])
    assert.ok(text.includes(words), words);
});

test('a report too long for any type size runs on to another page, and loses nothing', async t => {
  const f = await openLeague(t);
  await f.sign(f.match, HOME_WIN, {
    incidents: Array.from({ length: 60 }, (_, minute) => ({
      minute,
      text: `${'word '.repeat(98)}end${minute}`,
    })),
  });
  const { text } = await readPdf(await f.referee.get(`/reports/${f.match.id}/pdf`));
  assert.match(text, /end59.*Signed by/);
});
