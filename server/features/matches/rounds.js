import { roundsOf } from '@pelota/rules/rounds';
import { getCompetition } from '../competitions/competitions.js';

/** A competition's matches with any counted result, oldest first. */
export const calendarOf = (db, competitionId) =>
  db
    .selectFrom('matches')
    .leftJoin('results', 'results.matchId', 'matches.id')
    .select([
      'id',
      'round',
      'scheduledAt',
      'bracketSlot',
      'homeTeamId',
      'awayTeamId',
      'ending',
      'winner',
      'homeSets',
      'awaySets',
      'homePoints',
      'awayPoints',
    ])
    .where('competitionId', '=', competitionId)
    .where('calledOff', '=', 0)
    .orderBy('scheduledAt')
    .orderBy('bracketSlot', 'desc')
    .orderBy('id')
    .execute();

export async function listRounds(db, competitionId) {
  await getCompetition(db, competitionId);
  return roundsOf(await calendarOf(db, competitionId));
}
