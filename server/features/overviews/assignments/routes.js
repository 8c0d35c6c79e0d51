import { OFFICIAL_ROLES } from '@pelota/rules/people/accounts';
import * as s from '../../../http/schema.js';
import { listAssignments } from '../../competitions/officials/assignments.js';
import { assignmentSchema } from '../../competitions/officials/schemas.js';
import { withStarters } from './starters.js';

export default [
  {
    route: 'GET /me/assignments',
    summary: 'The matches whose report the caller has to sign, or with `signed` those done',
    access: OFFICIAL_ROLES,
    query: s.paged({ signed: s.boolean }),
    reply: s.list(
      s.extend(assignmentSchema, {
        starters: s.array(s.object({ teamId: s.string, fullName: s.string })),
      }),
    ),
    async handler(call) {
      const page = await listAssignments(call, call.query);
      return { ...page, items: await withStarters(call.db, page.items) };
    },
  },
];
