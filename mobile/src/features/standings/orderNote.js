import { DEFAULT_TABLE } from '@pelota/rules/tableRules';
import { tableNote } from '@pelota/rules/tableText';

const FURTHEST_FIRST = 'Whoever went furthest comes first.';

/** How a table is ordered. One `byProgress` spans a knockout or several stages. */
export const orderNote = ({ table = DEFAULT_TABLE, format }, byProgress) =>
  [byProgress && FURTHEST_FIRST, tableNote(table, format)].filter(Boolean).join(' ');
