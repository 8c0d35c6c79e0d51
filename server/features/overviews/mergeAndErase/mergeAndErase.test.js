import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openDatabase } from '../../../db/open.js';
import { IN_MEMORY } from '../../../db/sqlite.js';
import { SIGNATURE } from '../../../demo/driver.js';
import { HOME_WIN, column, openLeague, readPdf, refused } from '../../../testing/checks.js';
import { rebuildAll } from '../../competitions/facts/rebuild.js';
import { REFERENCES } from './references.js';

const schema = await openDatabase({ sqliteFile: IN_MEMORY });
const { rows: COLUMNS } = await sql`
  select t.name as "table", c.name, k."table" as parent
  from sqlite_schema t join pragma_table_info(t.name) c
  left join pragma_foreign_key_list(t.name) k on k."from" = c.name
  where t.type = 'table'`.execute(schema);
await schema.destroy();

/** Each "table.column" in which a row holds the text. */
async function placesOf({ db }, text) {
  const places = new Set();
  for (const table of new Set(column(COLUMNS, 'table')))
    for (const row of await db.selectFrom(table).selectAll().execute())
      for (const name in row) if (String(row[name]).includes(text)) places.add(`${table}.${name}`);
  return [...places].filter(place => place !== 'users.id').sort();
}

const merge = (f, one, into) => f.staff.post(`/staff/users/${one.id}/merge`, { intoId: into.id });
const pdfOf = async (f, match) =>
  (await readPdf(await f.staff.get(`/reports/${match.id}/pdf`))).text;
const standings = f => f.guest.list(`/competitions/${f.league.id}/standings`);

/** The fixed records, after a week in which the player, the delegates and the referee have done all that they can. */
async function openBusyWeek(t) {
  const f = await openLeague(t);
  await f.license(f.player, 10);
  await f.staff.put('/staff/fees/player', { amountCents: 3000 });
  await f.player.post(`/licenses/${(await f.player.list('/me/licenses'))[0].id}/renew`);
  await f.player.put(`/me/favorites/${f.home.id}`);
  await f.player.put(`/matches/${f.match.id}/survey`, { available: false, reason: 'A sore hand' });
  await f.homeDelegate.put(`/matches/${f.match.id}/lineups/${f.home.id}`, {
    entries: f.home.players.map(({ id }) => ({ userId: id, slot: 'starter' })),
  });
  await f.appoint(f.match, { delegate: f.awayDelegate });
  await f.sign(f.match, HOME_WIN);
  const receipt = await f.staff.post('/staff/receipts', {
    refereeId: f.referee.id,
    matchId: f.match.id,
    issuer: 'federation',
    amountCents: 4000,
  });
  await f.referee.post(`/receipts/${receipt.id}/sign`, { signatureImage: SIGNATURE });

  f.entrant = await f.team(await f.competition('individual'), undefined, { players: [f.player] });
  f.pair = await f.team(f.league, 'Aldapa: PEÑA-Sarasola', {
    players: f.home.players,
    delegates: [f.homeDelegate],
  });
  f.next = await f.schedule(f.league, f.pair, f.away, { scheduledAt: f.inDays(5) });
  const request = await f.homeDelegate.post(`/matches/${f.next.id}/date-changes`, {
    proposedAt: f.inDays(6),
    comment: 'A wedding',
  });
  await f.awayDelegate.post(`/date-changes/${request.id}/comments`, { comment: 'We will see' });
  return f;
}

test('every column that refers to a user has a rule for merging and one for erasing', async t => {
  const f = await openBusyWeek(t);
  const places = COLUMNS.filter(
    ({ name, parent }) => parent === 'users' || /(er|or|ee)Id$/.test(name),
  ).map(({ table, name }) => `${table}.${name}`);
  for (const { id } of [f.player, f.referee, f.homeDelegate, f.staff])
    places.push(...(await placesOf(f, id)));
  assert.deepEqual(
    places.filter(place => !REFERENCES[place]?.merge || !REFERENCES[place].erase),
    [],
  );
});

