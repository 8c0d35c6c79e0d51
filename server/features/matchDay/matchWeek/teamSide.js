import { t } from '@pelota/rules/language';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { hasBegun } from '@pelota/rules/match/state';
import { among } from '../../../db/rows.js';
import { conflict, noAccess } from '../../../http/errors.js';

/** The user's places in rosters. One counts only while the account still has that role. */
export const selectMemberships = (db, user) =>
  db
    .selectFrom('teamMembers')
    .select('teamId')
    .where('userId', '=', user.id)
    .where('role', 'in', user.roles);

/** The match's teams that the caller is in, as `teamIds`, and those of them `delegated` to the caller. */
export async function sidesOfCaller({ db, user }, match) {
  const places = await selectMemberships(db, user)
    .select('role')
    .where(among('teamId', teamIdsOf(match).filter(Boolean)))
    .execute();
  if (!places.length) throw noAccess(t('You have no access to this match.'));
  const teamsOf = rows =>
    teamIdsOf(match).filter(teamId => rows.some(row => row.teamId === teamId));
  return {
    teamIds: teamsOf(places),
    delegated: teamsOf(places.filter(place => place.role === 'delegate')),
  };
}

export function assertNotBegun(match, now, refusal) {
  if (hasBegun(match, now)) throw conflict('match_begun', refusal);
}
