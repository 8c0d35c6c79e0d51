import { LIMITS } from '@pelota/rules/limits';
import * as s from '../../../http/schema.js';
import { formatSchema } from '../facts/schemas.js';
import { sourceSchema } from '../matches/schemas.js';

export const lotSchema = s.whole(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER);

const { setsToWin, pointsPerSet, decidingSetPoints, startScore } = formatSchema.properties;

export const stageFormatSchema = s.nullable(
  s.object({}, { setsToWin, pointsPerSet, decidingSetPoints, startScore, winBy: s.whole(1, 2) }),
);

/** What a knockout takes, as a stage or by a draw. */
export const knockoutOptions = {
  thirdPlace: s.boolean,
  betterHosts: s.boolean,
  ties: s.nullable(
    s.object(
      {},
      {
        legs: s.whole(1, 3),
        finalLegs: s.whole(1, 3),
        matches: s.nullable(s.array(s.label, LIMITS.matchesInLeg)),
      },
    ),
  ),
};

export const drawOptions = { ...knockoutOptions, clubsApart: s.boolean };

export const namedTeams = s.array(s.object({ id: s.string, name: s.string }));

export const seatSchema = s.object({
  teamId: s.maybeString,
  name: s.maybeString,
  bye: s.boolean,
  source: sourceSchema,
  heldUp: s.nullable(
    s.object({
      why: s.choice(['level', 'twice', 'open', 'unmatched', 'tied']),
      teams: namedTeams,
      levelOnPoints: namedTeams,
    }),
  ),
});
