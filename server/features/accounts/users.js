import { holdsRole } from '@pelota/rules/accounts';
import { fold } from '@pelota/rules/text';
import { among, newId } from '../../db/rows.js';
import { found } from '../../http/errors.js';

export const selectUsers = db =>
  db
    .selectFrom('users')
    .leftJoin('clubs', 'clubs.id', 'users.clubId')
    .selectAll('users')
    .select('clubs.name as clubName');

export const toUser = row => row && { ...row, roles: row.roles.split(',') };

/** A condition on `users`: validated, with this role. */
export const validatedAs = role => eb =>
  eb.and([eb('users.validationStatus', '=', 'validated'), eb('users.roles', 'like', `%${role}%`)]);

export const getUser = async (db, id) =>
  toUser(found(await selectUsers(db).where('users.id', '=', id).executeTakeFirst(), 'member'));

export const findUserByEmail = async (db, email) =>
  toUser(await selectUsers(db).where('email', '=', email).executeTakeFirst());

/** A condition on `users`: a sign-up whose link has not been used, which anyone could have made. */
export const unconfirmedSignUp = eb =>
  eb.and([eb('validationStatus', '=', 'pending'), eb('emailConfirmedAt', 'is', null)]);

/** The account that holds an address. An unconfirmed sign-up does not: it is dropped, with its link. */
export async function holderOfAddress(db, email) {
  await db.deleteFrom('users').where('email', '=', email).where(unconfirmedSignUp).execute();
  return findUserByEmail(db, email);
}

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

export const newUserRow = (
  now,
  {
    email = null,
    fullName,
    birthDate = null,
    clubId = null,
    roles,
    validationStatus = 'validated',
    emailConfirmedAt = null,
  },
) => ({
  id: newId(),
  email,
  fullName,
  nameKey: fold(fullName),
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
