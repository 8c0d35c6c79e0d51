import { TZDate, tz } from '@date-fns/tz';
import { roundTimes } from '@pelota/rules/competition/calendar';
import { spellDate } from '@pelota/rules/language';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { createContext, useContext } from 'react';

/** The federation's time zone. The office shows and takes every time in it, wherever its user is. */
export const TimeZone = createContext();

export const showDay = day =>
  day && spellDate(parseISO(day), 'd MMM yyyy').replaceAll(' ', '\u00a0');

export function useClock() {
  const zone = useContext(TimeZone);
  return {
    show: instant => instant && spellDate(new TZDate(instant, zone), 'EEE d MMM yyyy, HH:mm'),
    showHour: instant => spellDate(new TZDate(instant, zone), 'HH:mm'),
    /** For inputs and files: the same in every language. */
    format: (instant, pattern) => instant && format(new TZDate(instant, zone), pattern),
    roundTimes: (calendar, count) => roundTimes(calendar, count, tz(zone)),
    read: typed => new Date(parseISO(typed, { in: tz(zone) }).getTime()).toISOString(),
  };
}
