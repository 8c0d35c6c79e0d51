import { LICENSE_STATUSES, LICENSE_TYPES } from '@pelota/rules/people/licenses';
import * as s from '../../../http/schema.js';

export const applicationSchema = s.object({ type: s.choice(LICENSE_TYPES), category: s.label });

export const licenseSchema = s.extend(applicationSchema, {
  id: s.string,
  userId: s.string,
  fullName: s.string,
  clubName: s.maybeString,
  validationStatus: s.string,
  number: s.maybeString,
  season: s.integer,
  status: s.choice(LICENSE_STATUSES),
  expiresAt: s.maybeString,
  revokedAt: s.maybeString,
  certificateUrl: s.maybeString,
});
