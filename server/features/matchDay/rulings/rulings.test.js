import assert from 'node:assert/strict';
import { test } from 'node:test';
import { otherSide } from '@pelota/rules/match/formats';
import { setsOf } from '@pelota/rules/testing/arbitraries';
import { openChampionship } from '../../../testing/championship.js';
import {
  AWAY_WIN,
  HOME_WIN,
  column,
  openLeague,
  refused,
  titlesFor,
} from '../../../testing/checks.js';

const revoke = (f, { id }) => f.staff.post(`/staff/rulings/${id}/revoke`, { reason: 'On appeal' });
const lineOf = rows => rows.map(row => `${row.name}${row.points}/${row.played}`).join(' ');

async function openGroup(t) {
  const c = await openChampionship(t, 'ABC', {
    kind: 'league',
    table: { points: { loss: 1, noShow: -1 } },
  });
  await c.stage('League', { groups: [c.named('ABC')] });
  return c;
}

test('an award counts as a walkover for those who played, shows what was played, and is previewed first', async t => {
  const c = await openGroup(t);
  await c.play('AB');
  const { id, winner } = await c.between('AB');
  const award = { kind: 'award', matchId: id, winner: otherSide(winner) };
  const preview = await c.f.staff.post(`/staff/competitions/${c.id}/rulings/preview`, award);
  assert.deepEqual(
    [preview.rows.map(row => [row.name, row.after.place]), lineOf(await c.table())],
    [
      [
        ['B', 1],
        ['C', 2],
        ['A', 3],
      ],
      'A2/1 B1/1 C0/0',
    ],
  );

  const ruling = await c.rule(award);
  const match = await c.f.guest.get(`/matches/${id}`);
  assert.deepEqual(
    [lineOf(await c.table()), match.ending, match.signedScore.sets.length, match.ruling],
    [
      'B2/1 C0/0 A-1/1',
      'walkover',
      2,
      { id: ruling.id, kind: 'award', reason: 'By the committee' },
    ],
  );
  assert.equal(lineOf((await c.read('rankings')).items), 'B player2/1 A player0/1');
  await refused(c.rule(award), 409, /already has an award/);
  await revoke(c.f, ruling);
  await refused(revoke(c.f, ruling), 409, /already been revoked/);
  assert.deepEqual(
    [
      (await c.read('rulings')).items,
      column(await c.f.staff.list(`/staff/competitions/${c.id}/rulings`), 'revokeReason'),
    ],
    [[], ['On appeal']],
  );
});

test('a paper result is checked as a report is, and refused where a signed one stands', async t => {
  const c = await openGroup(t);
  await c.play('AB');
  const enter = async (pair, sets) =>
    c.rule({ kind: 'result', matchId: (await c.between(pair)).id, sets: setsOf(sets) });
  await refused(enter('AB', '15-1 15-1'), 409, /signed report/);
  await refused(enter('AC', '16-15 15-1'), 422, /ends when a side reaches 15/);
  const { matchId } = await enter('AC', '15-1 15-2');
  assert.equal((await c.f.guest.get(`/matches/${matchId}`)).players.length, 2);
  await refused(c.f.staff.delete(`/staff/matches/${matchId}`), 409, /Revoke it first/);
});

test('a withdrawal keeps or annuls, lists the team last and ends the group; a deduction costs points', async t => {
  const c = await openGroup(t);
  await c.play('AB BC');
  const withdraw = results => c.rule({ kind: 'withdrawal', teamId: c.idOf('A'), results });
  const kept = await withdraw();
  assert.equal(lineOf(await c.table()), 'C3/2 B3/2 A1/2');
  await refused(withdraw(), 409, /already withdrawn/);
  await revoke(c.f, kept);

  await withdraw('annul');
  await c.rule({ kind: 'deduction', teamId: c.idOf('B'), points: 3 });
  assert.equal(lineOf(await c.table()), 'C1/1 B-1/1 A0/0');
  assert.equal(lineOf((await c.read('rankings')).items), 'B player2/1 C player0/1');
  assert.deepEqual(
    [(await c.matches()).length, (await c.f.guest.get(`/competitions/${c.id}`)).championName],
    [2, 'C'],
  );
});

test('in a knockout a withdrawn team loses its next tie once both sides are known, and plays for no third place', async t => {
  const c = await openChampionship(t, 'ABCDE');
  await c.stage('Cup', { entrants: c.named('A-BCD-E-'), thirdPlace: true });
  await c.rule({ kind: 'withdrawal', teamId: c.idOf('A') });
  await c.play('BC CB');
  assert.equal(await c.bracket(), 'A- BC D- E- | AC DE | C? | -?');
});

