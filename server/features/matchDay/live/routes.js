import { ALL_COMPETITIONS } from '../../../db/editions.js';
import { ANYONE } from '../../../http/access.js';
import { FOLLOWING } from '../../../http/allowances.js';
import * as s from '../../../http/schema.js';
import { matchSchema } from '../../competitions/matches/schemas.js';
import { sendLiveScores } from './replies.js';
import { listMatchesInProgress } from './scores.js';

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
    allowance: FOLLOWING,
    query: s.object({}, { competitionId: s.id }),
    reply: s.extend(s.list(scoreSchema), { edition: s.string }),
    handler: sendLiveScores,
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
