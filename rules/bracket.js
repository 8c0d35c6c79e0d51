// A side of a tie is a team's id, BYE, or UNDECIDED.

export const BYE = null;
export const UNDECIDED = undefined;

const LAST_ROUNDS = { 1: 'Final', 2: 'Semi-finals', 4: 'Quarter-finals' };

export const roundName = ties => LAST_ROUNDS[ties] ?? `Round of ${2 * ties}`;

/** Whether a tie is played, now or once its sides are known. */
export const isMatch = ({ home, away }) => home !== BYE && away !== BYE;

function whoGoesOn(home, away, slot, results) {
  if (home === BYE) return away;
  if (away === BYE) return home;
  const result = home && away && results.get(slot);
  if (!result) return UNDECIDED;
  if (!result.winner) return BYE;
  return result.winner === 'home' ? home : away;
}

/**
 * A cup's rounds, each a list of ties `{slot, home, away, onward}` from top to bottom.
 *
 * `slots` are the draw's team ids and byes. `results` maps a tie's `slot` to its `{winner}`: 'home',
 * 'away', or null when neither side came. The final is slot 1, and ties 2n and 2n + 1 feed tie n.
 */
export function buildBracket(slots, results) {
  const rounds = [];
  for (let sides = slots; sides.length > 1;) {
    const ties = [];
    for (let index = 0, count = sides.length / 2; index < count; index++) {
      const home = sides[2 * index];
      const away = sides[2 * index + 1];
      const slot = count + index;
      ties.push({ slot, home, away, onward: whoGoesOn(home, away, slot, results) });
    }
    rounds.push(ties);
    sides = ties.map(tie => tie.onward);
  }
  return rounds;
}

export const championOf = rounds => rounds[rounds.length - 1][0].onward ?? null;

/** Maps each team to the last round that it is in, from 1. The champion is one past the final. */
export function roundsReached(rounds) {
  const reached = new Map();
  rounds.forEach((ties, index) => {
    for (const teamId of ties.flatMap(tie => [tie.home, tie.away]).filter(Boolean))
      reached.set(teamId, index + 1);
  });
  if (championOf(rounds)) reached.set(championOf(rounds), rounds.length + 1);
  return reached;
}
