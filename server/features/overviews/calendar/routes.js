import { LIMITS } from '@pelota/rules/limits';
import { wholeList } from '../../../db/rows.js';
import { STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { matchSchema } from '../../competitions/matches/schemas.js';
import { officialSchema } from '../../competitions/officials/schemas.js';
import { dateWarnings } from './dateWarnings.js';
import { marksSchema } from './schemas.js';
import { MOST_IN_A_WEEK, readWeek } from './week.js';

export default [
  {
    route: 'GET /staff/calendar',
    summary: 'Seven days of matches by day and venue, with what is booked twice, and the referees',
    access: STAFF,
    query: s.extend(s.paged({ limit: s.whole(1, MOST_IN_A_WEEK) }), { from: s.day }),
    reply: s.object({
      matches: s.array(
        s.extend(matchSchema, {
          day: s.string,
          endsAt: s.string,
          venueKey: s.string,
          turnMinutes: s.integer,
          booked: s.boolean,
          teamsReport: s.boolean,
          officials: s.array(officialSchema),
          marks: marksSchema,
        }),
      ),
      referees: s.array(s.object({ id: s.string, fullName: s.string, daysOff: s.array(s.string) })),
      next: s.maybeString,
    }),
    handler: call => readWeek(call, call.query),
  },
  {
    route: 'GET /staff/competitions/:id/date-warnings',
    summary: 'What speaks against a time for a match. Staff may set it all the same.',
    access: STAFF,
    query: s.object(
      { scheduledAt: s.instant },
      { matchId: s.id, homeTeamId: s.id, awayTeamId: s.id, venue: s.text(LIMITS.name, 0) },
    ),
    reply: s.list(s.string),
    handler: async call => wholeList(await dateWarnings(call, call.params.id, call.query)),
  },
];
