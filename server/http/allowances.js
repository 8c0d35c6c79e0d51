// Requests are counted in separate allowances, so that using one up leaves the others whole.
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { tn } from '@pelota/rules/language';
import { LRUCache } from 'lru-cache';
import { bearerToken } from './access.js';
import { Refusal } from './errors.js';
import { isOwnRead } from './ownReads.js';

const WINDOW_MS = 60000;
const MOST_CALLERS = 20000;

/**
 * By default this gives each of 1,000 followers in a hall 120 requests a minute. A follower asks for
 * the live scores 30 times, and makes about four reads after each result.
 */
const CROWD = 20;

// An address gets `forAddress` times RATE_LIMIT. With `byAccount`, a signed-in caller is counted
// apart from their address, and gets RATE_LIMIT. Without, counting never waits for the database.

/** What the app needs to open, and what tells it that the server is there. */
export const OPENING = { name: 'opening', forAddress: CROWD };
export const SIGNING_IN = { name: 'signingIn', forAddress: 1 };
/** Public reads whose reply is made once for everyone. */
export const FOLLOWING = { name: 'following', forAddress: CROWD, byAccount: true };
const OTHER = { name: 'other', forAddress: 1, byAccount: true };

const allowanceOf = request => request.routeOptions.config.allowance ?? OTHER;

const tooMany = ttl =>
  new Refusal(
    429,
    'too_many_requests',
    tn(
      Math.ceil(ttl / 1000),
      'Too many requests. Try again in {{count}} second.',
      'Too many requests. Try again in {{count}} seconds.',
    ),
  );

/**
 * Gives a function that finds a request's account, if it has one, so that a made-up token gains
 * nothing. What it remembers is never used to grant access.
 */
function accountFinder({ db, clock, userOfToken }) {
  const accounts = new LRUCache({
    max: MOST_CALLERS,
    ttl: WINDOW_MS,
    fetchMethod: async token => (await userOfToken(db, token, clock()))?.id,
  });
  return request => {
    const token = bearerToken(request);
    return token && accounts.fetch(token);
  };
}

/**
 * Counts each request in its route's `allowance`. Gives `countMiss(request, reply)`, for a read that
 * finds no reply ready. Those cost far more than a crowd's, so they have RATE_LIMIT to themselves.
 */
export async function limitRequests(app, services) {
  const limit = services.settings.rateLimit;
  const findAccount = accountFinder(services);
  const callerOf = request => request.accountId ?? normalizeIP(request.ip);

  app.decorateRequest('accountId', null);
  app.addHook('onRequest', async request => {
    if (allowanceOf(request).byAccount) request.accountId = await findAccount(request);
  });
  await app.register(rateLimit, {
    // As a hook of the whole server it runs before the access check, and for unknown routes too.
    global: false,
    // Its visitor was counted when they asked for the page.
    allowList: isOwnRead,
    max: request => limit * (request.accountId ? 1 : allowanceOf(request).forAddress),
    timeWindow: WINDOW_MS,
    cache: MOST_CALLERS,
    keyGenerator: request => `${allowanceOf(request).name} ${callerOf(request)}`,
    errorResponseBuilder: (_, { ttl }) => tooMany(ttl),
  });
  app.addHook('onRequest', app.rateLimit());

  const misses = app.createRateLimit({
    max: limit,
    cache: MOST_CALLERS,
    keyGenerator: callerOf,
    allowList: null,
  });
  return async (request, reply) => {
    const { isExceeded, ttl, ttlInSeconds } = await misses(request);
    if (!isExceeded) return;
    reply.header('retry-after', ttlInSeconds);
    throw tooMany(ttl);
  };
}
