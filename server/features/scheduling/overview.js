import { addDays } from 'date-fns/addDays';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import { among, pageOf } from '../../db/rows.js';
import { inState, selectMatches, toMatch } from '../matches/matches.js';

const REFEREE_DAYS = 21;
const OVERDUE_HOURS = 6;

const inTable = (db, table, narrow) => eb =>
  eb('matches.id', 'in', narrow(db.selectFrom(table).select('matchId')));

/** The kinds of match that wait for staff, each as a step on the query. */
export const NEEDS = {
  referee: (query, { now }) =>
    inState(query, 'open')
      .where('postponed', '=', 0)
      .where('scheduledAt', '<', addDays(now, REFEREE_DAYS).toISOString())
      .where(eb =>
        eb.not(
          eb.exists(
            eb
              .selectFrom('officials')
              .select('userId')
              .whereRef('officials.matchId', '=', 'matches.id')
              .where('role', '<>', 'delegate'),
          ),
        ),
      ),
  report: (query, { now }) =>
    inState(query)
      .where('postponed', '=', 0)
      .where('scheduledAt', '<', subHours(now, OVERDUE_HOURS).toISOString())
      .where('homeTeamId', 'is not', null)
      .where('awayTeamId', 'is not', null)
      .where('reports.status', 'is distinct from', 'signed'),
  eligibility: (query, { db }) =>
    inState(query, 'reported').where(
      inTable(db, 'signedReports', q => q.where(sql`stands = 1 and marks <> '[]'`)),
    ),
};

/** Matches with their officials and the state of their report. */
export async function listForStaff(call, { competitionId, round, needs, cursor }) {
  const { db } = call;
  const query = selectMatches(db)
    .leftJoin('reports', 'reports.matchId', 'matches.id')
    .select('reports.status as reportStatus')
    .$if(Boolean(competitionId), q => q.where('matches.competitionId', '=', competitionId))
    .$if(Boolean(round), q => q.where('round', '=', round));
  const page = await pageOf(needs ? NEEDS[needs](query, call) : inState(query), cursor, toMatch);
  const officials = await db
    .selectFrom('officials')
    .innerJoin('users', 'users.id', 'officials.userId')
    .select(['matchId', 'userId', 'fullName', 'role'])
    .where(
      among(
        'matchId',
        page.items.map(match => match.id),
      ),
    )
    .orderBy('role', 'desc')
    .execute();
  return {
    ...page,
    items: page.items.map(match => ({
      ...match,
      officials: officials.filter(official => official.matchId === match.id),
    })),
  };
}
