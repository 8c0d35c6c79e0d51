import { t } from '@pelota/rules/language';
import { nameErrors } from '@pelota/rules/people/accounts';
import { fold } from '@pelota/rules/text/names';
import { givenNameFirst } from '../imports/cells.js';

// not-a-message
export const NAME_COLUMNS = ['Full name', 'Given name', 'Name', 'Surname', 'Second surname'];

// not-a-message
export const hasWholeName = columns =>
  ['Full name', 'Name'].some(column => columns.includes(column)) ||
  ['Given name', 'Surname'].every(column => columns.includes(column));

/** A column headed "Player" holds the name, unless another does. */
export function settleNameColumn(columns) {
  const isNamed = columns.some(column => NAME_COLUMNS.slice(0, 3).includes(column));
  // not-a-message
  return columns.map(column => (column === 'Person' ? !isNamed && 'Name' : column));
}

/** A row's name. The column "Name" is a surname beside "Prénom", a given name beside "Cognoms", and else the whole. */
export function nameIn(cells) {
  const [full, given, name, ...rest] = NAME_COLUMNS.map(column => cells[column]);
  if (full) return givenNameFirst(full);
  const surnames = rest.filter(Boolean).join(' ');
  if (given) return [given, !rest[0] && name, surnames].filter(Boolean).join(' ');
  if (!name) return '';
  const whole = givenNameFirst(name);
  return !surnames || fold(whole).endsWith(` ${fold(surnames)}`) ? whole : `${name} ${surnames}`;
}

// A file that is not Unicode is read as Windows writes it. One from a Mac or from DOS then has signs
// in place of its accents: "I–aki", "Garc’a", "Raœl", "çlvaro", "GARCêA", "Gonz lez".
const MISREAD =
  /[–—‘“”„•…™ŠšŽžŸµ]|œ(?!u)|[’\u00a0]\p{Ll}|\p{Ll}{2}’|(?<!\p{L})[çêîòàË]|\p{Lu}[çêîòàé]\p{Lu}|\p{Lu}Ö/u;
// A letter that the encoding lacks is saved as a question mark.
const LOST_LETTER = /\p{L}\?|\?\p{L}/u;

export function nameFault(fullName, { typed, guessedEncoding }) {
  const misread = guessedEncoding && NAME_COLUMNS.some(column => MISREAD.test(typed[column] ?? ''));
  const fault = nameErrors(fullName).fullName;
  return misread || LOST_LETTER.test(fullName) || (fault && /\w/.test(fullName))
    ? t(
        '"{{fullName}}" has garbled letters. Check the name, and save the file as a workbook or as CSV UTF-8.',
        { fullName },
      )
    : fault;
}
