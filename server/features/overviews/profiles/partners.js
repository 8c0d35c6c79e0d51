import { sql } from 'kysely';

const MOST_PARTNERS = 200;

const wins = sql`sum(case when own."teamId" = case results.winner
  when 'home' then matches."homeTeamId" when 'away' then matches."awayTeamId" end then 1 else 0 end)`;

/** A player's record with each of those whom they started a match with, by season and discipline: latest and most played first. */
export const partnersOf = (db, userId) =>
  db
    .selectFrom('appearances as own')
    .innerJoin('appearances as other', 'other.matchId', 'own.matchId')
    .innerJoin('matches', 'matches.id', 'own.matchId')
    .innerJoin('results', 'results.matchId', 'own.matchId')
    .innerJoin('competitions', 'competitions.id', 'matches.competitionId')
    .innerJoin('users', 'users.id', 'other.userId')
    .select(['other.userId', 'fullName', 'season', 'discipline'])
    .select(eb => [eb.fn.countAll().as('played'), wins.as('won')])
    .where(eb => eb.and({ 'own.userId': userId, 'own.started': 1, 'other.started': 1 }))
    .whereRef('other.teamId', '=', 'own.teamId')
    .where('other.userId', '!=', userId)
    .groupBy(['other.userId', 'fullName', 'sortKey', 'season', 'discipline'])
    .orderBy('season', 'desc')
    .orderBy('played', 'desc')
    .orderBy('sortKey')
    .orderBy('other.userId')
    .limit(MOST_PARTNERS)
    .execute();
