import { spellDate } from '@pelota/rules/language';
import { spellTime } from '@pelota/rules/text/times';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** The calendar day that the device shows for a Date. It never passes through UTC. */
export const toDay = date => format(date, 'yyyy-MM-dd');

/** A calendar day or an instant as "4 Mar 1998". */
export const showDay = text => spellDate(parseISO(text), 'd MMM yyyy');

/** The same as "4 Mar". */
export const showShortDay = text => spellDate(parseISO(text), 'd MMM');

/** An instant in the device's zone, as "Sat 13 Mar, 18:00". */
export const showTime = text => spellTime(parseISO(text), new Date());
