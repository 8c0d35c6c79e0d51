// A backup knows nothing of what came after it: who lost their access or was erased, and which numbers were given.
import { ERASED_NAME } from '@pelota/rules/people/accounts';
import { inBatches } from './rows.js';
import { withFile } from './sqliteFiles.js';

export const NUMBERS_SKIPPED = 1000;

const NOTHING_KNOWN = {
  lastNumber: 0,
  removedStaff: [],
  erasedIds: [],
  userIds: new Set(),
  tokens: new Set(),
  feedSecrets: new Set(),
};

/** What the database that is being replaced can still tell. It may be damaged, or gone. */
export function readReplaced(file) {
  try {
    return withFile(file, sqlite => {
      const all = (query, ...values) => sqlite.prepare(query).pluck().all(values);
      const hasFeeds = all("select 1 from sqlite_schema where name = 'feedSecrets'").length > 0;
      return {
        lastNumber: all('select value from "lastLicenseNumber"')[0],
        removedStaff: all("select id from users where roles = 'staff' and email is null"),
        erasedIds: all('select id from users where "fullName" = ?', ERASED_NAME),
        userIds: new Set(all('select id from users')),
        tokens: new Set(all('select "tokenHash" from "signIns"')),
        feedSecrets: new Set(hasFeeds ? all('select secret from "feedSecrets"') : []),
      };
    });
  } catch {
    return NOTHING_KNOWN;
  }
}

async function endAccess(db, { removedStaff, tokens }) {
  const signIns = await db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'userId')
    .select(['tokenHash', 'roles'])
    .execute();
  const ended = signIns
    .filter(row => row.roles === 'staff' || !tokens.has(row.tokenHash))
    .map(row => row.tokenHash);
  await inBatches(ended, some => db.deleteFrom('signIns').where('tokenHash', 'in', some).execute());
  await db.deleteFrom('signInLinks').execute();
  await inBatches(removedStaff, some =>
    db.updateTable('users').set({ email: null }).where('id', 'in', some).execute(),
  );
}

/** A calendar gives no sign that its address has ended, so one stays unless it is known to have. */
async function endFeeds(db, { userIds, feedSecrets }) {
  const ended = (await db.selectFrom('feedSecrets').selectAll().execute())
    .filter(({ userId, secret }) => userIds.has(userId) && !feedSecrets.has(secret))
    .map(row => row.userId);
  await inBatches(ended, some =>
    db.deleteFrom('feedSecrets').where('userId', 'in', some).execute(),
  );
}

async function passGivenNumbers(db, replaced, stated) {
  const { value } = await db.selectFrom('lastLicenseNumber').select('value').executeTakeFirst();
  const guessed = stated === undefined && replaced.lastNumber <= value;
  const lastNumber = Math.max(
    guessed ? value + NUMBERS_SKIPPED : value,
    replaced.lastNumber,
    stated ?? 0,
  );
  await db.updateTable('lastLicenseNumber').set({ value: lastNumber }).execute();
  return { lastNumber, guessed };
}

/**
 * Makes a restored database safe to serve, in the transaction `db`. Gives the addresses of the `staff`
 * who can sign in, the `lastNumber` that new licenses follow, whether that was `guessed`, the
 * `erasedIds` to erase again, and whether the replaced database `knewEveryone`, so that they are all.
 */
export async function secureRestored(db, { replaced = NOTHING_KNOWN, lastLicense }) {
  await endAccess(db, replaced);
  await endFeeds(db, replaced);
  // They may have been mailed since, or no longer be true.
  await db
    .updateTable('notifications')
    .set({ mailAt: null })
    .where('mailAt', 'is not', null)
    .execute();
  const staff = await db
    .selectFrom('users')
    .select('email')
    .where('roles', '=', 'staff')
    .where('email', 'is not', null)
    .orderBy('email')
    .execute();
  const members = await db.selectFrom('users').select('id').where('closedAt', 'is', null).execute();
  const erased = new Set(replaced.erasedIds);
  return {
    erasedIds: members.map(({ id }) => id).filter(id => erased.has(id)),
    knewEveryone: members.every(({ id }) => replaced.userIds.has(id)),
    staff: staff.map(row => row.email),
    ...(await passGivenNumbers(db, replaced, lastLicense)),
  };
}
