import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importDefaults } from '../../../modules.js';
import { openLeague } from '../../../testing/checks.js';
import { SUMMARIES } from './summaries.js';

test('the log names who or what was changed, also once it is deleted', async t => {
  const f = await openLeague(t);
  const license = await f.license(f.player);
  const news = await f.staff.post('/staff/news', { title: 'Final on Sunday', body: 'Text' });
  const receipt = await f.staff.post('/staff/receipts', {
    refereeId: f.referee.id,
    issuer: 'federation',
    amountCents: 3500,
  });
  const fine = { userId: f.player.id, concept: 'Fine', amountCents: 15000 };
  const changes = {
    'Iñaki Peña · Changed: Birth date': () =>
      f.staff.patch(`/staff/users/${f.player.id}`, { birthDate: '1990-01-01' }),
    'Iñaki Peña · Player': () => f.staff.post(`/staff/licenses/${license.id}/revoke`),
    'Iñaki Peña · Fine · €150.00': () => f.staff.post('/staff/invoices', fine),
    'Referee · €0.00': () => f.staff.put('/staff/fees/referee', { amountCents: 0 }),
    'Maite Etxarri · €35.00': () => f.staff.delete(`/staff/receipts/${receipt.id}`),
    'Final on Sunday': () => f.staff.delete(`/staff/news/${news.id}`),
    'Haizpe v Ribalta · First Division': () =>
      f.staff.post(`/staff/reports/${f.played.id}/reopen`, { reason: 'Swapped columns' }),
    'Aldapa v Ribalta · First Division': () => f.staff.delete(`/staff/matches/${f.match.id}`),
  };
  for (const [index, [subject, change]] of Object.entries(changes).entries()) {
    f.setClock(f.inDays((index + 1) / 1000));
    await change();
    assert.equal((await f.staff.get('/staff/log')).items[0].subject, subject);
  }
});

test('the log says what changed in a member and who stayed after a merge, but nothing of them once erased', async t => {
  const f = await openLeague(t);
  const [twice, kept] = [
    await f.member('Nahia Ugadle', ['player']),
    await f.member('Nahia Ugalde', ['player']),
  ];
  const steps = [
    () =>
      f.staff.patch(`/staff/users/${kept.id}`, { email: 'moved@example.org', roles: ['player'] }),
    () => f.staff.post(`/staff/users/${twice.id}/merge`, { intoId: kept.id }),
    () => f.staff.delete(`/staff/users/${kept.id}`),
  ];
  const subjects = [];
  for (const [index, step] of steps.entries()) {
    f.setClock(f.inDays((index + 1) / 1000));
    await step();
    subjects.push((await f.staff.get('/staff/log')).items[0].subject);
  }
  assert.deepEqual(subjects, [
    'Nahia Ugalde · Changed: E-mail address',
    'Nahia Ugadle · Merged into Nahia Ugalde',
    '—',
  ]);
  const held = [
    await f.staff.list('/staff/log'),
    await f.db.selectFrom('staffLog').selectAll().execute(),
  ];
  assert.doesNotMatch(JSON.stringify(held), /Nahia|moved@/);
});

test('every audited route, and no other, has its words for the log', async () => {
  const routes = await importDefaults(new URL('../../', import.meta.url), /routes\.js$/i);
  const audited = routes.flat().filter(route => route.audited);
  assert.deepEqual(Object.keys(SUMMARIES).sort(), audited.map(({ route }) => route).sort());
});
