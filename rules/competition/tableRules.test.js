import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { countedResult } from '../match/results.js';
import { holds, setsOf } from '../testing/arbitraries.js';
import { buildTable } from './table.js';
import { TABLE_PRESETS } from './tableRules.js';
import { tableNote } from './tableText.js';
import { TIEBREAKS } from './tiebreaks.js';

const TEAMS = [...'ABCDEF'];
const FORMAT = { setsToWin: 2, pointsPerSet: 3, decidingSetPoints: 2, winBy: 1, step: 1 };
const sum = numbers => numbers.reduce((total, each) => total + each, 0);

/** Each way that a match can go, with the winner's sets first, as played and as counted. */
const OUTCOMES = [
  ['played', '3-0 3-1', '3-0 3-1'],
  ['played', '3-2 3-2', '3-2 3-2'],
  ['played', '3-1 0-3 2-1', '3-1 0-3 2-1'],
  ['retired', '1-3', '1-3 3-0 2-0'],
  ['walkover', '', '3-0 3-0'],
  ['walkover', '', ''],
];

/** Each team's place and points, worked out from the rule book with no care for speed. */
function naiveTable(matches, { points: rule, tiebreaks }) {
  const lines = matches.flatMap(([pair, [ending, , counted]]) =>
    pair.map((team, side) => {
      const sets = setsOf(counted).map(({ home, away }) => (side ? [away, home] : [home, away]));
      const [setsFor, setsAgainst] = [
        sets.filter(([a, b]) => a > b).length,
        sets.filter(([a, b]) => a < b).length,
      ];
      const [scored, conceded] = [0, 1].map(index => sum(sets.map(set => set[index])));
      const won = setsFor === 2;
      const close =
        rule.narrowFrom === null ? sets.length === 3 : (won ? conceded : scored) >= rule.narrowFrom;
      let points = won ? rule.win : rule.loss;
      if (ending === 'walkover' && !won) points = rule.noShow;
      if (ending === 'played' && close) points = (won ? rule.narrowWin : rule.narrowLoss) ?? points;
      return {
        team,
        rival: pair[1 - side],
        won,
        setsFor,
        setsAgainst,
        scored,
        conceded,
        points: points + setsFor * rule.perSet,
      };
    }),
  );
  const total = (team, key, rivals = TEAMS) =>
    sum(
      lines
        .filter(line => line.team === team && rivals.includes(line.rival))
        .map(line => Number(line[key])),
    );

  function figure(name, team, level) {
    const allMet = level.every(a =>
      level.every(b => a === b || lines.some(line => line.team === a && line.rival === b)),
    );
    const of = key => total(team, key);
    const among = key => (allMet ? total(team, key, level) : 0);
    const ratio = (own, against) => (against ? own / against : Math.sign(own) * 1e9);
    return {
      wins: of('won'),
      setDifference: of('setsFor') - of('setsAgainst'),
      pointDifference: of('scored') - of('conceded'),
      setRatio: ratio(of('setsFor'), of('setsAgainst')),
      pointRatio: ratio(of('scored'), of('conceded')),
      pointsFor: of('scored'),
      headToHead: among('points'),
      headToHeadSets: among('setsFor') - among('setsAgainst'),
      headToHeadPoints: among('scored') - among('conceded'),
    }[name];
  }

  function ahead(team, level) {
    for (const name of tiebreaks) {
      const lead = other => figure(name, other, level) - figure(name, team, level);
      if (level.some(lead))
        return (
          level.filter(other => lead(other) > 0).length +
          ahead(
            team,
            level.filter(other => !lead(other)),
          )
        );
    }
    return 0;
  }

  return TEAMS.map(team => {
    const points = total(team, 'points');
    const above = TEAMS.filter(other => total(other, 'points') > points).length;
    return [
      team,
      points,
      1 +
        above +
        ahead(
          team,
          TEAMS.filter(other => total(other, 'points') === points),
        ),
    ];
  });
}

test('under any rules, the table agrees with a naive one', () => {
  const figure = fc.nat(3);
  const anyRules = fc.record({
    points: fc.record({
      win: figure,
      loss: fc.nat(1),
      noShow: fc.integer({ min: -1, max: 1 }),
      perSet: fc.constantFrom(0, 0, 1),
      narrowWin: fc.option(figure, { freq: 2 }),
      narrowLoss: fc.option(figure, { freq: 2 }),
      narrowFrom: fc.constantFrom(null, 1, 4, 5),
    }),
    tiebreaks: fc.shuffledSubarray(Object.keys(TIEBREAKS)),
  });
  const pairs = TEAMS.flatMap(home =>
    TEAMS.filter(away => away !== home).map(away => [home, away]),
  );
  const anyMatches = fc
    .shuffledSubarray(pairs)
    .chain(some =>
      fc.tuple(...some.map(pair => fc.tuple(fc.constant(pair), fc.constantFrom(...OUTCOMES)))),
    );
  const used = new Set();

  holds(fc.array(anyRules, { minLength: 5, maxLength: 5 }), anyMatches, (someRules, matches) => {
    const results = matches.map(([[home, away], [ending, played, counted]]) => ({
      home: [home],
      away: [away],
      ending,
      ...countedResult({ ending, winner: counted ? 'home' : null, sets: setsOf(played) }, FORMAT),
    }));
    for (const rules of someRules) {
      const rows = buildTable(
        TEAMS.map(id => ({ id, name: id })),
        results,
        rules,
      );
      assert.deepEqual(
        rows.map(row => [row.id, row.points, row.place]).sort(),
        naiveTable(matches, rules),
      );
      for (const row of rows) used.add(row.tiebreak);
    }
  });
  assert.equal(used.size, Object.keys(TIEBREAKS).length + ['level', null].length);
});

test("a table's note is made from its rules", () => {
  assert.equal(
    tableNote(TABLE_PRESETS.find(({ name }) => name === 'Valencian').table, FORMAT),
    'A win is 2 points and a loss 0. A match is narrow when the loser reaches 50. A narrow loss is 1 point. Equal points are parted, in this order, by: head-to-head, points difference. Head-to-head counts once all who are level have met. Those still level share a place.',
  );
});
