// Random chains of stages are played through the derivation, and worked out again from the scores alone.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Championship } from '../../testing/championship.js';

const sum = numbers => numbers.reduce((all, one) => all + one, 0);
const firstDifference = (a, b) => a.map((figure, index) => b[index] - figure).find(Boolean) ?? 0;

/** Plays a stage by the `dice`. Gives what happened, each as its `teams`, `leg`, and each team's points in every set. */
function play(c, { id, format }, dice) {
  const [target, sets] = format ? [15, 2] : [22, 1];
  const games = [];
  for (let match; (match = c.next(id));) {
    const teams = [match.homeTeamId, match.awayTeamId];
    const side = dice.next() % 2;
    const isAwarded = dice.next() % 8 === 0;
    const scores = Array.from({ length: sets }, () => {
      const behind = isAwarded ? 0 : 5 * (dice.next() % 3);
      return side ? [behind, target] : [target, behind];
    });
    if (isAwarded) c.award(match, side ? 'away' : 'home');
    else c.sign(match, scores);
    games.push({ teams, leg: match.leg, winner: teams[side], scores });
    for (const teamIds of c.derived.stages.find(stage => stage.id === id).levelTies ?? [])
      c.rule(id, 'order', { teamIds: teamIds.toSorted() });
  }
  return games;
}

/** A team's wins, set difference and points difference in some games. */
function merit(team, games) {
  const own = games.filter(game => game.teams.includes(team));
  const margins = own.flatMap(({ teams, scores }) =>
    scores.map(([home, away]) => (teams[0] === team ? home - away : away - home)),
  );
  return [
    own.filter(game => game.winner === team).length,
    sum(margins.map(Math.sign)),
    sum(margins),
  ];
}

/** The federation's orders always go by the alphabet. */
const ranked = (teams, figuresOf) =>
  teams.toSorted((a, b) => firstDifference(figuresOf(a), figuresOf(b)) || a.localeCompare(b));

/** Each team's number of rounds won, and a half for winning the match of the semi-finals' losers. */
function roundsWon(sides, { ties, thirdPlace }, games) {
  const won = new Map(sides.map(team => [team, 0]));
  function winnerOf(pair, legs) {
    const theirs = games.filter(game => pair.every(team => game.teams.includes(team)));
    const [one, other] = pair.map(
      team =>
        merit(
          team,
          theirs.filter(game => game.leg < 3),
        )[0],
    );
    assert.equal(
      theirs.length,
      (legs === 3 && one !== other ? 2 : legs) * (ties.matches?.length ?? 1),
    );
    return ranked(pair, team => merit(team, theirs))[0];
  }
  for (let left = sides; left.length > 1;) {
    const pairs = left.flatMap((team, index) => (index % 2 ? [] : [[team, left[index + 1]]]));
    const through = pairs.map(pair =>
      winnerOf(pair, left.length === 2 ? ties.finalLegs : ties.legs),
    );
    for (const team of through) won.set(team, won.get(team) + 1);
    if (thirdPlace && left.length === 4) {
      const third = winnerOf(
        left.filter(team => !through.includes(team)),
        ties.finalLegs,
      );
      won.set(third, won.get(third) + 0.5);
    }
    left = through;
  }
  return won;
}

const anyKnockout = fc.record({
  size: fc.constantFrom(2, 4),
  thirdPlace: fc.boolean(),
  betterHosts: fc.boolean(),
  format: fc.constantFrom(null, { setsToWin: 2, pointsPerSet: 15, decidingSetPoints: 10 }),
  ties: fc.record({
    legs: fc.integer({ min: 1, max: 3 }),
    finalLegs: fc.integer({ min: 1, max: 3 }),
    matches: fc.constantFrom(null, null, ['Junior', 'Senior']),
  }),
});

const anyChain = fc.record({
  groups: fc.constantFrom(['ABCDEFGHIJ'], ['ACEGI', 'BDFHJ']),
  finals: fc.option(anyKnockout, { freq: 4 }),
  lower: fc.option(anyKnockout, { freq: 4 }),
  lowerFirst: fc.boolean(),
  leaver: fc.option(fc.constantFrom(...'ABCDEFGHIJ'), { freq: 2 }),
  docked: fc.constantFrom(...'ABCDEFGHIJ'),
  rolls: fc.infiniteStream(fc.noBias(fc.nat(239))),
});

test('champions and finishes are those of a naive count, over any chain of stages, legs and rulings', () => {
  const seen = new Set();
  const property = fc.property(
    anyChain,
    ({ groups, finals, lower, lowerFirst, leaver, docked, rolls }) => {
      const dice = { next: () => rolls.next().value };
      const c = new Championship(groups.join('')).add('groups', { groups });
      const pool = play(c, c.stages[0], dice).filter(game => !game.teams.includes(leaver));
      if (leaver) c.rule('groups', 'withdrawal', { teamId: leaver, results: 'annul' });
      c.rule('groups', 'deduction', { teamId: docked, points: 2 });
      const figuresOf = team => {
        const [wins, ...differences] = merit(team, pool);
        return [Number(team !== leaver), wins - Number(team === docked), ...differences];
      };
      const tables = groups.map(group => ranked([...group], figuresOf));
      // An order outranks the tiebreaks, so this one agrees with them.
      for (const teamIds of tables) c.rule('groups', 'order', { teamIds });

      const places = [0, 1, 2, 3, 4, 5, 6, 7].map(index => ({
        stageId: 'groups',
        group: (index % groups.length) + 1,
        place: Math.floor(index / groups.length) + 1,
      }));
      const knockouts = [
        finals && { ...finals, id: 'finals', entrants: places.slice(0, finals.size) },
        lower && { ...lower, id: 'lower', entrants: places.slice(4, 4 + lower.size) },
      ].filter(Boolean);
      const won = {};
      for (const { id, size, thirdPlace, ...fields } of lowerFirst
        ? knockouts.toReversed()
        : knockouts) {
        const plan = { ...fields, thirdPlace: thirdPlace && size === 4 };
        const games = play(c.add(id, plan), c.stages.at(-1), dice);
        won[id] = roundsWon(
          plan.entrants.map(({ group, place }) => tables[group - 1][place - 1]),
          plan,
          games,
        );
      }

      const teams = tables.flat();
      const reach = team => [
        won.finals?.get(team) ?? -1,
        ...(won.finals?.has(team)
          ? []
          : [Number(team !== leaver), -tables.find(table => table.includes(team)).indexOf(team)]),
      ];
      const finishes = Object.fromEntries(
        teams.map(team => [
          team,
          1 + teams.filter(other => firstDifference(reach(other), reach(team)) < 0).length,
        ]),
      );
      const positions =
        won.lower &&
        teams
          .toSorted((a, b) => finishes[a] - finishes[b] || won.lower.has(b) - won.lower.has(a))
          .flatMap((team, index) => (won.lower.has(team) ? index + 1 : []));
      for (const [team, rounds] of won.lower ?? [])
        finishes[team] = positions[[...won.lower.values()].filter(other => other > rounds).length];
      const first = teams.filter(team => finishes[team] === 1);

      const { derived } = c;
      assert.deepEqual(
        [c.finishes, derived.champion, derived.finished],
        [finishes, first.length === 1 ? first[0] : null, true],
      );
      assert.deepEqual(derived.contradicted, []);
      for (const tie of derived.stages.flatMap(stage => stage.rounds?.flat() ?? []))
        seen.add(tie.decidedBy);
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 120 });
  assert.deepEqual([...seen].filter(Boolean).sort(), ['points', 'ruling', 'wins']);
});
