import { ANYONE } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { byCompetition } from '../facts/scopes.js';
import { bestSchema, standingSchema, tieSchema } from './schemas.js';
import { readStandings } from './standings.js';

export default [
  {
    route: 'GET /competitions/:id/standings',
    summary: "A competition's table of teams, or those of one of its stages",
    access: ANYONE,
    cached: byCompetition,
    query: s.object({}, { stageId: s.id }),
    reply: s.extend(s.list(standingSchema), {
      ties: s.array(tieSchema),
      best: s.array(bestSchema),
    }),
    handler: ({ db, params, query }) => readStandings(db, params.id, query.stageId),
  },
];
