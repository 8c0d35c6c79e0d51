import { roundsInOrder } from '@pelota/rules/rounds';
import { getCompetition } from '../competitions/competitions.js';

/** A competition's rounds in order. The current one is the last that has a result. */
export async function listRounds(db, competitionId) {
  await getCompetition(db, competitionId);
  const matches = await db
    .selectFrom('matches')
    .leftJoin('results', 'results.matchId', 'matches.id')
    .select(['round', 'scheduledAt', 'bracketSlot', 'ending'])
    .where('competitionId', '=', competitionId)
    .where('calledOff', '=', 0)
    .execute();
  const begun = new Set(matches.filter(match => match.ending).map(match => match.round));
  const rounds = roundsInOrder(matches);
  const current = rounds.findLast(round => begun.has(round)) ?? rounds[0];
  return rounds.map(round => ({ round, current: round === current }));
}
