import { BYE, UNDECIDED, championOf, isMatch, roundName } from '@pelota/rules/bracket';
import { seedNumbers } from '@pelota/rules/draw';
import { notFound } from '../../http/errors.js';
import { getCompetition } from '../competitions/competitions.js';
import { toMatch } from '../matches/matches.js';
import { loadCup } from './progress.js';

export async function readBracket(db, competitionId) {
  if ((await getCompetition(db, competitionId)).kind !== 'cup') throw notFound('cup');
  const cup = await loadCup(db, competitionId);
  if (!cup) return { championId: null, lot: null, rounds: [] };

  const teams = await db
    .selectFrom('teams')
    .select(['id as teamId', 'name', 'playerId'])
    .where('competitionId', '=', competitionId)
    .execute();
  const numbers = cup.lot === null ? [] : seedNumbers(cup.slots.length);
  const seeds = new Map(numbers.map((seed, index) => [cup.slots[index], seed]));
  const sides = new Map([
    [BYE, { bye: true }],
    [UNDECIDED, null],
  ]);
  for (const team of teams) {
    const seed = seeds.get(team.teamId) ?? null;
    sides.set(team.teamId, { ...team, seed, seeded: seed !== null && seed <= cup.seedCount });
  }

  function describe(tie) {
    const match = isMatch(tie) ? toMatch(cup.matches.get(tie.slot)) : null;
    return {
      ...match,
      matchId: match?.id ?? null,
      home: sides.get(tie.home),
      away: sides.get(tie.away),
      winnerId: tie.onward ?? null,
    };
  }
  return {
    championId: championOf(cup.rounds),
    lot: cup.lot,
    rounds: cup.rounds.map(ties => ({ name: roundName(ties.length), ties: ties.map(describe) })),
  };
}
