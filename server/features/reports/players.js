import { teamIdsOf } from '@pelota/rules/matches';
import { eligibilityMarks } from '@pelota/rules/eligibility';
import { playersIn } from '@pelota/rules/reportContent';
import { among } from '../../db/rows.js';
import { dayIn } from '../../services/calendar.js';
import { roleChecker } from '../accounts/users.js';
import { membersOfTeams } from '../teams/rosters.js';

export const playerIdsIn = content => playersIn(content).map(player => player.userId);

export const rosterPlayers = async (db, match) =>
  (await membersOfTeams(db, teamIdsOf(match))).filter(member => member.role === 'player');

/** The people that `condition` picks, with their rosters and license on the day of the match. */
export async function playersForMatch({ db, settings }, match, condition) {
  const matchDay = dayIn(settings.timeZone, match.scheduledAt);
  const roster = await rosterPlayers(db, match);
  const rows = await db
    .selectFrom('users')
    .leftJoin('licenses', join =>
      join
        .onRef('licenses.userId', '=', 'users.id')
        .on('licenses.type', '=', 'player')
        .on('licenses.decision', '=', 'approved')
        .on('licenses.expiresAt', '>=', matchDay),
    )
    .select(['users.id as userId', 'fullName', 'clubId', 'licenses.id as licenseId'])
    .where(condition)
    .orderBy('nameKey')
    .execute();
  return rows.map(({ licenseId, ...player }) => ({
    ...player,
    licensed: Boolean(licenseId),
    teamIds: roster.filter(member => member.userId === player.userId).map(member => member.teamId),
  }));
}

export const marksOf = async (call, match, content) =>
  eligibilityMarks(
    content,
    await playersForMatch(call, match, among('users.id', playerIdsIn(content))),
  );

/** Field errors for those in a report who are not validated players. */
export async function strangerErrors(db, content) {
  const holds = await roleChecker(db, playerIdsIn(content));
  const named = [
    ...content.starters.map(({ userId }, index) => [`starters.${index}`, userId]),
    ...content.substitutions.map(({ inId }, index) => [`substitutions.${index}`, inId]),
  ];
  return Object.fromEntries(
    named
      .filter(([, userId]) => !holds(userId, 'player'))
      .map(([path]) => [path, 'This person is not a validated player.']),
  );
}
