import { t } from './language.js';
import { plural } from './text.js';
import { isHeadToHead } from './tiebreaks.js';

const TIEBREAK_WORDS = {
  wins: 'matches won',
  setDifference: 'set difference',
  pointDifference: 'points difference',
  setRatio: 'set ratio',
  pointRatio: 'points ratio',
  pointsFor: 'points scored',
  headToHead: 'head-to-head',
  headToHeadSets: 'head-to-head set difference',
  headToHeadPoints: 'head-to-head points difference',
  ruling: "the federation's ruling",
};

/** A tiebreak within a sentence. Where a match is one set, a set is a match. */
export const tiebreakWords = (name, format) =>
  name === 'setDifference' && format?.setsToWin === 1 ? 'wins less losses' : TIEBREAK_WORDS[name];

function narrowLines({ narrowWin, narrowLoss, narrowFrom }) {
  if (narrowWin === null && narrowLoss === null) return [];
  return [
    narrowFrom === null
      ? t('A match is narrow when it goes to the deciding set.')
      : t('A match is narrow when the loser reaches {{narrowFrom}}.', { narrowFrom }),
    narrowWin !== null && `A narrow win is ${plural(narrowWin, 'point')}.`,
    narrowLoss !== null && `A narrow loss is ${plural(narrowLoss, 'point')}.`,
  ];
}

/** A table's rules, as the note under it. */
export function tableNote({ points, tiebreaks }, format) {
  const { win, loss, noShow, perSet } = points;
  return [
    Boolean(win || loss) && `A win is ${plural(win, 'point')} and a loss ${loss}.`,
    perSet > 0 && `Each set won is ${plural(perSet, 'point')}.`,
    noShow !== loss && `Not coming is ${plural(noShow, 'point')}.`,
    ...narrowLines(points),
    tiebreaks.length > 0 &&
      t('Level points are parted, in this order, by: {{list}}.', {
        list: tiebreaks.map(name => tiebreakWords(name, format)).join(', '),
      }),
    tiebreaks.some(isHeadToHead) && t('Head-to-head counts once all who are level have met.'),
    t('Those still level share a place.'),
  ]
    .filter(Boolean)
    .join(' ');
}

export const signed = number => (number > 0 ? `+${number}` : String(number));

function figureText(tiebreak, figure) {
  if (tiebreak.endsWith(t('Ratio'))) return figure === null ? t('None against') : figure.toFixed(3);
  if (tiebreak === 'headToHead') return plural(figure, 'point');
  return ['wins', 'pointsFor'].includes(tiebreak) ? String(figure) : signed(figure);
}

/** One of a row's ties (see table.js) as a `heading`, and its `teams`, best first, each with any `figure` as text. */
export function explainTie({ tiebreak, skipped, teams }, format) {
  const how = tiebreakWords(tiebreak, format);
  const parted = isHeadToHead(tiebreak)
    ? t('Parted by {{how}}, from the matches among these alone:', { how })
    : t('Parted by {{how}}:', { how });
  const heading = [
    skipped && t('They have not all met, so head-to-head does not count yet.'),
    tiebreak === 'level' ? t('Nothing parts these, so they share a place:') : parted,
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
