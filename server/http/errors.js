import { messages, t } from '@pelota/rules/language';

/**
 * A call turned down, with the `{code, message, fields?}` that the caller gets. A refusal that callers
 * share takes its `message` as a function, which words it for each of them.
 */
export class Refusal extends Error {
  #body;

  constructor(statusCode, code, message, details = {}) {
    const word = typeof message === 'function' ? message : () => message;
    super(word());
    this.statusCode = statusCode;
    this.#body = () => ({ code, message: word(), ...details });
  }

  get body() {
    return this.#body();
  }
}

export const signInNeeded = () => new Refusal(401, 'sign_in_needed', t('Sign in to continue.'));

export const noAccess = (message = t('You have no access to this.')) =>
  new Refusal(403, 'no_access', message);

// not-a-message: the keys are the kinds that `notFound` and `found` take.
const NO_SUCH = messages({
  club: 'There is no such club.',
  competition: 'There is no such competition.',
  cup: 'There is no such cup.',
  'date change': 'There is no such date change.',
  'demo account': 'There is no such demo account.',
  image: 'There is no such image.',
  invoice: 'There is no such invoice.',
  knockout: 'There is no such knockout.',
  license: 'There is no such license.',
  match: 'There is no such match.',
  member: 'There is no such member.',
  'news item': 'There is no such news item.',
  payment: 'There is no such payment.',
  'payment to refund': 'There is no such payment to refund.',
  player: 'There is no such player.',
  receipt: 'There is no such receipt.',
  route: 'There is no such route.',
  ruling: 'There is no such ruling.',
  stage: 'There is no such stage.',
  team: 'There is no such team.',
  'type of license': 'There is no such type of license.',
});

export const notFound = kind =>
  new Refusal(404, 'not_found', () => NO_SUCH[kind] ?? t('That does not exist.'));

/** The state forbids it. `code` names the reason. */
export const conflict = (code, message, details) => new Refusal(409, code, message, details);

/** Bad content. `fields` maps a path to its message. */
export const invalid = (fields, details) =>
  new Refusal(422, 'invalid', Object.values(fields)[0], { fields, ...details });

export function assertValid(fields) {
  if (Object.keys(fields).length) throw invalid(fields);
}

/** The row, or a 404 that names the `kind` of thing looked for. */
export function found(row, kind) {
  if (!row) throw notFound(kind);
  return row;
}
