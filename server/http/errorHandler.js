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
  required: () => 'is required',
  type: ({ type }) => `must be ${TYPES[[type].flat()[0]] ?? type}`,
  format: ({ format }) => `must be ${FORMATS[format] ?? format}`,
  enum: ({ allowedValues }) => `must be one of: ${allowedValues.map(String).join(', ')}`,
  minLength: ({ limit }) => (limit === 1 ? 'is required' : `needs at least ${limit} characters`),
  maxLength: ({ limit }) => `can have at most ${limit} characters`,
  minItems: ({ limit }) => `must list at least ${limit}`,
  maxItems: ({ limit }) => `can list at most ${limit}`,
  minimum: ({ limit }) => `must be at least ${limit}`,
  maximum: ({ limit }) => `must be at most ${limit}`,
  uniqueItems: () => 'lists something twice',
  toUtc: () => 'must be a real time between the years 1900 and 2200',
};

function fieldErrors(faults) {
  const fields = {};
  for (const { instancePath, keyword, params } of faults.slice(0, MOST_FIELDS)) {
    const steps = [...instancePath.split('/'), params.missingProperty].filter(Boolean);
    const words = (steps.findLast(step => /\D/.test(step)) ?? 'the body')
      .replace(/Id$/, '')
      .replace(/[A-Z]/g, ' $&')
      .toLowerCase();
    fields[steps.join('.') || 'body'] ??=
      `${capitalise(words)} ${WORDING[keyword]?.(params) ?? 'is not valid'}.`;
  }
  return fields;
}

function toRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalid(fieldErrors(error.validation));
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
