import { t } from '@pelota/rules/language';
import { LINK_MINUTES } from './links.js';

/** The mail for a link, with the `people` at its address. Names come after the link, since a stranger may have typed them. */
export function linkMail({ federationName, publicUrl }, { email, people, signUp }, token) {
  const url = `${publicUrl}/auth/open?token=${token}`;
  const newcomer = JSON.parse(signUp)?.fullName;
  const paragraphs = newcomer
    ? [
        t('Open this link to send a sign-up to {{federationName}}:', { federationName }),
        url,
        t('The sign-up is for "{{newcomer}}".', { newcomer }),
        t('If the link has expired, fill in the sign-up again.'),
      ]
    : [
        t('Open this link to sign in to {{federationName}}:', { federationName }),
        url,
        ...people.map(({ fullName }) => t('It opens the account of "{{fullName}}".', { fullName })),
      ];
  return {
    to: { address: email },
    subject: newcomer
      ? t('Confirm a sign-up to {{federationName}}', { federationName })
      : t('Sign in to {{federationName}}', { federationName }),
    text: [
      ...paragraphs,
      t(
        'The link works once, for {{minutes}} minutes. If you did not ask for it, ignore this mail.',
        { minutes: LINK_MINUTES },
      ),
    ].join('\n\n'),
  };
}
