import { t } from '@pelota/rules/language';

/** A call turned down, with the `{code, message, fields?}` that the caller gets. */
export class Refusal extends Error {
  constructor(statusCode, code, message, details = {}) {
    super(message);
    this.statusCode = statusCode;
    this.body = { code, message, ...details };
  }
}

export const signInNeeded = () => new Refusal(401, 'sign_in_needed', t('Sign in to continue.'));

export const noAccess = (what = 'this') =>
  new Refusal(403, 'no_access', t('You have no access to {{what}}.', { what }));

export const notFound = what =>
  new Refusal(404, 'not_found', t('There is no such {{what}}.', { what }));

/** The state forbids it. `code` names the reason. */
export const conflict = (code, message, details) => new Refusal(409, code, message, details);

/** Bad content. `fields` maps a path to its message. */
export const invalid = fields => new Refusal(422, 'invalid', Object.values(fields)[0], { fields });

export function assertValid(fields) {
  if (Object.keys(fields).length) throw invalid(fields);
}

/** The row, or a 404 that names `what` was looked for. */
export function found(row, what) {
  if (!row) throw notFound(what);
  return row;
}
