import { wholeList } from '../../../db/rows.js';
import { ANYONE } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { byCompetition, byFilters, byOwnerOf } from '../facts/scopes.js';
import { describeMatch, listMatches } from './matches.js';
import { listRounds } from './rounds.js';
import { matchSchema, openOrReported } from './schemas.js';

const { ending, winner, sets } = matchSchema.properties;

export default [
  {
    route: 'GET /matches',
    summary: 'Matches and their results, by date',
    access: ANYONE,
    cached: byFilters,
    query: s.paged({
      competitionId: s.id,
      stageId: s.id,
      from: s.day,
      to: s.day,
      round: s.label,
      teamId: s.id,
      state: openOrReported,
    }),
    reply: s.list(matchSchema),
    handler: call => listMatches(call, call.query),
  },
  {
    route: 'GET /matches/:id',
    summary: 'One match, and who played in it',
    access: ANYONE,
    cached: byOwnerOf('matches'),
    reply: s.extend(matchSchema, {
      signedScore: s.nullable(s.object({ ending, winner, sets })),
      players: s.array(
        s.object({ teamId: s.string, userId: s.string, fullName: s.string, started: s.boolean }),
      ),
    }),
    handler: ({ db, params }) => describeMatch(db, params.id),
  },
  {
    route: 'GET /competitions/:id/rounds',
    summary: "A competition's rounds, in playing order",
    access: ANYONE,
    cached: byCompetition,
    query: s.object({}, { stageId: s.id }),
    reply: s.list(
      s.object({
        stageId: s.string,
        round: s.string,
        roundKey: s.maybeString,
        stageKey: s.maybeString,
        current: s.boolean,
      }),
    ),
    handler: async ({ db, params, query }) =>
      wholeList(await listRounds(db, params.id, query.stageId)),
  },
];
