import fs from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { ANYONE } from './access.js';
import { OPENING } from './allowances.js';
import { Refusal } from './errors.js';

const BUILDS = { app: '../../mobile/dist', office: '../../office/dist' };

/** Serves the app's browser build and the back office. An address that is no file gets the page. */
export async function serveWebBuilds(app) {
  await app.register(fastifyStatic, { serve: false, preCompressed: true });
  const get = (url, handler) =>
    app.get(
      url,
      { config: { access: ANYONE, allowance: OPENING }, schema: { hide: true } },
      handler,
    );

  get('/', (_, reply) => reply.redirect('/app/'));
  for (const [name, folder] of Object.entries(BUILDS)) {
    const root = path.resolve(import.meta.dirname, folder);
    get(`/${name}`, (_, reply) => reply.redirect(`/${name}/`));
    get(`/${name}/*`, ({ params: { '*': file } }, reply) => {
      if (!fs.existsSync(root))
        throw new Refusal(
          404,
          'not_built',
          // not-a-message: for whoever runs the server.
          `The ${name} is not built. Run "npm run build".`,
        );
      const caching = file.startsWith('assets/') ? { maxAge: '1y', immutable: true } : {};
      return reply.sendFile(path.extname(file) ? file : 'index.html', root, caching);
    });
  }
}
