// Where the view comes to rest on a drawing (see `layOut`). A `top` is the drawing's y at the top of the room.
import { within } from '@pelota/rules/competition/drawing/layout';

/** How many rows the view would sooner move than cut a card. */
const CUT_COSTS = 1.1;

const isWhole = (box, top, room) =>
  box.y >= top - 0.5 && box.y + box.height <= top + room.height + 0.5;

export const isCut = (box, top, room) =>
  box.y + box.height > top && box.y < top + room.height && !isWhole(box, top, room);

const leastBy = (items, costOf) =>
  items.map(item => ({ item, cost: costOf(item) })).sort((a, b) => a.cost - b.cost)[0]?.item;

/** The top near `wanted` that cuts fewest cards, and shows all of any `focus` card. */
export function restingTop({ inView, edge, pitch, height }, room, wanted, focus) {
  const lowest = Math.max(0, height - room.height);
  // Either end can be reached, whatever it cuts.
  const end = [0, lowest].find(
    top => Math.abs(top - within(wanted, 0, lowest)) < Math.min(pitch, lowest) / 2,
  );
  if (!focus && end !== undefined) return end;
  const tops = [...new Set(inView.map(box => within(box.y - edge, 0, lowest)))];
  // No top spares the cards of every round of a wide view.
  const leading = inView.filter(box => box.column <= inView[0].column + 1);
  return leastBy(
    tops,
    top =>
      Math.abs(top - wanted) +
      CUT_COSTS * pitch * leading.filter(box => isCut(box, top, room)).length +
      (focus && !isWhole(focus, top, room) ? height : 0),
  );
}

/** The top in the drawing `to` that leaves in place what is in the middle of `from`, or a card in view that `isKept`. */
export function carriedTop(from, to, room, top, isKept) {
  const moved = new Map(to.cards.map(card => [card.match, card]));
  const anchor = leastBy(
    from.cards.filter(card => moved.has(card.match)),
    card =>
      isKept(card.match) && isWhole(card, top, room)
        ? -1
        : card.column * from.height + Math.abs(card.y + card.height / 2 - top - room.height / 2),
  );
  return anchor ? top + moved.get(anchor.match).y - anchor.y : 0;
}
