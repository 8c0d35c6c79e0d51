import { among } from '../../../db/rows.js';
import { lockCompetition } from '../../competitions/facts/competition.js';
import { teamIdsOfPeople } from '../../competitions/teams/history.js';

/** The ids of people's teams, past ones too, and of these teams' competitions, which it locks first as a signing does. */
export async function lockTeamsOf(db, userIds) {
  const teamIds = await teamIdsOfPeople(db, userIds);
  const competitions = await db
    .selectFrom('teams')
    .select('competitionId')
    .distinct()
    .where(among('id', teamIds))
    .orderBy('competitionId')
    .execute();
  const competitionIds = competitions.map(row => row.competitionId);
  for (const id of competitionIds) await lockCompetition(db, id);
  return { teamIds, competitionIds };
}

/** The ids of the matches that these teams play, or that the person officiates. */
export async function matchIdsOf(db, userId, teamIds) {
  const rows = await db
    .selectFrom('matches')
    .select('id')
    .where(eb => eb.or([among('homeTeamId', teamIds)(eb), among('awayTeamId', teamIds)(eb)]))
    .union(db.selectFrom('officials').select('matchId').where('userId', '=', userId))
    .execute();
  return rows.map(row => row.id);
}

export const mergedInto = (db, id) =>
  db.selectFrom('users').selectAll().where('mergedIntoId', '=', id).execute();
