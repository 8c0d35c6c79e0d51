import { ERASED_NAME } from '@pelota/rules/people/accounts';
import { moveOnePer, moveOwn } from '../../../db/references.js';
import { allClubs } from '../../people/clubs/clubs.js';
import { changeCompetition } from '../facts/change.js';
import { lockCompetition } from '../facts/competition.js';
import { forgetDeleted, noteDeleted } from './history.js';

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

/** An entrant is named again. A typed name is never edited: its club's stands in until staff have looked at it. */
function withoutName(team, clubName, { id, teamIds, mentionsIn }) {
  if (team.playerId) return team.playerId === id && { name: ERASED_NAME };
  const isNaming = teamIds.includes(team.id) && mentionsIn(team.name, clubName).length > 0;
  return isNaming && { name: clubName, withheldName: team.withheldName ?? team.name };
}

export default {
  teamsChanged: ({ db }, changes) =>
    noteDeleted(
      db,
      changes.filter(({ after }) => !after).map(({ before }) => before),
    ),

  async mergingMember({ db }, merge) {
    for (const table of ['teamMembers', 'rosterHistory'])
      await moveOnePer(['teamId', 'role'], db, table, 'userId', merge);
    await moveOwn(db, 'deletedTeams', 'playerId', merge);
  },

  async memberMerged(call, { fromId, into, competitionIds }) {
    for (const competitionId of competitionIds)
      await changeCompetition(call, competitionId, ({ teams }) => {
        for (const team of teams)
          if (team.playerId === fromId)
            Object.assign(team, { playerId: into.id, name: into.fullName });
      });
  },

  /** An entrant keeps its one nameless player. */
  async erasingMember({ db }, erased) {
    await db
      .deleteFrom('teamMembers')
      .where('userId', '=', erased.id)
      .where(
        'teamId',
        'not in',
        db.selectFrom('teams').select('id').where('playerId', '=', erased.id),
      )
      .execute();
    await forgetDeleted(db, erased);
  },

  async memberErased(call, erased) {
    const clubNames = new Map((await allClubs(call.db)).map(({ id, name }) => [id, name]));
    for (const competitionId of erased.competitionIds)
      await changeCompetition(call, competitionId, ({ teams }) => {
        for (const team of teams)
          Object.assign(team, withoutName(team, clubNames.get(team.clubId), erased));
      });
  },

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
