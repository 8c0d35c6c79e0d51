import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { parseISO } from 'date-fns/parseISO';

/** The calendar day that the device shows for a Date. It never passes through UTC. */
export const toDay = date => format(date, 'yyyy-MM-dd');

/** A calendar day or an instant as "4 Mar 1998". */
export const showDay = text => format(parseISO(text), 'd MMM yyyy');

/** An instant in the device's zone, as "Sat 13 Mar, 18:00". */
export function showTime(text) {
  const date = parseISO(text);
  if (isToday(date)) return format(date, "'Today', HH:mm");
  if (isTomorrow(date)) return format(date, "'Tomorrow', HH:mm");
  return format(date, isThisYear(date) ? 'EEE d MMM, HH:mm' : 'd MMM yyyy, HH:mm');
}
