import { isOpenDispute } from '@pelota/rules/report/responses';
import { addDays } from 'date-fns/addDays';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import { PAGE_SIZE, among, countUpTo, pageOf } from '../../../db/rows.js';
import { toMatch } from '../../competitions/facts/match.js';
import {
  inRound,
  inState,
  selectDisputed,
  selectMatches,
} from '../../competitions/matches/matches.js';
import { unavailableOfficials } from '../../competitions/officials/availability.js';
import { needsNoReferee } from '../../competitions/officials/teamDuties.js';
import { reviewsOf, selectToReview } from '../../matchDay/reports/review.js';
import { responsesTo } from '../../matchDay/reports/versions.js';
import { validatedAs } from '../../people/accounts/users.js';
import { clashMarker, doubleBookedIds, withOfficials } from '../calendar/marks.js';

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

/** Spelt out, so that it is answered from the index of such matches. */
const hasNoResult = sql`matches.state <> 'reported'`;

const pickedFrom = ids => query => query.where(among('matches.id', ids));

const unplayedBefore = time => query =>
  query.where(hasNoResult).where('scheduledAt', '<', time.toISOString());

const toReview =
  condition =>
  ({ db }) =>
  query =>
    query
      .where('state', '=', 'reported')
      .where('matches.id', 'in', selectToReview(db).where(condition));

/** The kinds of match that wait for staff. Each gives a step that narrows `matches` to the first `most` of them, or to more. */
const CONDITIONS = {
  referee:
    ({ now }) =>
    query =>
      unplayedBefore(addDays(now, REFEREE_DAYS))(query)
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
  report({ db, now }) {
    const overdue = unplayedBefore(subHours(now, OVERDUE_HOURS))(
      db.selectFrom('matches').select('id'),
    );
    const reopened = db
      .selectFrom('reports')
      .innerJoin('results', 'results.matchId', 'reports.matchId')
      .select('reports.matchId')
      .where(sql`status = 'draft'`);
    return query =>
      query
        .where('matches.id', 'in', overdue.unionAll(reopened))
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
  date:
    ({ db }) =>
    query =>
      query.where(hasNoResult).where(
        'matches.id',
        'in',
        db
          .selectFrom('matches')
          .select('id')
          .where(sql`postponed = 1`),
      ),
  dispute:
    ({ db }) =>
    query =>
      query.where('matches.id', 'in', selectDisputed(db)),
  review: toReview(sql`1 = 1`),
  eligibility: toReview(sql`marks <> '[]'`),
  incident: toReview(sql`"hasIncident" = 1`),
  score: toReview(sql`"impossibleScore" = 1`),
  clash: async (call, most) => pickedFrom(await doubleBookedIds(call, most)),
  cover: async call => pickedFrom((await unavailableOfficials(call)).map(duty => duty.matchId)),
};

export const NEEDS = Object.keys(CONDITIONS);
const REVIEWS = ['review', 'eligibility', 'incident', 'score'];

/** How many matches have this need, up to `most`. */
export async function countNeeding(call, need, most) {
  const narrow = await CONDITIONS[need](call, most);
  return countUpTo(call.db, narrow(call.db.selectFrom('matches').where('calledOff', '=', 0)), most);
}

/** Matches with their officials and the state of their report. */
export async function listForStaff(call, { needs, cursor, ...filters }) {
  const { db } = call;
  const isFiltered = Object.keys(filters).length > 0;
  const most = isFiltered ? Infinity : Number(cursor ?? 0) + PAGE_SIZE + 1;
  const query = selectMatches(db)
    .leftJoin('reports', 'reports.matchId', 'matches.id')
    .select('reports.status as reportStatus')
    .select(eb => needsNoReferee(eb).as('teamsReport'))
    .where(await inRound(db, filters));
  const narrowed = needs ? (await CONDITIONS[needs](call, most))(query) : query;
  const page = await pageOf(
    inState(narrowed, REVIEWS.includes(needs) && 'reported'),
    cursor,
    toMatch,
  );
  const matches = await withOfficials(db, page.items);
  const ids = matches.map(match => match.id);
  const marksOf = needs === 'clash' ? await clashMarker(db, matches) : () => [];
  const unavailable = await unavailableOfficials(call, ids);
  const reviews = await reviewsOf(db, ids);
  const responses = await responsesTo(
    db,
    ...matches.filter(match => match.disputed).map(match => match.id),
  );
  return {
    ...page,
    items: matches.map(match => ({
      ...match,
      marks: marksOf(match),
      disputes: responses.filter(each => each.matchId === match.id && isOpenDispute(each)),
      review: reviews.get(match.id) ?? null,
      officials: match.officials.map(official => ({
        ...official,
        unavailable: unavailable.some(
          ({ matchId, userId }) => matchId === match.id && userId === official.userId,
        ),
      })),
    })),
  };
}
