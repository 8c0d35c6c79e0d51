import assert from 'node:assert/strict';
import { test } from 'node:test';
import { column, openLeague, readPdf, refused, titlesFor } from '../../../testing/checks.js';
import { everyRow, openBusyWeek, placesOf } from '../../../testing/people.js';
import { startStandIn } from '../../../testing/standIn.js';
import { rebuildAll } from '../../competitions/facts/rebuild.js';

const pdfOf = async (f, match) =>
  (await readPdf(await f.staff.get(`/reports/${match.id}/pdf`))).text;
const standings = f => f.guest.list(`/competitions/${f.league.id}/standings`);
const erase = (f, { id }) => f.staff.delete(`/staff/users/${id}`);
const nameOf = async (f, team) => (await f.guest.get(`/teams/${team.id}`)).name;
const toReword = async f => column(await f.staff.list('/staff/to-reword'), 'text').sort();
const deduct = (f, team, reason) =>
  f.staff.post(`/staff/competitions/${team.competitionId}/rulings`, {
    kind: 'deduction',
    teamId: team.id,
    points: 1,
    reason,
  });

test("an erased player's name stays only in signed reports and invoices, and results add up", async t => {
  const f = await openBusyWeek(t);
  const double = await f.member('Ignacio Peña');
  await f.staff.post(`/staff/users/${double.id}/merge`, { intoId: f.player.id });
  const [signed, table] = [await pdfOf(f, f.match), await standings(f)];
  await f.player.delete('/me');

  await refused(f.player.get('/me'), 401);
  assert.deepEqual([await nameOf(f, f.pair), await nameOf(f, f.entrant)], ['Aldapa Pilota', '—']);
  await f.staff.patch(`/staff/teams/${f.pair.id}`, { name: 'Sarasola' });
  assert.deepEqual(
    (await placesOf(f, 'Peña')).filter(place => !place.startsWith('signedReports.')),
    ['users.billedName'],
  );
  for (const gone of [f.player.email, 'A sore hand', 'PEÑA', ' pena'])
    assert.deepEqual(await placesOf(f, gone), [], gone);
  assert.deepEqual(column(await standings(f), 'points'), column(table, 'points'));
  assert.equal(await pdfOf(f, f.match), signed);
  assert.deepEqual(column(await f.staff.list('/staff/invoices'), 'fullName'), ['Iñaki Peña']);
  assert.deepEqual(await rebuildAll(f.app.services), []);
  await refused(f.staff.post(`/staff/users/${f.player.id}/validate`), 404);
  assert.equal(
    (await f.member('Iñaki Peña', ['player'], { email: f.player.email })).likelyRecord,
    null,
  );
});

test('erasing takes away comments and future duties, and leaves signed receipts', async t => {
  const f = await openBusyWeek(t);
  for (const { id } of [f.referee, f.homeDelegate]) await f.staff.delete(`/staff/users/${id}`);
  assert.deepEqual(await placesOf(f, 'Etxarri'), ['receipts.asSigned', 'signedReports.asSigned']);
  assert.deepEqual(await placesOf(f, 'Goikoa'), []);
  const [{ comments }] = await f.awayDelegate.list(`/matches/${f.next.id}/date-changes`);
  assert.deepEqual(column(comments, 'text'), ['We will see']);
  assert.deepEqual(column(await f.staff.list('/staff/matches?needs=referee'), 'id'), [f.next.id]);
});

test('the web page for erasing leads to the profile and to the privacy policy', async t => {
  const f = await openLeague(t, { env: { PRIVACY_URL: 'https://example.org/privacy' } });
  assert.match(
    await f.guest.get('/erase-account'),
    /invoices stay[^]*\/app\/profile[^]*href="https:\/\/example.org\/privacy"/,
  );
});

test('a stranger who signs up as "e" or "Aldapa" and erases the account changes no other row', async t => {
  const f = await openBusyWeek(t);
  await deduct(f, f.home, 'The team fielded e for Aldapa');
  await f.staff.post('/staff/news', { title: 'Aldapa', body: 'e' });
  const others = async () => {
    const rows = await everyRow(f);
    return {
      ...rows,
      users: rows.users.filter(user => !user.closedAt),
      editions: [],
      namedLocks: [],
    };
  };
  const before = await others();
  for (const name of ['e', 'Aldapa']) await (await f.signUp(name)).delete('/me');
  assert.deepEqual(await others(), before);
});

