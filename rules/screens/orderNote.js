import { DEFAULT_TABLE } from '../competition/tableRules.js';
import { tableNote } from '../competition/tableText.js';
import { isHeadToHead } from '../competition/tiebreaks.js';
import { marked, messages, t } from '../language.js';

const FURTHEST_FIRST = marked('Whoever went furthest comes first.');
const PARTED_ON = messages({
  wins: 'On matches won',
  winsLessLosses: 'On wins less losses',
  setDifference: 'On set difference',
  pointDifference: 'On points difference|points scored',
  setRatio: 'On set ratio',
  pointRatio: 'On points ratio|points scored',
  pointsFor: 'On points scored',
  ruling: "On the federation's ruling",
});

/** How a table is ordered. One `byProgress` spans a knockout or several stages. */
export const orderNote = ({ table = DEFAULT_TABLE, format }, byProgress) =>
  [byProgress && t(FURTHEST_FIRST), tableNote(table, format)].filter(Boolean).join(' ');

/** What parted a row from those on the same points. */
export function tiebreakLine({ tiebreak }, format) {
  const name = { sets: 'setDifference', points: 'pointDifference' }[tiebreak] ?? tiebreak;
  if (name === 'level') return t('Shares this place');
  if (isHeadToHead(name)) return t('On head-to-head');
  // Where a match is one set, a set is a match.
  return PARTED_ON[name === 'setDifference' && format?.setsToWin === 1 ? 'winsLessLosses' : name];
}
