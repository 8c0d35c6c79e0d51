import { TOTALS } from '@pelota/rules/table';
import * as s from '../../../http/schema.js';

export const totalsSchema = s.object(Object.fromEntries(TOTALS.map(total => [total, s.integer])));

export const tableRowSchema = s.extend(totalsSchema, {
  place: s.integer,
  name: s.string,
  form: s.string,
  tiebreak: s.nullable(s.choice(['sets', 'points', 'level'])),
  movement: s.nullable(s.integer),
});
