// What a double booking is: two matches that overlap, and need the same court, team or person.
import { teamIdsOf } from '../match/matches.js';

export const MINUTES_BETWEEN_MATCHES = 90;
export const LONGEST_TURN_MINUTES = 1440;
/** How far ahead To do looks for double bookings. */
export const DAYS_CHECKED = 30;

const MINUTE_MS = 60000;

/** How long a match keeps its teams and its people, in milliseconds. */
export const lengthOf = ({ turnMinutes }) => (turnMinutes || MINUTES_BETWEEN_MATCHES) * MINUTE_MS;

/**
 * What a match needs, each as `{kind, id, key}`. A team is entered anew in each competition, so
 * across them it is known by `playersOf(teamId)`. With no minutes between its matches, a stage
 * plays on as many courts as it likes.
 */
export function needsOf(match, playersOf) {
  const needs = [];
  // not-a-message
  if (match.venueKey && match.turnMinutes) needs.push({ kind: 'court', key: `@${match.venueKey}` });
  for (const id of teamIdsOf(match).filter(Boolean))
    for (const key of [id, ...playersOf(id)]) needs.push({ kind: 'team', id, key });
  for (const { userId: id } of match.officials ?? []) needs.push({ kind: 'official', id, key: id });
  return needs;
}

/** The time that a match takes if it starts `from` then, in milliseconds. */
export const bookingOf = (match, from = Date.parse(match.scheduledAt)) => ({
  match,
  from,
  until: from + lengthOf(match),
});

/** How many of the `bookings`, which are in order, start before `time`. */
function countBefore(bookings, time) {
  let [low, high] = [0, bookings.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (bookings[middle].from < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Who and what is taken, and when. */
export class Diary {
  #bookings = new Map();
  #longest = 0;

  add(booking, needs) {
    this.#longest = Math.max(this.#longest, booking.until - booking.from);
    for (const { key } of needs) {
      const own = this.#bookings.get(key) ?? this.#bookings.set(key, []).get(key);
      own.splice(countBefore(own, booking.from + 1), 0, booking);
    }
  }

  /** Another booking that holds this need during this one, if there is any that `counts`. */
  holderOf({ key }, { match, from, until }, counts = () => true) {
    const own = this.#bookings.get(key) ?? [];
    for (
      let index = countBefore(own, until) - 1;
      own[index]?.from > from - this.#longest;
      index--
    ) {
      const other = own[index];
      if (other.until > from && other.match.id !== match.id && counts(other)) return other;
    }
    return undefined;
  }

  /** Each of the needs that another match holds during this booking, with that match as `other`. */
  clashesOf(booking, needs) {
    return needs.flatMap(need => {
      const holder = this.holderOf(need, booking);
      return holder ? { ...need, other: holder.match } : [];
    });
  }
}
