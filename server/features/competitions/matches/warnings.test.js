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

test('staff are warned of rounds in the past, and of added ones that book a team or a court twice', async t => {
  const f = await openLeague(t);
  const league = await competitionOf(f, 'league', ['A', 'B', 'C', 'D']);
  const plan = { legs: 2, firstAt: f.inDays(2), daysBetweenRounds: 7 };
  await f.staff.post(`/staff/competitions/${league.id}/fixtures`, plan);
  await f.team(league, 'E');
  const from = (days, existing) =>
    warnings(f, league, 'round', { ...plan, firstAt: f.inDays(days), existing });
  assert.match(
    await from(2, 'keep'),
    /^[A-D] would be booked twice.* Court [A-D] would be booked twice/,
  );
  assert.equal(await from(3, 'keep'), '');
  assert.equal(await from(-365, 'replace'), 'The first round is in the past.');
});
