import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { Refusal } from './errors.js';

/** Lets a page that holds no script and acts for nobody be shown in the app's payment frame. */
export function allowFraming(reply) {
  reply.raw.removeHeader('x-frame-options');
  reply.header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'");
}

/** Security headers and the limit on calls from one client. */
export async function protect(app, settings) {
  const secure = settings.publicUrl.startsWith('https:');
  await app.register(helmet, {
    strictTransportSecurity: secure,
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'blob:', new URL(settings.publicUrl).origin],
        // A payment page may pass the payer on to their bank.
        'frame-src': [
          "'self'",
          'blob:',
          ...(settings.paymentPageUrl ? [new URL(settings.paymentPageUrl).origin, 'https:'] : []),
        ],
        'upgrade-insecure-requests': secure ? [] : null,
      },
    },
  });
  await app.register(rateLimit, {
    // As a hook of the whole server it runs before the access check, and for unknown routes too.
    global: false,
    max: settings.rateLimit,
    timeWindow: 60000,
    errorResponseBuilder: (_, { after }) =>
      new Refusal(429, 'too_many_requests', `Too many requests. Try again in ${after}.`),
  });
  app.addHook('onRequest', app.rateLimit());
}
