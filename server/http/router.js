import buildSerializer from 'fast-json-stringify';
import { ANYONE, STAFF, accessHooks } from './access.js';
import { FOLLOWING } from './allowances.js';
import { reading, writing } from './call.js';
import { tidyRequest } from './input.js';
import { publicCache } from './publicCache.js';
import * as s from './schema.js';

function schemaOf({
  route,
  summary,
  access,
  params: special,
  query,
  body,
  reply,
  status = 200,
  produces,
  consumes,
}) {
  if (!reply && !produces) throw new Error(`${route} does not describe its reply.`);
  const params = [...route.matchAll(/:(\w+)/g)].map(([, name]) => [name, special?.[name] ?? s.id]);
  return {
    summary,
    // not-a-message: the API's description is for programmers.
    description: `Access: ${[access].flat().join(', ')}.`,
    ...(access !== ANYONE && { security: [{ bearer: [] }] }),
    ...(params.length && { params: s.object(Object.fromEntries(params)) }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(consumes && { consumes }),
    response: {
      [status]: produces ? { content: { [produces]: { schema: s.string } } } : reply,
      '4xx': s.error,
    },
  };
}

function serializerOnFirstUse({ schema }) {
  let serialize;
  return data => (serialize ??= buildSerializer(schema))(data);
}

/**
 * Adds routes, each described by:
 *
 * - `route` ("GET /matches/:id"), `summary`, `access` and `handler(call)`
 * - `query` and `body`: schemas of what it takes; or `consumes`, the media types that it takes as
 *   a Buffer, with a `bodyLimit`
 * - `params`: the schemas, by name, of any parts of the path that are not ids
 * - `reply`: the schema of its answer, with `status` if not 200; or `produces`, a media type
 * - `cached`: for a public read, the scopes that it depends on (see db/editions.js), or a function that
 *   finds them from `{db, params, query}`. What such a route `produces` is kept for each language.
 * - `cachedUntil(answer)`: the time, if any, at which the clock alone makes a `cached` reply stale
 * - `allowance`: for a route that is not `cached`, where its requests are counted (see allowances.js)
 * - `prepare(call)`: a write's slow reading, done before its transaction and given to its handler
 * - `previews(call)`: true if this call only shows what it would do. It then has no transaction, and
 *   is neither published nor audited.
 * - `staleCheck`: for an edit, how to tell that its sender's page is out of date (see staleCheck.js)
 * - `publishes`: the scopes that a write always changes
 * - `secret`: true for a write whose answer must never be stored, so that it takes no Idempotency-Key
 * - `audited`: true for a write that goes in the staff log, or for one that is about no single record,
 *   a function that gives the log's subject from its answer and its body
 */
export function addRoutes(app, routes, services, countMiss) {
  app.setSerializerCompiler(serializerOnFirstUse);
  const cache = publicCache(services, countMiss);
  for (const definition of routes) {
    const { route, access, cached, produces, consumes, bodyLimit, status = 200 } = definition;
    const [method, url] = route.split(' ');
    if (cached && access !== ANYONE)
      throw new Error(`${route} is not public, so it cannot be cached.`);

    if (method !== 'GET' && access === STAFF && definition.audited === undefined)
      throw new Error(`${route} does not say whether it is audited.`);
    const run = (method === 'GET' ? reading : writing)(definition, services);
    const handler = (request, reply) => {
      if (produces) reply.type(produces);
      return run(request, reply.code(status));
    };
    const options = {
      method,
      url,
      bodyLimit,
      ...(cached && { compress: false }),
      config: { access, allowance: cached ? FOLLOWING : definition.allowance },
      schema: schemaOf(definition),
      onRequest: accessHooks(access, services),
      preValidation: tidyRequest,
      handler: cached ? cache(handler, definition) : handler,
    };

    if (consumes) {
      app.register(async scope => {
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser(consumes, { parseAs: 'buffer' }, async (_, bytes) => bytes);
        scope.addHook('preValidation', async request => {
          request.body ??= Buffer.alloc(0);
        });
        scope.route(options);
      });
    } else {
      app.route(options);
    }
  }
}
