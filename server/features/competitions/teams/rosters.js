import { among } from '../../../db/rows.js';

/** The players and delegates of the teams, by name, as `{teamId, userId, role, fullName}`. */
export const membersOfTeams = (db, teamIds) =>
  db
    .selectFrom('teamMembers')
    .innerJoin('users', 'users.id', 'teamMembers.userId')
    .select(['teamId', 'userId', 'role', 'fullName', 'validationStatus'])
    .where(among('teamId', teamIds.filter(Boolean)))
    .orderBy('sortKey')
    .orderBy('userId')
    .execute();

export const delegateIdsOf = async (db, teamIds) =>
  (await membersOfTeams(db, teamIds))
    .filter(member => member.role === 'delegate')
    .map(member => member.userId);
