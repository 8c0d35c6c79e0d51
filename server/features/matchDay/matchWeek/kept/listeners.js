import { deleteOwn, moveOnePer } from '../../../../db/references.js';
import { teamsLetGo } from '../../../competitions/facts/heldSides.js';
import { forgetTeams } from './entries.js';

export default {
  mergingMember: ({ db }, merge) =>
    moveOnePer(['matchId', 'teamId'], db, 'keptEntries', 'userId', merge),

  erasingMember: ({ db }, { id }) => deleteOwn(db, 'keptEntries', 'userId', id),

  /** Last of all, so that whoever was in a lineup has been told first. */
  async competitionChanged({ db }, changes) {
    for (const { before, after } of changes.filter(change => change.before && change.after)) {
      const gone = teamsLetGo(before, after);
      if (gone.length) await forgetTeams(db, after, gone);
    }
  },
};
