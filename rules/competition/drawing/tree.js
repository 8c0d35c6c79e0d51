// A bracket from the API as a tree of the matches that are played.
import { SIDES } from '../../match/formats.js';

/** A tie's sides from top to bottom, as its feeders lie. */
export const sidesDown = ({ turned }) => (turned ? [...SIDES].reverse() : SIDES);

/**
 * The rounds that have matches, as `{name, matches}`. A match is its tie with, for
 * each of `sidesDown`, the `feeders` match that it comes from through any byes, or null. `decider` is the
 * match that makes the champion, and `treeOrder` lists each match after all that lie before it.
 * The match `forThird` place is listed with the final. A knockout that stops early has no final.
 * Only one for the title `hasChampion`. One that `isLadder` has a match a round, each for the winner of the last.
 */
export function matchesOf({ rounds, thirdPlace, forTitle = true }) {
  const played = rounds.map(({ name, ties: [{ roundKey, stageKey }] }) => ({
    name,
    roundKey,
    stageKey,
    matches: [],
  }));
  const treeOrder = [];

  function visit(round, index) {
    if (round < 0) return null;
    const tie = rounds[round].ties[index];
    const feeders = SIDES.map((_, side) => visit(round - 1, 2 * index + side));
    if (!tie.matchId) return feeders[sidesDown(tie).findIndex(side => !tie[side]?.bye)] ?? null;
    const { name, matches } = played[round];
    const match = { ...tie, round: name, feeders };
    matches.push(match);
    treeOrder.push(match);
    return match;
  }
  const ends = rounds[rounds.length - 1].ties.map((_, index) => visit(rounds.length - 1, index));
  const forThird = thirdPlace?.matchId
    ? { ...thirdPlace, round: played[played.length - 1].name }
    : null;
  if (forThird) played[played.length - 1].matches.push(forThird);
  return {
    rounds: played.filter(round => round.matches.length),
    treeOrder,
    decider: ends[0],
    hasFinal: ends.length === 1,
    hasChampion: ends.length === 1 && forTitle,
    isLadder:
      ends.length === 1 &&
      !forThird &&
      treeOrder.includes(ends[0]) &&
      treeOrder.every((match, index) => !index || match.feeders.includes(treeOrder[index - 1])),
    forThird,
  };
}

export const playsIn = (teamId, match) =>
  Boolean(teamId) && SIDES.some(side => match[side]?.teamId === teamId);

/** Whether a team plays in a match, or will if it goes on winning. */
export const mayReach = (teamId, match) =>
  Boolean(teamId && match) &&
  (playsIn(teamId, match) ||
    sidesDown(match).some(
      (side, index) => !match[side] && mayReach(teamId, match.feeders?.[index]),
    ));
