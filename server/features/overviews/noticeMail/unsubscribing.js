// A mail's one-click unsubscribe (RFC 8058). Its token can do nothing else, and ends with its holder's address.
import { t } from '@pelota/rules/language';
import { htmlPage, markup } from '../../../services/page.js';
import { stopMails } from '../../people/accounts/mailChoice.js';

/** Mail scanners open links, so opening this one only asks. */
export const askingPage = ({ settings }) =>
  htmlPage(
    settings.federationName,
    markup`<p>${t('Stop mailing notifications to this address? Sign-in links will still come.')}</p>
      <form method="post"><button class="main">${t('Stop these mails')}</button></form>`,
  );

export async function unsubscribe({ db, query, settings, reply }) {
  const isKnown = await stopMails(db, query.token);
  if (!isKnown) reply.code(404);
  const line = isKnown
    ? t(
        'No more notifications will be mailed. You can turn them on again under Profile in the app.',
      )
    : t('This link no longer works. You can turn the mails off under Profile in the app.');
  return htmlPage(settings.federationName, markup`<p>${line}</p>`);
}
