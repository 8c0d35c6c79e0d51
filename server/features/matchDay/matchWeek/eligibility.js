import { holdsRole } from '@pelota/rules/people/accounts';
import { isValidOn } from '@pelota/rules/people/licenses';
import { isTooOld, markReasons } from '@pelota/rules/report/eligibility';
import { among } from '../../../db/rows.js';
import { dayIn } from '../../../services/calendar.js';
import { getCompetition } from '../../competitions/facts/competition.js';
import { toUser } from '../../people/accounts/users.js';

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

/** The same people as `{userId, fullName, marks}`, with what a report would mark if they played for the team. */
export const markedPlayers = async (call, match, teamId, condition) =>
  (await playersForMatch(call, match, condition)).map(player => ({
    userId: player.userId,
    fullName: player.fullName,
    marks: markReasons(player, teamId),
  }));
