// The pieces of JSON Schema that routes are described with. Import it as `* as s`.
import { LIMITS } from '@pelota/rules/limits';

export const string = { type: 'string' };
export const integer = { type: 'integer' };
export const boolean = { type: 'boolean' };

export const text = (maxLength, minLength = 1) => ({ type: 'string', minLength, maxLength });
export const whole = (minimum, maximum) => ({ type: 'integer', minimum, maximum });
export const choice = values => ({ type: 'string', enum: values });
export const array = (items, maxItems) => ({ type: 'array', items, ...(maxItems && { maxItems }) });
export const withDefault = (schema, value) => ({ ...schema, default: value });

export const nullable = schema => ({
  ...schema,
  type: [schema.type, 'null'],
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

/** Fields that are named in neither group are dropped, from requests and replies alike. */
export const object = (required, optional = {}) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
  additionalProperties: false,
});

/** An object schema with more fields. */
export const extend = (schema, fields, optional = {}) => ({
  ...schema,
  properties: { ...schema.properties, ...fields, ...optional },
  required: [...new Set([...schema.required, ...Object.keys(fields)])],
});

export const maybeString = nullable(string);
export const id = text(64);
export const search = text(100);
export const cents = whole(1, LIMITS.cents);
export const name = text(LIMITS.name);
export const label = text(LIMITS.label);
export const email = { type: 'string', maxLength: LIMITS.email, format: 'email' };

// For requests. Replies describe days and times as `string`, so that they are sent as stored.
export const day = { type: 'string', format: 'date', pattern: '^(19|2[01])' };
export const hour = { type: 'string', pattern: '^([01]?\\d|2[0-3]):[0-5]\\d$' };
export const instant = { type: 'string', format: 'date-time', toUtc: true };

export const list = item => object({ items: array(item), next: nullable(string) });
export const paged = (filters = {}) =>
  object({}, { ...filters, cursor: { type: 'string', pattern: '^\\d{1,9}$' } });

/** The reply of a route that has nothing to tell.   */
export const done = object({ ok: boolean });

export const error = {
  ...object(
    { code: string, message: string },
    { fields: { type: 'object', additionalProperties: string } },
  ),
  additionalProperties: true,
};
