import { holdsRole } from '@pelota/rules/people/accounts';
import { isValidOn } from '@pelota/rules/people/licenses';
import { scopeOf } from '@pelota/rules/ranking/seasonRanking';
import { isTooOld, markReasons } from '@pelota/rules/report/eligibility';
import { among } from '../../../db/rows.js';
import { dayIn } from '../../../services/calendar.js';
import { getCompetition } from '../../competitions/facts/competition.js';
import { withEligibility } from '../../competitions/teams/review.js';
import { toUser } from '../../people/accounts/users.js';

/** The players on the rosters of a competition, and of the divisions above it. */
const rostersFrom = (db, { id, division, ...competition }) =>
  db
    .selectFrom('teamMembers')
    .innerJoin('teams', 'teams.id', 'teamId')
    .innerJoin('competitions', 'competitions.id', 'competitionId')
    .select(['competitionId', 'teamId', 'userId'])
    .where('role', '=', 'player')
    .where(eb =>
      eb.or([
        eb('competitionId', '=', id),
        eb.and(scopeOf(competition)).and('division', '<', division ?? 0),
      ]),
    );

/** The people that `condition` picks, with their rosters in the competition, and their license on the day of the match. */
export async function playersForMatch({ db, settings }, match, condition) {
  const matchDay = dayIn(settings.timeZone, match.scheduledAt);
  const competition = await getCompetition(db, match.competitionId);
  const rows = await db
    .selectFrom('users')
    .$call(withEligibility)
    .select(['clubId', 'roles', 'validationStatus'])
    .where(condition)
    .orderBy('sortKey')
    .execute();
  const rosters = await rostersFrom(db, competition)
    .where(
      among(
        'userId',
        rows.map(row => row.userId),
      ),
    )
    .execute();
  const roster = rosters.filter(member => member.competitionId === competition.id);
  const higher = new Set(
    rosters.filter(member => member.competitionId !== competition.id).map(({ userId }) => userId),
  );
  return rows.map(player => ({
    ...player,
    tooOld: isTooOld(player.birthDate, competition),
    higherDivision: higher.has(player.userId),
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
