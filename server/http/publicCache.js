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

/**
 * Gives a wrapper for handlers whose reply depends only on the address and on public data: not on
 * the caller, nor on the clock. Its scope's edition is read for every call, so no server that
 * shares the database gives a stale reply. Replies are kept compressed too, and calls that miss
 * at the same time share one computation, and its failure too: see `Refusal` for its language.
 * `countMiss(request, reply)` may refuse a call that would start one.
 */
export function publicCache(db, countMiss) {
  const readEdition = editionReader(db);
  const replies = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ plain, gzip }, url) =>
      plain.length + gzip.buffer.byteLength + url.length + 200,
  });
  const underWay = new Map();

  async function refresh(request, reply, etag, handler) {
    const { url } = request;
    const key = `${etag} ${url}`;
    async function compute() {
      const plain = Buffer.from(reply.serialize(await handler(request, reply)));
      const fresh = { etag, plain, gzip: gzipSync(plain, { chunkSize: 4096 }) };
      replies.set(url, fresh);
      return fresh;
    }
    if (!underWay.has(key)) await countMiss(request, reply);
    if (!underWay.has(key))
      underWay.set(
        key,
        forEveryone(compute).finally(() => underWay.delete(key)),
      );
    return underWay.get(key);
  }

  return (handler, cached) => async (request, reply) => {
    const { params, query } = request;
    const scope = typeof cached === 'string' ? cached : await cached({ db, params, query });
    const etag = `W/"${await readEdition(scope)}"`;
    let kept = replies.get(request.url);
    if (kept?.etag !== etag) kept = await refresh(request, reply, etag, handler);
    reply
      .header('etag', etag)
      .header('cache-control', 'no-cache')
      .header('vary', 'accept-encoding');
    if (request.headers['if-none-match'] === etag) return reply.code(304).send();

    const compressed = negotiate(request.headers['accept-encoding'], ['gzip']);
    if (compressed) reply.header('content-encoding', 'gzip');
    reply.type('application/json; charset=utf-8');
    return compressed ? kept.gzip : kept.plain;
  };
}
