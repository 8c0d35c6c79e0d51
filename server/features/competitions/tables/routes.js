import { wholeList } from '../../../db/rows.js';
import { ANYONE } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { byCompetition } from '../facts/scopes.js';
import { tableRowSchema } from './schemas.js';
import { readStandings } from './standings.js';

export default [
  {
    route: 'GET /competitions/:id/standings',
    summary: "A competition's table of teams",
    access: ANYONE,
    cached: byCompetition,
    reply: s.list(s.extend(tableRowSchema, { teamId: s.string, playerId: s.maybeString })),
    handler: async ({ db, params }) => wholeList(await readStandings(db, params.id)),
  },
];
