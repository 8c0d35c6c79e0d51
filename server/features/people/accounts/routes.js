import { t } from '@pelota/rules/language';
import { MEMBER_ROLES, isStaff } from '@pelota/rules/people/accounts';
import { ANYONE, SIGNED_IN } from '../../../http/access.js';
import { SIGNING_IN } from '../../../http/allowances.js';
import * as s from '../../../http/schema.js';
import { appScheme } from '../../../phoneApp.js';
import { htmlPage, markup } from '../../../services/page.js';
import { peekLink, redeemLink, requestLink } from './links.js';
import { signInSchema, userSchema } from './schemas.js';
import { endSignIns } from './signIns.js';
import { checkSignUp } from './signUp.js';
import { getUser, updateUser } from './users.js';

const linkToken = s.text(200);

async function linkPage({ db, query, settings }) {
  const people = await peekLink(db, query.token);
  const ending = `sign-in?token=${encodeURIComponent(query.token)}`;
  const site = people.some(isStaff) ? 'office' : 'app';
  return htmlPage(
    settings.federationName,
    markup`<p>${t('Where would you like to sign in?')}</p>
      <a class="${site === 'app' ? 'main' : ''}" href="${appScheme}://${ending}">${t('Open the app')}</a>
      <a class="${site === 'app' ? '' : 'main'}" href="${settings.publicUrl}/${site}/${ending}">${t('Continue in this browser')}</a>`,
  );
}

export default [
  {
    route: 'POST /users',
    summary: 'Sign up, and be mailed a link',
    access: ANYONE,
    allowance: SIGNING_IN,
    body: s.object(
      {
        email: s.email,
        fullName: s.name,
        birthDate: s.day,
        role: s.choice(MEMBER_ROLES),
      },
      { clubId: s.nullable(s.id) },
    ),
    status: 201,
    reply: s.object({ validationStatus: s.string }),
    async handler(call) {
      await requestLink(call, call.body.email, await checkSignUp(call, call.body));
      return { validationStatus: 'pending' };
    },
  },
  {
    route: 'POST /auth/link',
    summary: 'Mail a one-time sign-in link',
    access: ANYONE,
    allowance: SIGNING_IN,
    body: s.object({ email: s.email }),
    reply: s.done,
    handler: call => requestLink(call, call.body.email),
  },
  {
    route: 'GET /auth/open',
    summary: "The link's page, which uses nothing up",
    access: ANYONE,
    allowance: SIGNING_IN,
    query: s.object({ token: linkToken }),
    produces: 'text/html',
    handler: linkPage,
  },
  {
    route: 'POST /auth/verify',
    summary: "Exchange a link's token for a sign-in",
    access: ANYONE,
    allowance: SIGNING_IN,
    body: s.object({ token: linkToken }, { askIfAlike: s.boolean, sameAs: s.id }),
    reply: signInSchema,
    handler: call => redeemLink(call, call.body),
  },
  {
    route: 'POST /auth/sign-out',
    summary: 'End this sign-in, and those that it shares a link with',
    access: SIGNED_IN,
    reply: s.done,
    handler: endSignIns,
  },
  {
    route: 'GET /me',
    summary: "The caller's account",
    access: SIGNED_IN,
    reply: userSchema,
    handler: ({ user }) => user,
  },
  {
    route: 'PATCH /me',
    summary: 'Say whether notifications that the app has not fetched are mailed',
    access: SIGNED_IN,
    body: s.object({}, { mailNotices: s.boolean }),
    reply: userSchema,
    async handler({ db, user, body: { mailNotices } }) {
      if (mailNotices !== undefined)
        await updateUser(db, user, { mailNotices: Number(mailNotices) });
      return getUser(db, user.id);
    },
  },
];
