import { inLanguage } from '@pelota/rules/language';
import PQueue from 'p-queue';
import { isRefusedForGood } from '../../../services/mailer.js';
import { peopleAt } from './addresses.js';
import { linkMail } from './linkMail.js';
import { LINK_MINUTES } from './links.js';
import { hashToken, newToken } from './tokens.js';

const MINUTE_MS = 60000;
const LONGEST_PAUSE_MS = 15 * MINUTE_MS;
const LOOK_MS = 10000;
const GIVE_UP_MS = 3 * 24 * 3600000;
/** A mail that takes longer than `timeout` goes on, but gives its place to the next. */
const SENDING = { concurrency: 4, timeout: 1000, throwOnTimeout: false };

/** First tries go before retries, members before sign-ups, and a client's first link before another's tenth. */
const priorityOf = ({ tokenHash, signUp, askedBefore }) =>
  1 / (askedBefore + 2) - (tokenHash ? 2 : Number(Boolean(signUp)));

/**
 * Mails the queued sign-in links, and tries again unless the recipient's address is refused. A token
 * is made at the moment of sending, so none is ever stored in the clear and a late mail is still good.
 */
export function startLinkMailer({ db, settings, clock, sendMail, log }) {
  const fromNow = ms => new Date(clock().getTime() + ms).toISOString();
  const queue = new PQueue(SENDING);
  const underway = new Map();
  let stopped = false;
  let looking = Promise.resolve();

  async function send(due) {
    const token = newToken();
    const link = db.updateTable('signInLinks').where('id', '=', due.id);
    const waited = clock() - Date.parse(due.requestedAt);
    // Moving `sendAt` claims the link, when several servers share the queue.
    const claimed = await link
      .set({
        sendAt: fromNow(Math.min(Math.max(MINUTE_MS, waited / 4), LONGEST_PAUSE_MS)),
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

  const warn = error =>
    log.warn(`A sign-in mail was not sent, and will be tried again: ${error.message}`);

  async function enqueue(due) {
    let sending;
    await queue.add(async () => (sending = stopped || send(due).catch(warn)), {
      priority: priorityOf(due),
    });
    await sending;
    underway.delete(due.id);
  }

  async function queueDue() {
    await db.deleteFrom('signInLinks').where('requestedAt', '<', fromNow(-GIVE_UP_MS)).execute();
    const due = await db
      .selectFrom('signInLinks')
      .selectAll()
      .where('sendAt', '<=', fromNow(0))
      .orderBy('sendAt')
      .orderBy('askedBefore')
      .execute();
    for (const link of due) if (!underway.has(link.id)) underway.set(link.id, enqueue(link));
  }

  const settled = () => looking.then(() => Promise.all(underway.values()));
  function deliver() {
    looking = looking.then(() => stopped || queueDue()).catch(warn);
    return settled();
  }
  const timer = setInterval(deliver, LOOK_MS).unref();
  return {
    deliver,
    stop() {
      stopped = true;
      clearInterval(timer);
      return settled();
    },
  };
}
