import { teamIdsOf } from '../match/matches.js';

/** One leg by the circle method. With an odd number, whoever meets the empty seat rests. */
function oneLeg(teamIds) {
  const seats = teamIds.length % 2 ? [...teamIds, null] : teamIds;
  const rotating = seats.length - 1;
  return Array.from({ length: rotating }, (_, round) =>
    Array.from({ length: seats.length / 2 }, (__, offset) => {
      const one = seats[(round + offset) % rotating];
      const other = offset ? seats[(round - offset + rotating) % rotating] : seats[rotating];
      return (offset || round) % 2 ? [other, one] : [one, other];
    }).filter(pair => !pair.includes(null)),
  );
}

/**
 * Rounds of `[homeId, awayId]` in which everyone meets everyone once a leg, changing courts. A return
 * leg starts with round 2 and ends with round 1, or a team would be at home three times running.
 */
export function roundRobin(teamIds, legs) {
  const first = oneLeg(teamIds);
  const mirrored = first.map(round => round.map(([home, away]) => [away, home]));
  const back = teamIds.length % 2 ? mirrored : [...mirrored.slice(1), ...mirrored.slice(0, 1)];
  return Array.from({ length: legs }, (_, leg) => (leg % 2 ? back : first)).flat();
}

/** The pairs that a round robin lacks beside the `existing` ones. */
export function missingPairs(teamIds, legs, existing) {
  const spare = new Map();
  const count = (pair, by) => spare.set(String(pair), (spare.get(String(pair)) ?? 0) + by);
  const take = pair => spare.get(String(pair)) > 0 && count(pair, -1);
  for (const pair of existing) count(pair, 1);
  return roundRobin(teamIds, legs)
    .flat()
    .filter(pair => !take(pair))
    .filter(([home, away]) => !take([away, home]));
}

/**
 * Shares out added matches among rounds, so that no team has two of them in one. `playing` lists the
 * teams that each round already has. A match goes first where both its teams rest, and otherwise in
 * the first round that is left to it, where a team may so play twice.
 */
export function spreadOverRounds(matches, playing) {
  const rounds = playing.map(teamIds => ({ busy: new Set(teamIds), taken: new Set(), added: [] }));
  const lacks = (teamIds, match) => !teamIdsOf(match).some(id => teamIds.has(id));
  function add(round, match) {
    round.added.push(match);
    for (const id of teamIdsOf(match)) round.taken.add(id);
  }
  const left = matches.filter(match => {
    const round = rounds.find(
      ({ busy, taken }) => busy.size && lacks(busy, match) && lacks(taken, match),
    );
    if (round) add(round, match);
    return !round;
  });
  for (const match of left) {
    if (!rounds.some(({ taken }) => lacks(taken, match)))
      rounds.push({ taken: new Set(), added: [] });
    add(
      rounds.find(({ taken }) => lacks(taken, match)),
      match,
    );
  }
  return rounds.map(round => round.added);
}
