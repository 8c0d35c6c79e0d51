import { t } from '@pelota/rules/language';
import { EMAIL_PATTERN } from '@pelota/rules/people/accounts';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { invalid } from './errors.js';

export const BODY_LIMIT = 256 * 1024;
const MAX_DEPTH = 8;
const MAX_LIST = 2048;

/** Trims text and lower-cases addresses, refusing what no route could want. */
function tidy(value, path) {
  const refuse = message => invalid({ [path.join('.') || 'body']: message });
  if (typeof value === 'string') {
    if (value.includes('\0')) throw refuse(t('Text cannot hold a null character.'));
    const text = value.trim().toWellFormed();
    return path.at(-1) === 'email' ? text.toLowerCase() : text;
  }
  if (value === null || typeof value !== 'object' || Buffer.isBuffer(value)) return value;
  if (path.length >= MAX_DEPTH)
    throw refuse(t('Values can be nested at most {{depth}} deep.', { depth: MAX_DEPTH }));
  if (Array.isArray(value)) {
    if (value.length > MAX_LIST)
      throw refuse(t('A list can have at most {{limit}} entries.', { limit: MAX_LIST }));
    return value.map((each, index) => tidy(each, [...path, index]));
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, each]) => [key, tidy(each, [...path, key])]),
  );
}

/** Rewrites a time in UTC, the one spelling in which stored times sort as text. */
const toUtc = {
  keyword: 'toUtc',
  type: 'string',
  schema: false,
  modifying: true,
  validate(text, { parentData, parentDataProperty }) {
    const time = new Date(text);
    if (!(time.getUTCFullYear() >= 1900 && time.getUTCFullYear() <= 2200)) return false;
    parentData[parentDataProperty] = time.toISOString();
    return true;
  },
};

function validator(coerceTypes) {
  const ajv = new Ajv({
    coerceTypes,
    useDefaults: true,
    removeAdditional: true,
    allErrors: true,
    allowUnionTypes: true,
    validateSchema: false,
    keywords: [toUtc],
  });
  return addFormats(ajv, ['date', 'date-time']).addFormat('email', EMAIL_PATTERN);
}

// An address holds only text, so its numbers and lists of one are converted. A body must say what it means.
const [bodies, addresses] = [validator(false), validator('array')];

export function tidyRequest(request, _, done) {
  request.params = tidy(request.params, []);
  // A filter left empty is no filter.
  request.query = Object.fromEntries(
    Object.entries(tidy(request.query, [])).filter(([, value]) => value !== ''),
  );
  // A route whose fields are all optional can be called with no body.
  request.body = tidy(request.body ?? {}, []);
  done();
}

export function readInput(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null),
  );
  // Each schema is compiled on first use, which makes starting much quicker.
  app.setValidatorCompiler(({ schema, httpPart }) => data => {
    const validate = (httpPart === 'body' ? bodies : addresses).compile(schema);
    return validate(data) || { error: validate.errors };
  });
}
