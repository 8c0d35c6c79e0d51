import { teamIdsOf, teamsChanged } from '@pelota/rules/matches';
import { among } from '../../../db/rows.js';
import { endOpenRequest, storeLapse } from './threads.js';

/** A team that stays in the match keeps its own requests, closed. One that leaves takes its own along. */
async function closePairing(call, before, after) {
  const { db } = call;
  if (!teamIdsOf(before).some(Boolean)) return;
  await storeLapse(call, before);
  await endOpenRequest(db, after.id, 'teams_changed');
  const gone = teamIdsOf(before).filter(id => id && !teamIdsOf(after).includes(id));
  if (!gone.length) return;
  await db
    .deleteFrom('dateChanges')
    .where('matchId', '=', after.id)
    .where(among('requestedByTeamId', gone))
    .execute();
  await db
    .updateTable('dateChanges')
    .set({ opponentLeft: 1 })
    .where('matchId', '=', after.id)
    .execute();
}

export default {
  async matchesChanged(call, changes) {
    for (const { before, after } of changes.filter(change => change.before && change.after)) {
      if (teamsChanged(before, after)) await closePairing(call, before, after);
      else if (after.scheduledAt !== before.scheduledAt) {
        await storeLapse(call, before);
        await endOpenRequest(call.db, after.id, 'replaced');
      } else if (after.postponed && !before.postponed) await storeLapse(call, before);
    }
  },
};
