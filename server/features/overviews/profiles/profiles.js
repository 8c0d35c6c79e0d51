import { sumTotals } from '@pelota/rules/competition/table';
import { holdsRole } from '@pelota/rules/people/accounts';
import { scopeOf } from '@pelota/rules/ranking/seasonRanking';
import { compareNames } from '@pelota/rules/text/names';
import { pageOf, wholeList } from '../../../db/rows.js';
import { found } from '../../../http/errors.js';
import { getCompetition } from '../../competitions/facts/competition.js';
import { toMatch } from '../../competitions/facts/match.js';
import { inState, selectMatches } from '../../competitions/matches/matches.js';
import { levelStepsOf } from '../../competitions/rankings/levels.js';
import { findPlaces } from '../../competitions/rankings/places.js';
import { getTeam } from '../../competitions/teams/teams.js';
import { selectUsers, toUser } from '../../people/accounts/users.js';
import { honoursOf } from './honours.js';
import { partnersOf } from './partners.js';
import { runOf } from './teamRun.js';

const standingOf = (db, teamId) =>
  db.selectFrom('standings').selectAll().where('teamId', '=', teamId).executeTakeFirst();

export async function teamProfile(db, teamId) {
  const team = await getTeam(db, teamId);
  const competition = await getCompetition(db, team.competitionId);
  const standing = await standingOf(db, teamId);
  return {
    ...standing,
    ...team,
    competitionName: competition.name,
    competitionKind: competition.kind,
    ...scopeOf(competition),
    run: await runOf(db, competition, standing),
  };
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

/** The unfinished singles competitions that the player is entered in, each under a team of their own. */
const entriesOf = (db, userId) =>
  db
    .selectFrom('teams')
    .innerJoin('competitions', 'competitions.id', 'teams.competitionId')
    .select(['teams.id as teamId', 'competitionId', 'competitions.name as competitionName'])
    .select('championId')
    .where('playerId', '=', userId)
    .where('finished', '=', 0)
    .execute();

const byCompetitionName = (a, b) => compareNames(a.competitionName, b.competitionName);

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
    .leftJoin('clubs', 'clubs.id', 'rankings.clubId')
    .selectAll('rankings')
    .select(['standings.place as entrantPlace', 'clubs.name as clubName', 'gender'])
    .select(['competitions.name as competitionName', 'kind', 'season', 'category', 'discipline'])
    .where('userId', '=', userId)

    .execute();
  items.sort((a, b) => b.season - a.season || byCompetitionName(a, b));
  const entries = (await entriesOf(call.db, userId)).sort(byCompetitionName);
  for (const { teamId, competitionId, championId } of entries) {
    const item = items.find(each => each.competitionId === competitionId);
    if (item)
      item.run = await runOf(
        call.db,
        { id: competitionId, championId },
        await standingOf(call.db, teamId),
      );
  }
  return {
    userId,
    fullName,
    clubName,
    totals: sumTotals(items),
    seasonPlaces: await findPlaces(call.db, { userId }),
    entries,
    honours: await honoursOf(call.db, userId),
    partners: await partnersOf(call.db, userId),
    items: items.map(item => ({ ...item, place: item.entrantPlace ?? item.place })),
    next: null,
  };
}

export async function playerMatches(db, userId, { competitionId, season, discipline, cursor }) {
  await publicPlayer(db, userId);
  const query = selectMatches(db)
    .innerJoin('appearances', 'appearances.matchId', 'matches.id')
    .select('appearances.teamId as playedForTeamId')
    .where('appearances.userId', '=', userId)
    .where(eb =>
      eb.and({
        'matches.competitionId': competitionId,
        'competitions.season': season,
        'competitions.discipline': discipline,
      }),
    );
  return pageOf(inState(query, 'reported'), cursor, toMatch);
}

export async function playerLevels(db, userId, discipline) {
  await publicPlayer(db, userId);
  return wholeList(await levelStepsOf(db, userId, discipline));
}
