import { gzipSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { LRUCache } from 'lru-cache';
import { editionReader, jointEdition } from '../db/editions.js';
import { forEveryone } from './language.js';

const CACHE_BYTES = 8 * 1024 * 1024;
const REMEMBERED_ROWS = 40000;

/**
 * Gives `remember(key, compute, scopes)`, which keeps a list until one of the scopes that it was
 * made from changes.
 */
export function publicMemory(db) {
  const lists = new LRUCache({
    maxSize: REMEMBERED_ROWS,
    sizeCalculation: rows => rows.length + 10,
    ignoreFetchAbort: true,
    fetchMethod: (_, __, { context }) => context(),
  });
  return async (key, compute, scopes) => {
    const name = `${key}\n${await jointEdition(db, scopes)}`;
    if (!lists.has(name))
      for (const other of [...lists.keys()]) if (other.startsWith(`${key}\n`)) lists.delete(other);
    return lists.fetch(name, { context: compute });
  };
}

const asJson = handler => (request, reply) =>
  forEveryone(async () => {
    const plain = Buffer.from(reply.serialize(await handler(request, reply)));
    return { plain, gzip: gzipSync(plain, { chunkSize: 4096 }) };
  });

const asDocument = handler => async (request, reply) => ({
  plain: await handler(request, reply),
  disposition: reply.getHeader('content-disposition'),
});

/**
 * Gives a wrapper for handlers whose reply depends only on the address and on public data: not on
 * the caller, nor on the clock. Its scope's edition is read for every call, so no server that
 * shares the database gives a stale reply. Replies are kept compressed too, and calls that miss
 * at the same time share one computation, and its failure too: see `Refusal` for its language.
 * A document that a route `produces` is in its caller's language, and is kept as it is for each.
 * `countMiss(request, reply)` may refuse a call that would start one.
 */
export function publicCache(db, countMiss) {
  const readEdition = editionReader(db);
  const replies = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ plain, gzip }, name) =>
      plain.length + (gzip?.buffer.byteLength ?? 0) + name.length + 200,
  });
  const underWay = new Map();

  async function refresh(request, reply, { name, etag }, make) {
    const key = `${etag} ${name}`;
    async function compute() {
      const fresh = { etag, ...(await make(request, reply)) };
      replies.set(name, fresh);
      return fresh;
    }
    if (!underWay.has(key)) await countMiss(request, reply);
    if (!underWay.has(key))
      underWay.set(
        key,
        compute().finally(() => underWay.delete(key)),
      );
    return underWay.get(key);
  }

  return (handler, cached, { route, produces, query: takesQuery } = {}) => {
    const make = (produces ? asDocument : asJson)(handler);
    return async (request, reply) => {
      const { params, query, language } = request;
      const scope = typeof cached === 'string' ? cached : await cached({ db, params, query });
      const edition = await readEdition(scope);
      const etag = produces ? `W/"${edition}.${language}"` : `W/"${edition}"`;
      // A document is costly, so another spelling of its address does not make it again.
      const name = produces
        ? JSON.stringify([route, params, takesQuery && query, language])
        : request.url;
      let kept = replies.get(name);
      if (kept?.etag !== etag) kept = await refresh(request, reply, { name, etag }, make);
      reply
        .header('etag', etag)
        .header('cache-control', 'no-cache')
        .header('vary', produces ? 'accept-language' : 'accept-encoding');
      if (request.headers['if-none-match'] === etag) return reply.code(304).send();

      reply.type(produces ?? 'application/json; charset=utf-8');
      if (kept.disposition) reply.header('content-disposition', kept.disposition);
      const compressed = kept.gzip && negotiate(request.headers['accept-encoding'], ['gzip']);
      if (compressed) reply.header('content-encoding', 'gzip');
      return compressed ? kept.gzip : kept.plain;
    };
  };
}
