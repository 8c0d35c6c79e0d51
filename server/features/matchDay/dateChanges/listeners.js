import { teamIdsOf } from '@pelota/rules/match/matches';
import { holdsId, moveInJson, moveOwn } from '../../../db/references.js';
import { teamsLetGo, teamsOnlyIn } from '../../competitions/facts/heldSides.js';
import { hasNewDate } from '../../competitions/facts/seating.js';
import { forgetTeams, replacePaused, resumePairing, suspendPairing } from './pairings.js';
import { endOpenRequest, storeLapse } from './threads.js';

const isPaired = match => teamIdsOf(match).every(Boolean);

async function followMatch(call, before, after) {
  const { db } = call;
  const [left, came] = [teamsOnlyIn(before, after), teamsOnlyIn(after, before)];
  const gone = teamsLetGo(before, after);
  if (left.length && isPaired(before)) await suspendPairing(call, before);
  if (gone.length) await forgetTeams(db, after, gone);
  if (came.length && isPaired(after)) await resumePairing(db, after);

  if (hasNewDate(before, after)) {
    await storeLapse(call, before);
    await endOpenRequest(db, after.id, 'replaced');
    await replacePaused(db, after);
  } else if (after.postponed && !before.postponed) await storeLapse(call, before);
}

export default {
  async mergingMember({ db }, merge) {
    await moveOwn(db, 'dateChanges', 'requesterId', merge);
    await moveInJson(db, 'dateChanges', ['comments'], merge);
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
    for (const { before, after } of changes)
      if (before && after) await followMatch(call, before, after);
  },
};
