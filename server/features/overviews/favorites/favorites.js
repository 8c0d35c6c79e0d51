import { getTeam } from '../../competitions/teams/teams.js';

export const selectFavorites = (db, userId) =>
  db.selectFrom('favorites').select('teamId').where('userId', '=', userId);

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
