// A stage's calendar: the days of its rounds, and the hours in which its matches may start.
// `inZone(instant)` gives a date in the federation's time zone.
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { set } from 'date-fns/set';

export const LAST_START = '21:00';

const DAY_MS = 864e5;

/** Gives `dayAt(number)`, from 0 for the first: when the day `opens` and `closes`, and whether it is `skipped`. */
function daysOf({ firstAt, lastStart, skipDays }, inZone) {
  const [first, skipped, days] = [inZone(firstAt), new Set(skipDays), new Map()];
  const [hours, minutes] = (lastStart || LAST_START).split(':').map(Number);
  function describe(opens) {
    const last = set(opens, { hours, minutes });
    return {
      opens: opens.getTime(),
      closes: Math.max(opens.getTime(), last.getTime()),
      skipped: skipped.has(lightFormat(opens, 'yyyy-MM-dd')),
    };
  }
  return number =>
    days.get(number) ?? days.set(number, describe(addDays(first, number))).get(number);
}

/** When each of so many rounds starts. One that falls on a skipped day takes the next round's, and so on. */
export function roundTimes(calendar, count, inZone) {
  const dayAt = daysOf(calendar, inZone);
  const step = calendar.daysBetweenRounds;
  let day = -step;
  return Array.from({ length: count }, () => {
    for (day += step; dayAt(day).skipped;) day += step || 1;
    return new Date(dayAt(day).opens).toISOString();
  });
}

/** Gives `nextStart(time)`: the first time from then on at which a match may start, in milliseconds. */
export function startsIn(calendar, inZone) {
  const dayAt = daysOf(calendar, inZone);
  return time => {
    let day = Math.floor((time - dayAt(0).opens) / DAY_MS) - 1;
    while (dayAt(day).skipped || dayAt(day).closes < time) day++;
    return Math.max(time, dayAt(day).opens);
  };
}
