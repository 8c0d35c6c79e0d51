import { ALL_COMPETITIONS } from '../../../db/editions.js';
import { ANYONE } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { matchSchema } from '../../competitions/matches/schemas.js';
import { firstExpiry, listMatchesInProgress, liveScopes, readLiveScores } from './scores.js';

const scoreSchema = s.object({
  matchId: s.string,
  state: matchSchema.properties.state,
  sets: matchSchema.properties.sets,
  updatedAt: s.string,
});

export default [
  {
    route: 'GET /live',
    summary: 'The unofficial scores in play, and an edition that changes with any result',
    access: ANYONE,
    cached: liveScopes,
    cachedUntil: firstExpiry,
    query: s.object({}, { competitionId: s.id }),
    reply: s.extend(s.list(scoreSchema), { edition: s.string }),
    handler: readLiveScores,
  },
  {
    route: 'GET /live/matches',
    summary: 'The matches that are being played, latest first',
    access: ANYONE,
    cached: ALL_COMPETITIONS,
    query: s.paged(),
    reply: s.list(matchSchema),
    handler: ({ db, query }) => listMatchesInProgress(db, query.cursor),
  },
];
