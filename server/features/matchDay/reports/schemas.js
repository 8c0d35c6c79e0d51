import { LIMITS } from '@pelota/rules/limits';
import { SIDES } from '@pelota/rules/match/formats';
import { ENDINGS } from '@pelota/rules/report/content';
import * as s from '../../../http/schema.js';
import { formatSchema } from '../../competitions/facts/schemas.js';
import { matchSchema } from '../../competitions/matches/schemas.js';
import { officialSchema } from '../../competitions/officials/schemas.js';

// Only the shape is checked here. The rules check the values, in the words that the app uses too.
const number = { type: 'number' };
const entries = fields =>
  s.withDefault(s.array(s.object(fields, { id: s.id }), LIMITS.reportEntries), []);

export const revisionField = s.whole(0, 1e9);

export const startersField = s.array(
  s.object({ teamId: s.id, userId: s.id }),
  LIMITS.reportEntries,
);

export const marksField = s.array(
  s.object({ teamId: s.id, userId: s.id, reasons: s.array(s.id, LIMITS.reportEntries) }),
  2 * LIMITS.reportEntries,
);

export const draftSchema = s.object(
  {
    revision: revisionField,
    ending: s.withDefault(s.choice(ENDINGS), 'played'),
    winner: s.withDefault(s.nullable(s.choice(SIDES)), null),
    starters: s.withDefault(startersField, []),
    sets: s.array(
      s.object({ home: number, away: number }, { games: s.maybeString }),
      LIMITS.reportEntries,
    ),
    substitutions: entries({ teamId: s.id, outId: s.id, inId: s.id, set: number }),
    timeouts: entries({ teamId: s.id, set: number }),
    ballsUsed: s.withDefault(number, 0),
    ballsBroken: s.withDefault(number, 0),
    incidents: entries({ minute: number, text: s.string }),
  },
  {
    startedAt: s.nullable(s.instant),
    endedAt: s.nullable(s.instant),
    prefill: s.nullable(startersField),
    saveId: s.id,
  },
);

/** A report's content, as a reply has it. */
export const contentSchema = s.extend(draftSchema, {
  startedAt: s.maybeString,
  endedAt: s.maybeString,
});

const person = s.object({ userId: s.string, fullName: s.string, licenseNumber: s.maybeString });

const asSignedSchema = s.object({
  match: s.object({}, matchSchema.properties),
  format: formatSchema,
  officials: s.array(s.extend(person, { role: officialSchema.properties.role })),
  players: s.array(person),
  filledInAt: s.maybeString,
});

/** A signed version. A draft has the same fields, with nothing in the signer's. */
export const signedSchema = s.extend(contentSchema, {
  id: s.string,
  matchId: s.string,
  homeTeamId: s.string,
  awayTeamId: s.string,
  marks: marksField,
  signerId: s.maybeString,
  signerName: s.maybeString,
  signatureImage: s.maybeString,
  signedAt: s.maybeString,
  asSigned: s.nullable(asSignedSchema),
});

export const reportSchema = s.extend(signedSchema, {
  reopenReason: s.maybeString,
  resultWithdrawn: s.boolean,
  status: s.choice(['draft', 'signed']),
  authorId: s.maybeString,
  authorName: s.maybeString,
  scorerId: s.maybeString,
  keeperName: s.maybeString,
  hasKeys: s.boolean,
  othersIncidents: s.array(s.object({ id: s.string, fullName: s.string })),
  updatedAt: s.maybeString,
});

export const reportPlayerSchema = s.object({
  userId: s.string,
  fullName: s.string,
  clubId: s.maybeString,
  teamIds: s.array(s.string),
  licensed: s.boolean,
  formerPlayer: s.boolean,
  tooOld: s.boolean,
  higherDivision: s.boolean,
});

export const bundleSchema = s.object({
  match: matchSchema,
  format: formatSchema,
  stakes: s.nullable(
    s.object(
      { side: s.nullable(s.choice(SIDES)) },
      { sets: s.integer, score: s.integer, difference: s.integer, thirdLeg: s.boolean },
    ),
  ),
  clubIds: s.object({ home: s.string, away: s.string }),
  officials: s.array(officialSchema),
  players: s.array(reportPlayerSchema),
  lineups: s.array(s.object({ teamId: s.string, userId: s.string, slot: s.string })),
  report: reportSchema,
});
