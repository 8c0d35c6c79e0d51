import * as s from '../../../http/schema.js';
import { matchSchema } from '../matches/schemas.js';

const role = s.choice(['main', 'assistant', 'delegate']);

export const officialSchema = s.object(
  { userId: s.string, fullName: s.string, role },
  { forOwnTeam: s.boolean },
);

export const assignmentSchema = s.extend(matchSchema, {
  officialRole: role,
  forOwnTeam: s.boolean,
  reportRevision: s.nullable(s.integer),
  reportStatus: s.nullable(s.choice(['draft', 'signed'])),
});
