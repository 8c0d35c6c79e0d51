import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../../testing/arbitraries.js';
import { BYE, buildBracket, isMatch, thirdPlaceTie, turn } from '../bracket.js';
import { paddedSlots } from '../draw.js';
import { columnCount, layOutWhole, levelIn } from './layout.js';
import { partsOf, rowsOf } from './parts.js';
import { matchesOf, mayReach, sidesDown } from './tree.js';

const sideOf = teamId => (teamId === BYE ? { bye: true } : teamId ? { teamId } : null);
const each = arbitrary => fc.array(arbitrary, { minLength: 128, maxLength: 128 });

const anyCup = fc
  .record({
    filled: fc.array(fc.boolean(), { maxLength: 126, size: 'max' }),
    winners: each(fc.constantFrom('home', 'away', undefined)),
    turns: each(fc.boolean()),
    count: fc.constantFrom(Infinity, Infinity, 1, 2, 5),
    forTitle: fc.constantFrom(true, false, undefined),
    forThird: fc.boolean(),
  })
  .map(({ filled, winners, turns, count, forTitle, forThird }) => {
    const slots = paddedSlots([true, true, ...filled].map((team, at) => (team ? `t${at}` : null)));
    const rounds = buildBracket(
      slots,
      ({ slot }) => winners[slot] && { winner: winners[slot] },
      count,
    );
    function describe(built) {
      const tie = turns[built.slot] ? turn({ ...built }) : built;
      return {
        matchId: isMatch(tie) ? `m${tie.slot}` : null,
        turned: tie.turned,
        home: sideOf(tie.home),
        away: sideOf(tie.away),
        winnerId: tie.onward,
      };
    }
    const hasThird = forThird && count === Infinity && rounds.length > 1;
    return matchesOf({
      forTitle,
      rounds: rounds.map(ties => ({ ties: ties.map(describe) })),
      thirdPlace: hasThird ? describe(thirdPlaceTie(rounds)) : null,
    });
  });

const overlap = (a, b) => a !== b && a.x === b.x && Math.abs(a.y - b.y) < a.height;
const idsOf = matches => matches.map(match => match.matchId).sort();
const allOf = cup => cup.rounds.flatMap(round => round.matches);

test("a team's line ends at its own half of a card, however the tie is turned", () => {
  holds(anyCup, cup => {
    if (cup.isLadder) return;
    const { cards, lines } = layOutWhole(cup, 1280, 600);
    for (const card of cards)
      card.match.feeders?.forEach((feeder, index) => {
        if (!feeder) return;
        const end = String([card.x, levelIn(card, index + 0.5)]);
        assert.equal(
          lines.find(line => String(line.points.at(-1)) === end).teamId,
          card.match[sidesDown(card.match)[index]]?.teamId,
        );
      });
  });
});

test('a team that waits to play may reach one match of each later round, up to the last', () => {
  holds(anyCup, cup => {
    for (const match of cup.treeOrder.filter(({ home, winnerId }) => home && !winnerId)) {
      const reached = cup.treeOrder.filter(other => mayReach(match.home.teamId, other));
      assert.ok(reached.every((one, at) => !at || one.feeders.includes(reached[at - 1])));
      if (cup.hasFinal) assert.equal(reached.at(-1), cup.decider);
    }
  });
});

test('the whole drawing has every match apart, and a champion only for the title', () => {
  holds(anyCup, cup => {
    const { cards, champion, inView } = layOutWhole(cup, 1280, 600);
    assert.deepEqual(idsOf(cards.map(card => card.match)), idsOf(allOf(cup)));
    assert.equal(Boolean(champion), cup.hasChampion);
    assert.ok(inView.every(a => a.x + a.width < 1280 && !inView.some(b => overlap(a, b))));
  });
  const rounds = [{ ties: [{ matchId: 'm' }] }];
  assert.deepEqual(
    [true, undefined, false].map(forTitle => matchesOf({ rounds, forTitle }).hasChampion),
    [true, true, false],
  );
});

test('the parts of a cup draw each match once, and each part fits a page', () => {
  holds(anyCup, cup => {
    const parts = partsOf(cup, { rows: 16, columns: 5 });
    const drawn = parts.map(part => layOutWhole(part, 1000, 1400).cards);
    assert.deepEqual(idsOf(drawn.flat().map(card => card.match)), idsOf(allOf(cup)));
    assert.ok(parts.every(part => columnCount(part) <= 5 && rowsOf(part.treeOrder) <= 16));
    assert.ok(drawn.every(cards => !cards.some(a => cards.some(b => overlap(a, b)))));
  });
});
