import fs from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { ANYONE } from './access.js';
import { OPENING } from './allowances.js';
import { Refusal } from './errors.js';

const BUILDS = { app: '../../mobile/dist', office: '../../office/dist' };

/**
 * Serves the app's browser build and the back office. An address that is no file gets the page, unless
 * that build's function in `pages` gives a fuller one for `{request, reply, root, address}`.
 */
export async function serveWebBuilds(app, pages) {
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
    get(`/${name}/*`, async (request, reply) => {
      const file = request.params['*'];
      if (!fs.existsSync(root))
        throw new Refusal(
          404,
          'not_built',
          // not-a-message: for whoever runs the server.
          `The ${name} is not built. Run "npm run build".`,
        );
      const caching = file.startsWith('assets/') ? { maxAge: '1y', immutable: true } : {};
      if (path.extname(file)) return reply.sendFile(file, root, caching);
      const page = await pages[name]?.({ request, reply, root, address: file });
      return page ?? reply.sendFile('index.html', root);
    });
  }
}
