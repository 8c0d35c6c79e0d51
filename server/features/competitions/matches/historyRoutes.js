import { ALL_COMPETITIONS } from '../../../db/editions.js';
import { wholeList } from '../../../db/rows.js';
import { ANYONE } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { byOwnerOf } from '../facts/scopes.js';
import { listMeetings, listRuns } from './history.js';
import { matchSchema } from './schemas.js';

export default [
  {
    route: 'GET /matches/:id/runs',
    summary: 'The scores that each set of a signed report went through, where they were recorded',
    access: ANYONE,
    cached: byOwnerOf('matches'),
    reply: s.list(s.object({ set: s.integer, scores: matchSchema.properties.sets })),
    handler: async ({ db, params }) => wholeList(await listRuns(db, params.id)),
  },
  {
    route: 'GET /matches/:id/meetings',
    summary: 'The last five results between the same sides before this match',
    access: ANYONE,
    cached: ALL_COMPETITIONS,
    reply: s.list(matchSchema),
    handler: async ({ db, params }) => wholeList(await listMeetings(db, params.id)),
  },
];
