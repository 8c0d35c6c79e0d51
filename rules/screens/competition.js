import { messages } from '../language.js';
import { scopeTitle } from '../ranking/seasonRanking.js';

export const scopeLine = competition =>
  scopeTitle({ ...competition, discipline: competition.format.discipline });

export const TAB_TITLES = messages({
  standings: 'Standings',
  results: 'Results',
  bracket: 'Bracket',
  rankings: 'Rankings',
});

/** A cup that is not drawn yet has no stage. */
export function tabsOf({ kind }, stage, stages) {
  if (stage?.kind !== 'groups') return ['bracket', 'results', 'standings', 'rankings'];
  const isOneList = kind === 'individual' && stages.length === 1 && stage.seats.length === 1;
  return isOneList ? ['rankings', 'results', 'standings'] : ['standings', 'results', 'rankings'];
}
