// When matches can be played: their turns at a venue, what is booked twice, and which comes first.
import { compareText, fold } from '../text/names.js';
import { THIRD_PLACE_SLOT } from './bracket.js';
import { slotOfSource } from './stages.js';

export const MINUTES_BETWEEN_MATCHES = 90;

const MINUTE_MS = 60000;

export const gapMs = stage =>
  (stage?.calendar?.minutesBetweenMatches ?? MINUTES_BETWEEN_MATCHES) * MINUTE_MS;

/** Until when a match of the stage keeps its court, its teams and its referees. */
export const endOf = (scheduledAt, stage) =>
  new Date(Date.parse(scheduledAt) + Math.max(gapMs(stage), MINUTE_MS)).toISOString();

export const overlap = (one, other) =>
  one.scheduledAt < other.endsAt && other.scheduledAt < one.endsAt;

/** Gives `isDoubled(match, need)`: whether a match that overlaps it has that need too. */
export function doubleBookings(matches, needsOf) {
  const [holders, doubled] = [new Map(), new Set()];
  for (const match of [...matches].sort((a, b) => compareText(a.scheduledAt, b.scheduledAt))) {
    for (const need of new Set(needsOf(match))) {
      const holder = holders.get(need);
      if (holder && overlap(holder, match))
        for (const { id } of [holder, match]) doubled.add(`${id} ${need}`);
      if (!holder || match.endsAt > holder.endsAt) holders.set(need, match);
    }
  }
  return ({ id }, need) => doubled.has(`${id} ${need}`);
}

/** The match for third place stands beside the final. */
const treeSlot = ({ bracketSlot }) => (bracketSlot === THIRD_PLACE_SLOT ? 1 : bracketSlot);
const depthOf = slot => Math.floor(Math.log2(slot));
const leadsTo = (slot, top) => (slot > top ? leadsTo(Math.floor(slot / 2), top) : slot === top);

function firstFree(from, others, gap) {
  const time = others
    .map(other => Date.parse(other.scheduledAt))
    .sort((a, b) => a - b)
    .reduce((free, taken) => (Math.abs(taken - free) < gap ? taken + gap : free), Date.parse(from));
  return new Date(time).toISOString();
}

/** The `turns` of a match that has just been given its round's time. */
export const firstTurns = roundAt => JSON.stringify([['', roundAt]]);

/**
 * Gives each match that has come to a venue the first free turn of its round there, in place. Those
 * already there stay. `formerOf(id)` gives a match as it was.
 *
 * A match's `turns` are the JSON of each `[venue, time]` that it has had, starting with its round's
 * time at no venue, so that undoing a change brings the time back. They are null once a person has
 * set the time, which is then never moved.
 */
export function takeTurns({ matches, stages }, formerOf) {
  const hasCome = match => match.turns && match.venue !== (formerOf(match.id)?.venue ?? '');
  if (!matches.some(hasCome)) return;

  const depth = match => depthOf(treeSlot(match) ?? 1);
  const courts = new Map();
  function courtOf(match) {
    const key = [
      match.stageId,
      match.groupNumber ? match.round : depth(match),
      fold(match.venue),
    ].join('\n');
    return courts.get(key) ?? courts.set(key, []).get(key);
  }
  for (const match of matches) if (!hasCome(match)) courtOf(match).push(match);

  const arrivals = matches.filter(hasCome).map(match => {
    const turns = new Map(JSON.parse(match.turns));
    const sameHost = match.homeTeamId === formerOf(match.id)?.homeTeamId;
    return {
      match,
      turns,
      had: turns.get(match.venue),
      from: sameHost ? match.scheduledAt : turns.get(''),
    };
  });
  arrivals.sort(
    (a, b) =>
      !a.had - !b.had ||
      compareText(a.from, b.from) ||
      (a.match.bracketSlot ?? 0) - (b.match.bracketSlot ?? 0) ||
      a.match.orderInLeg - b.match.orderInLeg,
  );
  for (const { match, turns, had, from } of arrivals) {
    const others = match.venue ? courtOf(match) : [];
    const isKept = had && !others.some(other => other.turns && other.scheduledAt === had);
    const gap = gapMs(stages.find(stage => stage.id === match.stageId));
    match.scheduledAt = isKept ? had : firstFree(from, others, gap);
    match.turns = JSON.stringify([...turns.set(match.venue, match.scheduledAt)]);
    others.push(match);
  }
}

/** The entrants of its stage who can come to a match. */
function entrantsOf(match, { kind, groups, entrants }) {
  if (kind === 'knockout')
    return entrants.filter((_, index) => leadsTo(entrants.length + index, treeSlot(match)));
  return [match.homeSeat, match.awaySeat].map(seat => groups?.[match.groupNumber - 1][seat]);
}

/** Whether the result of the `earlier` match has a say in who plays the `later` one, or is of an earlier leg of its tie. */
export function feeds(stages, earlier, later) {
  const [from, to] = [earlier, later].map(match => stages.find(({ id }) => id === match.stageId));
  if (!from || !to) return false;
  const slot = treeSlot(earlier);
  if (from === to && earlier.bracketSlot === later.bracketSlot) return earlier.leg < later.leg;
  if (from === to)
    return from.kind === 'knockout' && slot > treeSlot(later) && leadsTo(slot, treeSlot(later));
  return entrantsOf(later, to).some(source => {
    if (source?.stageId !== from.id) return false;
    if (from.kind === 'groups') return !source.group || source.group === earlier.groupNumber;
    return earlier.bracketSlot !== THIRD_PLACE_SLOT && leadsTo(slot, slotOfSource(from, source));
  });
}
