// A mail's one-click unsubscribe (RFC 8058). Its token can do nothing else, and ends with its holder's address.
import { t } from '@pelota/rules/language';
import { htmlPage, markup } from '../../../services/page.js';
import { newToken } from '../../people/accounts/tokens.js';

export async function unsubscribeTokenOf(db, { id }) {
  const { unsubscribeToken } = await db
    .updateTable('users')
    .set(eb => ({ unsubscribeToken: eb.fn.coalesce('unsubscribeToken', eb.val(newToken())) }))
    .where('id', '=', id)
    .returning('unsubscribeToken')
    .executeTakeFirst();
  return unsubscribeToken;
}

/** Mail scanners open links, so opening this one only asks. */
export const askingPage = ({ settings }) =>
  htmlPage(
    settings.federationName,
    markup`<p>${t('Stop mailing notifications to this address? Sign-in links will still come.')}</p>
      <form method="post"><button class="main">${t('Stop these mails')}</button></form>`,
  );

/** A mail is for everyone at its address, and so is this. */
export async function unsubscribe({ db, query, settings, reply }) {
  const address = db
    .selectFrom('users')
    .select('email')
    .where('unsubscribeToken', '=', query.token ?? '');
  const stopped = await db
    .updateTable('users')
    .set({ mailNotices: 0 })
    .where('email', 'in', address)
    .returning('id')
    .execute();
  if (!stopped.length) reply.code(404);
  const line = stopped.length
    ? t(
        'No more notifications will be mailed. You can turn them on again under Profile in the app.',
      )
    : t('This link no longer works. You can turn the mails off under Profile in the app.');
  return htmlPage(settings.federationName, markup`<p>${line}</p>`);
}
