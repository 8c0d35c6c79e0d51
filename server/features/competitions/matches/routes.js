import { wholeList } from '../../../db/rows.js';
import { ANYONE } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { byCompetition, byFilters, byOwnerOf } from '../facts/scopes.js';
import { describeMatch, listMatches } from './matches.js';
import { listRounds } from './rounds.js';
import { matchSchema, matchState } from './schemas.js';

export default [
  {
    route: 'GET /matches',
    summary: 'Matches and their results, by date',
    access: ANYONE,
    cached: byFilters,
    query: s.paged({ competitionId: s.id, round: s.label, teamId: s.id, state: matchState }),
    reply: s.list(matchSchema),
    handler: ({ db, query }) => listMatches(db, query),
  },
  {
    route: 'GET /matches/:id',
    summary: 'One match, and who played in it',
    access: ANYONE,
    cached: byOwnerOf('matches'),
    reply: s.extend(matchSchema, {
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
    reply: s.list(s.object({ round: s.string, current: s.boolean })),
    handler: async ({ db, params }) => wholeList(await listRounds(db, params.id)),
  },
];
