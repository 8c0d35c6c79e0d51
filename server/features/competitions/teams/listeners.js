import { changeCompetition } from '../facts/change.js';
import { lockCompetition } from '../facts/competition.js';

async function competitionsOf(db, userId) {
  const listed = db
    .selectFrom('teamMembers')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select('competitionId')
    .where('userId', '=', userId);
  const ranked = db.selectFrom('rankings').select('competitionId').where('userId', '=', userId);
  return (await listed.union(ranked).orderBy('competitionId').execute()).map(
    row => row.competitionId,
  );
}

export default {
  /** Competitions are locked before people, in the order of a signing. */
  async changingMember({ db }, userId) {
    for (const id of await competitionsOf(db, userId)) await lockCompetition(db, id);
  },

  /** An entrant bears its player's name, level rows are listed by name, and rankings show the club. */
  async memberChanged(call, { before, after }) {
    if (before.fullName === after.fullName && before.clubId === after.clubId) return;
    for (const competitionId of await competitionsOf(call.db, after.id)) {
      await changeCompetition(call, competitionId, ({ teams }) => {
        for (const team of teams) if (team.playerId === after.id) team.name = after.fullName;
      });
    }
  },
};
