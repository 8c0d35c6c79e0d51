import { LIMITS } from '@pelota/rules/limits';
import { TEAM_ROLES } from '@pelota/rules/people/accounts';
import * as s from '../../../http/schema.js';

const member = s.object({ userId: s.id, role: s.choice(TEAM_ROLES) });

export const rosterSchema = s.array(member, LIMITS.rosterSize);

export const teamSchema = s.object({
  id: s.string,
  competitionId: s.string,
  clubId: s.string,
  clubName: s.string,
  name: s.string,
  venue: s.string,
  playerId: s.maybeString,
  members: s.array(s.extend(member, { fullName: s.string })),
});
