import { MEMBER_ROLES, holdsRole } from '@pelota/rules/people/accounts';
import { noAccess, signInNeeded } from './errors.js';
import { namedLanguage } from './language.js';

// A route's `access` is one of these, or any other list of roles. Roles need a validated account.
export const ANYONE = 'anyone';
// not-a-message: only the API's description shows it.
export const SIGNED_IN = 'signed in';
export const MEMBERS = MEMBER_ROLES;
export const STAFF = ['staff'];

export const bearerToken = request => request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];

export function requireDeclaredAccess(app) {
  app.decorateRequest('user', null);
  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${method} ${url} does not declare who may call it.`);
  });
}

/** The hooks that turn the wrong caller away, before the body is read. */
export function accessHooks(access, { db, clock, userOfToken }) {
  if (access === ANYONE) return [];
  return [
    async request => {
      const token = bearerToken(request);
      request.user = token && (await userOfToken(db, token, clock(), namedLanguage(request)));
      if (!request.user) throw signInNeeded();
      if (access !== SIGNED_IN && !holdsRole(request.user, access)) throw noAccess();
    },
  ];
}
