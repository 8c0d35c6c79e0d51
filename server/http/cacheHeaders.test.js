import assert from 'node:assert/strict';
import { test } from 'node:test';
import Fastify from 'fastify';
import { ROUTES } from '../app.js';
import { NEWS } from '../db/editions.js';
import { openLeague } from '../testing/checks.js';
import { openFederation } from '../testing/standIn.js';
import { handleErrors } from './errorHandler.js';
import { notFound } from './errors.js';
import { speakAsAsked } from './language.js';
import { publicCache } from './publicCache.js';

const OUTSIDE_THE_API = ['/', '/app', '/app/', '/office/', '/app/assets/gone.js', '/none', '/%zz'];

test('every reply says whether it may be kept, and one that is translated says so', async t => {
  const f = await openLeague(t);
  const calls = new Set([
    ...OUTSIDE_THE_API.map(url => `GET ${url}`),
    'GET /auth/open?token=none',
    ...ROUTES.flatMap(({ route }) =>
      ['none', ...(route.startsWith('GET') ? [f.league.id, f.match.id] : [])].map(id =>
        route.replace(/:\w+/g, id),
      ),
    ),
  ]);
  // Signing out would turn every later call away.
  calls.delete('POST /auth/sign-out');

  for (const signIn of [{}, { authorization: `Bearer ${f.staff.token}` }])
    for (const call of calls) {
      const [method, url] = call.split(' ');
      const [english, basque] = await Promise.all(
        ['en', 'eu'].map(language =>
          f.app.inject({ method, url, headers: { ...signIn, 'accept-language': language } }),
        ),
      );
      const { etag, vary = '', 'cache-control': caching } = basque.headers;
      if (etag) assert.match(caching, /^(no-cache|public, max-age=0)$/, call);
      else assert.equal(caching, 'no-store', call);
      const isShared = Boolean(etag) && etag === english.headers.etag;
      if (isShared) assert.equal(basque.body, english.body, call);
      assert.equal(vary.includes('accept-language'), !isShared, call);
      if (basque.statusCode === 404 && basque.json().code === 'not_found')
        assert.notEqual(basque.body, english.body, call);
    }
});

test('a failure runs a cached handler once for all who wait, each in their language, and is not kept', async t => {
  const { db } = await openFederation(t);
  let [runs, failure] = [0, null];
  async function handler() {
    runs++;
    if (failure) throw failure();
    return { ok: true };
  }
  const app = Fastify();
  speakAsAsked(app);
  handleErrors(app);
  await app
    .get('/', publicCache({ db, clock: Date.now }, () => {})(handler, { cached: NEWS }))
    .ready();
  const read = language => app.inject({ url: '/', headers: { 'accept-language': language } });

  for (const [status, make] of [
    [404, () => notFound('team')],
    [500, () => new Error('Broken')],
  ]) {
    [runs, failure] = [0, make];
    const replies = await Promise.all(['eu', 'en', 'fr'].map(read));
    assert.equal(runs, 1);
    for (const { statusCode } of replies) assert.equal(statusCode, status);
    assert.equal(new Set(replies.map(reply => reply.json().message)).size, 3);
  }
  failure = null;
  assert.deepEqual((await read('en')).json(), { ok: true });
});
