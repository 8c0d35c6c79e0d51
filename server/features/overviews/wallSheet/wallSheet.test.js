import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDocumentProxy } from 'unpdf';
import { AWAY_WIN, HOME_WIN, competitionOf, readPdf, refused } from '../../../testing/checks.js';
import { openFederation } from '../../../testing/standIn.js';

const textOf = async competition => (await readPdf(await competition.read('pdf'))).text;

async function drawnCup(f, names, how) {
  const cup = await competitionOf(f, 'cup', names);
  const { rounds } = await f.draw(cup, { slots: names.map(name => cup.teams[name].id), ...how });
  return { ...cup, ties: rounds[0].ties };
}

async function play(f, id, sets) {
  await f.appoint({ id });
  await f.sign({ id }, sets);
}

/** Asserts that all text is on its A4 page, of 7 points or more, and clear of all other text. */
async function assertLegible(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    const boxes = items
      .filter(({ str }) => str.trim())
      .map(({ str, width, height, transform }) => ({
        str,
        width,
        height,
        x: transform[4],
        y: transform[5],
      }));
    for (const a of boxes) {
      assert.ok(a.height >= 7 && a.x > 20 && a.x + a.width < 575 && a.y > 15, a.str);
      const under = b =>
        b !== a &&
        b.x >= a.x &&
        b.x < a.x + a.width - 0.1 &&
        b.y < a.y + a.height &&
        a.y < b.y + b.height;
      assert.equal(boxes.find(under)?.str, undefined, a.str);
    }
  }
}

test('a cup of 64 with the longest names stays legible, and says where each page goes on', async t => {
  const f = await openFederation(t);
  const names = Array.from(
    { length: 64 },
    (_, at) =>
      [`Agirregomezkorta / Mariezkurrena ${at}`, `${'W'.repeat(50)} ${at}`, `<b>{{number}} ${at}`][
        at % 3
      ],
  );
  const cup = await drawnCup(f, names, { thirdPlace: true });
  await play(f, cup.ties[0].matchId, [
    [15, 12],
    [11, 15],
    [10, 8],
  ]);
  const bytes = await cup.read('pdf');
  await assertLegible(bytes);
  const { text } = await readPdf(bytes);
  for (const part of ['<b>{{number}} 62', 'W… 61', '→ p. 3', 'p. 2', 'Third place', 'CHAMPION'])
    assert.ok(text.includes(part), part);
});

test('a tie of several matches lists its legs, and no score in play is printed', async t => {
  const f = await openFederation(t);
  const cup = await drawnCup(f, ['Aia', 'Bera'], {
    ties: { legs: 2, matches: ['Cadet', 'Senior'] },
  });
  const [first, second] = cup.ties[0].matchIds;
  await play(f, first, AWAY_WIN);
  await f.appoint({ id: second });
  await f.save({ id: second }, [[13, 4]]);
  const text = await textOf(cup);
  assert.match(
    text,
    /Bera lead 1-0 First leg · Cadet Wed 10 Mar, 11:00 Aia 9-15, 7-15 Bera Court Aia/,
  );
  assert.match(text, /Second leg · Senior/);
  assert.doesNotMatch(text, /13-4/);
});

test('each stage is printed in its own format, and only the title has a champion', async t => {
  const f = await openFederation(t);
  const open = await competitionOf(f, 'league', ['Aia', 'Bera', 'Deba', 'Eibar']);
  const { id: stageId } = await f.stage(open, 'Pool', {
    groups: [Object.values(open.teams).map(({ id }) => ({ teamId: id }))],
    format: { setsToWin: 1, pointsPerSet: 20 },
  });
  for (const [name, ...places] of [
    ['Title', 1, 2],
    ['Play-out', 3, 4],
  ])
    await f.stage(open, name, { entrants: places.map(place => ({ stageId, group: 1, place })) });
  const [match] = await f.guest.list(`/matches?stageId=${stageId}`);
  await play(f, match.id, [[20, 12]]);
  await assertLegible(await open.read('pdf'));
  const text = await textOf(open);
  assert.ok(text.includes(`P W L PD Pts 1 ${match.homeName} 1 1 0 +8 2`));
  assert.match(text, /To Title: 1st, 2nd\..* 20-12 .*3rd of Pool/);
  assert.equal(text.match(/CHAMPION/g).length, 1);
});

test('the best of those placed second have a table of their own, per match played', async t => {
  const f = await openFederation(t);
  const open = await competitionOf(f, 'league', ['Aia', 'Bera', 'Deba', 'Eibar']);
  const teams = Object.values(open.teams).map(({ id }) => ({ teamId: id }));
  const { id: stageId } = await f.stage(open, 'Pools', {
    groups: [teams.slice(0, 2), teams.slice(2)],
  });
  const winners = [1, 2].map(group => ({ stageId, group, place: 1 }));
  await f.stage(open, 'Finals', {
    entrants: [winners[0], null, winners[1], { stageId, place: 2, rank: 1 }],
  });
  const [one, other] = await f.guest.list(`/matches?stageId=${stageId}`);
  await play(f, one.id, HOME_WIN);
  await play(f, other.id, [
    [15, 12],
    [11, 15],
    [10, 8],
  ]);
  assert.ok(
    (await textOf(open)).includes(
      `placed 2nd P W L SD PD Pts 1 ${other.awayName} 1 0 1 -1 -1 0 2 ${one.awayName}`,
    ),
  );
});

test('the sheet is made once for each language and edition, however it is asked for', async t => {
  const f = await openFederation(t);
  const cup = await drawnCup(f, ['Aia', 'Bera']);
  const ask = (headers, query = '') =>
    f.guest.send('GET', `/competitions/${cup.id}/pdf${query}`, undefined, headers);
  const [english, spanish] = await Promise.all([ask(), ask({ 'accept-language': 'es' })]);
  assert.match((await readPdf(spanish.body)).text, /CAMPEÓN/);
  assert.match((await readPdf(english.body)).text, /CHAMPION/);

  const again = await ask({}, '?again');
  assert.deepEqual(again.body, english.body);
  assert.equal(again.headers['content-type'], 'application/pdf');
  assert.match(again.headers['content-disposition'], /filename="competition-[\w-]+\.pdf"/);
  const held = { 'if-none-match': english.headers.etag };
  assert.equal((await ask(held)).status, 304);
  assert.equal((await ask({ ...held, 'accept-language': 'es' })).status, 200);

  await play(f, cup.ties[0].matchId, HOME_WIN);
  assert.match((await readPdf((await ask(held)).body)).text, /CHAMPION Aia/);
});

test('a competition with no matches has a sheet, and an unknown one has none', async t => {
  const f = await openFederation(t);
  assert.match(await textOf(await competitionOf(f, 'cup', [])), /Not drawn yet/);
  assert.match(await textOf(await competitionOf(f, 'league', ['Aia'])), /Standings.* Aia/);
  await refused(f.guest.get(`/competitions/${'0'.repeat(20)}/pdf`), 404);
});
