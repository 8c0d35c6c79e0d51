import { t } from '../language.js';
import { ENDING_MARKS, scoreLine } from '../match/matches.js';
import { ENDING_TITLES } from '../report/reportText.js';

const EDGES = { playing: 'bad', unsigned: 'neutral', reported: 'brand' };

/** The tone of a match card's edge. */
export const edgeOf = state => EDGES[state] ?? 'outline';

/** A match of one set is told in points, any other in sets, and one with no play by how it ended. */
export function headlineOf({ ending, sets, homeSets, awaySets }) {
  if (!sets.length) return [ending ? ENDING_MARKS[ending] : t('v|versus')];
  return homeSets + awaySets === 1
    ? [`${sets[0].home}–${sets[0].away}`, t('Points|scored')]
    : [`${homeSets}–${awaySets}`, t('Sets')];
}

const isRuledUnplayed = ({ ruling, sets }) => Boolean(ruling) && !sets.length;

/** What the headline leaves out of a result, or null. */
export function resultLine(match) {
  const isAllInHeadline = match.ending === 'played' && match.sets.length === 1;
  if (!match.ending || isRuledUnplayed(match) || isAllInHeadline) return null;
  if (!match.winner) return t('Neither side came');
  return match.sets.length ? scoreLine(match) : ENDING_TITLES[match.ending];
}

/** Whether the headline and the result leave a match's mark anything to say. */
export const needsMark = match => !match.ending || match.disputed || isRuledUnplayed(match);
