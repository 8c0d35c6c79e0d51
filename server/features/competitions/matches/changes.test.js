import assert from 'node:assert/strict';
import { test } from 'node:test';
import { competitionOf } from '../../../testing/checks.js';
import { openFederation } from '../../../testing/standIn.js';

test('when the sides swap, a venue and a time that are sent are kept, and otherwise follow the new host', async t => {
  const f = await openFederation(t);
  const firstAt = f.inDays(3);
  /** Swaps a match whose away side's court is taken at its time. */
  async function swap(moreOf) {
    const league = await competitionOf(f, 'league', 'ABCD');
    const { items } = await f.staff.post(`/staff/competitions/${league.id}/fixtures`, {
      legs: 1,
      firstAt,
      daysBetweenRounds: 7,
    });
    const [match, other] = items.filter(({ round }) => round === items[0].round);
    await f.staff.patch(`/staff/teams/${match.awayTeamId}`, { venue: other.venue });
    const saved = await f.staff.patch(`/staff/matches/${match.id}`, {
      homeTeamId: match.awayTeamId,
      awayTeamId: match.homeTeamId,
      ...moreOf(match, other),
    });
    assert.equal(saved.homeTeamId, match.awayTeamId);
    const courts = { [match.venue]: 'old', [other.venue]: 'new' };
    return [courts[saved.venue], saved.scheduledAt === match.scheduledAt ? 'same time' : 'moved'];
  }
  assert.deepEqual(await swap(() => ({})), ['new', 'moved']);
  assert.deepEqual(await swap(({ venue }) => ({ venue })), ['old', 'same time']);
  assert.deepEqual(await swap(({ scheduledAt }) => ({ scheduledAt })), ['new', 'same time']);
  assert.deepEqual(await swap(({ scheduledAt }, { venue }) => ({ scheduledAt, venue })), [
    'new',
    'same time',
  ]);
});
