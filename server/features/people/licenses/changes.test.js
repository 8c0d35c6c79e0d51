import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LICENSE_STATUSES } from '@pelota/rules/people/licenses';
import { column, openLeague, refused, titlesFor } from '../../../testing/checks.js';
import { openFederation, startStandIn } from '../../../testing/standIn.js';

async function openRenewal(t) {
  const f = await openLeague(t);
  await f.staff.put('/staff/fees/player', { amountCents: 4500 });
  const license = await f.license(f.player, 10);
  const invoice = await f.player.post(`/licenses/${license.id}/renew`);
  const invoiceTasks = async () =>
    column(
      (await f.player.get('/me/home')).tasks.filter(task => task.kind === 'invoice'),
      'subject',
    );
  return { f, license, invoice, url: `/staff/licenses/${license.id}`, invoiceTasks };
}

test('a new category leaves the renewal to pay, and a later expiry cancels it', async t => {
  const { f, license, url, invoiceTasks } = await openRenewal(t);
  await refused(f.staff.patch(url, { category: 'Senoir' }), 422, /categories/);
  assert.deepEqual(await f.staff.patch(url, { category: 'under-16' }), {
    ...license,
    category: 'Under-16',
  });
  assert.deepEqual(await invoiceTasks(), ['€45.00 · Player license 2028']);

  const { season, status } = await f.staff.patch(url, { expiresAt: '2028-03-20' });
  assert.deepEqual([season, status, await invoiceTasks()], [2028, 'active', []]);
  assert.deepEqual(column(await f.player.list('/me/invoices'), 'status'), ['cancelled']);
  assert.ok((await titlesFor(f.player)).includes('Invoice cancelled'));
});

test('a payment and an extension at one instant renew a license once', async t => {
  const { f, url, invoice } = await openRenewal(t);
  const [payment] = await Promise.all([
    f.staff.send('POST', `/staff/invoices/${invoice.id}/mark-paid`, { paymentRef: 'Transfer' }),
    f.staff.patch(url, { expiresAt: '2028-03-20' }),
  ]);
  assert.ok([200, 409].includes(payment.status));
  assert.deepEqual(column(await f.player.list('/me/licenses'), 'expiresAt'), ['2028-03-20']);
});

test('a revoked license is good for nothing, and keeps its number if it is given again', async t => {
  const { f, license, url, invoiceTasks } = await openRenewal(t);
  const { status, revokedAt } = await f.staff.post(`${url}/revoke`);
  assert.deepEqual([status, revokedAt, await invoiceTasks()], ['rejected', f.startedAt, []]);
  assert.ok((await titlesFor(f.player)).includes('License revoked'));
  await refused(f.staff.post(`${url}/revoke`), 409);
  await refused(f.staff.patch(url, { expiresAt: '2028-03-20' }), 409);
  await refused(f.player.post(`/licenses/${license.id}/renew`), 409);
  await refused(f.player.get(`/licenses/${license.id}/certificate`), 409);

  const again = await f.license(f.player);
  assert.deepEqual([again.status, again.number, again.revokedAt], ['active', license.number, null]);
});

test("a license's season is the year of its expiry, and the list has its club and filters by status", async t => {
  const f = await openFederation(t);
  for (const days of [400, 31, 30, 0, -1, -400])
    await f.license(await f.member(`Member ${days + 1000}`), days);
  await f.referee.post('/licenses', { type: 'referee', category: 'Senior' });
  const { id } = await f.referee.post('/licenses', { type: 'athlete', category: 'Senior' });
  await f.staff.post(`/staff/licenses/${id}/reject`);

  const all = await f.staff.list('/staff/licenses');
  for (const { season, expiresAt, clubName } of all.filter(license => license.expiresAt))
    assert.deepEqual([String(season), clubName], [expiresAt.slice(0, 4), 'Aldapa Pilota']);
  for (const status of LICENSE_STATUSES)
    assert.deepEqual(
      await f.staff.list(`/staff/licenses?status=${status}`),
      all.filter(license => license.status === status),
    );
});

test('the upgrade mends a season stored by 0.1.0, and that of its unpaid renewal', async t => {
  const { app, close } = await startStandIn({
    release: '0.1.0',
    beforeUpgrade: db =>
      db
        .updateTable('licenses')
        .set({ expiresAt: '2028-03-20' })
        .where('number', '=', '10001')
        .execute(),
  });
  t.after(close);
  const renewals = app.services.db
    .selectFrom('invoices')
    .innerJoin('licenses', 'licenses.id', 'licenseId')
    .select(['season', 'renewedSeason'])
    .where('number', '=', '10001');
  assert.deepEqual(await renewals.execute(), [{ season: 2028, renewedSeason: 2029 }]);
});
