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

/** The lineup entries that count: those of a team that is one of its match's two sides. */
export const selectEntries = db =>
  db
    .selectFrom('lineupEntries')
    .innerJoin('matches', 'matches.id', 'lineupEntries.matchId')
    .where(eb => eb('teamId', '=', eb.ref('homeTeamId')).or('teamId', '=', eb.ref('awayTeamId')));

/** The user's places in lineups, which count only while the account is a player's. */
export const selectOwnEntries = (db, user) =>
  selectEntries(db).where(among('userId', user.roles.includes('player') ? [user.id] : []));

/**
 * The match's teams that the caller is in, by roster or by lineup, as `teamIds`, and those of them
 * `delegated` to the caller.
 */
export async function sidesOfCaller({ db, user }, match) {
  const places = [
    ...(await selectMemberships(db, user)
      .select('role')
      .where(among('teamId', teamIdsOf(match).filter(Boolean)))
      .execute()),
    ...(await selectOwnEntries(db, user)
      .select('teamId')
      .where('matchId', '=', match.id)
      .execute()),
  ];
  if (!places.length) throw noAccess(t('You have no access to this match.'));
  const teamsOf = rows =>
    teamIdsOf(match).filter(teamId => rows.some(row => row.teamId === teamId));
  return {
    teamIds: teamsOf(places),
    delegated: teamsOf(places.filter(place => place.role === 'delegate')),
  };
}

export async function assertSetsLineup(call, match, teamId) {
  if (!(await sidesOfCaller(call, match)).delegated.includes(teamId))
    throw noAccess(t("You have no access to this team's lineup."));
}

export function assertNotBegun(match, now, refusal) {
  if (hasBegun(match, now)) throw conflict('match_begun', refusal);
}
