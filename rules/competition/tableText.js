import { messages, t, tn } from '../language.js';
import { isHeadToHead } from './tiebreaks.js';

const TIEBREAK_WORDS = messages({
  wins: 'matches won',
  winsLessLosses: 'wins less losses',
  setDifference: 'set difference',
  pointDifference: 'points difference|points scored',
  setRatio: 'set ratio',
  pointRatio: 'points ratio|points scored',
  pointsFor: 'points scored',
  headToHead: 'head-to-head',
  headToHeadSets: 'head-to-head set difference',
  headToHeadPoints: 'head-to-head points difference|points scored',
  ruling: "the federation's ruling",
});
const PARTED_BY = messages({
  wins: 'Parted by matches won:',
  winsLessLosses: 'Parted by wins less losses:',
  setDifference: 'Parted by set difference:',
  pointDifference: 'Parted by points difference:|points scored',
  setRatio: 'Parted by set ratio:',
  pointRatio: 'Parted by points ratio:|points scored',
  pointsFor: 'Parted by points scored:',
  headToHead: 'Parted by head-to-head, from the matches among these alone:',
  headToHeadSets: 'Parted by head-to-head set difference, from the matches among these alone:',
  headToHeadPoints:
    'Parted by head-to-head points difference, from the matches among these alone:|points scored',
  ruling: "Parted by the federation's ruling:",
  level: 'Nothing parts these, so they share a place:',
});

const shownAs = (name, format) =>
  name === 'setDifference' && format?.setsToWin === 1 ? 'winsLessLosses' : name;

/** A tiebreak within a sentence. Where a match is one set, a set is a match. */
export const tiebreakWords = (name, format) => TIEBREAK_WORDS[shownAs(name, format)];

function narrowLines({ narrowWin, narrowLoss, narrowFrom }) {
  if (narrowWin === null && narrowLoss === null) return [];
  return [
    narrowFrom === null
      ? t('A match is narrow when it goes to the deciding set.')
      : t('A match is narrow when the loser reaches {{score}}.', { score: narrowFrom }),
    narrowWin !== null &&
      tn(
        narrowWin,
        'A narrow win is {{count}} point.',
        'A narrow win is {{count}} points.|in a table',
      ),
    narrowLoss !== null &&
      tn(
        narrowLoss,
        'A narrow loss is {{count}} point.',
        'A narrow loss is {{count}} points.|in a table',
      ),
  ];
}

/** A table's rules, as the note under it. */
export function tableNote({ points, tiebreaks }, format) {
  const { win, loss, noShow, perSet } = points;
  return [
    Boolean(win || loss) &&
      tn(
        win,
        'A win is {{count}} point and a loss {{loss}}.',
        'A win is {{count}} points and a loss {{loss}}.|in a table',
        { loss },
      ),
    perSet > 0 &&
      tn(
        perSet,
        'Each set won is {{count}} point.',
        'Each set won is {{count}} points.|in a table',
      ),
    noShow !== loss &&
      tn(noShow, 'Not coming is {{count}} point.', 'Not coming is {{count}} points.|in a table'),
    ...narrowLines(points),
    tiebreaks.length > 0 &&
      t('Equal points are parted, in this order, by: {{list}}.|in a table', {
        list: tiebreaks.map(name => tiebreakWords(name, format)).join(', '),
      }),
    tiebreaks.some(isHeadToHead) && t('Head-to-head counts once all who are level have met.'),
    t('Those still level share a place.'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** How the teams in one place of different groups are ranked: see derive/groups.js. */
export const bestPlacedNote = format =>
  t(
    'Groups can differ in size, so each figure is per match played. Points come first, then any ruling, {{list}} and fewest points against.',
    {
      list: ['setDifference', 'pointDifference']
        .map(name => tiebreakWords(name, format))
        .join(', '),
    },
  );

export const signed = number => (number > 0 ? `+${number}` : String(number));

function figureText(tiebreak, figure) {
  if (['setRatio', 'pointRatio'].includes(tiebreak))
    return figure === null ? t('None against|no sets or points lost') : figure.toFixed(3);
  if (tiebreak === 'headToHead')
    return tn(figure, '{{count}} point', '{{count}} points|in a table');
  return ['wins', 'pointsFor'].includes(tiebreak) ? String(figure) : signed(figure);
}

/** One of a row's ties (see table.js) as a `heading`, and its `teams`, best first, each with any `figure` as text. */
export function explainTie({ tiebreak, skipped, teams }, format) {
  const heading = [
    skipped && t('They have not all met, so head-to-head does not count yet.'),
    PARTED_BY[shownAs(tiebreak, format)],
  ];
  const height = ({ figure }) => figure ?? Number.MAX_VALUE;
  return {
    heading: heading.filter(Boolean).join(' '),
    teams: [...teams]
      .sort((a, b) => height(b) - height(a))
      .map(({ teamId, figure }) => ({
        teamId,
        figure: ['level', 'ruling'].includes(tiebreak) ? null : figureText(tiebreak, figure),
      })),
  };
}
