import { LIVE_MINUTES } from '@pelota/rules/match/live';
import { statesAllowing } from '@pelota/rules/match/state';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import { pageOf } from '../../../db/rows.js';
import { toMatch } from '../../competitions/facts/match.js';
import { selectMatches } from '../../competitions/matches/matches.js';

/** A score is live if it moved after this time. */
export const liveSince = now => subMinutes(now, LIVE_MINUTES).toISOString();

export async function readLiveScores({ db, now }) {
  const rows = await db
    .selectFrom('reports')
    .innerJoin('matches', 'matches.id', 'reports.matchId')
    .select(['reports.matchId', 'matches.competitionId', 'state', 'liveSets', 'scoredAt'])
    .where('scoredAt', '>', liveSince(now))
    .where('state', 'in', statesAllowing('follow'))
    .where('calledOff', '=', 0)
    .orderBy('scoredAt')
    .orderBy('reports.matchId')
    .execute();
  return rows.map(({ matchId, competitionId, state, liveSets, scoredAt }) => ({
    matchId,
    competitionId,
    state,
    sets: JSON.parse(liveSets),
    updatedAt: scoredAt,
  }));
}

export const listMatchesInProgress = (db, cursor) =>
  pageOf(
    selectMatches(db)
      .where(sql`state = 'playing'`)
      .orderBy('scheduledAt', 'desc')
      .orderBy('matches.id'),
    cursor,
    toMatch,
  );
