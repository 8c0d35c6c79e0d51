// A side of a tie is a team's id, BYE, or UNDECIDED.
import { otherSide } from '../match/formats.js';

export const BYE = null;
export const UNDECIDED = undefined;

export const THIRD_PLACE_SLOT = 0;

/** Whether a tie is played, now or once its sides are known. */
export const isMatch = ({ home, away }) => home !== BYE && away !== BYE;

/** The side that goes on from a tie with this result, which is undefined while there is none. */
export function winnerOf({ home, away }, result) {
  if (home === BYE) return away;
  if (away === BYE) return home;
  if (!home || !away || !result) return UNDECIDED;
  if (!result.winner) return BYE;
  return result.winner === 'home' ? home : away;
}

/** A tie against a bye has no loser, and nor has one that neither side came to. */
export function loserOf(tie) {
  if (!isMatch(tie)) return BYE;
  return tie.onward && (tie.onward === tie.home ? tie.away : tie.home);
}

/**
 * A knockout's first `count` rounds, each a list of ties `{slot, home, away, onward}` from top to
 * bottom. The final is slot 1, and ties 2n and 2n + 1 feed tie n.
 *
 * `slots` are the sides of the first round. `resultOf(tie)` gives a tie's `{winner}`: 'home', 'away',
 * or null when neither side came. It may first put another team in the tie.
 */
export function buildBracket(slots, resultOf = () => undefined, count = Infinity) {
  const rounds = [];
  for (let sides = slots; sides.length > 1 && rounds.length < count;) {
    const ties = [];
    for (let index = 0, size = sides.length / 2; index < size; index++) {
      const tie = {
        slot: size + index,
        home: sides[2 * index],
        away: sides[2 * index + 1],
        onward: UNDECIDED,
      };
      tie.onward = winnerOf(tie, resultOf(tie));
      ties.push(tie);
    }
    rounds.push(ties);
    sides = ties.map(tie => tie.onward);
  }
  return rounds;
}

export const championOf = rounds => rounds[rounds.length - 1][0].onward ?? null;

/** The tie between the losers of the semi-finals. */
export function thirdPlaceTie(rounds) {
  const [home, away] = rounds[rounds.length - 2].map(loserOf);
  return { slot: THIRD_PLACE_SLOT, home, away, onward: UNDECIDED };
}

/** Makes a tie's home side its away side. One that is `turned` has its lower feeder at home. */
export function turn(tie) {
  [tie.home, tie.away] = [tie.away, tie.home];
  [tie.homeSource, tie.awaySource] = [tie.awaySource, tie.homeSource];
  tie.replacements &&= tie.replacements.map(each => ({ ...each, side: otherSide(each.side) }));
  tie.turned = !tie.turned;
  return tie;
}
