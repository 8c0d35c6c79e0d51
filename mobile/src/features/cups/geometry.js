// Where a bracket's cards and lines go. Only matches get a card, so a bye takes no room at all.
import { SIDES } from '@pelota/rules/match/formats';

export const MARGIN = 12;
export const CARD_HEAD = 20;
const COLUMN_GAP = 20;
const HEADINGS = 26;
const TWO_COLUMNS_FROM = 350;
const LEAST_WIDTH = 260;
const CARD_HEIGHTS = [88, 116];
const LEAST_ROW_GAP = 4;
const RUNG_GAP = 14;
const WIDEST_PITCH = 260;

export const within = (value, least, most) => Math.max(least, Math.min(value, most));

/**
 * What a frame has room for: a whole number of the `columns` needed, each a `stride` from the last,
 * under any `headings`. Sizes are the drawing's own, which is shown at `scale` for larger text.
 */
export function roomIn(frame, { textScale = 1, needed = 2 } = {}) {
  const scale = within(textScale, 1, frame.width / LEAST_WIDTH);
  const width = frame.width / scale;
  const columns = width >= TWO_COLUMNS_FROM && needed > 1 ? 2 : 1;
  const headings = columns > 1 ? HEADINGS : 0;
  // A lone column leaves the lines to the next round in view.
  const stride = columns > 1 ? (width - 2 * MARGIN + COLUMN_GAP) / columns : width - MARGIN;
  return {
    scale,
    width,
    height: frame.height / scale - headings,
    columns,
    headings,
    stride,
    cardWidth: stride - COLUMN_GAP,
  };
}

/**
 * The rounds that have matches, as `{name, matches}`. A match is its tie with, for
 * each side, the `feeders` match that it comes from through any byes, or null. `decider` is the
 * match that makes the champion, and `treeOrder` lists each match after all that lie before it.
 * The match `forThird` place is listed with the final. A knockout that stops early has no final.
 * One that `isLadder` has a match a round, each for the winner of the last.
 */
export function matchesOf({ rounds, thirdPlace }) {
  const played = rounds.map(({ name, ties: [{ roundKey, stageKey }] }) => ({
    name,
    roundKey,
    stageKey,
    matches: [],
  }));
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
    isLadder:
      ends.length === 1 &&
      !forThird &&
      treeOrder.includes(ends[0]) &&
      treeOrder.every((match, index) => !index || match.feeders.includes(treeOrder[index - 1])),
    forThird,
  };
}

/** The champion stands over the final. Where a bye took the final's place, it has a column to itself. */
export function columnCount({ rounds, decider, hasFinal, forThird, isLadder }) {
  if (isLadder) return 1;
  const { matches } = rounds[rounds.length - 1];
  const overFinal =
    matches.includes(decider) && matches.every(match => match === decider || match === forThird);
  return rounds.length + Number(hasFinal && !overFinal);
}

/**
 * Maps matches to their `{column, row}`. Only the columns in view, from `first` to `last`, are given
 * rows, so they are always packed. A later match is placed only if one of those leads to it.
 */
function gridOf({ rounds, treeOrder }, first, last) {
  const columnOf = new Map(
    rounds.flatMap(({ matches }, index) => matches.map(match => [match, index])),
  );
  const cells = new Map();
  let rows = 0;
  for (const match of treeOrder) {
    const column = columnOf.get(match);
    const fed = match.feeders.flatMap(feeder => cells.get(feeder)?.row ?? []);
    if (fed.length) cells.set(match, { column, row: (fed[0] + fed[fed.length - 1]) / 2 });
    else if (column >= first && column <= last) cells.set(match, { column, row: rows++ });
  }
  return { cells, rows };
}

/** The distance between rows at which a whole number of them fills the room: in pairs, where the next round shows. */
function pitchOf(rows, { height, columns }, least, most) {
  const fitting = Math.max(1, Math.floor(height / least));
  const paired = columns > 1 && fitting > 3 ? fitting - (fitting % 2) : fitting;
  return within(height / (rows > fitting ? paired : rows), least, most);
}

/** A height within a card: 0 is the top of its first side, 1 between the two, and 2 its foot. */
const levelIn = (card, sides) => card.y + CARD_HEAD + (sides * (card.height - CARD_HEAD)) / 2;

/** A line into a card at `y`. From a round that is folded away, it is only a stub. */
function lineInto(card, y, from) {
  if (!from)
    return [
      [card.x - COLUMN_GAP, y],
      [card.x, y],
    ];
  const bend = card.x - COLUMN_GAP / 2;
  return [
    [from.x + from.width, levelIn(from, 1)],
    [bend, levelIn(from, 1)],
    [bend, y],
    [card.x, y],
  ];
}

