import * as s from '../../../http/schema.js';
import { sourceSchema } from '../matches/schemas.js';

export const lotSchema = s.whole(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER);

export const namedTeams = s.array(s.object({ id: s.string, name: s.string }));

export const seatSchema = s.object({
  teamId: s.maybeString,
  name: s.maybeString,
  bye: s.boolean,
  source: sourceSchema,
  heldUp: s.nullable(
    s.object({
      why: s.choice(['level', 'twice', 'open', 'unmatched']),
      teams: namedTeams,
      levelOnPoints: namedTeams,
    }),
  ),
});
