import {
  Diary,
  LONGEST_TURN_MINUTES,
  bookingOf,
  needsOf,
} from '@pelota/rules/competition/bookings';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { subMinutes } from 'date-fns/subMinutes';
import { among } from '../../../db/rows.js';

/** All that a match's booking is made from, but for its people. */
export const BOOKING_COLUMNS = [
  ...['matches.id', 'scheduledAt', 'turnMinutes', 'venueKey'],
  ...['homeTeamId', 'awayTeamId', 'turns'],
];

const distinct = values => [...new Set(values)].filter(Boolean);

function listsBy(rows, field) {
  const lists = new Map();
  for (const row of rows)
    (lists.get(row[field]) ?? lists.set(row[field], []).get(row[field])).push(row);
  return lists;
}

const selectPlayers = db => db.selectFrom('teamMembers').where('role', '=', 'player');

/** Gives `playersOf(teamId)` for the `matches`, and the `diary` of every match that shares a court or a person with one, meets the condition `counts`, and runs between `from` and any `until`. */
export async function diaryAround(db, matches, { from, until, counts }) {
  const teamIds = distinct(matches.flatMap(teamIdsOf));
  const officialIds = distinct(
    matches.flatMap(match => match.officials ?? []).map(each => each.userId),
  );
  const people = selectPlayers(db)
    .select('userId')
    .where(among('teamId', teamIds))
    .union(db.selectFrom('users').select('id as userId').where(among('id', officialIds)));
  const theirTeams = selectPlayers(db).select('teamId').where('userId', 'in', people);
  const inTime = db
    .selectFrom('matches')
    .select('matches.id')
    .where('scheduledAt', '>', subMinutes(from, LONGEST_TURN_MINUTES).toISOString())
    .$if(Boolean(until), query => query.where('scheduledAt', '<', new Date(until).toISOString()));
  const theirDuties = inTime
    .innerJoin('officials', 'officials.matchId', 'matches.id')
    .where('userId', 'in', people);
  const near = ['homeTeamId', 'awayTeamId']
    .flatMap(side => [inTime.where(among(side, teamIds)), inTime.where(side, 'in', theirTeams)])
    .reduce(
      (all, some) => all.unionAll(some),
      inTime.where(among('venueKey', distinct(matches.map(match => match.venueKey)))),
    )
    .unionAll(theirDuties);

  const rosters = listsBy(await theirTeams.select('userId').execute(), 'teamId');
  const playersOf = teamId => rosters.get(teamId)?.map(player => player.userId) ?? [];
  const duties = listsBy(await theirDuties.select('userId').execute(), 'id');
  const others = await db
    .selectFrom('matches')
    .select(BOOKING_COLUMNS)
    .where('id', 'in', near)
    .where('calledOff', '=', 0)
    .where('postponed', '=', 0)
    .where(counts)
    .orderBy('scheduledAt')
    .execute();
  const diary = new Diary();
  for (const match of others) {
    match.officials = duties.get(match.id);
    diary.add(bookingOf(match), needsOf(match, playersOf));
  }
  return { diary, playersOf };
}
