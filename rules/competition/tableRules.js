// A competition's `table` is `{points, tiebreaks, promoted, relegated}`: see docs/rules.md.
import { marked, t } from '../language.js';
import { otherSide } from '../match/formats.js';

export const DEFAULT_TABLE = {
  points: {
    win: 2,
    loss: 0,
    noShow: 0,
    perSet: 0,
    narrowWin: null,
    narrowLoss: null,
    narrowFrom: null,
  },
  tiebreaks: ['setDifference', 'pointDifference'],
  promoted: 0,
  relegated: 0,
};

/** Table rules in which all that is left out takes the default. */
export const completeTable = ({ points, ...others } = {}) => ({
  ...DEFAULT_TABLE,
  ...others,
  points: { ...DEFAULT_TABLE.points, ...points },
});

const preset = (name, points, tiebreaks = DEFAULT_TABLE.tiebreaks) => ({
  name,
  table: completeTable({ points, tiebreaks }),
});

export const TABLE_PRESETS = [
  preset(marked('Standard')),
  preset(marked('Professional mano'), { win: 1 }, [
    'headToHead',
    'headToHeadPoints',
    'pointDifference',
  ]),
  preset(marked('A point for playing (Bizkaia, La Rioja)'), { loss: 1 }, [
    'headToHead',
    'setDifference',
    'pointDifference',
  ]),
  preset(marked('French Basque committee'), { win: 3, loss: 1 }, ['pointDifference', 'headToHead']),
  preset(marked('Valencian'), { narrowLoss: 1, narrowFrom: 50 }, ['headToHead', 'pointDifference']),
  preset(marked('A point a set (pala)'), { win: 0, perSet: 1 }, ['headToHead', 'pointDifference']),
];

/** The most that a loser can score, leaving aside sets that run on until a side leads by two. */
function mostForLoser({ setsToWin, pointsPerSet, decidingSetPoints, winBy, step }) {
  const targets = 2 * (setsToWin - 1) * pointsPerSet + decidingSetPoints;
  return winBy === 1 ? targets - setsToWin * step : targets;
}

/** What makes no sense in the `points` of a table whose matches are played in these `formats`. */
export function tableErrors({ points }, formats) {
  const { win, narrowWin, narrowLoss, narrowFrom } = points;
  const forWinning = Math.min(win, narrowWin ?? win);
  const errors = Object.fromEntries(
    ['loss', 'noShow', 'narrowLoss']
      .filter(name => points[name] > forWinning)
      .map(name => [
        `table.points.${name}`,
        t('Losing cannot be worth more than winning, which gives {{points}}.', {
          points: forWinning,
        }),
      ]),
  );
  const most = Math.max(...formats.map(mostForLoser));
  if ((narrowWin !== null || narrowLoss !== null) && narrowFrom > most)
    errors['table.points.narrowFrom'] = t(
      'No match would be narrow: in this format a loser scores {{most}} at most.',
      { most },
    );
  return errors;
}

function isNarrow(result, { narrowFrom }) {
  if (result.ending !== 'played') return false;
  const loser = otherSide(result.winner);
  if (narrowFrom !== null) return result[`${loser}Points`] >= narrowFrom;
  return result[`${loser}Sets`] > 0 && Math.abs(result.homeSets - result.awaySets) === 1;
}

/** The table points that a counted result gives a side that `won` it or not, and took `sets`. */
export function tablePoints(points, result, won, sets) {
  const narrow = won ? points.narrowWin : points.narrowLoss;
  const forLosing = result.ending === 'walkover' ? points.noShow : points.loss;
  const usual = won ? points.win : forLosing;
  return (narrow !== null && isNarrow(result, points) ? narrow : usual) + points.perSet * sets;
}
