import {
  otherSide,
  setWinner,
  setsWon,
  startScoreOf,
  winnerOnSets,
  winningScore,
} from './formats.js';

/** The sets as they count: a winner by retirement or walkover is given those still needed. */
export function countedSets({ ending, winner, sets }, format) {
  if (ending === 'played' || !winner) return sets;
  const loser = otherSide(winner);
  // A side that did not come is not given the starting score.
  const start = ending === 'walkover' ? 0 : startScoreOf(format);
  const counted = [];
  while (!winnerOnSets(format, counted)) {
    const index = counted.length;
    const set = sets[index] ?? { home: start, away: start };
    const awarded = { [loser]: set[loser], [winner]: winningScore(format, index, set[loser]) };
    counted.push(setWinner(format, index, set) ? set : awarded);
  }
  return counted;
}

/** The counted score of a report that is fit to sign. `winner` is null when neither side came. */
export function countedResult(content, format) {
  const sets = countedSets(content, format);
  const won = setsWon(format, sets);
  const points = side => sets.reduce((sum, set) => sum + set[side], 0);
  return {
    winner: winnerOnSets(format, sets),
    homeSets: won.home,
    awaySets: won.away,
    homePoints: points('home'),
    awayPoints: points('away'),
  };
}
