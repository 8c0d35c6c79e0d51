// How a cell is read, and what can be wrong with it, in any list.
import { marked, t } from '@pelota/rules/language';
import { fold } from '@pelota/rules/text/names';

export const EMPTY = marked('This cell is empty.');

export const longerThan = limit => t('This can have at most {{limit}} characters.', { limit });

export const noSuchClub = cell =>
  t('There is no club called "{{cell}}". Add it first, or correct the name.', { cell });

/** A cell without stray spaces, the marks that keep it text in Excel, or a dash that stands for nothing. */
const tidy = cell =>
  cell
    .normalize()
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/[\s\0]+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$|^'(?=\d)|^(?:[-–—]+|n\/a|null)$/i, '$1');

export const tidyCells = ({ typed }) =>
  Object.fromEntries(Object.entries(typed).map(([column, cell]) => [column, tidy(cell)]));

/** A whole number without the thousands separators and empty decimals of a spreadsheet's format, if the cell is one. */
export const digitsIn = cell =>
  /^(\d+|[1-9]\d{0,2}(?:[., '’]\d{3})+)(?:[.,]00?)?$/.exec(cell)?.[1].replace(/\D/g, '');

export const givenNameFirst = name => name.replace(/^([^,]+?) ?, ?(?![js]r\.?$)([^,]+)$/i, '$2 $1');

export function clubFinder(clubs) {
  const byName = new Map(
    clubs.flatMap(club => [
      [club.nameKey, club],
      [club.name, club],
    ]),
  );
  return name => byName.get(name) ?? byName.get(fold(name));
}
