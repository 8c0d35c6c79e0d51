import { t } from '@pelota/rules/language';
import { ERASING_TERMS, isStaff } from '@pelota/rules/people/accounts';
import { EVERYTHING } from '../../../db/editions.js';
import { ANYONE, SIGNED_IN, STAFF } from '../../../http/access.js';
import { noAccess } from '../../../http/errors.js';
import * as s from '../../../http/schema.js';
import { htmlPage, markup } from '../../../services/page.js';
import { userSchema } from '../../people/accounts/schemas.js';
import { eraseMember } from './erasing.js';
import { mergeMember } from './merging.js';

function eraseCaller(call) {
  if (isStaff(call.user)) throw noAccess(t('You have no access to erasing a staff account.'));
  return eraseMember(call, call.user.id);
}

const erasingPage = ({ settings: { federationName, publicUrl, privacyUrl } }) =>
  htmlPage(
    t('Erase your {{federationName}} account', { federationName }),
    markup`<p>${t('You do not need the app. Sign in here, open Profile and choose "Erase my account". If you cannot sign in, ask the federation to erase it.')}</p>
      <p>${ERASING_TERMS.map(term => t(term)).join(' ')}</p>
      <a class="main" href="${publicUrl}/app/profile">${t('Continue in this browser')}</a>
      ${privacyUrl ? markup`<a href="${privacyUrl}">${t('Privacy policy')}</a>` : ''}`,
  );

export default [
  {
    route: 'POST /staff/users/:id/merge',
    summary:
      'Merge a record into another of the same person. A role that a sign-up asked for needs `grantRoles`.',
    access: STAFF,
    audited: true,
    publishes: [EVERYTHING],
    body: s.object({ intoId: s.id }, { grantRoles: s.boolean }),
    reply: s.extend(userSchema, { rolesLeftOut: s.array(s.string) }),
    handler: call => mergeMember(call, call.params.id, call.body),
  },
  {
    route: 'DELETE /staff/users/:id',
    summary: 'Erase a member',
    access: STAFF,
    audited: true,
    publishes: [EVERYTHING],
    reply: s.done,
    handler: call => eraseMember(call, call.params.id),
  },
  {
    route: 'DELETE /me',
    summary: "Erase the caller's account, unless it is a staff account",
    access: SIGNED_IN,
    publishes: [EVERYTHING],
    reply: s.done,
    handler: eraseCaller,
  },
  {
    route: 'GET /erase-account',
    summary: 'The web page for erasing an account, which the app stores ask for',
    access: ANYONE,
    produces: 'text/html',
    handler: erasingPage,
  },
];
