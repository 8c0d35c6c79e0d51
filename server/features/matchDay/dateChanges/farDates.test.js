import { test } from 'node:test';
import { competitionOf, openLeague, refused } from '../../../testing/checks.js';

test('a date more than two years ahead can be neither proposed nor accepted', async t => {
  const f = await openLeague(t);
  const propose = proposedAt =>
    f.homeDelegate.post(`/matches/${f.match.id}/date-changes`, { proposedAt });
  const farOff = '2127-03-20T17:00:00.000Z';
  for (const time of [farOff, f.inDays(733)]) await refused(propose(time), 422, /within 2 years/);
  const { id } = await propose(f.inDays(730));
  await f.db.updateTable('dateChanges').set({ proposedAt: farOff }).execute();
  await refused(f.awayDelegate.post(`/date-changes/${id}/accept`), 422, /within 2 years/);
});

test("staff's own dates have the same limit", async t => {
  const f = await openLeague(t);
  const far = '2127-03-13T17:00:00Z';
  const cup = await competitionOf(f, 'cup', ['Aia', 'Bera']);
  for (const call of [
    () => f.staff.patch(`/staff/matches/${f.match.id}`, { scheduledAt: far }),
    () => f.schedule(f.league, f.home, f.third, { scheduledAt: far }),
    () => f.draw(cup, { firstAt: far }),
  ])
    await refused(call(), 422, /within 2 years/);
});
