import { dayIn, daySpan } from '../../../services/calendar.js';
import { validatedAs } from '../../people/accounts/users.js';
import { getMatch } from '../matches/matches.js';

/** Every validated referee, with whether they are unavailable on the match's day and their other matches that day. */
export async function refereesFor({ db, settings }, matchId) {
  const { scheduledAt } = await getMatch(db, matchId);
  const [from, until] = daySpan(settings.timeZone, scheduledAt);
  const sameDay = await db
    .selectFrom('matches')
    .innerJoin('officials', 'officials.matchId', 'matches.id')
    .select(['userId', 'scheduledAt', 'venue'])
    .where('scheduledAt', '>=', from)
    .where('scheduledAt', '<', until)
    .where('id', '<>', matchId)
    .where('calledOff', '=', 0)
    .where('postponed', '=', 0)
    .orderBy('scheduledAt')
    .execute();
  const referees = await db
    .selectFrom('users')
    .leftJoin('refereeAvailability', join =>
      join
        .onRef('refereeId', '=', 'users.id')
        .on('date', '=', dayIn(settings.timeZone, scheduledAt)),
    )
    .select(['id', 'fullName', 'available'])
    .where(validatedAs('referee'))
    .orderBy('sortKey')
    .execute();

  const byId = new Map(
    referees.map(referee => [
      referee.id,
      { ...referee, unavailable: referee.available === 0, sameDay: [] },
    ]),
  );
  for (const match of sameDay) byId.get(match.userId)?.sameDay.push(match);
  return [...byId.values()];
}

/** Every validated referee, with the `daysOff` that they have marked `from` one day `to` another. */
export async function refereesBetween(db, { from, to }) {
  const referees = await db
    .selectFrom('users')
    .select(['id', 'fullName'])
    .where(validatedAs('referee'))
    .orderBy('sortKey')
    .execute();
  const off = await db
    .selectFrom('refereeAvailability')
    .select(['refereeId', 'date'])
    .where('available', '=', 0)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .execute();
  return referees.map(referee => ({
    ...referee,
    daysOff: off.filter(day => day.refereeId === referee.id).map(day => day.date),
  }));
}
