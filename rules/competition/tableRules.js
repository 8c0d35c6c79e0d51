// A competition's `table` is `{points, tiebreaks}`: see docs/rules.md.
import { marked } from '../language.js';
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
};

/** Table rules in which all that is left out takes the default. */
export const completeTable = ({ points, tiebreaks = DEFAULT_TABLE.tiebreaks } = {}) => ({
  points: { ...DEFAULT_TABLE.points, ...points },
  tiebreaks,
});

const preset = (name, points, tiebreaks) => ({ name, table: completeTable({ points, tiebreaks }) });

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
