import { getCompetition } from '../facts/competition.js';

export async function readStandings(db, competitionId) {
  await getCompetition(db, competitionId);
  return db
    .selectFrom('standings')
    .innerJoin('teams', 'teams.id', 'standings.teamId')
    .selectAll('standings')
    .select(['name', 'playerId'])
    .where('standings.competitionId', '=', competitionId)
    .orderBy('position')
    .execute();
}
