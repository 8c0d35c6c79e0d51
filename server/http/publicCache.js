import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { LRUCache } from 'lru-cache';
import { editionReader } from '../db/editions.js';
import { forEveryone } from './language.js';

const CACHE_BYTES = 8 * 1024 * 1024;

/** By its content, so that a change which leaves a reply as it was is still answered with 304. */
const etagOf = (plain, ending = '') => `W/"${hash('sha1', plain, 'base64url')}${ending}"`;

const asJson = (handler, cachedUntil) => (request, reply) =>
  forEveryone(async () => {
    const answer = await handler(request, reply);
    const plain = Buffer.from(reply.serialize(answer));
    const gzip = gzipSync(plain, { chunkSize: 4096 });
    return { plain, gzip, etag: etagOf(plain), until: cachedUntil?.(answer) };
  });

const asDocument = handler => async (request, reply) => {
  const plain = await handler(request, reply);
  const disposition = reply.getHeader('content-disposition');
  return { plain, disposition, etag: etagOf(plain, `.${request.language}`) };
};

/**
 * Gives a wrapper for handlers whose reply depends only on the address and on public data, and not on
 * the caller. The editions of its scopes are read for every call, so no server that shares the
 * database gives a stale reply. Replies are kept compressed too, and calls that miss
 * at the same time share one computation, and its failure too: see `Refusal` for its language.
 * A document that a route `produces` is in its caller's language, and is kept as it is for each.
 * `countMiss(request, reply)` may refuse a call that would start one.
 */
export function publicCache({ db, clock }, countMiss) {
  const readEdition = editionReader(db);
  const editionOf = scopes =>
    scopes.length > 1 ? Promise.all(scopes.map(readEdition)).then(String) : readEdition(scopes[0]);
  const replies = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ plain, gzip }, name) =>
      plain.length + (gzip?.buffer.byteLength ?? 0) + name.length + 400,
  });
  const underWay = new Map();

  const isFresh = (kept, edition) => kept?.edition === edition && !(kept.until <= clock());

  /** Scopes are looked up only here, so whatever gives a reply other scopes must raise one that it had. */
  async function refresh(request, reply, name, { findScopes, make }) {
    const scopes = await findScopes(request);
    const edition = await editionOf(scopes);
    if (isFresh(replies.get(name), edition)) return replies.get(name);
    const key = `${edition} ${name}`;
    async function compute() {
      const fresh = { scopes, edition, ...(await make(request, reply)) };
      if (String(await findScopes(request)) === String(scopes)) replies.set(name, fresh);
      return fresh;
    }
    // Only the first of those who miss together is counted, and its refusal is not the others'.
    const first = underWay.get(key);
    if (first && (await first.isAllowed)) return first.result;
    const counted = Promise.resolve(countMiss(request, reply));
    const result = counted.then(compute).finally(() => underWay.delete(key));
    const isAllowed = counted.then(
      () => true,
      () => false,
    );
    underWay.set(key, { isAllowed, result });
    return result;
  }

  return (handler, { cached, cachedUntil, route, produces, query: takesQuery }) => {
    const how = {
      make: (produces ? asDocument : asJson)(handler, cachedUntil),
      findScopes: async ({ params, query }) =>
        [typeof cached === 'function' ? await cached({ db, params, query }) : cached].flat(),
    };
    return async (request, reply) => {
      const { params, query, language } = request;
      // A document is costly, so another spelling of its address does not make it again.
      const name = produces
        ? JSON.stringify([route, params, takesQuery && query, language])
        : request.url;
      let kept = replies.get(name);
      if (!kept || !isFresh(kept, await editionOf(kept.scopes)))
        kept = await refresh(request, reply, name, how);
      reply
        .header('etag', kept.etag)
        .header('cache-control', 'no-cache')
        .header('vary', produces ? 'accept-language' : 'accept-encoding');
      if (request.headers['if-none-match'] === kept.etag) return reply.code(304).send();

      reply.type(produces ?? 'application/json; charset=utf-8');
      if (kept.disposition) reply.header('content-disposition', kept.disposition);
      const compressed = kept.gzip && negotiate(request.headers['accept-encoding'], ['gzip']);
      if (compressed) reply.header('content-encoding', 'gzip');
      return compressed ? kept.gzip : kept.plain;
    };
  };
}
