import { inBatches } from '../../../db/rows.js';
import { playedBy } from '../../competitions/matches/matches.js';
import { endSecrets } from './secrets.js';
import { raiseSequences } from './sequences.js';

export default {
  matchesChanged: (call, changes) =>
    raiseSequences(
      call,
      changes.flatMap(({ before, after }) => (before && after ? after.id : [])),
    ),

  /** A corrected score, like a team's new name, changes an event and not the match's own row. */
  reportSigned: (call, { matchId }) => raiseSequences(call, [matchId]),

  teamsChanged: (call, changes) =>
    inBatches(
      changes.flatMap(({ before, after }) =>
        before && after && before.name !== after.name ? after.id : [],
      ),
      async teamIds => {
        const theirs = call.db.selectFrom('matches').select('id').where(playedBy(teamIds));
        await raiseSequences(
          call,
          (await theirs.execute()).map(match => match.id),
        );
      },
    ),

  async memberChanged({ db }, { before, after }) {
    if (before.email !== after.email) await endSecrets(db, [after.id]);
  },
  accessEnded: ({ db }, userIds) => endSecrets(db, userIds),
  mergingMember: ({ db }, { fromId }) => endSecrets(db, [fromId]),
  erasingMember: ({ db }, { id }) => endSecrets(db, [id]),
};
