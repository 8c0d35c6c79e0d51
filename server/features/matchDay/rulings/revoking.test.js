import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchTitle, teamIdsOf } from '@pelota/rules/match/matches';
import { setsOf } from '@pelota/rules/testing/arbitraries';
import { compareText } from '@pelota/rules/text/names';
import fc from 'fast-check';
import { openGroupsAndFinals } from '../../../testing/championship.js';
import { openFederation } from '../../../testing/standIn.js';
import { rebuildAll } from '../../competitions/facts/rebuild.js';

const RULINGS = {
  award: ({ match, roll }) => ({ matchId: match.id, winner: ['home', 'away', null][roll % 3] }),
  result: ({ match, roll }) => ({ matchId: match.id, sets: setsOf(`15-${roll % 15} 15-3`) }),
  deduction: ({ match }) => ({ stageId: match.stageId, teamId: match.homeTeamId, points: 2 }),
  withdrawal: ({ match, roll }) => ({
    stageId: match.stageId,
    teamId: match.awayTeamId,
    results: roll % 2 ? 'annul' : 'keep',
  }),
  replacement: ({ last, reserve }) => ({
    matchId: last.id,
    teamId: last.homeTeamId,
    byTeamId: reserve.id,
  }),
  order: ({ match }) => ({ stageId: match.stageId, teamIds: teamIdsOf(match) }),
};

test('among any signings, corrections and rulings, one that is revoked leaves no trace, and no signed version changes', async t => {
  const f = await openFederation(t);
  const made = new Set();
  const unlessRefused = call =>
    call.catch(error => assert.ok([409, 422].includes(error.status), error.message));
  const revoke = ({ id }) => f.staff.post(`/staff/rulings/${id}/revoke`, { reason: 'On appeal' });
  const signedVersions = () =>
    f.db.selectFrom('signedReports').selectAll().orderBy('matchId').orderBy('revision').execute();
  const anyStep = fc.tuple(
    fc.constantFrom(...Array(7).fill('sign'), 'correct', 'revoke', ...Object.keys(RULINGS)),
    fc.nat(999),
  );

  const property = fc.asyncProperty(
    fc.noBias(fc.array(anyStep, { minLength: 24, maxLength: 24 })),
    async steps => {
      const c = await openGroupsAndFinals(t, {}, f);
      const reserve = await f.team(c, 'R');
      const published = () =>
        Promise.all([
          c.table(),
          c.table(c.groups),
          c.matches(),
          ...['bracket', 'stages', 'rankings'].map(c.read),
        ]);

      for (const [kind, roll] of steps) {
        const ready = (await c.matches())
          .filter(each => each.homeName && each.awayName)
          .sort((a, b) =>
            compareText(a.scheduledAt + matchTitle(a), b.scheduledAt + matchTitle(b)),
          );
        const match =
          (['sign', 'result'].includes(kind) && ready.find(each => !each.ending)) ||
          ready[roll % ready.length];
        const standing = (await c.read('rulings')).items;
        if (kind === 'revoke' && standing.length)
          await unlessRefused(revoke(standing[roll % standing.length]));
        if (kind === 'sign' || kind === 'correct')
          await unlessRefused(
            c.play(
              (roll % 2 ? match.homeName + match.awayName : match.awayName + match.homeName) +
                (roll % 15),
              { id: match.stageId },
            ),
          );
        if (!RULINGS[kind]) continue;

        const before = [await published(), await signedVersions()];
        const terms = { kind, ...RULINGS[kind]({ match, last: ready.at(-1), roll, reserve }) };
        const ruling = await unlessRefused(c.rule(terms));
        if (ruling) await revoke(ruling);
        assert.deepEqual([await published(), await signedVersions()], before);
        if (ruling) made.add((await c.rule(terms)).kind);
      }
      assert.deepEqual(await rebuildAll(f.app.services), []);
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 6, endOnFailure: true });
  assert.deepEqual([...made].sort(), Object.keys(RULINGS).sort());
});
