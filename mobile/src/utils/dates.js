import { spellDate, t } from '@pelota/rules/language';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { parseISO } from 'date-fns/parseISO';

/** The calendar day that the device shows for a Date. It never passes through UTC. */
export const toDay = date => format(date, 'yyyy-MM-dd');

/** A calendar day or an instant as "4 Mar 1998". */
export const showDay = text => spellDate(parseISO(text), 'd MMM yyyy');

/** The same as "4 Mar". */
export const showShortDay = text => spellDate(parseISO(text), 'd MMM');

/** An instant in the device's zone, as "Sat 13 Mar, 18:00". */
export function showTime(text) {
  const date = parseISO(text);
  const time = spellDate(date, 'HH:mm');
  if (isToday(date)) return t('Today, {{time}}', { time });
  if (isTomorrow(date)) return t('Tomorrow, {{time}}', { time });
  return isThisYear(date)
    ? spellDate(date, 'EEE d MMM, HH:mm')
    : spellDate(date, 'd MMM yyyy, HH:mm');
}
