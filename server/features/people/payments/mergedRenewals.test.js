import assert from 'node:assert/strict';
import { test } from 'node:test';
import { column, refused } from '../../../testing/checks.js';
import { openFederation } from '../../../testing/standIn.js';
import { signMessage } from './protocol.js';

const env = { PAYMENT_PAGE_URL: 'https://pay.example.org', PAYMENT_SECRET: 'secret' };

/** `record(days)` is one more record of Ana, with a license that ends then and its renewal `invoice`. */
async function openRecords(t) {
  const f = await openFederation(t, { env });
  await f.staff.put('/staff/fees/player', { amountCents: 4500 });
  let minutes = 0;
  const later = () => f.setClock(f.inDays(++minutes / 1440));
  const start = async ana => (await ana.post(`/invoices/${ana.invoice.id}/pay`)).reference;
  const confirm = reference =>
    f.guest.post(
      '/payments/confirm',
      signMessage('secret', 'confirmation', {
        reference,
        amountCents: 4500,
        currency: 'EUR',
        result: 'paid',
      }),
    );
  return {
    f,
    start,
    confirm,
    async record(days = 10) {
      const ana = await f.account(['player'], 'Ana Gil');
      const { id } = await f.license(ana, days);
      return { ...ana, licenseId: id, invoice: await ana.post(`/licenses/${id}/renew`) };
    },
    async byCard(ana) {
      later();
      const reference = await start(ana);
      await confirm(reference);
      return reference;
    },
    async byTransfer({ invoice }, paymentRef) {
      later();
      await f.staff.post(`/staff/invoices/${invoice.id}/mark-paid`, { paymentRef });
    },
    merge: (one, into) => f.staff.post(`/staff/users/${one.id}/merge`, { intoId: into.id }),
    refunds: () => f.staff.list('/staff/refunds'),
  };
}

const refundsSeenBy = async payer =>
  (await payer.list('/me/invoices')).flatMap(({ refunds }) => column(refunds, 'status'));

test('of two card payments for one season the later is refunded, whichever record stays', async t => {
  const { record, byCard, confirm, merge, refunds } = await openRecords(t);
  const [gone, kept] = [await record(), await record()];
  await byCard(gone);
  const later = await byCard(kept);
  await merge(gone, kept);
  await confirm(later);
  assert.deepEqual(await refunds(), [
    {
      id: later,
      fullName: 'Ana Gil',
      concept: 'Player license 2028',
      amountCents: 4500,
      reason: 'merged',
      byCard: true,
      paymentRef: later,
    },
  ]);
  assert.deepEqual(await refundsSeenBy(kept), ['due']);
  assert.deepEqual(column(await kept.list('/me/licenses'), 'expiresAt'), ['2028-03-20']);
});

test('transfers are refunded too, and of three payments each but the first, once', async t => {
  const { f, record, byCard, byTransfer, merge, refunds } = await openRecords(t);
  const [first, second, third] = [await record(), await record(), await record()];
  await byCard(first);
  await byTransfer(second, 'Transfer 7');
  await byTransfer(third, 'Transfer 8');
  await merge(third, second);
  const [refund] = await refunds();
  assert.deepEqual([refund.paymentRef, refund.byCard], ['Transfer 8', false]);
  await f.staff.post(`/staff/refunds/${refund.id}/done`);

  await merge(second, first);
  assert.deepEqual(column(await refunds(), 'paymentRef'), ['Transfer 7']);
  assert.deepEqual((await refundsSeenBy(first)).sort(), ['due', 'refunded']);
});

test('other seasons, free renewals and other people are not refunded', async t => {
  const { f, record, byCard, merge, refunds } = await openRecords(t);
  const [kept, lastSeason, namesake] = [await record(), await record(-100), await record()];
  for (const payer of [kept, lastSeason, namesake]) await byCard(payer);
  await f.staff.put('/staff/fees/player', { amountCents: 0 });
  await merge(lastSeason, kept);
  await merge(await record(), kept);
  assert.deepEqual(await refunds(), []);
});

test('a payment that is awaited through a merge still questions a second, and renews the license', async t => {
  const { record, start, confirm, merge, refunds } = await openRecords(t);
  const [gone, kept] = [await record(), await record()];
  const reference = await start(gone);
  await merge(gone, kept);
  const { id } = await kept.post(`/licenses/${kept.licenseId}/renew`);
  await refused(kept.post(`/invoices/${id}/pay`, { despite: [] }), 409, /charged twice/);
  await confirm(reference);
  assert.deepEqual(column(await kept.list('/me/licenses'), 'expiresAt'), ['2028-03-20']);
  assert.deepEqual(await refunds(), []);
});

test('a payment that arrives during the merge, for a season already paid, is refunded', async t => {
  const { record, start, confirm, byCard, merge, refunds } = await openRecords(t);
  const [gone, kept] = [await record(), await record()];
  await byCard(kept);
  const reference = await start(gone);
  await Promise.all([merge(gone, kept), confirm(reference)]);
  assert.equal((await refunds()).length, 1);
  assert.deepEqual(column(await kept.list('/me/licenses'), 'expiresAt'), ['2028-03-20']);
});
