import { t } from '@pelota/rules/language';
import { DEFAULT_TABLE } from '@pelota/rules/tableRules';
import { tableNote, tiebreakWords } from '@pelota/rules/tableText';
import { isHeadToHead } from '@pelota/rules/tiebreaks';

const FURTHEST_FIRST = 'Whoever went furthest comes first.';

/** How a table is ordered. One `byProgress` spans a knockout or several stages. */
export const orderNote = ({ table = DEFAULT_TABLE, format }, byProgress) =>
  [byProgress && FURTHEST_FIRST, tableNote(table, format)].filter(Boolean).join(' ');

/** What parted a row from those on the same points. */
export function tiebreakLine({ tiebreak }, format) {
  const name = { sets: 'setDifference', points: 'pointDifference' }[tiebreak] ?? tiebreak;
  if (name === 'level') return t('Shares this place');
  return isHeadToHead(name)
    ? t('On head-to-head')
    : t('On {{tiebreakWords}}', { tiebreakWords: tiebreakWords(name, format) });
}
