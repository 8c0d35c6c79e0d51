import { among } from '../../../db/rows.js';

const MOST_HONOURS = 100;

/** The stages for the title of some competitions, in order, each with what was derived of it. */
export async function titleStagesIn(db, competitionIds) {
  const rows = await db
    .selectFrom('stages')
    .select(['id', 'competitionId', 'name', 'derived'])
    .where(among('competitionId', competitionIds))
    .orderBy('position')
    .execute();
  return rows
    .map(({ derived, ...row }) => ({ ...JSON.parse(derived), ...row }))
    .filter(stage => stage.forTitle);
}

/** 'champion', 'runner_up' for the side that the champion beat in the final, or null. */
export function honourOf(teamId, championId, lastTitleStage) {
  if (!championId) return null;
  if (teamId === championId) return 'champion';
  const final = lastTitleStage?.rounds?.at(-1)[0];
  return final && [final.home, final.away].includes(teamId) ? 'runner_up' : null;
}

/** The titles and lost finals of the teams that a player has played for, latest first. */
export async function honoursOf(db, userId) {
  const ownTeams = db.selectFrom('appearances').select('teamId').where('userId', '=', userId);
  const finals = eb =>
    eb
      .selectFrom('matches')
      .select('matches.id')
      .whereRef('matches.competitionId', '=', 'competitions.id')
      .where('bracketSlot', '=', 1)
      .where(on =>
        on('homeTeamId', '=', on.ref('teams.id')).or('awayTeamId', '=', on.ref('teams.id')),
      );
  const teams = await db
    .selectFrom('teams')
    .innerJoin('competitions', 'competitions.id', 'teams.competitionId')
    .select(['teams.id', 'teams.name', 'playerId', 'competitionId', 'championId'])
    .select(['competitions.name as competitionName', 'season', 'category', 'discipline', 'gender'])
    .where('teams.id', 'in', ownTeams)
    .where('championId', 'is not', null)
    .where(eb => eb.or([eb('championId', '=', eb.ref('teams.id')), eb.exists(finals(eb))]))
    .orderBy('season', 'desc')
    .orderBy('competitions.name')
    .orderBy('teams.id')
    .limit(MOST_HONOURS)
    .execute();
  const stages = await titleStagesIn(
    db,
    teams.filter(team => team.id !== team.championId).map(team => team.competitionId),
  );
  const honours = teams.map(team => ({
    ...team,
    teamName: team.playerId ? null : team.name,
    honour: honourOf(
      team.id,
      team.championId,
      stages.findLast(stage => stage.competitionId === team.competitionId),
    ),
  }));
  const titles = honours.filter(each => each.honour === 'champion');
  // Someone who played for both finalists has the title only.
  const finalsLost = honours.filter(
    ({ honour, competitionId }) =>
      honour === 'runner_up' && !titles.some(title => title.competitionId === competitionId),
  );
  return [...titles, ...finalsLost].sort((a, b) => b.season - a.season);
}
