import { IncomingMessage, ServerResponse } from 'node:http';
import helmet from 'helmet';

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

export function addSecurityHeaders(app, settings) {
  const headers = securityHeaders(settings);
  const ofAssets = Object.fromEntries(
    Object.entries(headers).filter(([name]) => ASSET_HEADERS.includes(name)),
  );
  app.addHook('onRequest', ({ url }, reply, done) => {
    reply.headers(ASSET.test(url) ? ofAssets : headers);
    done();
  });
}
