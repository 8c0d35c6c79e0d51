import { isExists } from 'date-fns/isExists';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';

const TIME_OF_DAY = /[ T]\d{1,2}:\d\d.*$/;

function monthNumber(word) {
  if (/^\d{1,2}$/.test(word)) return Number(word);
  const readings = [enGB, es, fr].flatMap(({ match }) =>
    ['wide', 'abbreviated'].map(width => match.month(word, { width })),
  );
  return readings.find(reading => reading?.rest === '')?.value + 1;
}

/**
 * A day as people write it, day first or year first. Gives `{day}` as YYYY-MM-DD, or `{fault}`. A
 * year of two digits is the one in the hundred years up to `latestYear`.
 */
export function readDay(typed, latestYear) {
  const parts = typed
    .replace(TIME_OF_DAY, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/ de |[\s,./-]+/i)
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
      fault: `"${typed}" is not a real date. Write the day first, as in 04/03/1998 for 4 March.`,
    };
  }
  return {
    day: [year, monthNumber(month), date].map(part => String(part).padStart(2, '0')).join('-'),
  };
}
