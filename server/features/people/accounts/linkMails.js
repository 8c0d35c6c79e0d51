import { inLanguage } from '@pelota/rules/language';
import { isRefusedForGood } from '../../../services/mailer.js';
import { GIVE_UP_MS, pauseAfter } from '../../../services/mailQueue.js';
import { peopleAt } from './addresses.js';
import { linkMail } from './linkMail.js';
import { LINK_MINUTES } from './links.js';
import { hashToken, newToken } from './tokens.js';

const MINUTE_MS = 60000;

/** First tries go before retries, members before sign-ups, and a client's first link before another's tenth. */
const priorityOf = ({ tokenHash, signUp, askedBefore }) =>
  1 / (askedBefore + 2) - (tokenHash ? 2 : Number(Boolean(signUp)));

/**
 * The sign-in links, as a source for the mail queue. One is tried again unless the recipient's address is refused. A token
 * is made at the moment of sending, so none is ever stored in the clear and a late mail is still good.
 */
export function linkMails({ db, settings, clock, sendMail, log }) {
  const fromNow = ms => new Date(clock().getTime() + ms).toISOString();

  async function send(due) {
    const token = newToken();
    const link = db.updateTable('signInLinks').where('id', '=', due.id);
    const waited = clock() - Date.parse(due.requestedAt);
    // Moving `sendAt` claims the link, when several servers share the queue.
    const claimed = await link
      .set({
        sendAt: fromNow(pauseAfter(waited)),
        tokenHash: hashToken(token),
        expiresAt: fromNow(LINK_MINUTES * MINUTE_MS),
      })
      .where('sendAt', '=', due.sendAt)
      .returning('id')
      .executeTakeFirst();
    if (!claimed) return;
    try {
      const language = due.language ?? settings.language;
      const people = await peopleAt(db, due.email);
      if (people.length || due.signUp)
        await sendMail(inLanguage(language, () => linkMail(settings, { ...due, people }, token)));
    } catch (error) {
      if (!isRefusedForGood(error)) throw error;
      log.warn(`A sign-in mail was refused, and will not be tried again: ${error.message}`);
    }
    await link.set({ sendAt: null }).execute();
  }

  async function listDue() {
    await db.deleteFrom('signInLinks').where('requestedAt', '<', fromNow(-GIVE_UP_MS)).execute();
    const due = await db
      .selectFrom('signInLinks')
      .selectAll()
      .where('sendAt', '<=', fromNow(0))
      .orderBy('sendAt')
      .orderBy('askedBefore')
      .execute();
    return due.map(link => ({ ...link, priority: priorityOf(link) }));
  }

  // not-a-message
  return { name: 'A sign-in mail', listDue, send };
}
