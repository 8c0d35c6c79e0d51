import { test } from 'node:test';
import { competitionOf, openLeague, refused } from '../../../testing/checks.js';

test("an old dialog does not replace a colleague's draw or fixtures", async t => {
  const f = await openLeague(t);
  for (const [kind, path, more] of [
    ['cup', 'draw'],
    ['league', 'fixtures', { legs: 1, existing: 'replace' }],
  ]) {
    const { id } = await competitionOf(f, kind, ['A', 'B', 'C']);
    const make = was =>
      f.staff.post(`/staff/competitions/${id}/${path}`, {
        firstAt: f.inDays(1),
        daysBetweenRounds: 7,
        ...more,
        was,
      });
    await make({ matchCount: 0 });
    await refused(make({ matchCount: 0 }), 409, /Someone else/);
    const seen = {
      matchCount: (await f.guest.get(`/competitions/${id}`)).matchCount,
      matchId: (await f.staff.list(`/staff/matches?competitionId=${id}`))[0].id,
    };
    await make(seen);
    await refused(make(seen), 409, /Someone else/);
  }
});

test('nobody answers or appoints for a date that they never saw', async t => {
  const f = await openLeague(t);
  const url = `/matches/${f.match.id}`;
  await f.homeDelegate.put(`${url}/lineups/${f.home.id}`, {
    entries: [{ userId: f.player.id, slot: 'starter' }],
  });
  await f.staff.patch(`/staff${url}`, { scheduledAt: f.inDays(3) });
  for (const send of [
    scheduledAt => f.player.put(`${url}/survey`, { available: true, scheduledAt }),
    scheduledAt => f.player.post(`${url}/call-up/confirm`, { scheduledAt }),
    scheduledAt => f.staff.put(`/staff${url}/officials`, { referees: [], scheduledAt }),
  ]) {
    await refused(send(f.match.scheduledAt), 409, /has moved to Sat 13 Mar/);
    await send(f.inDays(3));
  }
});
