import { t, tn } from '@pelota/rules/language';

/** Nodemailer would otherwise fold a long address, which some readers then cannot follow. */
const asItIs = value => ({ prepared: true, value });

/** The mail for an address. `sections` has each `person` who has worded `notices`, and `isFamily` says to name them. */
export function noticeMail({ federationName, publicUrl }, { email, sections, isFamily, token }) {
  const unsubscribe = `${publicUrl}/mail/unsubscribe?token=${token}`;
  const all = sections.flatMap(section => section.notices);
  const heading =
    all.length > 1
      ? tn(all.length, '{{count}} notification', '{{count}} notifications')
      : all[0].title;
  function linkTo(route, person) {
    const link = new URL(`${publicUrl}/app${route}`);
    if (isFamily) link.searchParams.set('for', person.id);
    return link;
  }
  const paragraphs = sections.flatMap(({ person, notices }) => [
    ...(isFamily ? [t('For {{fullName}}:', { fullName: person.fullName })] : []),
    ...notices.map(({ title, body, route }) => [title, body, linkTo(route, person)].join('\n')),
  ]);
  return {
    to: { address: email },
    subject: `${heading} · ${federationName}`,
    text: [
      ...paragraphs,
      t(
        'You get this by mail because the app was not opened in time. To stop these mails: {{url}}',
        { url: unsubscribe },
      ),
    ].join('\n\n'),
    // not-a-message
    headers: {
      'List-Unsubscribe': asItIs(`<${unsubscribe}>`),
      'List-Unsubscribe-Post': asItIs('List-Unsubscribe=One-Click'),
      'Auto-Submitted': asItIs('auto-generated'),
    },
  };
}
