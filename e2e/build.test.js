import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { scratchFolder } from '../server/testing/served.js';
import { firstTable } from './testing/firstVisit.js';
import { openScene, phoneShop } from './testing/scene.js';

/** The characters of `text` that a font lacks, and that so take the width of whichever font is next. */
async function missingFrom([font, text]) {
  await document.fonts.load(`99px ${font}`, text);
  const pen = document.createElement('canvas').getContext('2d');
  const width = (character, fonts) =>
    Object.assign(pen, { font: `99px ${fonts}` }).measureText(character).width;
  return [...text].filter(each => width(each, `${font}, serif`) === width(each, 'serif'));
}

test("a new visitor's first table takes under 400 KB and the rest follows, with its own language, its icons and the letters of any name", async t => {
  const { phone, first, bytes } = await firstTable(t);
  assert.ok(first < 400000, `${first} bytes first`);
  assert.ok(bytes < 595000, `${bytes} bytes in all`);
  await phone.tap('Résultats');
  await phone.page.getByRole('tab', { name: 'Résultats', selected: true }).waitFor();
  const fetched = await phone.page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  assert.deepEqual(
    [...new Set(fetched.flatMap(name => name.match(/language-(\w\w)-/)?.[1] ?? []))],
    ['fr'],
  );
  assert.deepEqual(
    fetched.filter(name => /-whole-|\/(members|bracket|charts)-/.test(name)),
    [],
  );
  await phone.tap('Retour');
  await phone.sees('Bienvenue');
  const icons = (await phone.page.textContent('body')).match(/\p{Private_Use}/gu);
  const tabs = await phone.page.getByRole('tab').allTextContents();
  assert.deepEqual(
    tabs.map(tab => /\p{Private_Use}/u.test(tab)),
    [true, true, true],
  );
  const missing = (...given) => phone.page.evaluate(missingFrom, given);
  assert.deepEqual(await missing('MaterialDesignIcons', icons.join('')), []);
  assert.deepEqual(await missing('Outfit-Bold', 'ÑñÁéüçœŁščșğЖ'), ['Ж']);
});

test('an open tab takes up a new build, but not while it would lose typed text', async t => {
  const root = scratchFolder(t);
  fs.cpSync(new URL('../mobile/dist', import.meta.url), root, { recursive: true });
  const rewrite = (file, ...change) =>
    fs.writeFileSync(
      path.join(root, file),
      fs.readFileSync(path.join(root, file), 'utf8').replace(...change),
    );
  const files = Fastify({ forceCloseConnections: true }).register(fastifyStatic, {
    root,
    prefix: '/app/',
  });
  t.after(() => files.close());
  const phone = await (await phoneShop(t, await files.listen({ host: '127.0.0.1', port: 0 })))();
  const { page } = phone;
  await phone.go();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await phone.tap('Profile', 'Sign in');
  await phone.field('E-mail address').fill('ane@');

  rewrite('index.html', '<title>Pelota', '<title>Newer');
  rewrite('sw.js', /(index\.html",revision:")\w+/, '$1newer');
  await page.evaluate(
    () =>
      new Promise(resolve => {
        navigator.serviceWorker.addEventListener('controllerchange', () => resolve());
        document.dispatchEvent(new Event('visibilitychange'));
      }),
  );
  await page.waitForTimeout(1500);
  assert.equal(await phone.field('E-mail address').inputValue(), 'ane@');
  await phone.tap('Back');
  await page.waitForFunction(() => document.title === 'Newer');
});

test('a screen whose code did not arrive is tried again, and one of a replaced build loses no typed text', async t => {
  const { phoneOf } = await openScene(t);
  const phone = await phoneOf(null, { serviceWorkers: 'block' });
  const { page } = phone;
  const once = answer => page.route('**/assets/members-*', answer, { times: 1 });
  const gone = route => route.fulfill({ status: 404 });

  await once(route => route.abort());
  await phone.tap('Sign in');
  await phone.sees('You are offline');
  await once(route => route.fulfill({ contentType: 'text/html', body: 'Welcome to the hotspot' }));
  await Promise.all([page.waitForResponse(/members-/), phone.tap('Try again')]);
  await phone.sees('You are offline');
  // Any sooner, it would be the second half of a double tap.
  await page.waitForTimeout(500);
  await phone.tap('Try again');
  await phone.field('E-mail address').waitFor();

  await phone.go('/competitions');
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('First');
  await once(gone);
  await phone.tap('Profile');
  await phone.sees('This needs the latest app');
  assert.equal(await page.inputValue('input'), 'First');
  await phone.tap('Load the latest app');
  await phone.sees('Language');

  await phone.go();
  await once(gone);
  await Promise.all([page.waitForEvent('load'), phone.tap('Sign in')]);
  await phone.field('E-mail address').waitFor();
});

test('a browser keeps its language with no signal, and can change it once it has shown the choice', async t => {
  const { phone } = await firstTable(t, { locale: 'es-MX' });
  await phone.go('/profile');
  await phone.sees('Idioma');
  await phone.page.waitForLoadState('networkidle');
  await phone.context.setOffline(true);
  await phone.page.reload();
  await phone.tap(/^Idioma/, 'Euskara');
  await phone.sees('Hizkuntza');
  await phone.page.reload();
  await phone.sees('Hizkuntza');
  assert.equal(await phone.page.getAttribute('html', 'lang'), 'eu');
});

test('the office changes its language and keeps what was typed', async t => {
  const { f, phone } = await firstTable(t, { locale: 'en' });
  await phone.page.goto(`${f.url}/office/`);
  await phone.field('E-mail address').fill('ane@');
  await phone.field('Language').selectOption('Español');
  await phone.sees('Idioma');
  assert.deepEqual(
    [await phone.page.inputValue('input'), await phone.text('Send me a link').count()],
    ['ane@', 0],
  );
});
