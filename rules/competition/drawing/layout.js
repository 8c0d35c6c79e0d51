// Where a bracket's cards and lines go, on a screen and on paper. Only matches get a card, so a bye
// takes no room at all. Sizes are the drawing's own, and whatever shows it may scale them.

export const MARGIN = 12;
export const CARD_HEAD = 20;
export const COLUMN_GAP = 20;
const CARD_HEIGHTS = [88, 116];
const LEAST_ROW_GAP = 4;
export const LEAST_PITCH = CARD_HEIGHTS[0] + LEAST_ROW_GAP;
const RUNG_GAP = 14;
const WIDEST_PITCH = 260;

export const within = (value, least, most) => Math.max(least, Math.min(value, most));

/** A room for so many `columns`, each a `stride` from the last. */
export function roomOf(width, height, columns) {
  // A lone column leaves the lines to the next round in view.
  const stride = columns > 1 ? (width - 2 * MARGIN + COLUMN_GAP) / columns : width - MARGIN;
  return { width, height, columns, stride, cardWidth: stride - COLUMN_GAP };
}

/** The champion stands over the final. Where a bye took the final's place, it has a column to itself. */
export function columnCount({ rounds, decider, hasChampion, forThird, isLadder }) {
  if (isLadder) return 1;
  const { matches } = rounds[rounds.length - 1];
  const overFinal =
    matches.includes(decider) && matches.every(match => match === decider || match === forThird);
  return rounds.length + Number(hasChampion && !overFinal);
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
export const levelIn = (card, sides) =>
  card.y + CARD_HEAD + (sides * (card.height - CARD_HEAD)) / 2;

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
function layOutDownwards({ treeOrder, isLadder, hasChampion }, room) {
  const rows = treeOrder.length + Number(hasChampion);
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
  const champion = hasChampion ? boxAt(undefined, cards.length) : null;
  const lines = cards.slice(0, isLadder ? rows - 1 : 0).map(({ match, y }) => ({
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
 * Lays out the result of `matchesOf` for a room (see `roomOf`) whose leftmost column is `first`. Gives
 * boxes `{x, y, width, height}`: the `cards`, each with its `match`, any `champion`, and those of both
 * that are `inView` from side to side. Also the `lines`, each with the `teamId` that went along it,
 * the number of `rows`, their `pitch`, the `edge` above the first, and the whole `height`.
 */
export function layOut(cup, first, room) {
  if (cup.isLadder || (!cup.hasFinal && cup.rounds.length === 1)) return layOutDownwards(cup, room);
  const [last, lastOfAll] = [first + room.columns - 1, columnCount(cup) - 1];
  const { cells, rows } = gridOf(cup, first, last);
  const ending = cup.hasFinal && last >= lastOfAll;
  const stacked = ending ? 1 + Number(cup.hasChampion) + Number(Boolean(cup.forThird)) : 1;
  const pitch = pitchOf(rows, room, LEAST_PITCH, WIDEST_PITCH);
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
  const champion =
    ending && cup.hasChampion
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

/** Lays out every round at once. The drawing is taller than `height` if its rows need it. */
export const layOutWhole = (cup, width, height) =>
  layOut(cup, 0, roomOf(width, height, columnCount(cup)));
