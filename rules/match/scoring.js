import {
  SIDES,
  maxSets,
  otherSide,
  setState,
  setWinner,
  setsWon,
  startScoreOf,
  winnerOnSets,
} from './formats.js';
import { gamesEntries, spellScore } from './games.js';

export const newSet = format => ({
  home: startScoreOf(format),
  away: startScoreOf(format),
  games: '',
});

const withPoint = (format, set, side, sign = 1) => ({
  ...set,
  [side]: set[side] + sign * format.step,
});

/** The index of the set that the next point belongs to, or null when no more can be played. */
function setInPlay(format, sets) {
  const last = sets.length - 1;
  if (winnerOnSets(format, sets)) return null;
  if (sets.length && setState(format, last, sets[last]) === 'open') return last;
  return sets.length < maxSets(format) ? sets.length : null;
}

/**
 * How a match stands: the `index` and score of the `set` in play (or the last, once it is `over`),
 * the sets `won`, any `winner`, and each side's `chances` on the next point: 'set', 'match' or null.
 */
export function scoreboard(format, sets) {
  const playing = setInPlay(format, sets);
  const index = playing ?? sets.length - 1;
  const set = sets[index] ?? newSet(format);
  const won = setsWon(format, sets);
  function chance(side) {
    if (playing === null || !setWinner(format, index, withPoint(format, set, side))) return null;
    return won[side] + 1 === format.setsToWin ? 'match' : 'set';
  }
  return {
    index,
    set,
    won,
    over: playing === null,
    winner: winnerOnSets(format, sets),
    chances: Object.fromEntries(SIDES.map(side => [side, chance(side)])),
  };
}

const runsOf = set => gamesEntries(set.games);

function continuesRun(format, set, side) {
  const [last, before = spellScore(newSet(format))] = runsOf(set).reverse();
  const rival = otherSide(side);
  return last === spellScore(set) && before.split('-')[SIDES.indexOf(rival)] === String(set[rival]);
}

/** Gives `{sets, point}`, where `point` is what `takeBackPoint` needs; or null if the match is over. */
export function addPoint(format, sets, side) {
  const index = setInPlay(format, sets);
  if (index === null) return null;
  const set = sets[index] ?? newSet(format);
  const sameRun = continuesRun(format, set, side);
  const scored = withPoint(format, set, side);
  const games = [...(sameRun ? runsOf(set).slice(0, -1) : runsOf(set)), spellScore(scored)].join(
    ', ',
  );
  return {
    sets: [...sets.slice(0, index), { ...scored, games }],
    point: { side, sameRun, openedSet: index === sets.length },
  };
}

/** The sets as they were before their latest point. */
export function takeBackPoint(format, sets, { side, sameRun, openedSet }) {
  const earlier = sets.slice(0, -1);
  if (openedSet) return earlier;
  const set = withPoint(format, sets[earlier.length], side, -1);
  return [
    ...earlier,
    {
      ...set,
      games: [...runsOf(set).slice(0, -1), ...(sameRun ? [spellScore(set)] : [])].join(', '),
    },
  ];
}
