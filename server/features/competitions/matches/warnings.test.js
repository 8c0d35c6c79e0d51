import assert from 'node:assert/strict';
import { test } from 'node:test';
import { competitionOf, openLeague } from '../../../testing/checks.js';

const warnings = async (f, { id }, kind, query) =>
  (
    await f.staff.list(`/staff/competitions/${id}/${kind}-warnings?${new URLSearchParams(query)}`)
  ).join(' ');

test('staff are warned of a result in the future, a past date and an occupied court', async t => {
  const f = await openLeague(t);
  const moving = (match, scheduledAt) =>
    warnings(f, f.league, 'date', { matchId: match.id, scheduledAt });
  assert.match(await moving(f.played, f.inDays(5)), /already has a result/);
  assert.equal(await moving(f.played, f.inDays(-5)), '');
  assert.equal(await moving(f.match, f.inDays(-5)), 'This date is in the past.');
  assert.equal(await moving(f.match, f.match.scheduledAt), '');
  assert.match(
    await warnings(f, await f.competition(), 'date', {
      scheduledAt: f.match.scheduledAt,
      venue: 'fronton aldapa',
    }),
    /^Frontón Aldapa would be booked twice/,
  );
});

test('staff are warned of a player or a referee who is due in another competition, as the week would mark them', async t => {
  const f = await openLeague(t);
  const other = await f.competition();
  const pair = [
    await f.team(other, 'Aldapa B', { players: [f.player] }),
    await f.team(other, 'Guests'),
  ];
  const { id } = await f.schedule(other, ...pair, { scheduledAt: f.inDays(5), venue: 'Ogueta' });
  assert.match(
    await warnings(f, other, 'date', { matchId: id, scheduledAt: f.match.scheduledAt }),
    /^A player of Aldapa B is due at another match then: Aldapa v Ribalta.* Maite Etxarri is due/,
  );
});

test('staff are warned of rounds in the past, and of added matches that go to a later day', async t => {
  const f = await openLeague(t);
  const league = await competitionOf(f, 'league', ['A', 'B', 'C', 'D']);
  const plan = { legs: 2, firstAt: f.inDays(2), daysBetweenRounds: 7, lastStart: '09:00' };
  await f.staff.post(`/staff/competitions/${league.id}/fixtures`, plan);
  const from = (days, existing, more) =>
    warnings(f, league, 'round', { ...plan, firstAt: f.inDays(days), existing, ...more });
  assert.equal(await from(2, 'keep'), '');
  await f.team(league, 'E');
  assert.match(await from(2, 'keep'), /^6 matches find no free turn/);
  assert.match(await from(2, 'keep', { skipDays: '2027-03-13' }), /longest wait is 2 days/);
  assert.equal(await from(3, 'keep'), '');
  assert.equal(await from(-365, 'replace'), 'The first round is in the past.');
});
