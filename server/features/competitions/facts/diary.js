import {
  Diary,
  LONGEST_TURN_MINUTES,
  bookingOf,
  needsOf,
} from '@pelota/rules/competition/bookings';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import { among } from '../../../db/rows.js';

/** All that a match's booking is made from, but for its people. */
export const BOOKING_COLUMNS = [
  ...['matches.id', 'scheduledAt', 'turnMinutes', 'venueKey'],
  ...['homeTeamId', 'awayTeamId', 'turns'],
];

const distinct = values => [...new Set(values)].filter(Boolean);

const selectPlayers = db => db.selectFrom('teamMembers').where('role', '=', 'player');

/** Gives `playersOf(teamId)` for the `matches`, and the `diary` of every match that shares a court or a person with one, meets the condition `counts`, and runs between `from` and any `until`. */
export async function diaryAround(db, matches, { from, until, counts }) {
  const teamIds = distinct(matches.flatMap(teamIdsOf));
  const officialIds = distinct(
    matches.flatMap(match => match.officials ?? []).map(each => each.userId),
  );
  const venueKeys = distinct(matches.map(match => match.venueKey));
  const people = selectPlayers(db)
    .select('userId')
    .where(among('teamId', teamIds))
    .union(selectPlayers(db).select('userId').where(among('userId', officialIds)));
  const inTime = db
    .selectFrom('matches')
    .select('matches.id')
    .where('scheduledAt', '>', subMinutes(from, LONGEST_TURN_MINUTES).toISOString())
    .$if(Boolean(until), query => query.where('scheduledAt', '<', new Date(until).toISOString()));
  const withPeople = db
    .with('people', () => people)
    .with('places', query =>
      selectPlayers(query)
        .select(['teamId', 'userId'])
        .where('userId', 'in', query.selectFrom('people').select('userId')),
    );
  const near = [
    inTime.where(among('venueKey', venueKeys)),
    ...['homeTeamId', 'awayTeamId'].flatMap(side => [
      inTime.where(among(side, teamIds)),
      inTime.where(side, 'in', db.selectFrom('places').select('teamId')),
    ]),
    inTime.where(
      'id',
      'in',
      db
        .selectFrom('officials')
        .select('matchId')
        .where('userId', 'in', db.selectFrom('people').select('userId')),
    ),
    // An expression, so that it goes by the few matches in time and not by a referee's thousands.
    officialIds.length > 0 &&
      inTime
        .innerJoin('officials', 'officials.matchId', 'matches.id')
        .where(sql`("userId" || '')`, 'in', officialIds),
  ]
    .filter(Boolean)
    .reduce((all, some) => all.unionAll(some));

  const rosters = new Map();
  for (const { teamId, userId } of await withPeople.selectFrom('places').selectAll().execute())
    (rosters.get(teamId) ?? rosters.set(teamId, []).get(teamId)).push(userId);
  const playersOf = teamId => rosters.get(teamId) ?? [];
  // A match comes once for each of its officials.
  const others = await withPeople
    .selectFrom('matches')
    .leftJoin('officials', 'officials.matchId', 'matches.id')
    .select([...BOOKING_COLUMNS, 'userId'])
    .where('matches.id', 'in', near)
    .where('calledOff', '=', 0)
    .where('postponed', '=', 0)
    .where(counts)
    .orderBy('scheduledAt')
    .execute();
  const diary = new Diary();
  for (const match of others) {
    if (match.userId) match.officials = [{ userId: match.userId }];
    diary.add(bookingOf(match), needsOf(match, playersOf));
  }
  return { diary, playersOf };
}
