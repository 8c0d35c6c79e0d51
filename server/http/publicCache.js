import { LRUCache } from 'lru-cache';
import { revisionReader } from '../db/revision.js';

const CACHE_BYTES = 16 * 1024 * 1024;

const REMEMBERED_ROWS = 40000;

/** Gives `remember(key, compute)`, which keeps a list made from public data until that changes. */
export function publicMemory(db) {
  const readRevision = revisionReader(db);
  const lists = new LRUCache({
    maxSize: REMEMBERED_ROWS,
    sizeCalculation: rows => rows.length + 10,
    ignoreFetchAbort: true,
    fetchMethod: (_, __, { context }) => context(),
  });
  let latest;
  return async (key, compute) => {
    const revision = await readRevision();
    if (revision !== latest) for (const stale of [...lists.keys()]) lists.delete(stale);
    latest = revision;
    return lists.fetch(`${revision} ${key}`, { context: compute });
  };
}

/**
 * Gives a wrapper for handlers whose reply depends only on the address and on public data: not on
 * the caller, nor on the clock. The database's revision is read for every call, so no server that
 * shares the database gives a stale reply.
 */
export function publicCache(db) {
  const readRevision = revisionReader(db);
  const replies = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ body }, url) => body.length + url.length + 200,
  });

  return handler => async (request, reply) => {
    const etag = `W/"${await readRevision()}"`;
    let kept = replies.get(request.url);
    if (kept?.etag !== etag) {
      kept = { etag, body: reply.serialize(await handler(request, reply)) };
      replies.set(request.url, kept);
    }
    reply.header('etag', etag).header('cache-control', 'no-cache');
    if (request.headers['if-none-match'] === etag) return reply.code(304).send();
    return reply.type('application/json; charset=utf-8').send(kept.body);
  };
}
