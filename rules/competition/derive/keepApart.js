// A first round in which no best-placed team meets a team of its own group, where a swap can do it.
// Which group such a team comes from is known only once all groups end, so no plan can ensure this.
import { BYE } from '../bracket.js';
import { meetingRound } from '../draw.js';

const across = index => (index % 2 ? index - 1 : index + 1);

const swapped = (seats, [one, other]) =>
  seats.map((seat, index) => (index === one ? seats[other] : index === other ? seats[one] : seat));

/** How many played ties, of any round, are between the team at `index` and one that it would meet in that very tie. */
function tiesPlayed(seats, index, isFixed) {
  return seats.filter((rival, other) => {
    if (other === index || !rival.teamId) return false;
    const span = 2 ** (meetingRound(index, other) - 1);
    const sides = Array(seats.length / span);
    sides[Math.floor(index / span)] = seats[index];
    sides[Math.floor(other / span)] = rival;
    return isFixed(Math.floor(index / span), sides);
  }).length;
}

/**
 * `groupOf(seat)` tells a seat's group apart. `isFixed(index, sides)` says that the tie at `index`,
 * in a round with these sides, was played between them.
 */
export function keptApart(planned, groupOf, isFixed) {
  let seats = planned;
  const clash = (seat, rival) =>
    Boolean(seat.teamId && rival.teamId) && groupOf(seat) === groupOf(rival);
  const isRanked = index => Boolean(seats[index].entrant?.rank);
  const isToPart = index =>
    isRanked(index) && clash(seats[index], seats[across(index)]) && !isFixed(index, seats);
  const parts = ([one, other]) =>
    seats[other].teamId &&
    other !== across(one) &&
    !clash(seats[other], seats[across(one)]) &&
    !clash(seats[one], seats[across(other)]);
  const indexes = [...planned.keys()];

  // First the best-placed team takes the place of another, or of a lower seed, so no bye changes hands.
  const ranked = indexes.filter(isRanked);
  const lowerSeeds = indexes.filter(index => index % 2 && !isRanked(index));
  for (const index of ranked) {
    if (!isToPart(index)) continue;
    const other = [...ranked, ...lowerSeeds].find(
      each => parts([index, each]) && seats[across(each)].teamId && !isFixed(each, seats),
    );
    if (other !== undefined) seats = swapped(seats, [index, other]);
  }

  // Then either side of the tie takes that of any team, the nearest in place first. A team with a
  // bye may have played on, so a swap must account for all that the two have played.
  const placeOf = index => seats[index].entrant.place ?? 0;
  const played = (all, swap) =>
    tiesPlayed(all, swap[0], isFixed) + tiesPlayed(all, swap[1], isFixed);
  const swapsFor = index =>
    [across(index), index]
      .flatMap(one => indexes.map(other => [one, other]))
      .filter(swap => parts(swap))
      .filter(([, other]) => seats[across(other)].teamId || seats[across(other)].teamId === BYE)
      .map(swap => ({
        swap,
        gain: played(swapped(seats, swap), swap) - played(seats, swap),
        distance: Math.abs(placeOf(swap[0]) - placeOf(swap[1])),
      }))
      .filter(({ gain }) => gain >= 0);
  for (;;) {
    const [best] = indexes
      .filter(isToPart)
      .flatMap(swapsFor)
      .sort((a, b) => b.gain - a.gain || a.distance - b.distance);
    if (!best) return seats;
    seats = swapped(seats, best.swap);
  }
}
