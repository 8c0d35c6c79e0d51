import { STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { listStaffActions } from './staffLog.js';

export default [
  {
    route: 'GET /staff/log',
    summary: 'What staff have done, with who and when, newest first',
    access: STAFF,
    query: s.paged(),
    reply: s.list(
      s.object({
        id: s.string,
        fullName: s.string,
        at: s.string,
        summary: s.string,
        action: s.string,
        subject: s.maybeString,
        subjectId: s.maybeString,
      }),
    ),
    handler: call => listStaffActions(call, call.query.cursor),
  },
];
