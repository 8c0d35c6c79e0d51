import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { spellDate, t } from '../language.js';

/** A Date as it is told `now`: "Today, 18:00" or "Sat 13 Mar, 18:00". Both are in the reader's zone. */
export function spellTime(date, now) {
  const time = spellDate(date, 'HH:mm');
  if (isSameDay(date, now)) return t('Today, {{time}}', { time });
  if (isSameDay(date, addDays(now, 1))) return t('Tomorrow, {{time}}', { time });
  return isSameYear(date, now)
    ? spellDate(date, 'EEE d MMM, HH:mm')
    : spellDate(date, 'd MMM yyyy, HH:mm');
}