test('typed text is never edited: where it may name the person it is withheld and listed, until staff save it', async t => {
  const f = await openLeague(t);
  const [ana, gilabert] = [await f.member('Ana Gil'), await f.member('Ana Gilabert')];
  const [muñoz, brother] = [await f.member('Ana Muñoz'), await f.member('Diego Muñoz')];
  const team = (name, ...players) => f.team(f.league, name, { players });
  const left = await team('GIL / Gilabert', ana, gilabert);
  const [others, brothers] = [
    await team('Ana Gilabert', gilabert),
    await team('A. Muñoz / D. Muñoz', muñoz, brother),
  ];
  await f.staff.patch(`/staff/teams/${left.id}`, {
    members: [{ userId: gilabert.id, role: 'player' }],
  });
  const match = await f.schedule(f.league, left, others);
  const award = await f.staff.post(`/staff/competitions/${f.league.id}/rulings`, {
    kind: 'award',
    matchId: match.id,
    winner: 'away',
    reason: 'GÍL had no license',
  });
  await deduct(f, left, 'Gilabert was late');
  await deduct(f, others, 'Ana was late');
  const insults = await deduct(f, others, 'Insults to ANA GIL');
  const news = await f.staff.post('/staff/news', { title: 'Final', body: 'Won by Gil.' });
  await f.staff.post('/staff/news', { title: 'Gilabert', body: 'Agile as ever.' });
  for (const person of [ana, muñoz]) await erase(f, person);

  const reasons = async () =>
    column(await f.guest.list(`/competitions/${f.league.id}/rulings`), 'reason');
  assert.deepEqual(await reasons(), ['', 'Gilabert was late', 'Ana was late', '']);
  const told = await (await f.as(gilabert)).list('/me/notifications');
  assert.equal(told.filter(({ title }) => title === 'Points deducted').length, 3);
  assert.equal((await f.guest.get(`/matches/${match.id}`)).ruling.reason, '');
  assert.deepEqual(
    [await nameOf(f, left), await nameOf(f, others), await nameOf(f, brothers)],
    ['Aldapa Pilota', 'Ana Gilabert', 'Aldapa Pilota'],
  );
  await f.staff.patch(`/staff/teams/${left.id}`, { venue: 'Elsewhere' });
  assert.deepEqual(await toReword(f), [
    'A. Muñoz / D. Muñoz',
    'GIL / Gilabert',
    'GÍL had no license',
    'Insults to ANA GIL',
    'Won by Gil.',
  ]);

  await f.staff.patch(`/staff/rulings/${award.id}`, { reason: 'A player had no license' });
  await f.staff.patch(`/staff/rulings/${insults.id}`, { reason: 'Insults' });
  await f.staff.patch(`/staff/teams/${left.id}`, { name: 'Gilabert' });
  await f.staff.patch(`/staff/teams/${brothers.id}`, { name: 'D. Muñoz' });
  await f.staff.patch(`/staff/news/${news.id}`, { body: 'Won at last.' });
  assert.deepEqual(await toReword(f), []);
  assert.equal((await reasons())[0], 'A player had no license');
  assert.equal(
    (await f.guest.get(`/matches/${match.id}`)).ruling.reason,
    'A player had no license',
  );
  for (const gone of ['GIL', 'GÍL', 'Gil.', 'A. Muñoz'])
    assert.deepEqual(await placesOf(f, gone), [], gone);
});

test("a name that was corrected leaves rivals' notifications, the log, kept replies and waiting sign-ups", async t => {
  const f = await openLeague(t);
  const singles = await f.competition('individual');
  const nahia = await f.account(['player'], 'Nahia Ugadle');
  const entry = {
    competitionId: singles.id,
    clubId: f.club.id,
    members: [{ userId: nahia.id, role: 'player' }],
  };
  const enter = () => f.staff.post('/staff/teams', entry, { 'idempotency-key': 'entry' });
  const match = await f.schedule(
    singles,
    await enter(),
    await f.team(singles, undefined, { players: [f.player] }),
  );
  await f.staff.patch(`/staff/matches/${match.id}`, { scheduledAt: f.inDays(3) });
  await f.staff.patch(`/staff/users/${nahia.id}`, { fullName: 'Nahia Ugalde' });
  const { fullName, birthDate, clubId } = await nahia.get('/me');
  await f.guest.post('/users', {
    email: 'other@example.org',
    fullName,
    birthDate,
    clubId,
    role: 'player',
  });
  await f.guest.post('/auth/link', { email: nahia.email });
  await nahia.delete('/me');

  for (const gone of ['Nahia', nahia.email]) assert.deepEqual(await placesOf(f, gone), [], gone);
  const moved = (await f.player.list('/me/notifications')).find(
    ({ title }) => title === 'New match date',
  );
  assert.match(moved.body, /^— v Iñaki Peña/);
  await refused(enter(), 409, /already been done/);
});

test('the delegate hears of an erased starter, and To do of entries left without a player', async t => {
  const f = await openLeague(t);
  await f.homeDelegate.put(`/matches/${f.match.id}/lineups/${f.home.id}`, {
    entries: f.home.players.map(({ id }) => ({ userId: id, slot: 'starter' })),
  });
  await f.player.post(`/matches/${f.match.id}/call-up/confirm`);
  const singles = await f.competition('individual');
  const entrant = await f.team(singles, undefined, { players: [f.player] });
  await f.schedule(
    singles,
    entrant,
    await f.team(singles, undefined, { players: [f.away.players[0]] }),
  );
  await f.player.delete('/me');
  await erase(f, f.third.players[0]);
  assert.ok((await titlesFor(f.homeDelegate)).includes('A starter cannot come'));

  const leftShort = async () => column(await f.staff.list('/staff/left-short'), 'name').sort();
  assert.deepEqual(await leftShort(), ['Aldapa', '—']);
  await f.staff.post(`/staff/competitions/${singles.id}/rulings`, {
    kind: 'withdrawal',
    teamId: entrant.id,
    reason: 'Has left',
  });
  const members = [f.home.players[1], await f.member('New Player')].map(({ id }) => ({
    userId: id,
    role: 'player',
  }));
  await f.staff.patch(`/staff/teams/${f.home.id}`, { members });
  assert.deepEqual(await leftShort(), []);
});

test('the names that 0.2.0 copied into notifications and the log become references', async t => {
  const { app, close } = await startStandIn({ release: '0.2.0' });
  t.after(close);
  for (const team of ['Haizpe', 'Ribalta'])
    assert.deepEqual(
      (await placesOf(app.services, team)).filter(place =>
        /^(notifications|staffLog|archivedDrafts)/.test(place),
      ),
      [],
    );
});
