import { isOpenDispute } from '@pelota/rules/report/responses';
import { addDays } from 'date-fns/addDays';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import { among, pageOf } from '../../../db/rows.js';
import { toMatch } from '../../competitions/facts/match.js';
import {
  inRound,
  inState,
  selectDisputed,
  selectMatches,
} from '../../competitions/matches/matches.js';
import { unavailableOfficials } from '../../competitions/officials/availability.js';
import { officialsOfAll } from '../../competitions/officials/officials.js';
import { needsNoReferee } from '../../competitions/officials/teamDuties.js';
import { reviewsOf, selectToReview } from '../../matchDay/reports/review.js';
import { responsesTo } from '../../matchDay/reports/versions.js';
import { validatedAs } from '../../people/accounts/users.js';
import { clashesAhead } from './week.js';

const REFEREE_DAYS = 21;
const OVERDUE_HOURS = 6;
/** Teams that report a match are reminded first, and given this long. */
const TEAMS_OVERDUE_HOURS = 36;

const lacks =
  (table, narrow = rows => rows) =>
  eb =>
    eb.not(
      eb.exists(
        narrow(
          eb.selectFrom(table).select('matchId').whereRef(`${table}.matchId`, '=', 'matches.id'),
        ),
      ),
    );

const unplayedBefore = (db, time) =>
  db
    .selectFrom('matches')
    .select('id')
    .where('scheduledAt', '<', time.toISOString())
    .where(lacks('results'));

const toReview =
  condition =>
  (query, { db }) =>
    inState(query, 'reported').where('matches.id', 'in', selectToReview(db).where(condition));

/** The kinds of match that wait for staff, each as a step on the query. Ids are picked first, from indexes alone. */
export const NEEDS = {
  referee: (query, { db, now }) =>
    inState(query)
      .where('matches.id', 'in', unplayedBefore(db, addDays(now, REFEREE_DAYS)))
      .where('postponed', '=', 0)
      .where(
        lacks('officials', rows =>
          rows
            .innerJoin('users', 'users.id', 'officials.userId')
            .where('role', '=', 'main')
            .where(validatedAs('referee')),
        ),
      )
      .where(eb => eb.not(needsNoReferee(eb))),
  report(query, { db, now }) {
    const reopened = db
      .selectFrom('reports')
      .innerJoin('results', 'results.matchId', 'reports.matchId')
      .select('reports.matchId')
      .where(sql`status = 'draft'`);
    return inState(query)
      .where(
        'matches.id',
        'in',
        unplayedBefore(db, subHours(now, OVERDUE_HOURS)).unionAll(reopened),
      )
      .where('postponed', '=', 0)
      .where('reportWaived', '=', 0)
      .where(eb =>
        eb
          .not(needsNoReferee(eb))
          .or('scheduledAt', '<', subHours(now, TEAMS_OVERDUE_HOURS).toISOString()),
      )
      .where('homeTeamId', 'is not', null)
      .where('awayTeamId', 'is not', null);
  },
  date: (query, { db }) =>
    inState(query, 'open').where(
      'matches.id',
      'in',
      db
        .selectFrom('matches')
        .select('id')
        .where(sql`postponed = 1`),
    ),
  dispute: (query, { db }) => inState(query).where('matches.id', 'in', selectDisputed(db)),
  review: toReview(sql`1 = 1`),
  eligibility: toReview(sql`marks <> '[]'`),
  incident: toReview(sql`"hasIncident" = 1`),
  score: toReview(sql`"impossibleScore" = 1`),
  clash: (query, _, { clashes }) => inState(query).where(among('matches.id', [...clashes.keys()])),
  cover: (query, _, { unavailable }) =>
    inState(query).where(
      among(
        'matches.id',
        unavailable.map(duty => duty.matchId),
      ),
    ),
};

/** Matches with their officials and the state of their report. */
export async function listForStaff(call, { needs, cursor, ...filters }) {
  const { db } = call;
  const query = selectMatches(db)
    .leftJoin('reports', 'reports.matchId', 'matches.id')
    .select('reports.status as reportStatus')
    .select(eb => needsNoReferee(eb).as('teamsReport'))
    .where(await inRound(db, filters));
  const unavailable = await unavailableOfficials(call);
  const clashes = needs === 'clash' ? await clashesAhead(call) : new Map();
  const page = await pageOf(
    needs ? NEEDS[needs](query, call, { unavailable, clashes }) : inState(query),
    cursor,
    toMatch,
  );
  const officials = await officialsOfAll(
    db,
    page.items.map(match => match.id),
  );
  const reviews = await reviewsOf(
    db,
    page.items.map(match => match.id),
  );
  const responses = await responsesTo(
    db,
    ...page.items.filter(match => match.disputed).map(match => match.id),
  );
  return {
    ...page,
    items: page.items.map(match => ({
      ...match,
      marks: clashes.get(match.id) ?? [],
      disputes: responses.filter(each => each.matchId === match.id && isOpenDispute(each)),
      review: reviews.get(match.id) ?? null,
      officials: officials
        .filter(official => official.matchId === match.id)
        .map(official => ({
          ...official,
          unavailable: unavailable.some(
            ({ matchId, userId }) => matchId === match.id && userId === official.userId,
          ),
        })),
    })),
  };
}
