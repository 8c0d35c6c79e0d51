import { teamsChanged } from '@pelota/rules/matches';
import { endOpenRequest, storeLapse } from './threads.js';

export default {
  async matchesChanged(call, changes) {
    for (const { before, after } of changes.filter(change => change.before && change.after)) {
      if (teamsChanged(before, after))
        await call.db.deleteFrom('dateChanges').where('matchId', '=', after.id).execute();
      else if (after.scheduledAt !== before.scheduledAt) {
        await storeLapse(call, before);
        await endOpenRequest(call.db, after.id, 'replaced');
      } else if (after.postponed && !before.postponed) await storeLapse(call, before);
    }
  },
};
