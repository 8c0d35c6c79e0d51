import { BYE, UNDECIDED, buildBracket, isMatch } from '@pelota/rules/competition/bracket';
import { columnCount, layOut } from '@pelota/rules/competition/drawing/layout';
import { matchesOf } from '@pelota/rules/competition/drawing/tree';
import { paddedSlots, seededSlots } from '@pelota/rules/competition/draw';
import { roundKeys, roundName } from '@pelota/rules/competition/stageText';
import fc from 'fast-check';
import { nameLines } from '../../utils/nameLines';
import { roomIn } from './geometry';
import { isCut, restingTop } from './viewport';
import { nearestCard, wholeShape } from './wholeShape';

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

const PHONE = roomIn({ width: 390, height: 620 });
const anyRoom = fc
  .record({ width: fc.integer({ min: 320, max: 430 }), height: fc.integer({ min: 200, max: 900 }) })
  .map(frame => roomIn(frame));
const firstsOf = (cup, room) => [...Array(Math.max(1, columnCount(cup) - room.columns + 1)).keys()];

test('the rounds in view have all their cards, apart and within the frame, and either end can be reached', () => {
  holds(anyCup, anyRoom, fc.nat(), (cup, room, pick) => {
    const first = pick % firstsOf(cup, room).length;
    const drawing = layOut(cup, first, room);
    const { inView, height } = drawing;
    const left = first * room.stride;
    expect(inView.filter(box => box.match)).toHaveLength(
      cup.rounds
        .slice(first, cup.isLadder ? Infinity : first + room.columns)
        .flatMap(round => round.matches).length,
    );
    expect(
      inView.some(a => inView.some(b => a !== b && a.x === b.x && Math.abs(a.y - b.y) < a.height)),
    ).toBe(false);
    expect(
      inView.every(
        box =>
          box.x > left &&
          box.x + box.width < left + room.width &&
          box.y >= 0 &&
          box.y + box.height <= height + 0.01,
      ),
    ).toBe(true);
    expect(restingTop(drawing, room, -9000)).toBeCloseTo(0);
    expect(restingTop(drawing, room, 9000)).toBeCloseTo(height - room.height);
  });
});

test.each([5, 13, 64, 256])('a cup of %i comes to rest on whole cards in every round', size => {
  const cup = cupOf(seededSlots(Array.from({ length: size }, (_, index) => `t${index}`)));
  for (const room of [PHONE, roomIn({ width: 320, height: 290 })]) {
    for (const first of firstsOf(cup, room)) {
      const drawing = layOut(cup, first, room);
      for (const share of [0, 0.13, 0.5, 0.77, 1]) {
        const top = restingTop(drawing, room, share * drawing.height);
        expect(drawing.inView.some(box => isCut(box, top, room))).toBe(false);
      }
    }
  }
});

test('a wide browser has room for every round of the largest cup, and centres a small one', () => {
  const frame = { width: 1280, height: 600 };
  expect(roomIn(frame, { needed: 8 })).toMatchObject({ columns: 8, left: 0 });
  expect(roomIn(frame, { needed: 2 })).toMatchObject({ columns: 2, width: 600, left: 340 });
});

test('the whole shape fits its frame, and a tap on a card picks that card', () => {
  const frame = { width: 320, height: 360 };
  holds(anyCup, cup => {
    const { cards } = wholeShape(cup, frame);
    expect(cards).toHaveLength(cup.treeOrder.length);
    const middleOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });
    const isInside = ({ x, y }) => x > 0 && x < frame.width && y > 0 && y < frame.height;
    expect(
      cards.every(card => isInside(middleOf(card)) && nearestCard(cards, middleOf(card)) === card),
    ).toBe(true);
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

test('byes take no room: a stepladder is one column, and 13 teams are five', () => {
  const stepladder = paddedSlots(
    Object.assign([], { 0: 'a', 1: 'b', 2: 'c', 4: 'd', 8: 'e', 16: 'f' }),
  );
  expect(layOut(cupOf(stepladder), 0, PHONE)).toMatchObject({
    inView: Array(6).fill({ column: 0 }),
    cards: { length: 5 },
  });
  expect(layOut(cupOf(seededSlots([...'abcdefghijklm'])), 0, PHONE)).toMatchObject({
    rows: 5,
    cards: { length: 12 },
  });
});

test('a name breaks between words, a pair at its stroke, and its ending is kept apart', () => {
  expect(nameLines('Altuna III / Mariezkurrena II', 18)).toEqual([
    { body: 'Altuna', ending: 'III /' },
    { body: 'Mariezkurrena', ending: 'II' },
  ]);
  expect(nameLines('Agirregomezkorta', 8)).toEqual([{ body: 'Agirregomezkorta', ending: '' }]);
});
