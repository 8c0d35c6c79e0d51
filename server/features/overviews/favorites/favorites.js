import { compareNames } from '@pelota/rules/text/names';
import { getTeam } from '../../competitions/teams/teams.js';

export const selectFavorites = (db, userId) =>
  db.selectFrom('favorites').select('teamId').where('userId', '=', userId);

export async function listFavorites(db, userId) {
  const rows = await selectFavorites(db, userId)
    .innerJoin('teams', 'teams.id', 'teamId')
    .innerJoin('competitions', 'competitions.id', 'competitionId')
    .select(['teams.name', 'playerId', 'competitions.name as competitionName', 'season'])
    .execute();
  return rows.sort((a, b) => b.season - a.season || compareNames(a.name, b.name));
}

export async function addFavorite(db, userId, teamId) {
  await getTeam(db, teamId);
  await db
    .insertInto('favorites')
    .values({ userId, teamId })
    .onConflict(on => on.doNothing())
    .execute();
}

export async function removeFavorite(db, userId, teamId) {
  await db
    .deleteFrom('favorites')
    .where('userId', '=', userId)
    .where('teamId', '=', teamId)
    .execute();
}
