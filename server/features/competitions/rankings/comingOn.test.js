import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOME_WIN, openLeague } from '../../../testing/checks.js';

/** Aldapa's two starters, a substitute, and `change(out, on, set)` for a substitution of theirs. */
async function openBench(t) {
  const f = await openLeague(t);
  const [first, second] = f.home.players;
  const change = (out, on, set) => ({ teamId: f.home.id, outId: out.id, inId: on.id, set });
  return { f, first, second, substitute: await f.member('Peio Arana'), change };
}

test('nobody comes on who is on court, as a starter or as a substitute', async t => {
  const { f, first, second, substitute, change } = await openBench(t);
  for (const substitutions of [
    [change(first, second, 1)],
    [change(first, substitute, 1), change(second, substitute, 2)],
  ])
    await assert.rejects(f.sign(f.match, HOME_WIN, { substitutions }), error => {
      assert.deepEqual(error.body.fields, {
        [`substitutions.${substitutions.length - 1}`]: 'The player coming on is already on court.',
      });
      return true;
    });
});

test('whoever comes on twice is credited with one match, and a starter who returns still started', async t => {
  const { f, first, second, substitute, change } = await openBench(t);
  await f.sign(f.match, HOME_WIN, {
    substitutions: [
      change(first, substitute, 1),
      change(substitute, first, 1),
      change(second, substitute, 2),
    ],
  });

  const { players } = await f.guest.get(`/matches/${f.match.id}`);
  assert.deepEqual(
    players.filter(each => each.teamId === f.home.id).map(each => [each.userId, each.started]),
    [
      [first.id, true],
      [second.id, true],
      [substitute.id, false],
    ],
  );
  const ranking = await f.guest.list(`/competitions/${f.league.id}/rankings`);
  for (const { id } of [first, second, substitute]) {
    const rows = [
      ...ranking.filter(row => row.userId === id),
      (await f.guest.get(`/players/${id}/stats`)).totals,
    ];
    assert.deepEqual(
      rows.map(row => [row.played, row.setsWon, row.pointsFor, row.pointsAgainst]),
      Array(2).fill([1, 2, 30, 16]),
    );
  }
});
