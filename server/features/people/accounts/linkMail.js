import { LINK_MINUTES } from './links.js';

/** The mail for a link, which has its owner's `fullName`. Names come after the link, since a stranger may have typed them. */
export function linkMail({ federationName, publicUrl }, { email, fullName, signUp }, token) {
  const url = `${publicUrl}/auth/open?token=${token}`;
  const newcomer = JSON.parse(signUp)?.fullName;
  const paragraphs = newcomer
    ? [
        `Open this link to send a sign-up to ${federationName}:`,
        url,
        `The sign-up is for "${newcomer}". This address already belongs to "${fullName}", whose account the link opens, so "${newcomer}" will be registered without an address.`,
        'If the link has expired, fill in the sign-up again.',
      ]
    : [
        `Open this link to sign in to ${federationName}:`,
        url,
        `It opens the account of "${fullName}".`,
      ];
  return {
    to: { address: email },
    subject: newcomer ? `Confirm a sign-up to ${federationName}` : `Sign in to ${federationName}`,
    text: [
      ...paragraphs,
      `The link works once, for ${LINK_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
    ].join('\n\n'),
  };
}
