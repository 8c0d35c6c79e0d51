import assert from 'node:assert/strict';
import { test } from 'node:test';
import { competitionOf, openLeague } from '../../../testing/checks.js';

const LISTS = {
  signUps: 'users?validationStatus=pending',
  licenses: 'licenses?decision=requested',
  ...Object.fromEntries(
    ['report', 'clash', 'date', 'referee', 'cover'].map(need => [need, `matches?needs=${need}`]),
  ),
};

test('each count is the length of its list, over several pages too', async t => {
  const f = await openLeague(t);
  await f.signUp('Waiting');
  await f.player.post('/licenses', { type: 'player', category: 'Senior' });
  await f.referee.put('/me/availability/2027-03-10', { available: false });
  const names = Array.from({ length: 16 }, (_, index) => `T${index}`);
  const league = await competitionOf(f, 'league', names);
  const { items } = await f.staff.post(`/staff/competitions/${league.id}/fixtures`, {
    legs: 2,
    firstAt: f.inDays(-1),
    daysBetweenRounds: 1,
  });
  await f.staff.patch(`/staff/matches/${items[0].id}`, { postponed: true });
  // One player in every team doubles every match.
  for (const { id } of Object.values(league.teams))
    await f.staff.patch(`/staff/teams/${id}`, {
      members: [{ userId: f.player.id, role: 'player' }],
    });

  const { counts } = await f.staff.get('/staff/to-do');
  const waiting = Object.fromEntries(Object.entries(counts).filter(([, count]) => count));
  assert.deepEqual(waiting, {
    report: 7,
    clash: 232,
    date: 1,
    referee: 183,
    review: 1,
    cover: 1,
    signUps: 1,
    licenses: 1,
  });
  for (const [kind, url] of Object.entries(LISTS))
    assert.equal(
      new Set((await f.staff.list(`/staff/${url}`)).map(({ id }) => id)).size,
      counts[kind],
      kind,
    );
});
