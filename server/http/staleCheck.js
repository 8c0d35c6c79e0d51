// The one check that keeps a page that was read earlier from undoing, or overlooking, a later change.
import { isDeepStrictEqual } from 'node:util';
import { t } from '@pelota/rules/language';
import { conflict } from './errors.js';
import * as s from './schema.js';

const changedMeanwhile = () =>
  t(
    'This has changed meanwhile, so nothing was saved. Copy any text that you want to keep, then cancel and open it again.',
  );

/**
 * Runs a route's `staleCheck` in the write's transaction, before its handler:
 *
 * - `lock(call)` takes the lock that the write needs, refuses a caller who has no access to the
 *   record, and gives the record.
 * - `compare` lists functions of `(record, call)`. Each gives a comparison, several, or null.
 *
 * A comparison has the `field` of the request, what its sender saw as `was`, and what it `is` now.
 * It holds if `was` is undefined, if the two are equal, or if it already is what the request `wanted`.
 * Otherwise the answer is 409, with the comparison's own `code` and `message()` if it has them.
 */
export async function assertNotStale({ lock, compare }, call) {
  const record = await lock(call);
  for (const comparisonsOf of compare) {
    const stale = [(await comparisonsOf(record, call)) ?? []].flat().filter(isStale);
    if (!stale.length) continue;
    const [{ code = 'changed_meanwhile', message = changedMeanwhile }] = stale;
    throw conflict(code, message(), { stale: stale.map(({ field }) => field) });
  }
}

const isStale = ({ was, is, wanted = was }) =>
  was !== undefined && ![was, wanted].some(value => isDeepStrictEqual(value, is));

/** A value with only what `schema` describes. One that is missing or empty is null, or left out of an object. */
function comparable(schema, value) {
  if (value === undefined || value === null || value === '') return null;
  if (schema.items) return value.map(each => comparable(schema.items, each));
  if (!schema.properties) return schema.type === 'boolean' ? Boolean(value) : value;
  return Object.fromEntries(
    Object.entries(schema.properties)
      .map(([name, each]) => [name, comparable(each, value[name])])
      .filter(([, each]) => each !== null),
  );
}

/** For a list whose order means nothing. */
export const inAnyOrder = list => list.map(each => JSON.stringify(each)).sort();

/** A comparison's `was`, `is` and `wanted`, from lists of that `schema` whose order means nothing. */
export const unorderedLists = (schema, lists) =>
  mapValues(lists, list => list && inAnyOrder(comparable(schema, list)));

/**
 * Compares each of `fields` (schemas by name) that an edit sets with the same field of its `was`.
 * `normalise` has a function for each field whose value can be written in several ways.
 */
export const editedFields =
  (fields, normalise = {}) =>
  (record, { body }) =>
    Object.keys(fields)
      .filter(field => body[field] !== undefined && body.was?.[field] !== undefined)
      .map(field => {
        const [was, is, wanted] = [body.was, record, body]
          .map(each => comparable(fields[field], each[field]))
          .map(value => (value !== null && normalise[field] ? normalise[field](value) : value));
        return { field, was, is, wanted };
      });

/** What is stored may be empty, or older than a limit, so only the shape of what was seen is checked. */
function shapeOf({ type, properties, items, toUtc, default: byDefault }) {
  if (properties) return { ...asSeen(properties), type };
  if (items) return { type, items: shapeOf(items) };
  return toUtc ? s.instant : { type, ...(byDefault !== undefined && { default: byDefault }) };
}

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

const orNull = schema => ({ ...schema, type: [...new Set([schema.type, 'null'].flat())] });

/** The schema of an edit's `was`: any of its `fields`, as the sender read them. */
export const asSeen = fields =>
  s.object(
    {},
    mapValues(fields, schema => orNull(shapeOf(schema))),
  );
