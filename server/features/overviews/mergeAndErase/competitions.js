import { lockCompetition } from '../../competitions/facts/competition.js';

/** The teams that any of the people are listed in or have played for, with their clubs' names. */
export function teamsOf(db, userIds) {
  const named = table => db.selectFrom(table).select('teamId').where('userId', 'in', userIds);
  return db
    .selectFrom('teams')
    .innerJoin('clubs', 'clubs.id', 'teams.clubId')
    .selectAll('teams')
    .select('clubs.name as clubName')
    .where('teams.id', 'in', named('teamMembers').union(named('appearances')))
    .execute();
}

/** Locks the people's competitions, before any of their rows as a signing does, and gives the ids. */
export async function lockCompetitionsOf(db, userIds) {
  const ids = [...new Set((await teamsOf(db, userIds)).map(team => team.competitionId))].sort();
  for (const id of ids) await lockCompetition(db, id);
  return ids;
}
