import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openChampionship, openGroupsAndFinals } from '../../../testing/championship.js';
import { refused } from '../../../testing/checks.js';

const GROUP_RESULTS = 'AB AC BC DE DF EF';
const revoke = (f, { id }) => f.staff.post(`/staff/rulings/${id}/revoke`, { reason: 'On appeal' });

test('a team that went on by a withdrawal keeps that win when it withdraws itself', async t => {
  const c = await openChampionship(t, 'ABCD');
  await c.stage('Cup', { entrants: c.named('ABCD') });
  await c.rule({ kind: 'withdrawal', teamId: c.idOf('B') });
  await c.play('CD');
  await c.rule({ kind: 'withdrawal', teamId: c.idOf('A') });
  assert.equal(await c.bracket(), 'AB CD | AC');
  assert.deepEqual(
    [(await c.between('AB')).winner, (await c.between('AC')).winner],
    ['home', 'away'],
  );
});

test('a ruling is refused once its teams or its effects are not those that its author saw', async t => {
  const c = await openGroupsAndFinals(t);
  await c.play(GROUP_RESULTS, c.groups);
  const { id, homeTeamId, awayTeamId } = await c.between('DB');
  const deduction = { kind: 'deduction', stageId: c.groups.id, teamId: c.idOf('B'), points: 3 };
  const { digest } = await c.f.staff.post(`/staff/competitions/${c.id}/rulings/preview`, deduction);
  await c.rule({ ...deduction, digest });
  await refused(c.rule({ ...deduction, digest }), 409, /changed meanwhile/);
  await refused(
    c.rule({ kind: 'award', matchId: id, winner: 'away', homeTeamId, awayTeamId }),
    409,
    /other teams now/,
  );
});

test('a preview gives the score in play that it would set aside, and lapses if one is begun', async t => {
  const c = await openGroupsAndFinals(t);
  const match = await c.between('AB');
  const award = { kind: 'award', matchId: match.id, winner: 'away' };
  const preview = () => c.f.staff.post(`/staff/competitions/${c.id}/rulings/preview`, award);
  const unbegun = await preview();
  await c.f.appoint(match);
  await c.f.save(match, [[7, 3]]);
  await refused(c.rule({ ...award, digest: unbegun.digest }), 409, /changed meanwhile/);
  const { matches, digest } = await preview();
  assert.deepEqual(
    [unbegun.matches[0].inPlay, matches[0].inPlay.sets],
    [null, [{ home: 7, away: 3 }]],
  );
  await c.f.save(match, [[8, 3]]);
  await c.rule({ ...award, digest });
});

test('a score that a ruling set aside is back when the ruling is revoked', async t => {
  const c = await openGroupsAndFinals(t);
  await c.play(GROUP_RESULTS, c.groups);
  const semi = await c.between('DB');
  await c.f.appoint(semi);
  const { sets } = await c.f.save(semi, [
    [15, 3],
    [10, 4],
  ]);
  const setsNow = async () => (await c.f.referee.get(`/reports/${semi.id}`)).sets;
  const ruling = await c.rule({
    kind: 'deduction',
    stageId: c.groups.id,
    teamId: c.idOf('B'),
    points: 3,
  });
  assert.deepEqual(await setsNow(), []);
  await revoke(c.f, ruling);
  assert.deepEqual([await setsNow(), (await c.between('DB')).status], [sets, 'in_progress']);
});

test('a replacement follows its team to another tie, and cannot be a team that has withdrawn', async t => {
  const c = await openGroupsAndFinals(t);
  await c.play(GROUP_RESULTS, c.groups);
  await c.rule({ kind: 'withdrawal', stageId: c.groups.id, teamId: c.idOf('F') });
  const replacement = {
    kind: 'replacement',
    matchId: (await c.between('DB')).id,
    teamId: c.idOf('B'),
  };
  await refused(c.rule({ ...replacement, byTeamId: c.idOf('F') }), 422, /F has withdrawn/);
  await c.rule({ ...replacement, byTeamId: c.idOf('C') });
  await c.play('BA', c.groups);
  assert.equal(await c.bracket(), 'CE DA | ?? | ??');
});

test('a group is not remade while one of its matches is being scored', async t => {
  const c = await openGroupsAndFinals(t);
  const match = await c.between('AB');
  await c.f.appoint(match);
  await c.f.save(match, [[3, 1]]);
  await refused(
    c.f.staff.patch(`/staff/stages/${c.groups.id}`, { groups: ['AB', 'DEFC'].map(c.named) }),
    409,
    /being scored/,
  );
});

test('other table rules are previewed without being stored', async t => {
  const c = await openGroupsAndFinals(t);
  await c.play('AB', c.groups);
  const { rows } = await c.f.staff.post(`/staff/competitions/${c.id}/table/preview`, {
    points: { win: 3 },
  });
  assert.deepEqual(
    [rows.map(row => [row.name, row.after.points]), (await c.table(c.groups))[0].points],
    [[['A', 3]], 2],
  );
});
