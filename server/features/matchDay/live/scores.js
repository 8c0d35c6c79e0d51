import { LIVE_MINUTES } from '@pelota/rules/match/live';
import { subMinutes } from 'date-fns/subMinutes';
import { pageOf } from '../../../db/rows.js';
import { toMatch } from '../../competitions/facts/match.js';
import { selectMatches } from '../../competitions/matches/matches.js';

/** A condition on `matches` and `results`. A signed, reopened or awarded match has a result. */
const beingPlayed = eb =>
  eb
    .and({ underway: 1, postponed: 0, adjourned: 0, calledOff: 0, 'matches.annulled': 0 })
    .and('results.matchId', 'is', null);

/** A score is live if it moved after this time. */
export const liveSince = now => subMinutes(now, LIVE_MINUTES).toISOString();

export async function readLiveScores({ db, now }) {
  const rows = await db
    .selectFrom('reports')
    .innerJoin('matches', 'matches.id', 'reports.matchId')
    .leftJoin('results', 'results.matchId', 'matches.id')
    .select(['reports.matchId', 'matches.competitionId', 'liveSets', 'scoredAt'])
    .where('scoredAt', '>', liveSince(now))
    .where(beingPlayed)
    .orderBy('scoredAt')
    .orderBy('reports.matchId')
    .execute();
  return rows.map(({ matchId, competitionId, liveSets, scoredAt }) => ({
    matchId,
    competitionId,
    sets: JSON.parse(liveSets),
    updatedAt: scoredAt,
  }));
}

export const listMatchesInProgress = (db, cursor) =>
  pageOf(
    selectMatches(db).where(beingPlayed).orderBy('scheduledAt', 'desc').orderBy('matches.id'),
    cursor,
    toMatch,
  );