test('a merge moves results, entries, money and the sign-in, and leaves what was signed as it was', async t => {
  const f = await openBusyWeek(t);
  const kept = await f.member('Iñaki Peña Muñoz', ['delegate']);
  const { number } = await f.license({ ...kept, roles: ['player'] }, 300);
  const signed = await pdfOf(f, f.match);
  const [halfway, old] = [await f.member('I. Peña'), f.player];
  await merge(f, old, halfway);
  await merge(f, halfway, kept);

  const me = await old.get('/me');
  assert.deepEqual([me.id, me.email, me.roles], [kept.id, old.email, ['player', 'delegate']]);
  assert.deepEqual(column(await old.list('/me/licenses'), 'number'), [number]);
  assert.deepEqual(column(await old.list('/me/invoices'), 'status'), ['cancelled']);
  assert.equal((await f.guest.get(`/players/${kept.id}/stats`)).totals.won, 1);
  assert.equal((await f.guest.get(`/teams/${f.entrant.id}`)).name, kept.fullName);
  assert.deepEqual(column(await f.staff.list('/staff/users?search=pena'), 'id'), [kept.id]);
  assert.deepEqual(
    (await placesOf(f, old.id)).filter(place => !/^(signedReports|staffLog)\./.test(place)),
    [],
  );
  assert.equal(await pdfOf(f, f.match), signed);
  assert.deepEqual(await rebuildAll(f.app.services), []);
  await refused(merge(f, old, kept), 404);

  const draft = await f.staff.post(`/staff/reports/${f.match.id}/reopen`, {
    reason: 'A wrong score',
  });
  assert.ok(column(draft.starters, 'userId').includes(kept.id));
});

test('a record with an address keeps it, holds nothing twice, and gains no role that was only asked for', async t => {
  const f = await openLeague(t);
  const double = await f.account(['delegate'], 'Amaia Goikoa');
  const team = await f.team(f.league, 'Both', { delegates: [double, f.homeDelegate] });
  for (const user of [double, f.homeDelegate]) await user.put(`/me/favorites/${team.id}`);
  await merge(f, double, f.homeDelegate);
  const kept = await merge(f, await f.signUp('Amaia Goikoa'), f.homeDelegate);
  assert.deepEqual([kept.email, kept.roles], [f.homeDelegate.email, ['delegate']]);
  assert.equal((await f.guest.get(`/teams/${team.id}`)).members.length, 2);
  await refused(double.get('/me'), 401);
});

test('two who played one match are not merged, nor staff, nor two into each other at once', async t => {
  const f = await openLeague(t);
  await refused(merge(f, f.third.players[0], f.away.players[0]), 409, /Haizpe.*Ribalta/);
  await f.save(f.match, [[3, 1]]);
  await refused(merge(f, ...f.home.players), 409, /Aldapa.*Ribalta/);
  await refused(merge(f, f.player, f.player), 422);
  await refused(merge(f, f.player, f.staff), 404);
  const both = await Promise.allSettled([
    merge(f, f.homeDelegate, f.awayDelegate),
    merge(f, f.awayDelegate, f.homeDelegate),
  ]);
  assert.deepEqual(column(both, 'status').sort(), ['fulfilled', 'rejected']);
});

test("an erased player's name stays only in signed reports and invoices, and results add up", async t => {
  const f = await openBusyWeek(t);
  await merge(f, await f.member('Ignacio Peña'), f.player);
  const [signed, table] = [await pdfOf(f, f.match), await standings(f)];
  await f.player.delete('/me');

  await refused(f.player.get('/me'), 401);
  assert.deepEqual(
    (await placesOf(f, 'Peña')).filter(place => !place.startsWith('signedReports.')),
    ['users.billedName'],
  );
  for (const gone of [f.player.email, 'A sore hand', 'PEÑA', ' pena'])
    assert.deepEqual(await placesOf(f, gone), [], gone);
  assert.equal((await f.guest.get(`/teams/${f.pair.id}`)).name, 'Aldapa: —-Sarasola');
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
