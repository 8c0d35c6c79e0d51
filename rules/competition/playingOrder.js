// Which matches must be played before which.
import { THIRD_PLACE_SLOT } from './bracket.js';
import { slotOfSource } from './stages.js';

/** The match for third place stands beside the final. */
export const treeSlot = ({ bracketSlot }) => (bracketSlot === THIRD_PLACE_SLOT ? 1 : bracketSlot);

const leadsTo = (slot, top) => (slot > top ? leadsTo(Math.floor(slot / 2), top) : slot === top);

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
