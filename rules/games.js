// A set's `games` is free text. Tapping writes in it the score at the end of each run of points by
// one side: "3-0, 3-2, 7-2".
import { SIDES, otherSide, startScoreOf } from './formats.js';

export const spellScore = ({ home, away }) => `${home}-${away}`;

export const gamesEntries = games => (games ? games.split(', ') : []);

function readScore(entry) {
  const found = entry?.match(/^(\d{1,3})-(\d{1,3})$/);
  return found ? { home: Number(found[1]), away: Number(found[2]) } : null;
}

/** Whether play could have gone on from the `earlier` score to the `later`. */
export const isWithin = (earlier, later) => SIDES.every(side => earlier[side] <= later[side]);

/** The scores `{home, away}` that a set went through, or null if its games hold anything else. */
export function runOfPoints(games) {
  const scores = gamesEntries(games).map(readScore);
  const rising = scores.every((score, i) => score && (!i || isWithin(scores[i - 1], score)));
  return rising ? scores : null;
}

/** Every known score of a set, from its first to its last. Empty if its games do not tell how it went. */
export function courseOf(set, format) {
  const run = runOfPoints(set.games);
  const start = { home: startScoreOf(format), away: startScoreOf(format) };
  if (!run?.length || !isWithin(start, run[0]) || !isWithin(run[run.length - 1], set)) return [];
  return [start, ...run, { home: set.home, away: set.away }].filter(
    (score, index, all) => !index || !isWithin(score, all[index - 1]),
  );
}

/** The most that a side scored without reply in the `course` of a set. */
export const longestRun = (course, side) =>
  Math.max(
    ...course.map(
      score =>
        score[side] - course.find(each => each[otherSide(side)] === score[otherSide(side)])[side],
    ),
  );

/**
 * A set with a score typed over its own. Games that led to the old score lead to the new one if one
 * side was corrected. If both were, nothing tells how the set went, and only their words stay.
 */
export function withScore(set, { home, away }) {
  const next = { ...set, home, away };
  const corrected = SIDES.filter(side => set[side] !== next[side]).length;
  const entries = gamesEntries(set.games);
  if (!corrected || !entries.includes(spellScore(set))) return next;
  const stays = entry =>
    !readScore(entry) ||
    (corrected === 1 && isWithin(readScore(entry), next) && entry !== spellScore(next));
  const kept = entries.filter(stays);
  if (kept.some(readScore)) kept.push(spellScore(next));
  return { ...next, games: kept.join(', ') };
}
