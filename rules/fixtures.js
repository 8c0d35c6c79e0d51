/** One leg by the circle method. With an odd number, whoever meets the empty seat rests. */
function oneLeg(teamIds) {
  const seats = teamIds.length % 2 ? [...teamIds, null] : teamIds;
  const turning = seats.length - 1;
  return Array.from({ length: turning }, (_, round) =>
    Array.from({ length: seats.length / 2 }, (__, offset) => {
      const one = seats[(round + offset) % turning];
      const other = offset ? seats[(round - offset + turning) % turning] : seats[turning];
      return (offset || round) % 2 ? [other, one] : [one, other];
    }).filter(pair => !pair.includes(null)),
  );
}

/** Rounds of `[homeId, awayId]` in which everyone meets everyone once a leg, changing courts. */
export function roundRobin(teamIds, legs) {
  const first = oneLeg(teamIds);
  const mirrored = first.map(round => round.map(([home, away]) => [away, home]));
  return Array.from({ length: legs }, (_, leg) => (leg % 2 ? mirrored : first)).flat();
}
