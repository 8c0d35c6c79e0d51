import { BYE, UNDECIDED, buildBracket, isMatch } from '@pelota/rules/bracket';
import { paddedSlots, seededSlots } from '@pelota/rules/draw';
import { roundKeys, roundName } from '@pelota/rules/stageText';
import fc from 'fast-check';
import { CARD, layOut, matchesOf } from './geometry';
import { heldInFrame, windowOf, zoomed } from './viewport';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 2027, numRuns: 300 });

function cupOf(slots, winners = []) {
  const results = new Map(
    winners.map((winner, slot) => [slot, winner === 'unplayed' ? undefined : { winner }]),
  );
  const side = teamId =>
    new Map([
      [BYE, { bye: true }],
      [UNDECIDED, null],
    ]).get(teamId) ?? (teamId ? { teamId } : null);
  const describe = tie => ({
    matchId: isMatch(tie) ? `m${tie.slot}` : null,
    home: side(tie.home),
    away: side(tie.away),
    winnerId: tie.onward,
  });
  return matchesOf({
    rounds: buildBracket(slots, tie => results.get(tie.slot)).map(ties => ({
      name: roundName(roundKeys({ entrants: slots })[Math.log2(slots.length / ties.length) - 1]),
      ties: ties.map(describe),
    })),
  });
}

const anyCup = fc
  .tuple(
    fc.array(fc.boolean(), { maxLength: 62, size: 'max' }),
    fc.array(fc.constantFrom('home', 'home', 'away', null, 'unplayed'), {
      minLength: 64,
      maxLength: 64,
    }),
  )
  .map(([filled, winners]) =>
    cupOf(
      paddedSlots([true, ...filled, true].map((team, index) => (team ? `t${index}` : null))),
      winners,
    ),
  );

const touches =
  ([x, y]) =>
  card =>
    x >= card.x && x <= card.x + CARD.width && y >= card.y && y <= card.y + CARD.height;

test('no two cards overlap, all lie within the drawing, and every line ends on its cards', () => {
  holds(anyCup, fc.nat(), (cup, pick) => {
    const { cards, champion, lines, width, height } = layOut(cup, pick % cup.rounds.length);
    const all = [...cards, champion];
    expect(
      all.filter(a =>
        all.some(
          b => a !== b && Math.abs(a.x - b.x) < CARD.width && Math.abs(a.y - b.y) < CARD.height,
        ),
      ),
    ).toEqual([]);
    expect(
      all.every(
        ({ x, y }) => x >= 0 && y >= 0 && x + CARD.width <= width && y + CARD.height <= height,
      ),
    ).toBe(true);

    const shown = cards.map(card => card.match);
    expect(lines).toHaveLength(
      [cup.decider, ...shown.flatMap(match => match.feeders)].filter(feeder =>
        shown.includes(feeder),
      ).length,
    );
    for (const { points } of lines) {
      const [from, to] = [points[0], points.at(-1)].map(point => all.find(touches(point)));
      expect((to === champion ? [cup.decider] : to.match.feeders).includes(from.match)).toBe(true);
    }
  });
});

test('an undecided side always knows which match it comes from', () => {
  holds(anyCup, cup =>
    expect(
      cup.treeOrder.every(
        ({ home, away, feeders }) => (home || feeders[0]) && (away || feeders[1]),
      ),
    ).toBe(true),
  );
});

test('byes take no room: a stepladder is one row, and 13 teams are five', () => {
  const stepladder = paddedSlots(
    Object.assign([], { 0: 'a', 1: 'b', 2: 'c', 4: 'd', 8: 'e', 16: 'f' }),
  );
  expect(layOut(cupOf(stepladder))).toMatchObject({ rows: 1, cards: { length: 5 } });
  expect(layOut(cupOf(seededSlots([...'abcdefghijklm'])))).toMatchObject({
    rows: 5,
    cards: { length: 12 },
  });
});

test('no pan or pinch loses the drawing, and all that is in view is rendered', () => {
  const size = most =>
    fc.record({
      width: fc.integer({ min: 280, max: most }),
      height: fc.integer({ min: 200, max: most }),
    });
  const move = fc.record({
    x: fc.integer({ min: -9000, max: 9000 }),
    y: fc.integer({ min: -9000, max: 9000 }),
    factor: fc.double({ min: 0.01, max: 50, noNaN: true }),
  });
  holds(size(15000), size(900), fc.array(move, { minLength: 1 }), (content, frame, moves) => {
    const step = (from, by) =>
      heldInFrame(
        {
          ...zoomed(from, by.factor, { x: 100, y: 100 }, content, frame),
          x: from.x + by.x,
          y: from.y + by.y,
        },
        content,
        frame,
      );
    const view = moves.reduce(step, { x: 0, y: 0, scale: 1 });
    const [left, top, right, bottom] = windowOf(view, content, frame);
    for (const [offset, axis, from, to] of [
      [view.x, 'width', left, right],
      [view.y, 'height', top, bottom],
    ]) {
      const inView =
        Math.min(frame[axis], offset + to * view.scale) - Math.max(0, offset + from * view.scale);
      expect(inView).toBeCloseTo(Math.min(frame[axis], content[axis] * view.scale));
    }
  });
});
