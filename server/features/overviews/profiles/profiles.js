import { holdsRole } from '@pelota/rules/accounts';
import { TOTALS } from '@pelota/rules/table';
import { pageOf } from '../../../db/rows.js';
import { found } from '../../../http/errors.js';
import { getCompetition } from '../../competitions/facts/competition.js';
import { toMatch } from '../../competitions/facts/match.js';
import { inState, selectMatches } from '../../competitions/matches/matches.js';
import { seasonRanking } from '../../competitions/rankings/rankings.js';
import { getTeam } from '../../competitions/teams/teams.js';
import { selectUsers, toUser } from '../../people/accounts/users.js';

export async function teamProfile(db, teamId) {
  const team = await getTeam(db, teamId);
  const competition = await getCompetition(db, team.competitionId);
  const standing = await db
    .selectFrom('standings')
    .selectAll()
    .where('competitionId', '=', competition.id)
    .where('teamId', '=', teamId)
    .executeTakeFirst();
  return { ...standing, ...team, competitionName: competition.name };
}

/** Only validated players, and those already named in a roster or a result, have a public profile. */
async function publicPlayer(db, userId) {
  const named = table => eb =>
    eb.exists(eb.selectFrom(table).select('userId').where('userId', '=', userId)).as(table);
  const user = toUser(
    await selectUsers(db)
      .select(named('rankings'))
      .select(named('teamMembers'))
      .where('users.id', '=', userId)
      .executeTakeFirst(),
  );
  const listed = user?.teamMembers && user.validationStatus !== 'rejected';
  return found((holdsRole(user, ['player']) || user?.rankings || listed) && user, 'player');
}

/** The player's place in each ranking of the latest season that they played in. */
function seasonPlaces(call, userId, items) {
  const latest = items.filter(item => item.season === items[0].season);
  const groups = new Map(
    latest.map(item => [JSON.stringify([item.category, item.discipline]), item]),
  );
  return Promise.all(
    [...groups.values()].map(async group => {
      const { rows } = await seasonRanking(call, group);
      return {
        ...group,
        place: rows.find(row => row.userId === userId)?.place ?? null,
        total: rows.length,
      };
    }),
  );
}

export async function playerStats(call, userId) {
  const { fullName, clubName } = await publicPlayer(call.db, userId);
  const items = await call.db
    .selectFrom('rankings')
    .innerJoin('competitions', 'competitions.id', 'rankings.competitionId')
    .leftJoin('teams', join =>
      join
        .onRef('teams.competitionId', '=', 'competitions.id')
        .on('playerId', '=', userId)
        .on('kind', '=', 'individual'),
    )
    .leftJoin('standings', 'standings.teamId', 'teams.id')
    .selectAll('rankings')
    .select('standings.place as entrantPlace')
    .select(['competitions.name as competitionName', 'kind', 'season', 'category', 'discipline'])
    .where('userId', '=', userId)
    .orderBy('season', 'desc')
    .orderBy('competitions.name')
    .execute();
  const totals = Object.fromEntries(
    TOTALS.map(total => [total, items.reduce((sum, item) => sum + item[total], 0)]),
  );
  return {
    userId,
    fullName,
    clubName,
    totals,
    seasonPlaces: await seasonPlaces(call, userId, items),
    items: items.map(item => ({ ...item, place: item.entrantPlace ?? item.place })),
    next: null,
  };
}

export async function playerMatches(db, userId, { competitionId, cursor }) {
  await publicPlayer(db, userId);
  const query = selectMatches(db)
    .innerJoin('appearances', 'appearances.matchId', 'matches.id')
    .select('appearances.teamId as playedForTeamId')
    .where('appearances.userId', '=', userId)
    .$if(Boolean(competitionId), q => q.where('matches.competitionId', '=', competitionId));
  return pageOf(inState(query, 'reported'), cursor, toMatch);
}
