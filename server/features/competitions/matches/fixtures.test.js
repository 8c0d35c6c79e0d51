import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openChampionship, openGroupsAndFinals } from '../../../testing/championship.js';
import { column, refused, titlesFor } from '../../../testing/checks.js';
import { rebuildAll } from '../facts/rebuild.js';

const FIRST = { firstAt: '2027-04-03T16:00:00.000Z', daysBetweenRounds: 7 };

const fixturesOf = (c, more) =>
  c.f.staff.post(`/staff/competitions/${c.id}/fixtures`, { legs: 2, ...FIRST, ...more });
const hours = matches => matches.map(match => match.scheduledAt.slice(11, 16)).join(' ');

async function houseAt(c, names, venue) {
  for (const name of names) await c.f.staff.patch(`/staff/teams/${c.idOf(name)}`, { venue });
}

test("a round's matches at one venue follow each other, in fixtures and in stages", async t => {
  const c = await openChampionship(t, 'ABCD', { kind: 'league' });
  assert.equal(
    hours((await fixturesOf(c, { legs: 1 })).items),
    '16:00 16:00 16:00 16:00 16:00 16:00',
  );
  await houseAt(c, 'AB', 'Frontón');
  await houseAt(c, 'CD', 'fronton');
  const again = async more =>
    hours((await fixturesOf(c, { legs: 1, existing: 'replace', ...more })).items);
  assert.equal(await again(), '16:00 17:30 16:00 17:30 16:00 17:30');
  assert.equal(await again({ minutesBetweenMatches: 0 }), '16:00 16:00 16:00 16:00 16:00 16:00');
  const stage = await c.stage('Pairs', {
    groups: ['AB', 'CD'].map(c.named),
    ...FIRST,
    firstAt: '2027-05-01T16:00:00.000Z',
    minutesBetweenMatches: 40,
  });
  assert.equal(hours(await c.matches(stage)), '16:00 16:40');
  assert.deepEqual(await rebuildAll(c.f.app.services), []);
});

test('a later round takes its turn once its host is known, and a time set by hand stays', async t => {
  const c = await openChampionship(t, 'ABCDEFGH');
  await houseAt(c, 'AEF', 'Labrit');
  await c.f.draw(c, { ...FIRST, slots: [...'ABCDEFGH'].map(c.idOf), minutesBetweenMatches: 60 });
  const semis = async () => (await c.read('bracket')).rounds[1].ties;
  await c.play('EF AB');
  assert.equal(hours(await semis()), '17:00 16:00');

  // The earlier turn falls free, yet revoking brings back the one that the match had.
  await c.f.staff.patch(`/staff/matches/${(await semis())[1].matchId}`, {
    scheduledAt: '2027-04-10T17:15:00Z',
  });
  const before = await c.matches();
  const ruling = await c.rule({
    kind: 'award',
    matchId: (await c.between('AB')).id,
    winner: 'away',
  });
  assert.equal(hours(await semis()), '16:00 17:15');
  await c.f.staff.post(`/staff/rulings/${ruling.id}/revoke`, { reason: 'On appeal' });
  assert.deepEqual(await c.matches(), before);

  await houseAt(c, 'F', 'Elsewhere');
  await c.play('FE');
  assert.equal(hours(await semis()), '17:00 17:15');
});

test('a corrected home venue reaches the unplayed matches that were given no other', async t => {
  const c = await openChampionship(t, 'ABCD', { kind: 'league' });
  await fixturesOf(c);
  const hosted = async () => (await c.matches()).filter(match => match.homeName === 'A');
  const before = await hosted();
  await c.f.appoint(before[0]);
  await c.f.sign(before[0], Array(2).fill([15, 3]));
  await c.f.staff.patch(`/staff/matches/${before[1].id}`, { venue: 'Borrowed' });
  await houseAt(c, 'A', 'New court');
  assert.deepEqual(column(await hosted(), 'venue'), ['Court A', 'Borrowed', 'New court']);
  assert.deepEqual(column(await hosted(), 'scheduledAt'), column(before, 'scheduledAt'));
});

test('a late entry gets new fixtures until there is a result, and then only its own matches', async t => {
  const c = await openChampionship(t, 'ABC', { kind: 'league' });
  await fixturesOf(c);
  await c.f.team(c, 'D');
  assert.equal((await fixturesOf(c, { existing: 'replace' })).items.length, 12);
  assert.deepEqual((await titlesFor(await c.f.as(c.teams.A.players[0]))).sort(), [
    'Fixtures are out',
    'New fixtures',
  ]);

  const [first] = await c.matches();
  await c.f.appoint(first);
  await c.f.save(first, [[1, 0]]);
  await refused(fixturesOf(c, { existing: 'replace' }), 409, /being scored/);
  await c.play('AB');
  await refused(fixturesOf(c, { existing: 'replace' }), 409, /has a result/);

  await c.rule({ kind: 'withdrawal', teamId: c.idOf('C'), results: 'annul' });
  const before = await c.matches();
  await c.f.team(c, 'E');
  const { items } = await fixturesOf(c, { existing: 'keep', firstAt: '2027-06-05T16:00:00Z' });
  assert.deepEqual(items.slice(0, before.length), before);
  const added = items.slice(before.length);
  assert.deepEqual(added.map(match => match.homeName + match.awayName).sort(), [
    'AE',
    'BE',
    'DE',
    'EA',
    'EB',
    'ED',
  ]);
  assert.equal(new Set(column(added, 'scheduledAt')).size, 6);
  assert.ok(added.every(match => match.round > 6));
  await refused(fixturesOf(c, { existing: 'keep' }), 409, /No match is missing/);
});

test('fixtures do not replace stages, and add only what the first one lacks', async t => {
  const c = await openGroupsAndFinals(t, { kind: 'league' });
  await refused(fixturesOf(c, { existing: 'replace' }), 409, /made of stages/);
  await refused(fixturesOf(c, { existing: 'keep', legs: 1 }), 409, /No match is missing/);
  await c.f.staff.delete(`/staff/matches/${(await c.between('DF')).id}`);
  await fixturesOf(c, { existing: 'keep', legs: 1 });
  assert.deepEqual([(await c.matches(c.groups)).length, (await c.between('DF')).group], [6, 2]);
});

test('drawing again leaves a receipt with its own pairing', async t => {
  const c = await openChampionship(t, 'ABCD');
  const { f } = c;
  await f.draw(c, { slots: [...'ABCD'].map(c.idOf) });
  const match = await c.between('AB');
  await f.appoint(match);
  await f.staff.post('/staff/receipts', {
    refereeId: f.referee.id,
    matchId: match.id,
    issuer: 'federation',
    amountCents: 3000,
  });
  await f.draw(c, { slots: [...'CADB'].map(c.idOf) });
  assert.deepEqual(column(await f.referee.list('/me/receipts'), 'matchTitle'), ['A v B']);
  assert.equal(await c.bracket(), 'CA DB | ??');
  assert.ok((await titlesFor(f.referee)).includes('Match called off'));
  assert.deepEqual((await titlesFor(await f.as(c.teams.A.players[0]))).sort(), [
    'New draw',
    'The draw is made',
  ]);
});
