import { TZDate, tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { createContext, useContext } from 'react';

/** The federation's time zone. The office shows and takes every time in it, wherever its user is. */
export const TimeZone = createContext();

export const showDay = day => day && format(parseISO(day), 'd\u00a0MMM\u00a0yyyy');

export function useClock() {
  const zone = useContext(TimeZone);
  return {
    show: (instant, pattern = 'EEE d MMM yyyy, HH:mm') =>
      instant && format(new TZDate(instant, zone), pattern),
    daysLater: (instant, days) =>
      new Date(addDays(new TZDate(instant, zone), days).getTime()).toJSON(),
    read: typed => new Date(parseISO(typed, { in: tz(zone) }).getTime()).toISOString(),
  };
}
