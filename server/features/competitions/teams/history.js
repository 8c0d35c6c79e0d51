// Who has ever been on a team's roster, and the names of deleted teams. Both outlast the team, so that
// an old notification can name it, and an erasure can find the names that may hold a person's.
import { among, inBatches, insertAll } from '../../../db/rows.js';

const noteListed = (db, rows) =>
  db
    .insertInto('rosterHistory')
    .columns(['teamId', 'userId', 'role'])
    .expression(rows)
    .onConflict(on => on.doNothing())
    .execute();

/** Notes who is now on these teams' rosters. */
export const noteRosters = (db, teamIds) =>
  inBatches(teamIds, some =>
    noteListed(
      db,
      db.selectFrom('teamMembers').select(['teamId', 'userId', 'role']).where('teamId', 'in', some),
    ),
  );

export const copyHistory = (db, fromId, toId) =>
  noteListed(
    db,
    db
      .selectFrom('rosterHistory')
      .select(eb => [eb.val(toId).as('teamId'), 'userId', 'role'])
      .where('teamId', '=', fromId),
  );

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
