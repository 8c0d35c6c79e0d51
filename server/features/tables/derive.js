import { roundsOf } from '@pelota/rules/rounds';
import { buildTable, withMovement } from '@pelota/rules/table';
import { calendarOf } from '../matches/rounds.js';

const loadAppearances = (db, competitionId) =>
  db
    .selectFrom('matches')
    .innerJoin('appearances', 'appearances.matchId', 'matches.id')
    .innerJoin('users', 'users.id', 'appearances.userId')
    .select(['matchId', 'teamId', 'userId', 'fullName'])
    .where('competitionId', '=', competitionId)
    .execute();

const teamTable = (teams, results, reached) =>
  buildTable(
    teams.map(team => ({ ...team, reached: reached?.get(team.id) })),
    results.map(result => ({ home: [result.homeTeamId], away: [result.awayTeamId], ...result })),
  );

/** The table of the players who appear in `results`. */
function playerTable(appearances, results, reached) {
  const credited = new Map(results.map(result => [result.id, { home: [], away: [], ...result }]));
  const players = new Map();
  for (const { matchId, teamId, userId, fullName } of appearances) {
    const result = credited.get(matchId);
    if (!result) continue;
    result[teamId === result.homeTeamId ? 'home' : 'away'].push(userId);
    const furthest = Math.max(players.get(userId)?.reached ?? 0, reached?.get(teamId) ?? 0);
    players.set(userId, { id: userId, name: fullName, reached: furthest });
  }
  return buildTable([...players.values()], credited.values());
}

/** A competition's `{standings, rankings}`. For a cup, `reached` maps a team to how far it went. */
export async function deriveTables(db, competitionId, reached) {
  const teams = await db
    .selectFrom('teams')
    .select(['id', 'name'])
    .where('competitionId', '=', competitionId)
    .execute();
  const matches = await calendarOf(db, competitionId);
  const appearances = await loadAppearances(db, competitionId);
  const results = matches.filter(match => match.ending);
  const standings = teamTable(teams, results, reached);
  const rankings = playerTable(appearances, results, reached);
  if (reached) return { standings, rankings };

  const latest = roundsOf(matches).find(each => each.current)?.round;
  const earlier = results.filter(result => result.round !== latest);
  return {
    standings: withMovement(standings, teamTable(teams, earlier)),
    rankings: withMovement(rankings, playerTable(appearances, earlier)),
  };
}
