import { subMinutes } from 'date-fns/subMinutes';
import { countOf, newId } from '../../../db/rows.js';
import { Refusal } from '../../../http/errors.js';
import { startSignIn } from './signIns.js';
import { hashToken } from './tokens.js';
import { findUserByEmail } from './users.js';

export const LINK_MINUTES = 15;
const LINKS_PER_ADDRESS = 5;

/** Queues a link for the address's owner. An unknown address is counted alike, and gets no mail. */
export async function requestLink({ db, now, afterCommit, linkMailer }, email) {
  const since = subMinutes(now, LINK_MINUTES).toISOString();
  const recent = await countOf(
    db.selectFrom('signInLinks').where('email', '=', email).where('requestedAt', '>', since),
  );
  if (recent >= LINKS_PER_ADDRESS) {
    throw new Refusal(
      429,
      'too_many_links',
      `Too many links were asked for this address. Use the latest, or try again in ${LINK_MINUTES} minutes.`,
    );
  }
  const user = await findUserByEmail(db, email);
  await db
    .insertInto('signInLinks')
    .values({
      id: newId(),
      email,
      userId: user?.id ?? null,
      requestedAt: now,
      sendAt: user ? now : null,
    })
    .execute();
  afterCommit(linkMailer.deliver);
}

/** A link is void once its address has left the account that it was sent for. */
async function ownerOf(db, link) {
  const user = link && (await findUserByEmail(db, link.email));
  return user && user.id === link.userId ? user : null;
}

/** Whose link this is, without using it up. */
export const peekLink = async (db, token) =>
  ownerOf(
    db,
    await db
      .selectFrom('signInLinks')
      .selectAll()
      .where('tokenHash', '=', hashToken(token))
      .executeTakeFirst(),
  );

export async function redeemLink({ db, now }, token) {
  const link = await db
    .updateTable('signInLinks')
    .set({ tokenHash: null, sendAt: null })
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
  const user = await ownerOf(db, link);
  if (!user)
    throw new Refusal(
      401,
      'link_spent',
      'This link has been used or has expired. Ask for a new one.',
    );
  await db
    .updateTable('users')
    .set({ emailConfirmedAt: now })
    .where('id', '=', user.id)
    .where('emailConfirmedAt', 'is', null)
    .execute();
  return startSignIn({ db, now }, user.id);
}