function linesOf(placed, champion, decider) {
  const lines = [...placed.values()].flatMap(card =>
    card.match.feeders.flatMap((feeder, side) =>
      feeder
        ? {
            teamId: feeder.winnerId,
            points: lineInto(card, levelIn(card, side + 0.5), placed.get(feeder)),
          }
        : [],
    ),
  );
  const final = placed.get(decider);
  if (!champion || !final) return lines;
  const middle = final.x + final.width / 2;
  const points =
    final.x === champion.x
      ? [
          [middle, final.y],
          [middle, champion.y + champion.height],
        ]
      : lineInto(champion, levelIn(final, 1), final);
  return [...lines, { teamId: decider.winnerId, points }];
}

/** A ladder, or a lone round, runs down the screen. */
function layOutDownwards({ treeOrder, isLadder }, room) {
  const rows = treeOrder.length + Number(isLadder);
  const pitch = pitchOf(rows, room, ...CARD_HEIGHTS.map(height => height + RUNG_GAP));
  const [width, height, edge] = [room.width - 2 * MARGIN, pitch - RUNG_GAP, RUNG_GAP / 2];
  const boxAt = (match, row) => ({
    match,
    column: 0,
    x: MARGIN,
    y: edge + row * pitch,
    width,
    height,
  });
  const cards = treeOrder.map(boxAt);
  const champion = isLadder ? boxAt(undefined, cards.length) : null;
  const lines = (isLadder ? cards : []).map(({ match, y }) => ({
    teamId: match.winnerId,
    points: [height, pitch].map(down => [room.width / 2, y + down]),
  }));
  return {
    cards,
    champion,
    inView: cards.concat(champion ?? []),
    lines,
    rows,
    pitch,
    edge,
    height: Math.max(room.height, rows * pitch),
  };
}

/**
 * Lays out the result of `matchesOf` for a room (see `roomIn`) whose leftmost column is `first`. Gives
 * boxes `{x, y, width, height}`: the `cards`, each with its `match`, any `champion`, and those of both
 * that are `inView` from side to side. Also the `lines`, each with the `teamId` that went along it,
 * the number of `rows`, their `pitch`, the `edge` above the first, and the whole `height`.
 */
export function layOut(cup, first, room) {
  if (cup.isLadder || (!cup.hasFinal && cup.rounds.length === 1)) return layOutDownwards(cup, room);
  const [last, lastOfAll] = [first + room.columns - 1, columnCount(cup) - 1];
  const { cells, rows } = gridOf(cup, first, last);
  const ending = cup.hasFinal && last >= lastOfAll;
  const stacked = ending ? 2 + Number(Boolean(cup.forThird)) : 1;
  const pitch = pitchOf(rows, room, CARD_HEIGHTS[0] + LEAST_ROW_GAP, WIDEST_PITCH);
  const height = Math.floor(within(Math.min(pitch, room.height / stacked) - 12, ...CARD_HEIGHTS));
  const width = room.cardWidth;
  const boxAt = (column, y, match) => ({
    match,
    column,
    x: MARGIN + column * room.stride,
    y,
    width,
    height,
  });

  const placed = new Map(
    [...cells].map(([match, { column, row }]) => [match, boxAt(column, row * pitch, match)]),
  );
  const cards = [...placed.values()].sort((a, b) => a.x - b.x || a.y - b.y);
  const step = height + within((room.height - stacked * height) / stacked, LEAST_ROW_GAP, 28);
  const final = placed.get(cup.decider);
  const champion = ending
    ? boxAt(lastOfAll, (final?.y ?? 0) - (final?.column === lastOfAll ? step : 0))
    : null;
  if (ending && cup.forThird) cards.push(boxAt(lastOfAll, (final?.y ?? 0) + step, cup.forThird));

  const boxes = champion ? [...cards, champion] : cards;
  const inView = boxes.filter(box => box.column <= last);
  const top = Math.min(...inView.map(box => box.y));
  const span = Math.max(...inView.map(box => box.y)) + height - top;
  const edge =
    (span <= room.height ? room.height - span : Math.min(pitch, room.height) - height) / 2;
  for (const box of boxes) box.y += edge - top;
  return {
    cards,
    champion,
    inView,
    lines: linesOf(placed, champion, cup.decider),
    rows,
    pitch,
    edge,
    height: span + 2 * edge,
  };
}

export const playsIn = (teamId, match) =>
  Boolean(teamId) && SIDES.some(side => match[side]?.teamId === teamId);

/** Whether a team plays in a match, or will if it goes on winning. */
export const mayReach = (teamId, match) =>
  Boolean(teamId && match) &&
  (playsIn(teamId, match) ||
    SIDES.some((side, index) => !match[side] && mayReach(teamId, match.feeders?.[index])));
