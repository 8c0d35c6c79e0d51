import { hashToken, newToken } from './tokens.js';
import { getUser, selectUsers, toUser } from './users.js';

const LIFE_MS = 90 * 24 * 3600000;
/** The last use is written at most this often, so that reading stays reading. */
const TOUCH_MS = 60000;

export async function startSignIn({ db, now }, userId) {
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
    .values({ tokenHash: hashToken(token), userId, usedAt: now })
    .execute();
  return { token, user };
}

export async function endSignIn(db, token) {
  await db.deleteFrom('signIns').where('tokenHash', '=', hashToken(token)).execute();
}

export async function userOfToken(db, token, time) {
  const tokenHash = hashToken(token);
  const row = await selectUsers(db)
    .innerJoin('signIns', 'signIns.userId', 'users.id')
    .select('usedAt')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!row) return null;
  const idle = time - Date.parse(row.usedAt);
  if (idle > LIFE_MS) return null;
  if (idle > TOUCH_MS)
    await db
      .updateTable('signIns')
      .set({ usedAt: time.toISOString() })
      .where('tokenHash', '=', tokenHash)
      .execute()
      // On a full disk the caller can still read. The next call tries again.
      .catch(() => {});
  return toUser(row);
}
