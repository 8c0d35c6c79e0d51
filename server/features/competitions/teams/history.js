// Who has ever been on a team's roster, and the names of deleted teams. Both outlast the team, so that
// an old notification can name it, and an erasure can find the names that may hold a person's.
import { among, inBatches, insertAll } from '../../../db/rows.js';

/** Each row is `{teamId, userId, role}`. */
export const noteListed = (db, rows) =>
  inBatches(rows, some =>
    db
      .insertInto('rosterHistory')
      .values(some)
      .onConflict(on => on.doNothing())
      .execute(),
  );

export const listedIn = (db, teamId) =>
  db.selectFrom('rosterHistory').select(['userId', 'role']).where('teamId', '=', teamId).execute();

export const noteDeleted = (db, teams) =>
  insertAll(
    db,
    'deletedTeams',
    teams.map(({ id, name, playerId }) => ({ id, name, playerId })),
  );

export async function forgetDeleted(db, { id, teamIds, mentionsIn }) {
  const theirs = await db
    .selectFrom('deletedTeams')
    .selectAll()
    .where(among('id', teamIds))
    .execute();
  const naming = theirs.filter(
    team => team.playerId === id || (!team.playerId && mentionsIn(team.name).length),
  );
  await db
    .deleteFrom('deletedTeams')
    .where(
      among(
        'id',
        naming.map(team => team.id),
      ),
    )
    .execute();
}

/** The ids of the teams that any of the people are or were listed in, or have played for. */
export async function teamIdsOfPeople(db, userIds) {
  const named = table => db.selectFrom(table).select('teamId').where('userId', 'in', userIds);
  return (await named('rosterHistory').union(named('appearances')).execute()).map(
    row => row.teamId,
  );
}
