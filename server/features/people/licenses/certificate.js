import { headed, t } from '@pelota/rules/language';
import { ROLE_TITLES, categoryTitle } from '@pelota/rules/text/terms';
import { conflict } from '../../../http/errors.js';
import { showDay } from '../../../services/calendar.js';
import { sendPdf } from '../../../services/pdf.js';
import { getUser } from '../accounts/users.js';
import { getLicense } from './licenses.js';

export async function certificatePdf(call, id) {
  const license = await getLicense(call, id);
  if (license.status !== 'active')
    throw conflict('license_not_active', t('Only an active license has a certificate.'));
  const { fullName, birthDate, clubName } = await getUser(call.db, license.userId);
  const nameWords = [t('Certificate'), license.number, fullName];
  return sendPdf(call, nameWords, call.settings.language, () => ({
    kind: t('Membership certificate'),
    title: fullName,
    subtitle: t(
      "is a licensed member of {{federationName}}.|under the member's name, on a certificate",
      { federationName: call.settings.federationName },
    ),
    facts: headed({
      'License number': [license.number],
      Type: [ROLE_TITLES[license.type]],
      Category: [categoryTitle(license.category)],
      Season: [license.season],
      'Valid until': [showDay(license.expiresAt)],
      Club: [clubName],
      'Date of birth': [showDay(birthDate)],
    }),
    closing: t('Issued on {{day}}.', { day: showDay(call.today) }),
  }));
}
