import assert from 'node:assert/strict';
import { test } from 'node:test';
import { column, openLeague } from '../../../testing/checks.js';

test("a report signed before its match's day in the federation's zone waits until it is dealt with", async t => {
  const f = await openLeague(t);
  // Both are on 10 March in UTC, the day of signing. In Madrid the second is on the 11th.
  const [tonight, tomorrow] = [
    await f.schedule(f.league, f.home, f.third, { scheduledAt: '2027-03-10T22:30:00.000Z' }),
    await f.schedule(f.league, f.third, f.home, { scheduledAt: '2027-03-10T23:30:00.000Z' }),
  ];
  const early = async () =>
    (await f.staff.list('/staff/matches?needs=review')).filter(({ review }) =>
      review.concerns.some(concern => /was set for Thu 11 Mar 2027, 00:30/.test(concern)),
    );
  // With nobody on court, no player's mark can be the reason.
  for (const match of [tonight, tomorrow])
    await f.sign(match, [], { ending: 'walkover', winner: null });
  const waiting = async () =>
    column(await f.staff.list('/staff/matches?needs=review'), 'id').filter(
      id => id !== f.played.id,
    );
  assert.deepEqual([await waiting(), column(await early(), 'id')], [[tomorrow.id], [tomorrow.id]]);

  await f.staff.patch(`/staff/matches/${tomorrow.id}`, { scheduledAt: f.inDays(0) });
  await f.staff.post(`/staff/reports/${tomorrow.id}/dealt-with`);
  assert.deepEqual(await waiting(), []);
});
