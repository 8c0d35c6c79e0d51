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
    .orderBy('nameKey')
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
