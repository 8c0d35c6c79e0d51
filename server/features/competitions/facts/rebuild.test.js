import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { AWAY_WIN, HOME_WIN, competitionOf, openLeague } from '../../../testing/checks.js';
import { openFederation } from '../../../testing/standIn.js';
import { rebuildAll } from './rebuild.js';

const reopening = withdrawResult => (f, match) =>
  f.staff.post(`/staff/reports/${match.id}/reopen`, { reason: 'Wrong', withdrawResult });
const signing =
  (sets, ending = 'played', winner = null) =>
  async (f, match) => {
    if (match.ending)
      await reopening(false)(f, match).catch(error =>
        assert.equal(error.body.code, 'already_reopened'),
      );
    await f.appoint(match);
    await f.sign(match, sets, { ending, winner });
  };
const moving = (f, match) =>
  f.staff.patch(`/staff/matches/${match.id}`, { scheduledAt: f.inDays(40) });
const STEPS = [
  signing(HOME_WIN),
  signing(AWAY_WIN),
  signing(
    [
      [15, 3],
      [2, 9],
    ],
    'retired',
    'away',
  ),
  signing([], 'walkover', 'home'),
  signing([], 'walkover'),
  reopening(false),
  reopening(true),
  moving,
];

test('after any signings, corrections and withdrawals, the stored tables equal a rebuild', async t => {
  const anySteps = fc.array(fc.tuple(fc.nat(STEPS.length - 1), fc.nat(50)), {
    minLength: 10,
    maxLength: 20,
  });
  const property = fc.asyncProperty(
    fc.constantFrom('league', 'cup'),
    anySteps,
    async (kind, steps) => {
      const f = await openFederation(t);
      const competition = await competitionOf(f, kind, 'ABCDE');
      await f.staff.post(
        `/staff/competitions/${competition.id}/${kind === 'cup' ? 'draw' : 'fixtures'}`,
        { legs: 1, lot: 1, firstAt: f.inDays(0), daysBetweenRounds: 1 },
      );
      for (const [step, pick] of steps) {
        const matches = await f.guest.list(`/matches?competitionId=${competition.id}`);
        const ready = matches
          .filter(match => match.homeName && match.awayName)
          .sort((a, b) => (a.homeName + a.awayName).localeCompare(b.homeName + b.awayName));
        await STEPS[step](f, ready[pick % ready.length]).catch(error =>
          assert.equal(error.status, 409, error.message),
        );

        const { items } = await competition.read('standings');
        const reported = await f.guest.list(
          `/matches?competitionId=${competition.id}&state=reported`,
        );
        assert.equal(
          items.reduce((sum, row) => sum + row.played, 0),
          2 * reported.length,
        );
        assert.deepEqual(await rebuildAll(f.app.services), []);
      }
      await f.app.close();
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 16 });
});

test('a rebuild mends damaged tables and says what differed', async t => {
  const f = await openLeague(t);
  const read = () =>
    Promise.all(
      ['standings', 'rankings'].map(part => f.guest.list(`/competitions/${f.league.id}/${part}`)),
    );
  const before = await read();
  await f.db
    .updateTable('standings')
    .set({ points: 99 })
    .where('teamId', '=', f.third.id)
    .execute();
  await f.db.deleteFrom('results').execute();

  const lines = await rebuildAll(f.app.services);
  assert.ok(lines.includes(`First Division: standings ${f.third.id}: points was 99, is 2`));
  assert.ok(lines.includes(`First Division: results ${f.played.id}: added`));
  assert.deepEqual(await read(), before);
});
