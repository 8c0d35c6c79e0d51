import { wholeList } from '../../../db/rows.js';
import { STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { refereesFor } from './candidates.js';
import { appointOfficials } from './officials.js';
import { officialSchema } from './schemas.js';

export default [
  {
    route: 'GET /staff/matches/:id/referees',
    summary: 'The referees who could be named, with who is unavailable or busy that day',
    access: STAFF,
    reply: s.list(
      s.object({
        id: s.string,
        fullName: s.string,
        unavailable: s.boolean,
        sameDay: s.array(s.object({ scheduledAt: s.string, venue: s.string })),
      }),
    ),
    handler: async call => wholeList(await refereesFor(call, call.params.id)),
  },
  {
    route: 'PUT /staff/matches/:id/officials',
    summary: "Name a match's referees and its match delegate",
    access: STAFF,
    audited: true,
    body: s.object(
      {
        referees: s.array(s.object({ refereeId: s.id, role: s.choice(['main', 'assistant']) }), 8),
      },
      {
        delegateId: s.nullable(s.id),
        was: s.array(s.object({ userId: s.id, role: s.label }), 9),
        scheduledAt: s.instant,
      },
    ),
    reply: s.list(officialSchema),
    handler: async call => wholeList(await appointOfficials(call, call.params.id, call.body)),
  },
];
