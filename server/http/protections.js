import { IncomingMessage, ServerResponse } from 'node:http';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { tn } from '@pelota/rules/language';
import helmet from 'helmet';
import { LRUCache } from 'lru-cache';
import { bearerToken } from './access.js';
import { Refusal } from './errors.js';

const WINDOW_MS = 60000;
const MOST_CALLERS = 20000;

/** A build's scripts, styles and fonts. The other security headers speak of pages, and would only add weight. */
const ASSET = /^\/(app|office)\/assets\/[\w.-]+\.(js|css|woff2)$/;
const ASSET_HEADERS = [
  'x-content-type-options',
  'cross-origin-resource-policy',
  'strict-transport-security',
];

/** Lets a page that holds no script and acts for nobody be shown in the app's payment frame. */
export function allowFraming(reply) {
  reply.removeHeader('x-frame-options');
  reply.header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'");
}

/** They are the same for every reply, so Helmet works them out once. */
function securityHeaders({ publicUrl, paymentPageUrl }) {
  const secure = publicUrl.startsWith('https:');
  const sample = new ServerResponse(new IncomingMessage());
  helmet({
    strictTransportSecurity: secure,
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'blob:', new URL(publicUrl).origin],
        // A payment page may pass the payer on to their bank.
        'frame-src': [
          "'self'",
          'blob:',
          ...(paymentPageUrl ? [new URL(paymentPageUrl).origin, 'https:'] : []),
        ],
        'upgrade-insecure-requests': secure ? [] : null,
      },
    },
  })(sample.req, sample, error => {
    if (error) throw error;
  });
  return { ...sample.getHeaders() };
}

/**
 * Gives a function that says whose allowance a request uses: its account's, or else its address's,
 * so that a made-up token gains nothing. What it remembers is never used to grant access.
 */
function callerFinder({ db, clock, userOfToken }) {
  const accounts = new LRUCache({
    max: MOST_CALLERS,
    ttl: WINDOW_MS,
    fetchMethod: async token => (await userOfToken(db, token, clock()))?.id,
  });
  return async request => {
    const token = bearerToken(request);
    return (token && (await accounts.fetch(token))) ?? normalizeIP(request.ip);
  };
}

/** Security headers and the limit on calls from one caller. */
export async function protect(app, services) {
  const headers = securityHeaders(services.settings);
  const ofAssets = Object.fromEntries(
    Object.entries(headers).filter(([name]) => ASSET_HEADERS.includes(name)),
  );
  app.addHook('onRequest', ({ url }, reply, done) => {
    reply.headers(ASSET.test(url) ? ofAssets : headers);
    done();
  });
  await app.register(rateLimit, {
    // As a hook of the whole server it runs before the access check, and for unknown routes too.
    global: false,
    max: services.settings.rateLimit,
    timeWindow: WINDOW_MS,
    cache: MOST_CALLERS,
    keyGenerator: callerFinder(services),
    errorResponseBuilder: (_, { ttl }) =>
      new Refusal(
        429,
        'too_many_requests',
        tn(
          Math.ceil(ttl / 1000),
          'Too many requests. Try again in {{count}} second.',
          'Too many requests. Try again in {{count}} seconds.',
        ),
      ),
  });
  app.addHook('onRequest', app.rateLimit());
}
