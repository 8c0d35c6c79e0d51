import { OUTCOME_LINES } from '@pelota/rules/report/responses';
import * as s from '../../../http/schema.js';
import { matchSchema } from '../../competitions/matches/schemas.js';
import { signedSchema } from '../reports/schemas.js';

export const responseSchema = s.object({
  revision: s.integer,
  teamId: s.string,
  response: s.choice(['signed', 'confirmed', 'disputed']),
  fullName: s.string,
  respondedAt: s.string,
  reason: s.maybeString,
  outcome: s.nullable(s.choice(Object.keys(OUTCOME_LINES))),
  outcomeReason: s.maybeString,
  endedAt: s.maybeString,
});

export const resultSchema = s.object({
  match: matchSchema,
  report: s.nullable(signedSchema),
  reopened: s.boolean,
  mayReport: s.boolean,
  responses: s.array(responseSchema),
  openTeamIds: s.array(s.string),
  disputeUntil: s.maybeString,
  pastDeadline: s.boolean,
});
