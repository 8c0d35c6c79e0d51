// What the office marks beside a match: what it books twice, and the referee that it lacks.
import { DAYS_CHECKED } from '@pelota/rules/competition/bookings';
import { teamName } from '@pelota/rules/match/matches';
import { addDays } from 'date-fns/addDays';
import { dayIn } from '../../../services/calendar.js';
import { BOOKING_COLUMNS } from '../../competitions/facts/diary.js';
import { byId } from '../../competitions/facts/match.js';
import { clashFinder, isBooked } from '../../competitions/matches/clashes.js';
import { betweenDays } from '../../competitions/matches/matches.js';
import { officialsOfAll } from '../../competitions/officials/officials.js';

export const MARKS = ['court', 'team', 'official', 'unavailable', 'noReferee'];

const [FIRST_BATCH, LARGEST_BATCH] = [200, 800];

/** Gives each match its `officials`, in place. */
export async function withOfficials(db, matches) {
  const matchOf = byId(matches.map(match => Object.assign(match, { officials: [] })));
  for (const official of await officialsOfAll(db, [...matchOf.keys()]))
    matchOf.get(official.matchId).officials.push(official);
  return matches;
}

const NAME_OF = {
  court: match => match.venue,
  team: teamName,
  official: (match, id) => match.officials.find(({ userId }) => userId === id).fullName,
};

/** Gives `marksOf(match)`: a `{kind, name}` for each court, team and official that one of these books twice. */
export async function clashMarker(db, matches) {
  const clashesOf = await clashFinder(db, matches);
  return match =>
    [...byId(clashesOf(match)).values()].map(({ kind, id }) => ({
      kind,
      name: NAME_OF[kind](match, id),
    }));
}

/** The ids of the coming days' matches that book anything twice, soonest first. It stops once it has `most`. */
export async function doubleBookedIds({ db, settings, now }, most) {
  const [from, to] = [0, DAYS_CHECKED].map(days => dayIn(settings.timeZone, addDays(now, days)));
  const ahead = db
    .selectFrom('matches')
    .select(BOOKING_COLUMNS)
    .where(betweenDays(settings, { from, to }))
    .where(isBooked)
    .orderBy('scheduledAt')
    .orderBy('id');
  const ids = [];
  for (
    let [offset, size] = [0, FIRST_BATCH];
    ids.length < most;
    size = Math.min(2 * size, LARGEST_BATCH)
  ) {
    const matches = await withOfficials(db, await ahead.offset(offset).limit(size).execute());
    const clashesOf = await clashFinder(db, matches);
    ids.push(...matches.filter(match => clashesOf(match).length).map(match => match.id));
    if (matches.length < size) break;
    offset += size;
  }
  return ids.slice(0, most);
}
