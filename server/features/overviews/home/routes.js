import { MEMBERS } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { matchSchema } from '../../competitions/matches/schemas.js';
import { readHome } from './home.js';

const taskSchema = s.object(
  {
    kind: s.choice([
      'survey',
      'call_up',
      'lineup',
      'date_change',
      'receipt',
      'report',
      'result',
      'confirm',
      'invoice',
    ]),
    subjectId: s.string,
    subject: s.string,
    at: s.maybeString,
  },
  { until: s.string, count: s.integer },
);

export default [
  {
    route: 'GET /me/home',
    summary: "The caller's pending tasks, and the next matches of their favorite teams",
    access: MEMBERS,
    reply: s.object({
      hasFavorites: s.boolean,
      nextMatches: s.array(matchSchema),
      tasks: s.array(taskSchema),
    }),
    handler: readHome,
  },
];
