import { holdsRole } from '@pelota/rules/people/accounts';
import { fold, sortKey } from '@pelota/rules/text/names';
import { sql } from 'kysely';
import { insertAlike } from '../../../db/insertAlike.js';
import { holdName } from '../../../db/namedLocks.js';
import { among, newId } from '../../../db/rows.js';
import { found } from '../../../http/errors.js';

export const selectUsers = db =>
  db
    .selectFrom('users')
    .leftJoin('clubs', 'clubs.id', 'users.clubId')
    .selectAll('users')
    .select('clubs.name as clubName');

export const toUser = row => row && { ...row, roles: row.roles.split(',') };

/** A condition on `users`: validated, with this role. */
export const validatedAs = role => eb =>
  eb.and([
    eb('users.validationStatus', '=', 'validated'),
    eb('users.roles', 'like', sql.lit(`%${role}%`)),
  ]);

export const getUser = async (db, id) =>
  toUser(found(await selectUsers(db).where('users.id', '=', id).executeTakeFirst(), 'member'));

/** Gives `(userId, role) => boolean` for the given people. */
export async function roleChecker(db, userIds) {
  const rows = await db
    .selectFrom('users')
    .select(['id', 'roles', 'validationStatus'])
    .where(among('id', userIds))
    .execute();
  const users = new Map(rows.map(row => [row.id, toUser(row)]));
  return (userId, role) => holdsRole(users.get(userId), [role]);
}

/** A name, with the keys that it is searched and sorted by. */
export const nameColumns = fullName => ({
  fullName,
  nameKey: fold(fullName),
  sortKey: sortKey(fullName),
});

export async function refreshUserKeys({ db }) {
  const stale = db
    .selectFrom('users')
    .select(['id', 'fullName'])
    .where('sortKey', 'is', null)
    .orderBy('id');
  for (const user of await stale.execute()) await updateUser(db, user, nameColumns(user.fullName));
}

/** Makes sign-ups, imports, merges, erasures and staff's changes of members run one after the other. */
export const holdRegister = db => holdName(db, 'register');

export const newUserRow = (
  now,
  {
    id = newId(),
    email = null,
    fullName,
    birthDate = null,
    clubId = null,
    roles,
    validationStatus = 'validated',
    emailConfirmedAt = null,
  },
) => ({
  id,
  email,
  ...nameColumns(fullName),
  birthDate,
  clubId,
  roles: roles.join(','),
  validationStatus,
  emailConfirmedAt,
  createdAt: now,
});

export async function insertUser({ db, now }, person) {
  const row = newUserRow(now, person);
  await db.insertInto('users').values(row).execute();
  return getUser(db, row.id);
}

/** A record that was merged or erased has a `closedAt`. It counts as rejected, and is no longer a member. */
export const selectMembers = db =>
  selectUsers(db).where('roles', '<>', 'staff').where('closedAt', 'is', null);

export const getMember = async (db, id) =>
  toUser(found(await selectMembers(db).where('users.id', '=', id).executeTakeFirst(), 'member'));

export const insertUserRows = (db, rows) => insertAlike(db, 'users', rows);

/** Sets the given columns. A new address ends every sign-in, since whoever reads the old one may not be this person. */
export async function updateUser(db, { id, email }, changes) {
  await db.updateTable('users').set(changes).where('id', '=', id).execute();
  if (!email || changes.email === undefined || changes.email === email) return;
  await db.deleteFrom('signIns').where('userId', '=', id).execute();
  await db.updateTable('users').set({ unsubscribeToken: null }).where('id', '=', id).execute();
}
