import { newId } from '../../../db/rows.js';
import { hashToken, newToken } from './tokens.js';
import { getUser, selectUsers, toUser } from './users.js';

const LIFE_MS = 90 * 24 * 3600000;
/** The last use is written at most this often, so that reading stays reading. */
const TOUCH_MS = 60000;

/** The sign-ins that one link has led to share an `originId`, and lapse and end together. */
export async function startSignIn({ db, now }, userId, originId = newId()) {
  const token = newToken();
  const user = await getUser(db, userId);
  const lapsed = new Date(Date.parse(now) - LIFE_MS).toISOString();
  await db
    .deleteFrom('signIns')
    .where('userId', '=', userId)
    .where('usedAt', '<', lapsed)
    .execute();
  await db
    .insertInto('signIns')
    .values({ tokenHash: hashToken(token), userId, originId, usedAt: now })
    .execute();
  return { token, user };
}

export async function endSignIns({ db, user }) {
  await db.deleteFrom('signIns').where('originId', '=', user.originId).execute();
}

/** A token's user, with the `originId` of its sign-in. */
export async function userOfToken(db, token, time) {
  const row = await selectUsers(db)
    .innerJoin('signIns', 'signIns.userId', 'users.id')
    .select(['usedAt', 'originId'])
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  if (!row) return null;
  const idle = time - Date.parse(row.usedAt);
  if (idle > LIFE_MS) return null;
  if (idle > TOUCH_MS)
    await db
      .updateTable('signIns')
      .set({ usedAt: time.toISOString() })
      .where('originId', '=', row.originId)
      .execute()
      // On a full disk the caller can still read. The next call tries again.
      .catch(() => {});
  return toUser(row);
}
