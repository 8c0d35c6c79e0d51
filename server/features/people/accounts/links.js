import { t } from '@pelota/rules/language';
import { subMinutes } from 'date-fns/subMinutes';
import { holdName } from '../../../db/namedLocks.js';
import { countOf, newId } from '../../../db/rows.js';
import { Refusal } from '../../../http/errors.js';
import { namedLanguage } from '../../../http/language.js';
import { peopleAt } from './addresses.js';
import { noteLanguage, startSignIn } from './signIns.js';
import { admitSignUp } from './signUp.js';
import { hashToken } from './tokens.js';

export const LINK_MINUTES = 15;
const LINKS_PER_ADDRESS = 5;

/** Makes calls about one address run one after the other. Addresses share 4,096 locks. */
const holdAddress = (db, email) =>
  // not-a-message
  holdName(db, `address ${hashToken(email).slice(0, 2)}`);

/** Someone whose sign-up link has expired asks for another, which must carry the sign-up again. */
async function waitingSignUp(db, email) {
  const link = await db
    .selectFrom('signInLinks')
    .select('signUp')
    .where('email', '=', email)
    .where('signUp', 'is not', null)
    .orderBy('requestedAt', 'desc')
    .orderBy('askedBefore', 'desc')
    .executeTakeFirst();
  return link?.signUp ?? null;
}

/**
 * Queues a link for an address, which may carry a `newcomer`'s sign-up. An unknown address is counted
 * alike, and gets no mail. Its `askedBefore` is how many its client has lately asked for. A link is
 * deleted as it is used, so only unused ones count.
 */
export async function requestLink(
  { db, now, request, afterCommit, linkMailer },
  email,
  newcomer = null,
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
  const isKnown = (await peopleAt(db, email)).length > 0;
  const signUp = newcomer
    ? JSON.stringify(newcomer)
    : isKnown
      ? null
      : await waitingSignUp(db, email);
  await db
    .insertInto('signInLinks')
    .values({
      id: newId(),
      email,
      requestedAt: now,
      sendAt: isKnown || signUp ? now : null,
      signUp,
      language: namedLanguage(request),
      client,
      askedBefore: await countOf(recent.where('client', '=', client)),
    })
    .execute();
  afterCommit(linkMailer.deliver);
}

/** The people at a link's address, without using it up. */
export async function peekLink(db, token) {
  const link = await db
    .selectFrom('signInLinks')
    .select('email')
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  return link ? peopleAt(db, link.email) : [];
}

async function personOpenedBy(call, { email, signUp }, choice) {
  if (!signUp) return (await peopleAt(call.db, email))[0];
  return admitSignUp(call, email, JSON.parse(signUp), choice);
}

export async function redeemLink(call, { token, ...choice }) {
  const { db, now } = call;
  const link = await db
    .deleteFrom('signInLinks')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
  const user = link && (await personOpenedBy(call, link, choice));
  if (!user)
    throw new Refusal(
      401,
      'link_spent',
      t('This link has been used or has expired. Ask for a new one.'),
    );
  await db
    .updateTable('users')
    .set({ emailConfirmedAt: now })
    .where('email', '=', link.email)
    .where('emailConfirmedAt', 'is', null)
    .execute();
  await noteLanguage(db, user, link.language);
  return startSignIn(call, user.id);
}
