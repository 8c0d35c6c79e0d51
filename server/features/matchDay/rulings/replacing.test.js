import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setsOf } from '@pelota/rules/testing/arbitraries';
import { openChampionship, openGroupsAndFinals } from '../../../testing/championship.js';
import { column, openLeague, refused } from '../../../testing/checks.js';

const rulingsOf = c => c.f.staff.list(`/staff/competitions/${c.id}/rulings`);

/** The names of the teams that hear of a ruling while `act` runs. */
async function toldBy(c, act) {
  await c.f.db.deleteFrom('notifications').execute();
  await act();
  const rows = await c.f.db
    .selectFrom('notifications')
    .innerJoin('teamMembers', 'teamMembers.userId', 'notifications.userId')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select('name')
    .where('key', 'like', 'ruling.%')
    .where('role', '=', 'player')
    .orderBy('name')
    .execute();
  return column(rows, 'name').join('');
}

test('a paper result is corrected in one step, with one notice and the same players, and only once', async t => {
  const f = await openLeague(t);
  const enter = (sets, more) =>
    f.staff.post(`/staff/competitions/${f.league.id}/rulings`, {
      kind: 'result',
      matchId: f.match.id,
      sets: setsOf(sets),
      reason: 'From the paper.',
      ...more,
    });
  const starters = [
    { teamId: f.match.homeTeamId, userId: (await f.member('Stand In')).id },
    { teamId: f.match.awayTeamId, userId: (await f.member('Other One')).id },
  ];
  const first = await enter('15-1 15-2', { starters });
  const notices = () => f.player.list('/me/notifications');
  const before = await notices();
  const second = await enter('15-1 15-3', { replaces: first.id });

  const match = await f.guest.get(`/matches/${f.match.id}`);
  assert.deepEqual(
    [second.replaces, match.sets[1].away, column(match.players, 'fullName')],
    [first.id, 3, ['Other One', 'Stand In']],
  );
  const fresh = (await notices()).filter(({ id }) => !column(before, 'id').includes(id));
  assert.equal(fresh.length, 1);
  assert.match(
    fresh[0].body,
    /15-1, 15-3: won by .* It replaces this earlier ruling: .* 15-1, 15-2: won by /,
  );

  await refused(enter('15-1 15-4', { replaces: first.id }), 409, /revoked or replaced/);
  await refused(enter('15-1 15-4', { replaces: f.match.id }), 422, /not in the competition/);
  await refused(enter('15-1 16-4', { replaces: second.id }), 422);
  assert.deepEqual(column(await f.guest.list(`/competitions/${f.league.id}/rulings`), 'id'), [
    second.id,
  ]);
});

test('only the net change is guarded and previewed, and those whose place merely moves hear nothing', async t => {
  const c = await openGroupsAndFinals(t);
  await c.play('AB AC DE DF EF', c.groups);
  const { id: matchId, homeName } = await c.between('BC');
  const result = (winner, points, replaces) => ({
    kind: 'result',
    matchId,
    replaces,
    sets: setsOf(winner === homeName ? `15-${points} 15-0` : `${points}-15 0-15`),
  });
  const preview = terms => c.f.staff.post(`/staff/competitions/${c.id}/rulings/preview`, terms);
  let ruling;
  assert.equal(await toldBy(c, async () => (ruling = await c.rule(result('B', 1)))), 'BC');
  await c.play('DB', c.finals);

  assert.equal((await preview(result('B', 2, ruling.id))).matches.length, 1);
  ruling = await c.rule(result('B', 2, ruling.id));
  await refused(c.rule(result('C', 2, ruling.id)), 409, /later match/);
  assert.deepEqual(
    (await rulingsOf(c)).map(each => Boolean(each.revokedAt)),
    [true, false],
  );

  const deduct = (name, replaces) =>
    c.rule({ kind: 'deduction', stageId: c.groups.id, teamId: c.idOf(name), points: 1, replaces });
  const { id } = await deduct('C');
  assert.equal(await toldBy(c, () => deduct('F', id)), 'CF');
});

test('a withdrawal replaces a withdrawal, and its opponents are told', async t => {
  const c = await openGroupsAndFinals(t);
  await c.play('AB', c.groups);
  const withdrawal = { kind: 'withdrawal', stageId: c.groups.id, teamId: c.idOf('A') };
  const { id } = await c.rule({ ...withdrawal, results: 'annul' });
  assert.equal(await toldBy(c, () => c.rule({ ...withdrawal, replaces: id })), 'ABC');
  assert.equal((await c.between('AC')).ending, 'walkover');
});

test('a replacement replaces a replacement, checked against the tie as it was drawn', async t => {
  const c = await openChampionship(t, 'ABCD');
  await c.stage('Cup', { entrants: c.named('ABCD') });
  const [one, other] = [await c.f.team(c, 'R'), await c.f.team(c, 'S')];
  const terms = { kind: 'replacement', matchId: (await c.between('AB')).id, teamId: c.idOf('A') };
  const first = await c.rule({ ...terms, byTeamId: one.id });
  await refused(
    c.rule({ ...terms, teamId: one.id, byTeamId: other.id, replaces: first.id }),
    422,
    /not in the match/,
  );
  const second = await c.rule({ ...terms, byTeamId: other.id, replaces: first.id });
  assert.equal(await c.bracket(), 'SB CD | ??');
  await c.rule({ ...terms, teamId: c.idOf('B'), byTeamId: other.id, replaces: second.id });
  assert.equal(await c.bracket(), 'AS CD | ??');
});

test('a replaced withdrawal leaves a tie with the opponent that won it before withdrawing too', async t => {
  const c = await openChampionship(t, 'ABCD');
  await c.stage('Cup', { entrants: c.named('ABCD') });
  const withdraw = (name, replaces) =>
    c.rule({ kind: 'withdrawal', teamId: c.idOf(name), replaces });
  const { id } = await withdraw('B');
  await withdraw('A');
  await withdraw('B', id);
  assert.equal((await c.between('AB')).winner, 'home');
});
