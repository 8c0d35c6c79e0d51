import { TZDate, tz } from '@date-fns/tz';
import { spellDate } from '@pelota/rules/language';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

/** The federation's calendar day at an instant. */
export const dayIn = (timeZone, instant) => format(new TZDate(instant, timeZone), 'yyyy-MM-dd');

export const yearIn = (timeZone, instant) => new TZDate(instant, timeZone).getFullYear();

/** An instant for people to read: "Sat 13 Mar 2027, 18:00". */
export const timeIn = (timeZone, instant) =>
  spellDate(new TZDate(instant, timeZone), 'EEE d MMM yyyy, HH:mm');

/** A calendar day for people to read: "4 March 1998". */
export const showDay = day => spellDate(parseISO(day), 'd MMMM yyyy');

/** When the federation's day around an instant begins, and when the next does. */
export const daySpan = (timeZone, instant) =>
  [0, 1].map(days => daysLater(timeZone, startOfDay(new TZDate(instant, timeZone)), days));

/** The same for a calendar day. */
export const spanOfDay = (timeZone, day) => daySpan(timeZone, parseISO(day, { in: tz(timeZone) }));

/** The same time on the clock some days later, also across a change to summer time. */
export const daysLater = (timeZone, instant, days) =>
  new Date(addDays(new TZDate(instant, timeZone), days).getTime()).toISOString();
