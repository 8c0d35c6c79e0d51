// Gives matches their times: the first turn at which the court, the teams and the players are free.
//
// A match's `turns` are the JSON of each `[venue, time]` that it has had, starting with its time at
// no venue, so that undoing a change brings the time back. They are null once a person has set the
// time, which is then never moved.
import { teamIdsOf } from '../match/matches.js';
import { compareText } from '../text/names.js';
import { bookingOf, needsOf } from './bookings.js';
import { startsIn } from './calendar.js';
import { treeSlot } from './playingOrder.js';

/** The `turns` of a match that has just been given its round's time. */
export const firstTurns = roundAt => JSON.stringify([['', roundAt]]);

const isCourt = need => need.kind === 'court';
const depthOf = match => Math.floor(Math.log2(treeSlot(match) ?? 1));
const inTieOrder = (a, b) => a.leg - b.leg || a.orderInLeg - b.orderInLeg;

/** The matches that need a turn, in the order that they take one: those that are new, or have another venue or a new team. `formerOf(id)` gives a match as it was. */
export function arrivalsAmong(matches, formerOf) {
  return matches
    .flatMap(match => {
      if (!match.turns || match.calledOff) return [];
      const former = formerOf(match.id);
      const stays = match.venue === former?.venue;
      if (stays && teamIdsOf(match).every(id => !id || teamIdsOf(former).includes(id))) return [];
      const turns = new Map(JSON.parse(match.turns));
      const sameHost = stays || (former && match.homeTeamId === former.homeTeamId);
      const had = former && turns.get(match.venue);
      const from = sameHost ? match.scheduledAt : turns.get('');
      return { match, turns, stays, had, from, wanted: had ?? (sameHost ? from : undefined) };
    })
    .sort(
      (a, b) =>
        !a.had - !b.had ||
        compareText(a.from, b.from) ||
        depthOf(b.match) - depthOf(a.match) ||
        a.match.leg - b.match.leg ||
        (a.match.bracketSlot ?? 0) - (b.match.bracketSlot ?? 0) ||
        inTieOrder(a.match, b.match),
    );
}

/** The ends of a knockout's matches, which those after them in the tie or the bracket wait for. */
function bracketEnds() {
  const inSlot = new Map();
  const listAt = (stageId, slot) => {
    const key = `${stageId} ${slot}`;
    return inSlot.get(key) ?? inSlot.set(key, []).get(key);
  };
  return {
    add(booking) {
      const { turns, groupNumber, stageId, bracketSlot } = booking.match;
      if (turns && !groupNumber) listAt(stageId, bracketSlot).push(booking);
    },
    before(match) {
      if (match.groupNumber) return [];
      return [
        ...[0, 1].flatMap(side => listAt(match.stageId, 2 * treeSlot(match) + side)),
        ...listAt(match.stageId, match.bracketSlot).filter(
          other => inTieOrder(other.match, match) < 0,
        ),
      ].map(booking => booking.until);
    },
  };
}

/**
 * Times the `arrivals` among a competition's matches, in place. All the others stay. The `diary`
 * holds what other competitions have booked.
 */
export function takeTurns({ matches, stages }, arrivals, { diary, playersOf, inZone }) {
  const [ends, starts, fullSpans] = [bracketEnds(), new Map(), new Map()];
  function book(match, needs = needsOf(match, playersOf)) {
    if (match.postponed || match.calledOff) return;
    const booking = bookingOf(match);
    diary.add(booking, needs);
    ends.add(booking);
  }

  /** A time stays unless a player is due elsewhere, or its court has been given to another match meanwhile. */
  function mayKeep({ match, wanted, stays, had }, needs) {
    const booking = bookingOf(match, Date.parse(wanted));
    const takesCourt = other => !stays && (!had || other.match.turns);
    return !needs.some(need =>
      diary.holderOf(need, booking, isCourt(need) ? takesCourt : undefined),
    );
  }

  function firstFree({ match, turns }, needs, from) {
    const { calendar } = stages.find(({ id }) => id === match.stageId);
    if (!starts.has(match.stageId))
      starts.set(match.stageId, startsIn(calendar ?? { firstAt: turns.get('') }, inZone));
    const nextStart = starts.get(match.stageId);
    let time = nextStart(from);
    for (let index = 0; index < needs.length; index++) {
      const holder = diary.holderOf(needs[index], bookingOf(match, time));
      if (holder) [time, index] = [nextStart(holder.until), -1];
    }
    return time;
  }

  function newTime(arrival, needs) {
    const { match } = arrival;
    const from = Math.max(Date.parse(arrival.from), ...ends.before(match));
    // So that a crowded court's turns are not all tried again for each match.
    const court = `${match.stageId} ${match.venueKey}`;
    const full = fullSpans.get(court);
    const start = full?.from <= from ? Math.max(from, full.until) : from;
    const until = firstFree(arrival, needs.filter(isCourt), start);
    fullSpans.set(court, { from, until });
    return new Date(firstFree(arrival, needs, until)).toISOString();
  }

  const arriving = new Set(arrivals.map(({ match }) => match));
  for (const match of matches) if (!arriving.has(match)) book(match);
  for (const arrival of arrivals) {
    const { match, turns, wanted } = arrival;
    const needs = needsOf(match, playersOf);
    match.scheduledAt = wanted && mayKeep(arrival, needs) ? wanted : newTime(arrival, needs);
    match.turns = JSON.stringify([...turns.set(match.venue, match.scheduledAt)]);
    book(match, needs);
  }
}
