import { columnCount, layOutWhole } from '@pelota/rules/competition/drawing/layout';

/** In the drawing's own sizes. It leaves the lines a sixth of each column. */
const COLUMN_WIDTH = 120;
/** A small cup's cards are this much lower than in the round-by-round view. */
const SHRINKING = 1.6;
/** What a card grows to, where its round leaves the room. */
const CLEAR_HEIGHT = 14;
const ROW_GAP = 1.5;

/** A whole cup's `cards`, `champion` and `lines` (see `layOut`), squeezed to fit a frame. */
export function wholeShape(cup, frame) {
  const width = Math.max(frame.width, columnCount(cup) * COLUMN_WIDTH);
  const { cards, champion, lines, height } = layOutWhole(cup, width, frame.height * SHRINKING);
  const [across, down] = [frame.width / width, frame.height / height];
  const squeezed = box => ({
    match: box.match,
    x: box.x * across,
    y: box.y * down,
    width: box.width * across,
    height: Math.max(1, box.height * down - ROW_GAP),
  });
  function grown(card) {
    const box = squeezed(card);
    const gaps = cards
      .filter(other => other !== card && other.column === card.column)
      .map(other => Math.abs(other.y - card.y) * down - ROW_GAP);
    const more = Math.max(0, Math.min(CLEAR_HEIGHT, ...gaps) - box.height);
    return { ...box, y: box.y - more / 2, height: box.height + more };
  }
  function raised(box) {
    const more = Math.max(0, 1.5 * CLEAR_HEIGHT - box.height);
    return { ...box, y: box.y - 1.4 * more, height: box.height + more };
  }
  return {
    cards: cards.map(grown),
    champion: champion && raised(squeezed(champion)),
    lines: lines.map(({ teamId, points }) => ({
      teamId,
      points: points.map(([x, y]) => [x * across, y * down]),
    })),
  };
}

export function nearestCard(cards, { x, y }) {
  const past = (at, start, length) => Math.max(start - at, at - start - length, 0);
  const distance = card => Math.hypot(past(x, card.x, card.width), past(y, card.y, card.height));
  return cards.reduce((best, card) => (distance(card) < distance(best) ? card : best));
}
