import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { EVERYTHING, raiseEditions } from './db/editions.js';
import { writeProbe } from './db/health.js';
import { noticeMails } from './features/overviews/noticeMail/noticeMails.js';
import { sharedPage } from './features/overviews/sharedPages/sharedPage.js';
import { linkMails } from './features/people/accounts/linkMails.js';
import { userOfToken } from './features/people/accounts/signIns.js';
import { requireDeclaredAccess } from './http/access.js';
import { limitRequests } from './http/allowances.js';
import { forbidCachingByDefault, refuseUncached } from './http/cacheHeaders.js';
import { handleErrors } from './http/errorHandler.js';
import { BODY_LIMIT, readInput } from './http/input.js';
import { speakAsAsked } from './http/language.js';
import { addSecurityHeaders } from './http/protections.js';
import { addRoutes } from './http/router.js';
import { serveWebBuilds } from './http/webBuilds.js';
import { importDefaults } from './modules.js';
import { createMailer } from './services/mailer.js';
import { openMailQueue } from './services/mailQueue.js';
import { finishUpgrade } from './upgrade.js';
import { version } from './version.js';

/** Every route of the product: those of each `routes.js` or `…Routes.js` under features/. */
export const ROUTES = (
  await importDefaults(new URL('features/', import.meta.url), /routes\.js$/i)
).flat();

/** The server over an open database, which it closes when it is closed itself. */
export async function buildApp({
  settings,
  db,
  clock = () => new Date(),
  sendMail = createMailer(settings),
  extraRoutes = [],
}) {
  const app = Fastify({
    bodyLimit: BODY_LIMIT,
    trustProxy: settings.trustProxy,
    requestTimeout: 60000,
    frameworkErrors: refuseUncached,
    logger: { level: 'warn', stream: process.stderr },
  });
  await finishUpgrade({ db, settings, now: clock().toISOString() });
  // A new version may spell a reply differently, and a restored backup may hold other data.
  await raiseEditions(db, [EVERYTHING]);

  const follow = openMailQueue(app.log);
  const [linkMailer, noticeMailer] = [linkMails, noticeMails].map(source =>
    follow(source({ db, settings, clock, sendMail, log: app.log })),
  );
  app.addHook('onClose', async () => {
    await Promise.all([linkMailer.stop(), noticeMailer.stop()]);
    await db.destroy();
  });
  const services = {
    db,
    settings,
    clock,
    linkMailer,
    noticeMailer,
    userOfToken,
    canWrite: writeProbe(db, app.log),
  };
  app.decorate('services', services);

  speakAsAsked(app);
  requireDeclaredAccess(app);
  handleErrors(app);
  forbidCachingByDefault(app);
  readInput(app);
  addSecurityHeaders(app, settings);
  const countMiss = await limitRequests(app, services);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pelota federation API', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
  addRoutes(app, [...ROUTES, ...extraRoutes], services, countMiss);
  await serveWebBuilds(app, { app: sharedPage });
  return app;
}
