/**
 * A first round in which no best-placed team meets a team of its own group, where a swap can do it.
 * Which group such a team comes from is known only once all groups end, so no plan can ensure this.
 *
 * `groupOf(seat)` tells a seat's group apart, and `isFixed(index, seats)` says that a tie was played.
 */
export function keptApart(planned, groupOf, isFixed) {
  const seats = [...planned];
  const rivalOf = index => seats[index % 2 ? index - 1 : index + 1];
  const clash = (seat, rival) =>
    Boolean(seat.teamId && rival.teamId) && groupOf(seat) === groupOf(rival);
  const isRanked = index => Boolean(seats[index].entrant?.rank);
  const ranked = [...seats.keys()].filter(isRanked);
  const lowerSeeds = [...seats.keys()].filter(index => index % 2 && !isRanked(index));

  for (const index of ranked) {
    if (!clash(seats[index], rivalOf(index)) || isFixed(index, seats)) continue;
    const other = [...ranked, ...lowerSeeds].find(
      each =>
        seats[each].teamId &&
        rivalOf(each).teamId &&
        !clash(seats[each], rivalOf(index)) &&
        !clash(seats[index], rivalOf(each)) &&
        !isFixed(each, seats),
    );
    if (other !== undefined) [seats[index], seats[other]] = [seats[other], seats[index]];
  }
  return seats;
}
