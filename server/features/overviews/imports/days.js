import { t } from '@pelota/rules/language';
import { fold } from '@pelota/rules/text/names';
import { isExists } from 'date-fns/isExists';

const TIME_OF_DAY = /[ T]\d{1,2}:\d\d.*$/;
// As in "1er", "4th", "1998ko martxoaren 4a", "4 de març del 1998" and "1 d'agost".
const AFTER_NUMBER = /(?<=\d)(er|st|nd|rd|th|e?ko|an?|[º°])(?![a-z])/gi;
const LINKING_WORD = /\bdel? |\bd['’]/gi;

const MONTHS = ['en', 'es', 'fr', 'eu', 'ca'].flatMap(language => {
  const { format } = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, index) => [fold(format(Date.UTC(2000, index))), index + 1]);
});

/** A month's number, name, or any start of its name that no other month shares. */
function monthNumber(word = '') {
  if (/^\d{1,2}$/.test(word)) return Number(word);
  const start = fold(word).replace(/(?<=a)(ren|k)$/, '');
  const numbers = MONTHS.filter(([name]) => name.startsWith(start)).map(([, number]) => number);
  return start.length >= 3 && new Set(numbers).size === 1 ? numbers[0] : NaN;
}

/**
 * A day as people write it, day first or year first. Gives `{day}` as YYYY-MM-DD, or `{fault}`. A
 * year of two digits is the one in the hundred years up to `latestYear`.
 */
export function readDay(typed, latestYear) {
  const parts = typed
    .replace(TIME_OF_DAY, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(AFTER_NUMBER, '')
    .replace(LINKING_WORD, '')
    .split(/[\s,./\u2010-\u2015-]+/)
    .filter(Boolean);
  if (/^\d{4}$/.test(parts[0])) parts.reverse();
  // A month that is spelt out may come first, since it cannot be mistaken for the day.
  const [date, month, digits] = /^\D/.test(parts[0]) ? [parts[1], parts[0], parts[2]] : parts;

  const year = /^\d\d$/.test(digits) ? latestYear - ((latestYear - digits) % 100) : digits;
  if (
    parts.length !== 3 ||
    !/^(19|2[01])\d\d$/.test(year) ||
    !/^\d{1,2}$/.test(date) ||
    !isExists(Number(year), monthNumber(month) - 1, Number(date))
  ) {
    return {
      fault: t(
        '"{{typed}}" is not a real date. Write the day first, as in 04/03/1998 for 4 March.',
        { typed },
      ),
    };
  }
  return {
    day: [year, monthNumber(month), date].map(part => String(part).padStart(2, '0')).join('-'),
  };
}
