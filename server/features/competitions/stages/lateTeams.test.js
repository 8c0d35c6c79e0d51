import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reviewLeagues } from '../../../db/migrations/061-held-sides.js';
import { column } from '../../../testing/checks.js';
import { TOWNS, openTownLeague } from '../../../testing/playOffs.js';
import { openFederation } from '../../../testing/standIn.js';
import { rebuildAll } from '../facts/rebuild.js';

async function playAll(c) {
  for (const match of (await c.matches()).filter(each => !each.ending))
    await c.enterResult(match, [match.homeName, match.awayName].sort()[0], 5);
}

/** Four towns have played each other, and Getaria has no matches. */
async function openWithLateTeam(t) {
  const f = await openFederation(t);
  const c = await openTownLeague(f, TOWNS.slice(0, 4));
  await c.enter('Getaria');
  await playAll(c);
  return {
    ...c,
    f,
    seated: async () => column((await c.stages())[1].seats[0], 'name'),
    championId: async () => (await f.guest.get(`/competitions/${c.id}`)).championId,
    heldUp: async () =>
      (await f.staff.list('/staff/held-up')).map(({ heldUp }) => [
        heldUp.why,
        ...column(heldUp.teams, 'name'),
      ]),
    mark: closed => f.staff.patch(`/staff/stages/${c.stageId}`, { closed }),
  };
}

const NOBODY = [null, null, null, null];

test('play-offs wait for a late team, whose matches can still be added', async t => {
  const c = await openWithLateTeam(t);
  await c.addPlayOffs();
  assert.deepEqual([await c.seated(), await c.heldUp()], [NOBODY, [['unmatched', 'Getaria']]]);
  await c.addFixtures({ existing: 'keep', firstAt: c.f.inDays(10) });
  const [league] = await c.stages();
  assert.deepEqual([league.matchCount, league.withoutMatches, await c.heldUp()], [10, [], []]);
  await playAll(c);
  assert.deepEqual(await c.seated(), ['Aia', 'Eibar', 'Bera', 'Deba']);
});

test('a league has no champion until its late team withdraws, or staff mark it finished', async t => {
  const c = await openWithLateTeam(t);
  const waiting = [null, [['unmatched', 'Getaria']]];
  const won = [c.teams.Aia.id, []];
  const state = async () => [await c.championId(), await c.heldUp()];
  assert.deepEqual(await state(), waiting);
  await c.mark(true);
  assert.deepEqual(await state(), won);
  await c.mark(false);
  assert.deepEqual(await state(), waiting);
  await c.rule({ kind: 'withdrawal', teamId: c.teams.Getaria.id });
  assert.deepEqual(await state(), won);
});

/** Stores the league as 0.2.0 would have, finished without a mark, and upgrades it. */
async function upgradeUnmarked({ f, stageId }) {
  const stage = f.db.selectFrom('stages').select('plan').where('id', '=', stageId);
  const plan = JSON.stringify({
    ...JSON.parse((await stage.executeTakeFirst()).plan),
    closed: undefined,
  });
  await f.db.updateTable('stages').set({ plan }).where('id', '=', stageId).execute();
  await reviewLeagues(f.db);
  await rebuildAll(f.app.services, { onlyOutdated: true });
}

test('at the upgrade, play-offs that were filled too early wait, unless they have begun', async t => {
  for (const begun of [false, true]) {
    const c = await openWithLateTeam(t);
    const [, semi] = await c.addPlayOffs();
    await c.mark(true);
    const filled = await c.seated();
    if (begun) await c.sign(await c.read(semi), 'Bera', 5);
    await upgradeUnmarked(c);
    assert.deepEqual(await c.seated(), begun ? filled : NOBODY);
    assert.deepEqual(await rebuildAll(c.f.app.services), []);
  }
});
