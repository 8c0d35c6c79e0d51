// The secret in the address of a member's own feed. Unlike a sign-in's token it is stored as it is,
// because each of their phones must be given the same one.
import { inBatches } from '../../../db/rows.js';
import { found, signInNeeded } from '../../../http/errors.js';
import { newToken } from '../../people/accounts/tokens.js';
import { holdRegister, selectUsers, toUser } from '../../people/accounts/users.js';

const selectHolders = db =>
  selectUsers(db)
    .leftJoin('feedSecrets', 'feedSecrets.userId', 'users.id')
    .select('secret')
    .where('validationStatus', '=', 'validated');

/** The caller with any `secret`, unless their access has ended since their token was checked. */
async function callerAsHolder({ db, user }) {
  const holder = await selectHolders(db).where('users.id', '=', user.id).executeTakeFirst();
  if (holder?.email !== user.email) throw signInNeeded();
  return holder;
}

/** Whatever ends a secret holds the register, so none is made for access that is just ending. */
export async function makeSecret(call) {
  await holdRegister(call.db);
  const holder = await callerAsHolder(call);
  if (holder.secret) return holder.secret;
  const secret = newToken();
  await call.db.insertInto('feedSecrets').values({ userId: holder.id, secret }).execute();
  return secret;
}

/** The caller's secret, or null if they have never asked for one. */
export const findSecret = async call => (await callerAsHolder(call)).secret;

export const holderOf = async (db, secret) =>
  toUser(found(await selectHolders(db).where('secret', '=', secret).executeTakeFirst()));

export const endSecrets = (db, userIds) =>
  inBatches(userIds, some => db.deleteFrom('feedSecrets').where('userId', 'in', some).execute());
