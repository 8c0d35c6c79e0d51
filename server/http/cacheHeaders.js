/** For a reply that may be private, be of the moment, or be in the caller's language. */
const UNCACHED = { 'cache-control': 'no-store', vary: 'accept-language' };

/** No reply may be kept unless it says so itself, with a `Cache-Control` of its own. */
export function forbidCachingByDefault(app) {
  app.addHook('onSend', (_, reply, payload, done) => {
    if (!reply.hasHeader('cache-control')) reply.headers(UNCACHED);
    done(null, payload);
  });
}

/** Fastify's `frameworkErrors`: an address that cannot be read is refused before any hook. */
export const refuseUncached = (error, _, reply) => reply.headers(UNCACHED).send(error);
