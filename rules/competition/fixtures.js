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

/** What a round robin lacks beside the `existing` pairs, as rounds in which nobody plays twice. */
export function missingRounds(teamIds, legs, existing) {
  const spare = new Map();
  const count = (pair, by) => spare.set(String(pair), (spare.get(String(pair)) ?? 0) + by);
  const take = pair => spare.get(String(pair)) > 0 && count(pair, -1);
  for (const pair of existing) count(pair, 1);
  const missing = roundRobin(teamIds, legs)
    .flat()
    .filter(pair => !take(pair))
    .filter(([home, away]) => !take([away, home]));

  const rounds = [];
  for (const pair of missing) {
    let round = rounds.find(({ playing }) => !pair.some(id => playing.has(id)));
    if (!round) rounds.push((round = { pairs: [], playing: new Set() }));
    round.pairs.push(pair);
    for (const id of pair) round.playing.add(id);
  }
  return rounds.map(round => round.pairs);
}
