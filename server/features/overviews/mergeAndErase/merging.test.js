import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  HOME_WIN,
  column,
  competitionOf,
  openLeague,
  readPdf,
  refused,
  titlesFor,
} from '../../../testing/checks.js';
import { COLUMNS, openBusyWeek, placesOf } from '../../../testing/people.js';
import { rebuildAll } from '../../competitions/facts/rebuild.js';

const merge = (f, one, into, more) =>
  f.staff.post(`/staff/users/${one.id}/merge`, { intoId: into.id, ...more });
const pdfOf = async (f, match) =>
  (await readPdf(await f.staff.get(`/reports/${match.id}/pdf`))).text;

/** Leaves the player's answer kept for a team that a ruling has replaced. */
async function beReplacedInACup(f) {
  const cup = await competitionOf(f, 'cup', 'AB');
  const { id: teamId } = await f.team(cup, 'C', { players: [f.player] });
  await f.stage(cup, 'Final', {
    entrants: [{ teamId }, { teamId: cup.teams.A.id }],
    firstAt: f.inDays(20),
  });
  const [{ id: matchId }] = await f.guest.list(`/matches?competitionId=${cup.id}`);
  await f.player.put(`/matches/${matchId}/survey`, { available: true });
  await f.staff.post(`/staff/competitions/${cup.id}/rulings`, {
    kind: 'replacement',
    matchId,
    teamId,
    byTeamId: cup.teams.B.id,
    reason: 'Injured',
  });
}

/** Staff's own columns, and what tells of the past. */
const NOT_MOVED =
  /^(signedReports|staffLog|notifications\.values|rulings\.(author|revoker)Id|receipts\.asSigned)/;

test('every column that refers to a member is filled, and none but what was signed names a merged one', async t => {
  const f = await openBusyWeek(t);
  await f.referee.put(`/me/availability/${f.inDays(9).slice(0, 10)}`, { available: false });
  await beReplacedInACup(f);
  await merge(f, await f.member('I. Peña'), f.player);
  const people = [f.player, f.referee, f.homeDelegate, f.awayDelegate];
  const placesOfAll = async () => {
    const places = [];
    for (const { id } of people) places.push(...(await placesOf(f, id)));
    return places.filter(place => !NOT_MOVED.test(place));
  };
  const filled = await placesOfAll();
  assert.deepEqual(
    COLUMNS.filter(({ parent }) => parent === 'users')
      .map(({ table, name }) => `${table}.${name}`)
      .filter(place => !filled.includes(place) && !NOT_MOVED.test(place)),
    [],
  );
  for (const person of people) await merge(f, person, await f.member('Survivor', person.roles));
  assert.deepEqual(await placesOfAll(), []);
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

test('a shared match forbids a merge also while it is annulled, and when it is on paper', async t => {
  const f = await openLeague(t);
  const rule = terms =>
    f.staff.post(`/staff/competitions/${f.league.id}/rulings`, { reason: 'A reason', ...terms });
  const sets = HOME_WIN.map(([home, away]) => ({ home, away }));
  await rule({ kind: 'result', matchId: f.match.id, sets });
  await rule({ kind: 'withdrawal', teamId: f.away.id, results: 'annul' });
  await refused(merge(f, f.third.players[0], f.away.players[0]), 409, /Haizpe v Ribalta/);
  await refused(merge(f, f.away.players[1], f.player), 409, /Aldapa v Ribalta/);
});

test('nobody becomes their own opponent or their own referee', async t => {
  const f = await openLeague(t);
  const singles = await f.competition('individual', { name: 'Singles' });
  const [jon, john] = [await f.member('Jon'), await f.member('John')];
  for (const player of [jon, john]) await f.team(singles, undefined, { players: [player] });
  await refused(merge(f, jon, john), 409, /entered in Singles/);

  for (const pair of [
    [f.player, f.referee],
    [f.referee, f.homeDelegate],
  ])
    await refused(merge(f, ...pair), 409, /referees a match of the other: Aldapa v Ribalta/);
  await refused(merge(f, jon, f.referee), 409, /Change the roles/);
});

test('a rejected sign-up gives the survivor neither its sign-in nor its address', async t => {
  const f = await openLeague(t);
  const [record] = f.away.players;
  const impostor = await f.signUp(record.fullName);
  await f.staff.post(`/staff/users/${impostor.id}/reject`);
  await refused(merge(f, record, impostor), 409, /rejected/);
  assert.equal((await merge(f, impostor, record)).email, null);
  await refused(impostor.get('/me'), 401);
});

test('a role that a sign-up asked for is given if staff say so, and otherwise both are told', async t => {
  const f = await openLeague(t);
  const left = await merge(f, await f.signUp('Amaia Goikoa'), f.homeDelegate);
  assert.deepEqual([left.roles, left.rolesLeftOut], [['delegate'], ['player']]);
  assert.ok((await titlesFor(f.homeDelegate)).includes('You were already registered'));

  const given = await merge(f, await f.signUp('Carmen Ibáñez'), f.awayDelegate, {
    grantRoles: true,
  });
  assert.deepEqual([given.roles, given.rolesLeftOut], [['player', 'delegate'], []]);
  assert.ok(!(await titlesFor(f.awayDelegate)).includes('You were already registered'));
});
