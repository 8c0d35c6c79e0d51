// A competition's `division`, from 1, and the places of its table that lead to another.
import { t, tn } from '../language.js';

export const DIVISIONS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

export const divisionTitle = number => t('Division {{number}}', { number });

/**
 * Where a row's place leads among the `rows` of its table: null, or the `move`, 'promoted' or
 * 'relegated', and whether it is `shared` with a row on the other side of the line.
 */
export function moveOf({ promoted = 0, relegated = 0 }, { place }, rows) {
  if (!rows.some(row => row.played)) return null;
  const above = rows.filter(row => row.place < place).length;
  const through = rows.filter(row => row.place <= place).length;
  const staying = rows.length - relegated;
  if (above < promoted) return { move: 'promoted', shared: through > promoted };
  return through > staying ? { move: 'relegated', shared: above < staying } : null;
}

/** A sentence for each of the two moves that a table has. */
export const moveLines = ({ promoted, relegated }) =>
  [
    promoted > 0 && [
      'promoted',
      tn(promoted, 'First place goes up a division.', 'The top {{count}} go up a division.'),
    ],
    relegated > 0 && [
      'relegated',
      tn(relegated, 'Last place goes down a division.', 'The bottom {{count}} go down a division.'),
    ],
  ].filter(Boolean);
