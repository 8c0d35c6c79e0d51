import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SIDES, otherSide, setTarget, winnerOnSets, winningScore } from '../match/formats.js';
import { anyFormat } from '../testing/arbitraries.js';
import { Championship } from '../testing/championship.js';
import { stakesOf } from './stakes.js';
import { stakesLine } from './tieText.js';

const derivedTie = c => c.derived.stages[0].rounds[0][0];

function stakesIn(c, match = c.next('cup')) {
  const { home, away, totals } = derivedTie(c);
  const matches = c.matchesOf('cup').map(each => ({ ...each, ending: each.result?.ending }));
  const tie = { home: { teamId: home }, away: { teamId: away }, totals, matches };
  return stakesOf(tie, match.id, c.format);
}

function cup(ties, format) {
  const c = new Championship(['Aia', 'Bera']).add('cup', { entrants: ['Aia', 'Bera'], ties });
  c.format = { ...c.format, ...format };
  return c;
}

function lineIn(c) {
  const { homeTeamId: homeName, awayTeamId: awayName } = c.next('cup');
  return stakesLine({ stakes: stakesIn(c), match: { homeName, awayName }, format: c.format });
}

test('the last match of a tie says what is enough', () => {
  const after = (ties, ...points) =>
    lineIn(points.reduce((c, each) => c.beat('cup', 'Aia', 'Bera', each), cup(ties)));
  assert.equal(after({ legs: 2 }), '');
  assert.equal(
    after({ legs: 2 }, 13),
    'Aia take the tie by winning, or by losing with 14 points or more',
  );
  assert.equal(after({ legs: 2 }, 21), 'Aia take the tie by winning');
  assert.equal(after({ legs: 3 }, 0), 'Aia take the tie by winning. If not, there is a third leg');
  assert.equal(after({ matches: ['a', 'b', 'c'] }, 5, 5), 'Aia take the tie whatever the score');

  const inSets = cup({ legs: 2 }, { setsToWin: 2, pointsPerSet: 15, decidingSetPoints: 10 });
  inSets.sign(inSets.next('cup'), [
    [15, 10],
    [15, 12],
  ]);
  assert.equal(
    lineIn(inSets),
    'Aia take the tie by winning 1 set, or by losing 0-2 with a points difference of -7 or better',
  );
});

/** A finished match, from each set's winner and how near its loser came. */
function setsFrom(format, rolls) {
  const sets = [];
  while (!winnerOnSets(format, sets)) {
    const [side, near] = rolls[sets.length];
    const { step, winBy, startScore } = format;
    const choices = (setTarget(format, sets.length) - startScore) / step + 2 * (winBy - 1);
    const lost = startScore + (near % choices) * step;
    sets.push({ [otherSide(side)]: lost, [side]: winningScore(format, sets.length, lost) });
  }
  return sets;
}

const anyMatch = fc.array(fc.tuple(fc.constantFrom(...SIDES), fc.nat(200)), {
  minLength: 5,
  maxLength: 5,
});
const anyMatches = count => fc.array(anyMatch, { minLength: count, maxLength: count });

test('the stakes foretell the derivation, whatever the format and the scores', () => {
  const seen = new Set();
  const anyTies = fc.record({
    legs: fc.constantFrom(1, 2, 2, 2, 3),
    matches: fc.constantFrom(null, null, ['a', 'b'], ['a', 'b', 'c']),
  });
  function foretells(c, match, stakes, rolls) {
    const sets = setsFrom(c.format, rolls);
    c.sign(
      match,
      sets.map(({ home, away }) => [home, away]),
    );
    const { onward, level } = derivedTie(c);
    c.signedResults.pop();
    if (!stakes) return assert.deepEqual([onward, level], [undefined, undefined]);
    const { side, score, difference, thirdLeg } = stakes;
    if (!side) return assert.equal(onward, match[`${winnerOnSets(c.format, sets)}TeamId`]);

    const total = of => sets.reduce((sum, set) => sum + set[of], 0);
    const won = sets.filter(set => set[side] > set[otherSide(side)]).length;
    const onPoints = total(side) >= score || total(side) - total(otherSide(side)) >= difference;
    const enough = won >= stakes.sets || (won === stakes.sets - 1 && onPoints);
    assert.equal(onward === match[`${side}TeamId`], enough);
    return assert.equal(!onward && !level, Boolean(thirdLeg) && !enough);
  }
  fc.assert(
    fc.property(
      ...[anyFormat, fc.nat(1), anyTies, anyMatches(9), anyMatches(8)],
      (format, start, ties, played, tried) => {
        const c = cup(ties, { ...format, startScore: start * format.step });
        fc.pre(c.matches.length > 1);
        for (let match, index = 0; (match = c.next('cup')); index++) {
          const stakes = stakesIn(c, match);
          seen.add(Object.keys(stakes ?? {}).join());
          for (const rolls of stakes ? tried : [tried[0]]) foretells(c, match, stakes, rolls);
          c.sign(
            match,
            setsFrom(c.format, played[index]).map(({ home, away }) => [home, away]),
          );
        }
      },
    ),
    { seed: 2027, numRuns: 600 },
  );
  assert.equal(seen.size, 6);
});
