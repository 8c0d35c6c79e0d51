import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { presetFormat } from '../match/formats.js';
import { teamIdsOf } from '../match/matches.js';
import { holds, setsOf } from '../testing/arbitraries.js';
import { plannedMatches } from '../testing/plannedMatches.js';
import { isMatch } from './bracket.js';
import { deriveCompetition } from './derive/competition.js';
import { planFault, planStages } from './plans.js';
import { stageErrors } from './stages.js';
import { DEFAULT_TABLE } from './tableRules.js';

const FORMAT = presetFormat('Mano, traditional, pairs');

/** Plays a plan stage by stage, with winners and margins from `luck`. Gives the last derivation. */
function playThrough(teams, stages, luck) {
  const matches = plannedMatches(stages);
  const facts = {
    format: FORMAT,
    table: DEFAULT_TABLE,
    teams,
    stages,
    matches,
    signedResults: [],
    rulings: [],
  };
  for (let derived; ;) {
    derived = deriveCompetition(facts);
    const open = [...derived.sides].filter(
      ([id, sides]) => teamIdsOf(sides).every(Boolean) && !derived.results.has(id),
    );
    const level = derived.stages.flatMap(stage => stage.seats.flat()).find(seat => seat.heldUp);
    if (level)
      facts.rulings.push({
        kind: 'order',
        stageId: level.entrant.stageId,
        teamIds: level.heldUp.levelOnPoints,
      });
    else if (!open.length) return derived;
    for (const [matchId, sides] of level ? [] : open.filter(([id]) => id[0] === open[0][0][0])) {
      const roll = luck[facts.signedResults.length % luck.length];
      const score = roll % 2 ? `22-${roll % 21}` : `${roll % 21}-22`;
      facts.signedResults.push({
        ...sides,
        matchId,
        ending: 'played',
        sets: setsOf(score),
        players: [],
      });
    }
  }
}

test('any plan of groups is valid, ends with a champion, and keeps each group apart in the first round', () => {
  const anyShape = fc.record({
    shape: fc.constant('groups'),
    groupCount: fc.integer({ min: 2, max: 7 }),
    goOn: fc.integer({ min: 1, max: 3 }),
    best: fc.nat(4),
    preliminaries: fc.nat(3),
    legs: fc.constant(1),
  });
  holds(
    fc.integer({ min: 6, max: 30 }),
    anyShape,
    fc.array(fc.nat(), { minLength: 17 }),
    (count, shape, luck) => {
      fc.pre(!planFault(count, shape));
      const teams = Array.from({ length: count }, (_, index) => ({
        id: `T${index}`,
        name: `T${index}`,
      }));
      const stages = planStages(
        teams.map(team => team.id),
        shape,
      );
      stages.forEach((stage, index) =>
        assert.deepEqual(stageErrors(stage, stages.slice(0, index), teams), {}),
      );

      const derived = playThrough(teams, stages, luck);
      const [{ groups }, { rounds }] = derived.stages.slice(-2);
      const groupOf = teamId => groups.findIndex(({ rows }) => rows.some(row => row.id === teamId));
      const playing = rounds[0].filter(isMatch).map(tie => [groupOf(tie.home), groupOf(tie.away)]);
      const avoidable = group =>
        playing.flat().filter(each => each === group).length <= playing.length;
      assert.deepEqual(
        playing.filter(([home, away]) => home === away && (!shape.best || avoidable(home))),
        [],
      );
      assert.deepEqual(
        [
          derived.finished,
          derived.finishes.get(derived.champion),
          derived.finishes.size,
          derived.contradicted,
        ],
        [true, 1, count, []],
      );
    },
  );
});