test('a reserve or a beaten team takes a place from one match on, and the replaced team counts as having lost before', async t => {
  const c = await openChampionship(t, 'ABCD');
  await c.stage('Cup', { entrants: c.named('ABCD'), thirdPlace: true });
  await c.play('AB');
  const [final] = (await c.matches()).filter(match => match.round === 'Final');
  const replace = (name, byTeamId) =>
    c.rule({ kind: 'replacement', matchId: final.id, teamId: c.idOf(name), byTeamId });
  await refused(replace('A', c.idOf('C')), 422, /C is still in/);
  await replace('A', (await c.f.team(c, 'R')).id);
  await c.play('CD RC BD');
  assert.equal((await c.table()).map(row => row.name + row.finish).join(' '), 'R1 C2 B3 D4 A5');
  assert.equal((await c.read('bracket')).rounds[1].ties[0].home.replaces, 'A');
});

test('a beaten semi-finalist who replaces a finalist leaves the match for third place', async t => {
  const c = await openChampionship(t, 'ABCD');
  await c.stage('Cup', { entrants: c.named('ABCD'), thirdPlace: true });
  await c.play('AB CD');
  await c.rule({
    kind: 'replacement',
    matchId: (await c.between('AC')).id,
    teamId: c.idOf('A'),
    byTeamId: c.idOf('D'),
  });
  assert.equal(await c.bracket(), 'AB CD | DC | B-');
  const semi = (await c.matches()).find(match => match.homeName === 'C');
  await c.f.staff.post(`/staff/reports/${semi.id}/reopen`, { reason: 'Wrong' });
  await refused(c.f.sign(semi, AWAY_WIN), 409, /D would be in the knockout twice/);
});

test('an order parts level teams within a group or across groups, and leaves the other alone', async t => {
  const c = await openChampionship(t, 'ABCDEF');
  const groups = await c.stage('Groups', { groups: ['ABC', 'DEF'].map(c.named) });
  await c.stage('Final', {
    entrants: [
      { stageId: groups.id, group: 1, place: 1 },
      { stageId: groups.id, place: 2, rank: 1 },
    ],
  });
  await c.play('AB BC CA DE EF FD');
  const order = names =>
    c.rule({ kind: 'order', stageId: groups.id, teamIds: [...names].map(c.idOf) });
  for (const names of ['CB', 'DEF']) await order(names);
  assert.equal(await c.bracket(), 'C?');
  await order('EB');
  assert.deepEqual(
    [
      await c.bracket(),
      column(await c.table(groups), 'name').join(''),
      (await c.table(groups))[0].tiebreak,
    ],
    ['CE', 'CBADEF', 'ruling'],
  );
});

test('a match that will not be played leaves every list, its people are told, and it comes back on revoking', async t => {
  const f = await openLeague(t);
  await f.save(f.match, [[3, 1]]);
  const ruling = await f.staff.post(`/staff/competitions/${f.league.id}/rulings`, {
    kind: 'withdrawal',
    teamId: f.away.id,
    results: 'annul',
    reason: 'No players',
  });
  const lists = async () =>
    [
      await f.referee.list('/me/assignments'),
      (await f.referee.get('/me/home')).tasks,
      await f.player.list('/me/matches'),
    ].map(list => list.length);
  assert.deepEqual(
    [await lists(), (await f.player.get(`/me/matches/${f.match.id}`)).status],
    [[0, 0, 0], 'annulled'],
  );
  await revoke(f, ruling);
  assert.deepEqual(await lists(), [1, 1, 1]);
  for (const person of [f.referee, f.player])
    for (const title of ['Match called off', 'Match back on'])
      assert.ok((await titlesFor(person)).includes(title), title);
});

test('a report with an incident or a mark is listed until it is ruled on or dealt with, and so is one signed after a ruling', async t => {
  const f = await openLeague(t);
  await f.staff.patch(`/staff/competitions/${f.league.id}`, { category: 'Under-22' });
  await f.staff.patch(`/staff/users/${f.player.id}`, { birthDate: '2005-01-01' });
  await f.staff.post(`/staff/reports/${f.played.id}/dealt-with`);
  const concerns = async () =>
    (await f.staff.list('/staff/matches?needs=review'))
      .flatMap(match => match.review.concerns)
      .join('\n');
  await f.sign(f.match, HOME_WIN, { incidents: [{ minute: 9, text: 'Player struck the judge' }] });
  assert.match(
    await concerns(),
    /^Minute 9: Player struck the judge\nIñaki Peña: no valid license\nUnai Sarasola: no valid license, too old/,
  );

  await f.staff.post(`/staff/competitions/${f.league.id}/rulings`, {
    kind: 'award',
    matchId: f.match.id,
    winner: 'away',
    reason: 'Assault',
  });
  assert.equal(await concerns(), '');
  await f.staff.post(`/staff/reports/${f.match.id}/reopen`, { reason: 'Balls' });
  await f.sign(f.match, HOME_WIN);
  assert.match(await concerns(), /^Signed after a ruling/);
  await refused(f.staff.post(`/staff/reports/${f.match.id}/dealt-with`, { revision: 1 }), 409);
  await f.staff.post(`/staff/reports/${f.match.id}/dealt-with`);
  assert.deepEqual(
    [await concerns(), (await f.guest.get(`/matches/${f.match.id}`)).winner],
    ['', 'away'],
  );
});
