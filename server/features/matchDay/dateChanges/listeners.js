import { teamIdsOf, teamsChanged } from '@pelota/rules/match/matches';
import { holdsId, moveInJson, moveOwn } from '../../../db/references.js';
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
  async mergingMember({ db }, merge) {
    await moveOwn(db, 'dateChanges', 'requesterId', merge);
    await moveInJson(db, 'dateChanges', 'comments', merge);
  },

  async erasingMember({ db }, { id }) {
    const threads = await db
      .selectFrom('dateChanges')
      .select(['id', 'comments'])
      .where(holdsId('comments', id))
      .execute();
    for (const thread of threads) {
      const others = JSON.parse(thread.comments).filter(({ authorId }) => authorId !== id);
      await db
        .updateTable('dateChanges')
        .set({ comments: JSON.stringify(others) })
        .where('id', '=', thread.id)
        .execute();
    }
  },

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
