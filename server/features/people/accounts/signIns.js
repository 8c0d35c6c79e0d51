import { newId } from '../../../db/rows.js';
import { hashToken, newToken } from './tokens.js';
import { getUser, selectUsers, toUser, updateUser } from './users.js';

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

/** Mail goes in the language that its reader last used. */
export async function noteLanguage(db, user, language) {
  if (language && language !== user.language) await updateUser(db, user, { language });
}

/** A token's user, with the `originId` of its sign-in. */
export async function userOfToken(db, token, time, language) {
  const row = await selectUsers(db)
    .innerJoin('signIns', 'signIns.userId', 'users.id')
    .select(['usedAt', 'originId'])
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  if (!row) return null;
  const idle = time - Date.parse(row.usedAt);
  if (idle > LIFE_MS) return null;
  const touch = db.updateTable('signIns').set({ usedAt: time.toISOString() });
  // On a full disk the caller can still read. The next call tries again.
  await Promise.allSettled([
    idle > TOUCH_MS && touch.where('originId', '=', row.originId).execute(),
    noteLanguage(db, row, language),
  ]);
  return toUser(row);
}
