import { bookingOf } from '@pelota/rules/competition/bookings';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { sql } from 'kysely';
import { among, pageOf } from '../../../db/rows.js';
import { spanOfDay } from '../../../services/calendar.js';
import { byId, toMatch } from '../../competitions/facts/match.js';
import { isBooked } from '../../competitions/matches/clashes.js';
import { betweenDays, selectMatches } from '../../competitions/matches/matches.js';
import { refereesBetween } from '../../competitions/officials/candidates.js';
import { needsNoReferee } from '../../competitions/officials/teamDuties.js';
import { clashMarker, withOfficials } from './marks.js';

export const MOST_IN_A_WEEK = 10000;

/** A page of the days' matches, each with its `day`. Ids are picked first, since sorting whole rows is slow. */
async function pageOfDays({ db, settings }, days, { cursor, limit = MOST_IN_A_WEEK }) {
  const dayOfMatch = sql`case ${sql.join(
    days.map(
      day => sql`when "scheduledAt" < ${spanOfDay(settings.timeZone, day)[1]} then ${sql.lit(day)}`,
    ),
    sql` `,
  )} end`;
  const inOrder = db
    .selectFrom('matches')
    .select(['id', dayOfMatch.as('day')])
    .where(betweenDays(settings, { from: days[0], to: days.at(-1) }))
    .where('calledOff', '=', 0)
    .orderBy('day')
    .orderBy(sql`"venueKey" = ''`)
    .orderBy('venueKey')
    .orderBy('scheduledAt')
    .orderBy('id');
  const { items, next } = await pageOf(inOrder, cursor, undefined, limit);
  const rows = await selectMatches(db)
    .select(eb => [needsNoReferee(eb).as('teamsReport'), isBooked(eb).as('booked')])
    .where(
      among(
        'matches.id',
        items.map(({ id }) => id),
      ),
    )
    .execute();
  const rowOf = byId(rows);
  const matches = items.flatMap(({ id, day }) =>
    rowOf.has(id) ? { ...toMatch(rowOf.get(id)), day } : [],
  );
  return { matches: await withOfficials(db, matches), next };
}

function refereeMarks({ officials, teamsReport, day }, refereeOf) {
  const hasMain = officials.some(({ userId, role }) => role === 'main' && refereeOf.has(userId));
  return [
    ...officials
      .filter(({ userId }) => refereeOf.get(userId)?.daysOff.includes(day))
      .map(({ fullName: name }) => ({ kind: 'unavailable', name })),
    ...(teamsReport || hasMain ? [] : [{ kind: 'noReferee', name: null }]),
  ];
}

/** Seven days of every competition's matches by day, venue and time, and the referees to choose from. */
export async function readWeek(call, { from, ...paging }) {
  const days = [...Array(7).keys()].map(day => format(addDays(parseISO(from), day), 'yyyy-MM-dd'));
  const { matches, next } = await pageOfDays(call, days, paging);
  const referees = await refereesBetween(call.db, { from, to: days.at(-1) });
  const refereeOf = byId(referees);
  const clashMarks = await clashMarker(
    call.db,
    matches.filter(match => match.booked),
  );
  for (const match of matches) {
    match.endsAt = new Date(bookingOf(match).until).toISOString();
    match.marks = match.booked ? [...clashMarks(match), ...refereeMarks(match, refereeOf)] : [];
  }
  return { matches, referees, next };
}
