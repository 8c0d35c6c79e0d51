// Keeps one club's teams from sharing a tie or a group. Seating clubs in lists at the least number
// of pairs of clubmates is a min-cost flow, which is solved here by shortest augmenting paths.

/** A list's `seats`, of which the seeds' are taken, and how many teams of each club it has. */
function newList(teamIds, numberOf, { clubOf, seedCount }) {
  const list = { size: teamIds.length, seats: [], counts: new Map() };
  for (const teamId of teamIds) {
    const number = numberOf.get(teamId);
    if (number < seedCount) count(list, clubOf(teamId), 1);
    else list.seats.push({ number, teamId: null, list });
  }
  return list;
}

const matesIn = (list, club) => list.counts.get(club) ?? 0;

function count(list, club, change) {
  list.counts.set(club, matesIn(list, club) + change);
}

function put(seat, teamId, clubOf) {
  if (seat.teamId) count(seat.list, clubOf(seat.teamId), -1);
  count(seat.list, clubOf(teamId), 1);
  seat.teamId = teamId;
}

const freeSeat = list => list.seats.find(seat => !seat.teamId);

/** Seats a team by the chain of moves that adds the fewest pairs of clubmates. Earlier `lists` are tried first. */
function seatCheaply(teamId, lists, clubOf) {
  const first = { teamId, cost: 0, moves: 0 };
  const isBetter = (cost, moves, known) => !known || (cost - known.cost || moves - known.moves) < 0;
  const [leaving, arriving] = [new Map([[clubOf(teamId), first]]), new Map()];

  const queue = [first];
  for (const mover of queue) {
    const club = clubOf(mover.teamId);
    if (leaving.get(club) !== mover) continue;
    for (const list of lists) {
      const [cost, moves] = [mover.cost + matesIn(list, club), mover.moves + 1];
      if (!isBetter(cost, moves, arriving.get(list))) continue;
      arriving.set(list, { cost, moves, mover });
      for (const seat of list.seats.filter(each => each.teamId)) {
        const other = clubOf(seat.teamId);
        const without = cost - (matesIn(list, other) - 1);
        if (other === club || !isBetter(without, moves, leaving.get(other))) continue;
        leaving.set(other, { teamId: seat.teamId, cost: without, moves, seat, after: mover });
        queue.push(leaving.get(other));
      }
    }
  }

  const end = lists.filter(freeSeat).reduce((best, list) => {
    const { cost, moves } = arriving.get(list);
    return isBetter(cost, moves, arriving.get(best)) ? list : best;
  });
  let [seat, { mover }] = [freeSeat(end), arriving.get(end)];
  for (; mover; [seat, mover] = [mover.seat, mover.after]) put(seat, mover.teamId, clubOf);
}

/**
 * The `order` of a draw, changed so that as few clubmates as possible share one of the `meetings`:
 * the lists of teams that this order would bring together. The first `seedCount` teams stay put.
 *
 * A team that meets a clubmate tries the numbers after its own, and last those of teams that meet nobody.
 */
export function withClubsApart(order, meetings, { clubOf, seedCount }) {
  const numberOf = new Map(order.map((teamId, number) => [teamId, number]));
  const meeting = new Set(meetings.flat());
  const seats = [...meetings, ...order.filter(id => !meeting.has(id)).map(id => [id])]
    .flatMap(teamIds => newList(teamIds, numberOf, { clubOf, seedCount }).seats)
    .sort((a, b) => a.number - b.number);

  const unseated = [];
  for (const [index, seat] of seats.entries()) {
    const teamId = order[seat.number];
    if (matesIn(seat.list, clubOf(teamId))) unseated.push([index, teamId]);
    else put(seat, teamId, clubOf);
  }
  for (const [index, teamId] of unseated) {
    const onward = new Set(
      [...seats.slice(index), ...seats.slice(0, index)].map(seat => seat.list),
    );
    const lists = [...onward].sort((a, b) => (a.size === 1) - (b.size === 1));
    seatCheaply(teamId, lists, clubOf);
  }
  return [...order.slice(0, seedCount), ...seats.map(seat => seat.teamId)];
}

/** What `withClubsApart` needs to know of `teams`, each `{id, clubId}`. */
export function clubsOf(teams, seedCount) {
  const clubs = new Map(teams.map(({ id, clubId }) => [id, clubId ?? id]));
  return { clubOf: teamId => clubs.get(teamId), seedCount };
}
