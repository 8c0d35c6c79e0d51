import { t } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/people/money';
import { capitalise } from '@pelota/rules/text/names';
import { Refusal, conflict, invalid, notFound } from './errors.js';

const MOST_FIELDS = 20;

// Each fault has two sentences: one that names the API's field, and a hint that names none.
const TYPES = {
  string: values => [t('{{field}} must be text.', values), t('This must be text.')],
  integer: values => [
    t('{{field}} must be a whole number.', values),
    t('This must be a whole number.'),
  ],
  number: values => [t('{{field}} must be a number.', values), t('This must be a number.')],
  boolean: values => [
    t('{{field}} must be true or false.', values),
    t('This must be true or false.'),
  ],
  array: values => [t('{{field}} must be a list.', values), t('This must be a list.')],
  object: values => [t('{{field}} must be an object.', values), t('This must be an object.')],
};
const FORMATS = {
  email: values => [
    t('{{field}} must be an e-mail address.', values),
    t('This must be an e-mail address.'),
  ],
  date: values => [
    t('{{field}} must be a real day, written YYYY-MM-DD.', values),
    t('This must be a real day, written YYYY-MM-DD.'),
  ],
  'date-time': values => [
    t('{{field}} must be a date and time with its zone, such as 2027-03-14T17:00:00Z.', values),
    t('This must be a date and time with its zone, such as 2027-03-14T17:00:00Z.'),
  ],
};
const KEYWORDS = {
  required: values => [t('{{field}} is required.', values), t('This is required.')],
  enum: values => [
    t('{{field}} must be one of: {{choices}}.', values),
    t('This must be one of: {{choices}}.', values),
  ],
  minLength: values => [
    t('{{field}} needs at least {{limit}} characters.', values),
    t('This needs at least {{limit}} characters.', values),
  ],
  maxLength: values => [
    t('{{field}} can have at most {{limit}} characters.', values),
    t('This can have at most {{limit}} characters.', values),
  ],
  minItems: values => [
    t('{{field}} must list at least {{limit}}.', values),
    t('This must list at least {{limit}}.', values),
  ],
  maxItems: values => [
    t('{{field}} can list at most {{limit}}.', values),
    t('This can list at most {{limit}}.', values),
  ],
  minimum: values => [
    t('{{field}} must be at least {{limit}}.', values),
    t('This must be at least {{limit}}.', values),
  ],
  maximum: values => [
    t('{{field}} must be at most {{limit}}.', values),
    t('This must be at most {{limit}}.', values),
  ],
  uniqueItems: values => [
    t('{{field}} lists something twice.', values),
    t('This lists something twice.'),
  ],
  toUtc: values => [
    t('{{field}} must be a real time between the years 1900 and 2200.', values),
    t('This must be a real time between the years 1900 and 2200.'),
  ],
};
const notValid = values => [t('{{field}} is not valid.', values), t('This is not valid.')];

function sentencesFor(keyword, { type, format, limit }) {
  if (keyword === 'type') return TYPES[[type].flat()[0]];
  if (keyword === 'format') return FORMATS[format];
  return KEYWORDS[keyword === 'minLength' && limit === 1 ? 'required' : keyword];
}

/** `fields` name each field after the API. `hints` name none, for a form to show under its own label. */
function schemaRefusal(faults) {
  const [fields, hints] = [{}, {}];
  for (const { instancePath, keyword, params } of faults.slice(0, MOST_FIELDS)) {
    const steps = [...instancePath.split('/'), params.missingProperty].filter(Boolean);
    const path = steps.join('.') || 'body';
    const name = steps.findLast(step => /\D/.test(step)) ?? '';
    const words = name.replace(/(Id|Cents)$/, '').replace(/[A-Z]/g, ' $&');
    const values = {
      field: words ? capitalise(words.toLowerCase()) : t('The body|of a request'),
      limit: /Cents$/.test(name) ? showEuros(params.limit) : params.limit,
      choices: params.allowedValues?.map(String).join(', '),
    };
    const [named, hint] = (sentencesFor(keyword, params) ?? notValid)(values);
    fields[path] ??= named;
    hints[path] ??= hint;
  }
  return invalid(fields, { hints });
}

function toRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.validation) return schemaRefusal(error.validation);
  // Constraints catch what two calls at one instant slip past the handlers' own checks.
  if (['SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY', '23505'].includes(error.code))
    return conflict('duplicate', t('That already exists.'));
  if (['SQLITE_CONSTRAINT_FOREIGNKEY', '23503'].includes(error.code))
    return conflict('in_use', t('Other records depend on this one.'));
  if (error.statusCode === 413)
    return new Refusal(
      413,
      'too_large',
      t('The body is larger than {{limit}} KB.', {
        limit: Math.floor(request.routeOptions.bodyLimit / 1024),
      }),
    );
  if (error.statusCode === 400 || error.statusCode === 415)
    return invalid({
      body: t('The request cannot be read: {{reason}}', { reason: error.message }),
    });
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
      .removeHeader('etag')
      .removeHeader('cache-control');
    reply.send(
      refusal?.body ?? {
        code: 'server_error',
        message: t('The server could not do that. Try again.'),
      },
    );
  });
}
