import { t } from '@pelota/rules/language';
import { capitalise } from '@pelota/rules/text';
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
  return sendPdf(call, `certificate-${license.id}.pdf`, {
    kind: t('Membership certificate'),
    title: fullName,
    subtitle: `is a licensed member of ${call.settings.federationName}.`,
    facts: {
      'License number': [license.number],
      Type: [capitalise(license.type)],
      Category: [license.category],
      Season: [license.season],
      'Valid until': [showDay(license.expiresAt)],
      Club: [clubName],
      'Date of birth': [showDay(birthDate)],
    },
    closing: t('Issued on {{day}}.', { day: showDay(call.today) }),
  });
}
