// A set's `games` is free text. Tapping writes in it the score at the end of each run of points by
// one side: "3-0, 3-2, 7-2".
import { SIDES, otherSide, setState, startScoreOf } from './formats.js';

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

const playGoesOn = (format, index, score) => setState(format, index, score) === 'open';

/** Every known score of a set, from its first to its last. Empty unless its games tell a way that it can have gone. */
export function courseOf(set, format, index) {
  const run = runOfPoints(set.games);
  const start = { home: startScoreOf(format), away: startScoreOf(format) };
  if (!run?.length || !isWithin(start, run[0]) || !isWithin(run[run.length - 1], set)) return [];
  const course = [start, ...run, { home: set.home, away: set.away }].filter(
    (score, i, all) => !i || !isWithin(score, all[i - 1]),
  );
  return course.slice(0, -1).every(score => playGoesOn(format, index, score)) ? course : [];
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
 * A score that would have ended the set leads to no other.
 */
export function withScore(set, { home, away }, format, index) {
  const next = { ...set, home, away };
  const corrected = SIDES.filter(side => set[side] !== next[side]).length;
  const entries = gamesEntries(set.games);
  if (!corrected || !entries.includes(spellScore(set))) return next;
  const stays = entry =>
    !readScore(entry) ||
    (corrected === 1 &&
      isWithin(readScore(entry), next) &&
      playGoesOn(format, index, readScore(entry)) &&
      entry !== spellScore(next));
  const kept = entries.filter(stays);
  if (kept.some(readScore)) kept.push(spellScore(next));
  return { ...next, games: kept.join(', ') };
}
