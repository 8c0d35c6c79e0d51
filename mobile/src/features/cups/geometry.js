// Where a bracket's cards and lines go. Only matches get a card, so a bye takes no room at all.
import { SIDES } from '@pelota/rules/formats';

export const CARD = { width: 248, head: 26, row: 38, height: 104 };
export const MARGIN = 16;
export const HEADINGS = 40;
const COLUMN_GAP = 32;
const ROW_GAP = 12;

/**
 * The rounds that have matches, as `{name, matches}`. A match is its tie with, for
 * each side, the `feeders` match that it comes from through any byes, or null. `decider` is the
 * match that makes the champion, and `treeOrder` lists each match after all that lie before it.
 * The match `forThird` place is listed with the final. A knockout that stops early has no final.
 */
export function matchesOf({ rounds, thirdPlace }) {
  const played = rounds.map(({ name }) => ({ name, matches: [] }));
  const treeOrder = [];

  function visit(round, index) {
    if (round < 0) return null;
    const tie = rounds[round].ties[index];
    const feeders = SIDES.map((_, side) => visit(round - 1, 2 * index + side));
    if (!tie.matchId) return feeders[SIDES.findIndex(side => !tie[side]?.bye)] ?? null;
    const { name, matches } = played[round];
    const match = { ...tie, round: name, feeders };
    matches.push(match);
    treeOrder.push(match);
    return match;
  }
  const ends = rounds[rounds.length - 1].ties.map((_, index) => visit(rounds.length - 1, index));
  const forThird = thirdPlace?.matchId
    ? { ...thirdPlace, round: played[played.length - 1].name }
    : null;
  if (forThird) played[played.length - 1].matches.push(forThird);
  return {
    rounds: played.filter(round => round.matches.length),
    treeOrder,
    decider: ends[0],
    hasFinal: ends.length === 1,
    forThird,
  };
}

const columnX = column => MARGIN + column * (CARD.width + COLUMN_GAP);

function elbow(from, to, y) {
  const bend = to.x - COLUMN_GAP / 2;
  const start = from.y + CARD.head + CARD.row;
  return [
    [from.x + CARD.width, start],
    [bend, start],
    [bend, y],
    [to.x, y],
  ];
}

/** The champion hangs under the final, so that a phone shows both. With no final, it takes a column. */
function crown(last, cards, columnCount) {
  const alone = last && cards.every(card => card === last || card.x < last.x);
  const place = alone
    ? { x: last.x, y: last.y + CARD.height + COLUMN_GAP }
    : { x: columnX(columnCount), y: last?.y ?? HEADINGS };
  if (!last) return { place };
  const middle = last.x + CARD.width / 2;
  return {
    place,
    points: alone
      ? [
          [middle, last.y + CARD.height],
          [middle, place.y],
        ]
      : elbow(last, place, last.y + CARD.head + CARD.row),
  };
}

/**
 * Lays out the result of `matchesOf` from its round number `first` on. Gives the `cards` round by
 * round, the `champion`'s place, the `lines` (each with the `teamId` that went along it), the
 * `columns`, the number of `rows`, and the whole `width` and `height`.
 */
export function layOut({ rounds, treeOrder, decider, hasFinal, forThird }, first = 0) {
  const columns = rounds.slice(first).map(({ name }, index) => ({ name, x: columnX(index) }));
  const xOf = new Map(columns.map(({ name, x }) => [name, x]));
  const placed = new Map();
  const lines = [];
  let rows = 0;
  const newRow = () => HEADINGS + rows++ * (CARD.height + ROW_GAP);

  for (const match of treeOrder.filter(each => xOf.has(each.round))) {
    const feeders = match.feeders.map(feeder => placed.get(feeder));
    const ys = feeders.filter(Boolean).map(feeder => feeder.y);
    const card = {
      match,
      x: xOf.get(match.round),
      y: ys.length ? (ys[0] + ys[ys.length - 1]) / 2 : newRow(),
    };
    placed.set(match, card);
    feeders.forEach((feeder, side) => {
      if (feeder)
        lines.push({
          teamId: feeder.match.winnerId,
          points: elbow(feeder, card, card.y + CARD.head + (side + 0.5) * CARD.row),
        });
    });
  }

  const cards = [...placed.values()].sort((a, b) => a.x - b.x || a.y - b.y);
  const { place: champion, points } = hasFinal
    ? crown(placed.get(decider), cards, columns.length)
    : {};
  if (points) lines.push({ teamId: decider.winnerId, points });
  if (forThird)
    cards.push({ match: forThird, x: champion.x, y: champion.y + CARD.height + COLUMN_GAP });
  const boxes = champion ? [...cards, champion] : cards;
  return {
    cards,
    champion,
    lines,
    columns,
    rows,
    width: Math.max(0, ...boxes.map(box => box.x)) + CARD.width + MARGIN,
    height: Math.max(0, ...boxes.map(box => box.y)) + CARD.height + MARGIN,
  };
}

export const playsIn = (teamId, match) =>
  Boolean(teamId) && SIDES.some(side => match[side]?.teamId === teamId);
