import { t } from '@pelota/rules/language';
import { fold } from '@pelota/rules/text';
import { subMinutes } from 'date-fns/subMinutes';
import { holdName } from '../../../db/namedLocks.js';
import { countOf, newId } from '../../../db/rows.js';
import { Refusal } from '../../../http/errors.js';
import { findClub } from '../clubs/clubs.js';
import { startSignIn } from './signIns.js';
import { hashToken } from './tokens.js';
import { findUserByEmail, insertUser } from './users.js';

export const LINK_MINUTES = 15;
const LINKS_PER_ADDRESS = 5;

const namesLanguage = ({ headers }) => (headers['accept-language'] || '*') !== '*';

/** Makes calls about one address run one after the other. Addresses share 4,096 locks. */
export const holdAddress = (db, email) =>
  // not-a-message
  holdName(db, `address ${hashToken(email).slice(0, 2)}`);

/**
 * Queues a link for the address's owner, which may carry the `signUp` of another person. An unknown
 * address is counted alike, and gets no mail. Its `turn` is how many its client has lately asked for.
 */
export async function requestLink(
  { db, now, request, afterCommit, linkMailer },
  email,
  signUp = null,
) {
  await holdAddress(db, email);
  const client = hashToken(request.ip);
  const recent = db
    .selectFrom('signInLinks')
    .where('requestedAt', '>', subMinutes(now, LINK_MINUTES).toISOString());
  if ((await countOf(recent.where('email', '=', email))) >= LINKS_PER_ADDRESS) {
    throw new Refusal(
      429,
      'too_many_links',
      t(
        'Too many links were asked for this address. Use the latest, or try again in {{minutes}} minutes.',
        { minutes: LINK_MINUTES },
      ),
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
      signUp: signUp && JSON.stringify(signUp),
      language: namesLanguage(request) ? request.language : null,
      client,
      turn: await countOf(recent.where('client', '=', client)),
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

/** Sends staff the sign-up that a link carried, as a member without an address, unless it waits there already. */
async function admitSignUp({ db, now }, link) {
  const person = JSON.parse(link.signUp);
  await db.updateTable('signInLinks').set({ signUp: null }).where('id', '=', link.id).execute();
  const waiting = db
    .selectFrom('users')
    .where('nameKey', '=', fold(person.fullName))
    .where('birthDate', '=', person.birthDate)
    .where('validationStatus', '=', 'pending')
    .where('email', 'is', null);
  if (await countOf(waiting)) return;
  const club = person.clubId && (await findClub(db, person.clubId));
  await insertUser({ db, now }, { ...person, clubId: club?.id, emailConfirmedAt: now });
}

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
      t('This link has been used or has expired. Ask for a new one.'),
    );
  await db
    .updateTable('users')
    .set({ emailConfirmedAt: now })
    .where('id', '=', user.id)
    .where('emailConfirmedAt', 'is', null)
    .execute();
  if (link.signUp) await admitSignUp({ db, now }, link);
  return startSignIn({ db, now }, user.id);
}
