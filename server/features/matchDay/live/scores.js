import { LIVE_MINUTES } from '@pelota/rules/match/live';
import { statesAllowing } from '@pelota/rules/match/state';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import { ALL_COMPETITIONS, competitionScope, jointEdition } from '../../../db/editions.js';
import { pageOf, wholeList } from '../../../db/rows.js';
import { toMatch } from '../../competitions/facts/match.js';
import { selectMatches } from '../../competitions/matches/matches.js';
import { liveScope } from '../reports/drafts.js';

const resultsScope = competitionId =>
  competitionId ? competitionScope(competitionId) : ALL_COMPETITIONS;

export const liveScopes = ({ query: { competitionId } }) => [
  liveScope(competitionId),
  resultsScope(competitionId),
];

/** When the stalest of the scores is no longer live. */
export const firstExpiry = ({ items: [stalest] }) =>
  stalest && addMinutes(stalest.updatedAt, LIVE_MINUTES);

/** The scores that have moved lately, the stalest first, and an `edition` that changes with any result. */
export async function readLiveScores({ db, now, query: { competitionId } }) {
  const edition = await jointEdition(db, [resultsScope(competitionId)]);
  const rows = await db
    .selectFrom('reports')
    .innerJoin('matches', 'matches.id', 'reports.matchId')
    .select(['reports.matchId', 'state', 'liveSets', 'scoredAt'])
    .where('scoredAt', '>', addMinutes(now, -LIVE_MINUTES).toISOString())
    .where(eb => eb.and({ competitionId }))
    .where('state', 'in', statesAllowing('follow'))
    .where('calledOff', '=', 0)
    .orderBy('scoredAt')
    .orderBy('reports.matchId')
    .execute();
  const items = rows.map(({ matchId, state, liveSets, scoredAt }) => ({
    matchId,
    state,
    sets: JSON.parse(liveSets),
    updatedAt: scoredAt,
  }));
  return { ...wholeList(items), edition };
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
