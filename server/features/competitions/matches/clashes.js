import { bookingOf, needsOf } from '@pelota/rules/competition/bookings';
import { diaryAround } from '../facts/diary.js';

/** A condition on `matches`: it is still to be played, at its time. */
export const isBooked = eb =>
  eb.and([
    eb('matches.calledOff', '=', 0),
    // not-a-message
    eb('matches.state', 'not in', ['reported', 'annulled', 'postponed']),
  ]);

/** Gives `clashesOf(match)` for each of these matches, stored or not: see `Diary`. Each has its `officials`, if they matter. */
export async function clashFinder(db, matches) {
  if (!matches.length) return () => [];
  const bookings = matches.map(match => bookingOf(match));
  const { diary, playersOf } = await diaryAround(db, matches, {
    from: Math.min(...bookings.map(({ from }) => from)),
    until: Math.max(...bookings.map(({ until }) => until)),
    counts: isBooked,
  });
  return match => diary.clashesOf(bookingOf(match), needsOf(match, playersOf));
}
