import { among } from '../../../db/rows.js';
import { dayIn, daySpan } from '../../../services/calendar.js';

const TWO_DAYS_MS = 2 * 864e5;

const toDay = row => ({ ...row, available: Boolean(row.available) });

/** The days from today on that a referee has answered for. On any other, they are available. */
export const listAvailability = async ({ db, user, today }) =>
  (
    await db
      .selectFrom('refereeAvailability')
      .selectAll()
      .where('refereeId', '=', user.id)
      .where('date', '>=', today)
      .orderBy('date')
      .execute()
  ).map(toDay);

export async function setAvailability({ db, user }, date, available) {
  const row = { refereeId: user.id, date, available: Number(available) };
  await db
    .insertInto('refereeAvailability')
    .values(row)
    .onConflict(on => on.columns(['refereeId', 'date']).doUpdateSet(row))
    .execute();
  return toDay(row);
}

/** The appointments from today on, as `{matchId, userId}`, whose referee has crossed out the day: all, or those of some `matchIds`. */
export async function unavailableOfficials({ db, settings: { timeZone }, now, today }, matchIds) {
  const duties = await db
    .selectFrom('refereeAvailability')
    .innerJoin('officials', 'officials.userId', 'refereeId')
    .innerJoin('matches', 'matches.id', 'officials.matchId')
    .leftJoin('results', 'results.matchId', 'matches.id')
    .select(['officials.matchId', 'userId', 'date', 'scheduledAt'])
    .where('available', '=', 0)
    .where('date', '>=', today)
    .where('scheduledAt', '>=', daySpan(timeZone, now)[0])
    .where('results.matchId', 'is', null)
    .where('postponed', '=', 0)
    .$if(Boolean(matchIds), query => query.where(among('matches.id', matchIds)))
    .execute();
  // Finding an instant's day in a zone is slow, so most pairs are ruled out without it.
  const isNear = ({ date, scheduledAt }) =>
    Math.abs(Date.parse(scheduledAt) - Date.parse(date)) < TWO_DAYS_MS;
  return duties.filter(duty => isNear(duty) && dayIn(timeZone, duty.scheduledAt) === duty.date);
}
