import { NOTIFICATION_KINDS } from '@pelota/rules/match/matchWeek';
import { SIGNED_IN } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { listNotifications } from './inbox.js';

export default [
  {
    route: 'GET /me/notifications',
    summary:
      "The caller's notifications of the last 30 days, newest first, or with `everyone` those of all at their address",
    access: SIGNED_IN,
    query: s.paged({ everyone: s.boolean }),
    reply: s.list(
      s.object({
        id: s.string,
        userId: s.string,
        kind: s.choice(NOTIFICATION_KINDS),
        title: s.string,
        body: s.string,
        route: s.string,
        createdAt: s.string,
      }),
    ),
    handler: call => listNotifications(call, call.query),
  },
];
