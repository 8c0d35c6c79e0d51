import { LINK_MINUTES } from './links.js';
import { hashToken, newToken } from './tokens.js';

const RETRY_MS = 60000;
const LOOK_MS = 10000;
const GIVE_UP_MS = 3 * 24 * 3600000;

const linkMail = ({ federationName, publicUrl }, address, token) => ({
  to: { address },
  subject: `Sign in to ${federationName}`,
  text: [
    `Open this link to sign in to ${federationName}:`,
    `${publicUrl}/auth/open?token=${token}`,
    `It works once, for ${LINK_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
  ].join('\n\n'),
});

/**
 * Mails the queued sign-in links, and tries again while the mail server is down. A token is made
 * at the moment of sending, so none is ever stored in the clear and a late mail is still good.
 */
export function startLinkMailer({ db, settings, clock, sendMail, log }) {
  const fromNow = ms => new Date(clock().getTime() + ms).toISOString();
  let stopped = false;
  let work = Promise.resolve();

  async function send({ id, email, sendAt }) {
    const token = newToken();
    const link = db.updateTable('signInLinks').where('id', '=', id);
    // Moving `sendAt` claims the link, when several servers share the queue.
    const claimed = await link
      .set({
        sendAt: fromNow(RETRY_MS),
        tokenHash: hashToken(token),
        expiresAt: fromNow(LINK_MINUTES * 60000),
      })
      .where('sendAt', '=', sendAt)
      .returning('id')
      .executeTakeFirst();
    if (!claimed) return;
    await sendMail(linkMail(settings, email, token));
    await link.set({ sendAt: null }).execute();
  }

  const warn = error =>
    log.warn(`A sign-in mail was not sent, and will be tried again: ${error.message}`);

  async function sendDue() {
    await db.deleteFrom('signInLinks').where('requestedAt', '<', fromNow(-GIVE_UP_MS)).execute();
    const due = await db
      .selectFrom('signInLinks')
      .selectAll()
      .where('sendAt', '<=', fromNow(0))
      .where('userId', 'is not', null)
      .orderBy('sendAt')
      .execute();
    for (const link of due) if (!stopped) await send(link).catch(warn);
  }

  const deliver = () => (work = work.then(() => stopped || sendDue()).catch(warn));
  const timer = setInterval(deliver, LOOK_MS).unref();
  return {
    deliver,
    stop() {
      stopped = true;
      clearInterval(timer);
      return work;
    },
  };
}
