import { TOTALS } from '@pelota/rules/competition/table';
import * as s from '../../../http/schema.js';

export const totalsSchema = s.object(Object.fromEntries(TOTALS.map(total => [total, s.integer])));

export const tableRowSchema = s.extend(totalsSchema, {
  place: s.integer,
  name: s.string,
  form: s.string,
  tiebreak: s.maybeString,
  movement: s.nullable(s.integer),
});

export const standingSchema = s.extend(tableRowSchema, {
  teamId: s.string,
  playerId: s.maybeString,
  group: s.nullable(s.integer),
  finish: s.nullable(s.integer),
  stillIn: s.boolean,
  deducted: s.integer,
  withdrawn: s.boolean,
});

export const tieSchema = s.object({
  tiebreak: s.string,
  skipped: s.boolean,
  teams: s.array(s.object({ teamId: s.string, figure: s.nullable({ type: 'number' }) })),
});

export const bestSchema = s.object({
  place: s.integer,
  teams: s.array(s.object({ teamId: s.string, rank: s.integer })),
});
