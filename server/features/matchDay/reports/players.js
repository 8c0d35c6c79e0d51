import { t } from '@pelota/rules/language';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { holdsRole } from '@pelota/rules/people/accounts';
import { isValidOn } from '@pelota/rules/people/licenses';
import { playersIn } from '@pelota/rules/report/content';
import { eligibilityMarks, isTooOld } from '@pelota/rules/report/eligibility';
import { among } from '../../../db/rows.js';
import { dayIn } from '../../../services/calendar.js';
import { getCompetition } from '../../competitions/facts/competition.js';
import { membersOfTeams } from '../../competitions/teams/rosters.js';
import { toUser } from '../../people/accounts/users.js';

export const playerIdsIn = content => playersIn(content).map(player => player.userId);

export const rosterPlayers = async (db, match) =>
  (await membersOfTeams(db, teamIdsOf(match))).filter(member => member.role === 'player');

/** The people that `condition` picks, with their rosters in the competition, and their license on the day of the match. */
export async function playersForMatch({ db, settings }, match, condition) {
  const matchDay = dayIn(settings.timeZone, match.scheduledAt);
  const competition = await getCompetition(db, match.competitionId);
  const rows = await db
    .selectFrom('users')
    .leftJoin('licenses', join =>
      join.onRef('licenses.userId', '=', 'users.id').on('licenses.type', '=', 'player'),
    )
    .select([
      'users.id as userId',
      'fullName',
      'birthDate',
      'clubId',
      'roles',
      'validationStatus',
      'decision',
      'expiresAt',
    ])
    .where(condition)
    .orderBy('sortKey')
    .execute();
  const roster = await db
    .selectFrom('teams')
    .innerJoin('teamMembers', 'teamId', 'teams.id')
    .select(['teamId', 'userId'])
    .where('competitionId', '=', competition.id)
    .where('role', '=', 'player')
    .where(
      among(
        'userId',
        rows.map(row => row.userId),
      ),
    )
    .execute();
  return rows.map(player => ({
    ...player,
    tooOld: isTooOld(player.birthDate, competition),
    licensed: isValidOn(player, matchDay),
    formerPlayer: !holdsRole(toUser(player), ['player']),
    teamIds: roster.filter(member => member.userId === player.userId).map(member => member.teamId),
  }));
}

export const marksOf = async (call, match, content) =>
  eligibilityMarks(
    content,
    match,
    await playersForMatch(call, match, among('users.id', playerIdsIn(content))),
  );

/**
 * Field errors for those whom a draft newly lists and who cannot have been players: staff, sign-ups
 * that wait for validation, and the match's own referees. Any other member is at worst marked.
 */
export async function unlistableErrors(db, content, { officials, report }) {
  const members = await db
    .selectFrom('users')
    .select('id')
    .where(among('id', playerIdsIn(content)))
    .where('roles', '<>', 'staff')
    .where('validationStatus', '<>', 'pending')
    .execute();
  const referees = officials.filter(({ role }) => role !== 'delegate').map(({ userId }) => userId);
  const listable = [
    ...playerIdsIn(report),
    ...members.map(({ id }) => id).filter(id => !referees.includes(id)),
  ];
  const named = [
    ...content.starters.map(({ userId }, index) => [`starters.${index}`, userId]),
    ...content.substitutions.map(({ inId }, index) => [`substitutions.${index}`, inId]),
  ];
  return Object.fromEntries(
    named
      .filter(([, userId]) => !listable.includes(userId))
      .map(([path]) => [path, t('This person is not a validated player.')]),
  );
}
