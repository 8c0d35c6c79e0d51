import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES, addCatalogue, inLanguage, t as word } from '@pelota/rules/language';
import { MEMBER_ROLES } from '@pelota/rules/people/accounts';
import { ROLE_TITLES } from '@pelota/rules/text/terms';
import { openMailQueue } from '../../services/mailQueue.js';
import { HOME_WIN, column, openLeague, readPdf } from '../../testing/checks.js';
import { openFederation } from '../../testing/standIn.js';
import { linkMails } from '../people/accounts/linkMails.js';
import { columnOf, rolesIn } from './memberImport/vocabulary.js';

// These replace the real entries, so that a translator's change breaks no test.
addCatalogue('es', {
  'Sign in to {{federationName}}': 'Entra',
  'Close this page to go back to your payments.': 'Cierra esta página.',
  'The last day of your player license is now {{day}}.': 'Hasta el {{day}}.',
  'd MMMM yyyy|date pattern': "d 'de' MMMM 'de' yyyy",
  'Match report': 'Acta',
  'Membership certificate': 'Certificado',
  'Under-{{age}}': 'Sub-{{age}}',
  'Birth date': 'Cuándo nació',
  'Add a club': 'Añadir un club',
});
addCatalogue('fr', { 'Sign in to {{federationName}}': 'Entrez' });

const SPANISH = { 'accept-language': 'es' };
const inSpanish = (user, url) => user.get(url, undefined, SPANISH);

test("a queued mail is in the language of its call, or else in the federation's", async t => {
  const f = await openFederation(t, { env: { FEDERATION_LANGUAGE: 'fr' } });
  await f.app.services.linkMailer.stop();
  for (const headers of [SPANISH, {}, { 'accept-language': '*' }])
    await f.guest.post('/auth/link', { email: f.referee.user.email }, headers);
  const sent = [];
  const mails = linkMails({
    ...f.app.services,
    log: f.app.log,
    sendMail: async mail => sent.push(mail),
  });
  const mailer = openMailQueue(f.app.log)(mails);
  await mailer.deliver();
  await mailer.stop();
  assert.deepEqual(column(sent, 'subject').sort(), ['Entra', 'Entrez', 'Entrez']);
});

test('pages, notifications and the staff log are in the language of their reader', async t => {
  const f = await openLeague(t);
  assert.match(await inSpanish(f.guest, '/payments/return'), /<html lang="es">.*Cierra esta/s);
  const { id } = await f.license(f.player);
  await f.staff.patch(`/staff/licenses/${id}`, { expiresAt: '2031-03-04' });
  const { items } = await inSpanish(f.player, '/me/notifications');
  assert.ok(column(items, 'body').includes('Hasta el 4 de marzo de 2031.'));
  f.setClock(f.inDays(1));
  await f.staff.post('/staff/clubs', { name: 'Harri' });
  assert.equal((await inSpanish(f.staff, '/staff/log')).items[0].summary, 'Añadir un club');
});

test("a PDF is in the federation's language, and a report keeps the one it was signed in", async t => {
  const f = await openLeague(t);
  const earlier = `/reports/${f.played.id}/pdf`;
  const asSigned = await f.staff.get(earlier);
  f.app.services.settings.language = 'es';
  assert.deepEqual(await inSpanish(f.staff, earlier), asSigned);

  const textOf = async url => (await readPdf(await f.staff.get(url))).text;
  await f.sign(f.match, HOME_WIN);
  assert.match(await textOf(`/reports/${f.match.id}/pdf`), /· Acta/);
  const { id } = await f.license(f.player);
  assert.match(await textOf(`/licenses/${id}/certificate`), /· Certificado/);
});

test('the import reads its template and the usual categories in any language', async t => {
  const f = await openFederation(t);
  const template = await inSpanish(f.staff, '/staff/users/import/template');
  const send = (born, headers) =>
    f.staff.send(
      'POST',
      '/staff/users/import',
      `${template}Ane Oroz;;${born};Aldapa Pilota;jugadora;;sub 22;31/12/2030\r\n`,
      { 'content-type': 'text/csv', ...headers },
    );
  assert.deepEqual(column((await send('', SPANISH)).body.problems, 'column'), ['Cuándo nació']);
  const { body } = await send('04/03/2008');
  assert.deepEqual([body.ignoredColumns, body.newCategories], [[], []]);
  assert.equal(body.items[0].license.category, 'Under-22');
  assert.equal((await f.competition('league', { category: 'Sub-22' })).category, 'Under-22');
});

test("the import reads the office's own list of members in every language", () => {
  for (const language of Object.keys(LANGUAGES))
    inLanguage(language, () => {
      assert.equal(columnOf(word('Roles')), 'Role', language);
      assert.deepEqual(
        MEMBER_ROLES.map(role => [...new Set(rolesIn(ROLE_TITLES[role]))].join()),
        MEMBER_ROLES,
      );
    });
});
