import { showEuros } from '@pelota/rules/money';
import { capitalise } from '@pelota/rules/text';
import { Refusal, conflict, invalid, notFound } from './errors.js';

const MOST_FIELDS = 20;

const TYPES = {
  string: 'text',
  integer: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
};
const FORMATS = {
  email: 'an e-mail address',
  date: 'a real day, written YYYY-MM-DD',
  'date-time': 'a date and time with its zone, such as 2027-03-14T17:00:00Z',
};

const WORDING = {
  required: ({ name }) => `${name} is required.`,
  type: ({ name, type }) => `${name} must be ${TYPES[[type].flat()[0]] ?? type}.`,
  format: ({ name, format }) => `${name} must be ${FORMATS[format] ?? format}.`,
  enum: ({ name, allowedValues }) =>
    `${name} must be one of: ${allowedValues.map(String).join(', ')}.`,
  minLength: ({ name, limit }) =>
    limit === 1 ? `${name} is required.` : `${name} needs at least ${limit} characters.`,
  maxLength: ({ name, limit }) => `${name} can have at most ${limit} characters.`,
  minItems: ({ name, limit }) => `${name} must list at least ${limit}.`,
  maxItems: ({ name, limit }) => `${name} can list at most ${limit}.`,
  minimum: ({ name, limit }) => `${name} must be at least ${limit}.`,
  maximum: ({ name, limit }) => `${name} must be at most ${limit}.`,
  uniqueItems: ({ name }) => `${name} lists something twice.`,
  toUtc: ({ name }) => `${name} must be a real time between the years 1900 and 2200.`,
};
const notValid = ({ name }) => `${name} is not valid.`;

/** `fields` name each field after the API. `hints` name none, for a form to show under its own label. */
function schemaRefusal(faults) {
  const [fields, hints] = [{}, {}];
  for (const { instancePath, keyword, params } of faults.slice(0, MOST_FIELDS)) {
    const steps = [...instancePath.split('/'), params.missingProperty].filter(Boolean);
    const path = steps.join('.') || 'body';
    const field = steps.findLast(step => /\D/.test(step)) ?? 'the body';
    const words = field.replace(/(Id|Cents)$/, '').replace(/[A-Z]/g, ' $&');
    const limit = field.endsWith('Cents') ? showEuros(params.limit) : params.limit;
    const sentence = name => (WORDING[keyword] ?? notValid)({ ...params, limit, name });
    fields[path] ??= sentence(capitalise(words.toLowerCase()));
    hints[path] ??= sentence('This');
  }
  const refusal = invalid(fields);
  refusal.body.hints = hints;
  return refusal;
}

function toRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.validation) return schemaRefusal(error.validation);
  // Constraints catch what two calls at one instant slip past the handlers' own checks.
  if (['SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY', '23505'].includes(error.code))
    return conflict('duplicate', 'That already exists.');
  if (['SQLITE_CONSTRAINT_FOREIGNKEY', '23503'].includes(error.code))
    return conflict('in_use', 'Other records depend on this one.');
  if (error.statusCode === 413)
    return new Refusal(
      413,
      'too_large',
      `The body is larger than ${Math.floor(request.routeOptions.bodyLimit / 1024)} KB.`,
    );
  if (error.statusCode === 400 || error.statusCode === 415)
    return invalid({ body: `The request cannot be read: ${error.message}` });
  if (error.statusCode > 400 && error.statusCode < 500)
    return new Refusal(error.statusCode, 'refused', error.message);
  return null;
}

export function handleErrors(app) {
  app.setNotFoundHandler((_, reply) => reply.code(404).send(notFound('route').body));
  app.setErrorHandler((error, request, reply) => {
    const refusal = toRefusal(error, request);
    // The route's pattern is logged, never the address, which may hold a token.
    if (!refusal)
      request.log.error({ err: error, route: request.routeOptions.url }, 'A call failed');
    reply
      .code(refusal?.statusCode ?? 500)
      .type('application/json')
      .removeHeader('etag');
    reply.send(
      refusal?.body ?? {
        code: 'server_error',
        message: 'The server could not do that. Try again.',
      },
    );
  });
}
