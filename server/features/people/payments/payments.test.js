import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { test } from 'node:test';
import { column, refused } from '../../../testing/checks.js';
import { openFederation } from '../../../testing/standIn.js';

const PAGE = {
  PAYMENT_PAGE_URL: 'https://pay.example.org/card?shop=1',
  PAYMENT_SECRET: 'shared secret',
};

// Written from docs/payments.md, as a payment page's author would.
const hmac = (lines, secret = PAGE.PAYMENT_SECRET) =>
  createHmac('sha256', secret).update(lines.join('\n')).digest('hex');

async function openInvoice(t, env = PAGE) {
  const f = await openFederation(t, { env });
  const { id } = await f.staff.post('/staff/invoices', {
    userId: f.referee.id,
    concept: 'Cuota & año',
    amountCents: 4500,
  });
  return {
    f,
    id,
    order: async (payer = f.referee) =>
      Object.fromEntries(new URL((await payer.post(`/invoices/${id}/pay`)).url).searchParams),
    confirm: ({ reference }, { amountCents = 4500, result = 'paid', secret } = {}) =>
      f.guest.post('/payments/confirm', {
        reference,
        amountCents,
        currency: 'EUR',
        result,
        signature: hmac(['confirmation', reference, amountCents, 'EUR', result], secret),
      }),
    invoice: async () => (await f.referee.list('/me/invoices'))[0],
  };
}

test('each attempt is a signed order with a new reference, and closing the page pays nothing', async t => {
  const { f, order, invoice } = await openInvoice(t);
  const [first, second] = [await order(), await order()];
  assert.notEqual(first.reference, second.reference);
  assert.equal(
    first.signature,
    hmac(['order', first.reference, 4500, 'EUR', first.confirmUrl, first.returnUrl, 'Cuota & año']),
  );
  assert.equal(first.shop, '1');
  await f.guest.get(`${first.returnUrl}?result=paid&reference=${first.reference}`);
  assert.equal((await invoice()).status, 'pending');
});

test('a failure, a wrong signature and another amount leave the invoice pending', async t => {
  const { f, order, confirm, invoice } = await openInvoice(t);
  const attempt = await order();
  await confirm(attempt, { result: 'failed' });
  await refused(confirm(attempt, { secret: 'a guess' }), 403, /signature/);
  await refused(confirm(attempt, { amountCents: 1 }), 422, /amount/);
  await refused(
    f.guest.post('/payments/confirm', { ...attempt, amountCents: 4500, result: 'paid' }),
    403,
  );
  assert.equal((await invoice()).status, 'pending');
});

test('a repeated confirmation changes nothing, and a second payment is listed for refund', async t => {
  const { f, order, confirm, invoice } = await openInvoice(t);
  const [first, second] = [await order(), await order()];
  await Promise.all([confirm(first), confirm(first)]);
  const paid = await invoice();
  assert.deepEqual(
    [paid.status, paid.paymentRef, await f.staff.list('/staff/refunds')],
    ['paid', first.reference, []],
  );

  f.setClock(f.inDays(1));
  await confirm(first, { result: 'failed' });
  await confirm(second);
  assert.deepEqual(await invoice(), paid);
  assert.deepEqual(column(await f.staff.list('/staff/refunds'), 'id'), [second.reference]);
  await f.staff.post(`/staff/refunds/${second.reference}/done`);
  assert.deepEqual(await f.staff.list('/staff/refunds'), []);
});

test("someone else's invoice, or a cancelled one, cannot be paid", async t => {
  const { f, id, order } = await openInvoice(t);
  const other = await f.account(['player']);
  await refused(order(other), 403, /no access/);
  assert.deepEqual(await other.list(`/me/invoices?userId=${f.referee.id}`), []);
  await f.staff.post(`/staff/invoices/${id}/cancel`);
  await refused(order(), 409, /cancelled/);
});

test('with no payment page, Pay says so', async t => {
  const { order } = await openInvoice(t, {});
  await refused(order(), 409, /not set up/);
});

test('a pending invoice says how its latest card payment stands', async t => {
  const { f, order, confirm, invoice } = await openInvoice(t);
  const payment = async () => (await invoice()).payment;
  assert.equal(await payment(), null);
  await order();
  await confirm(await order(), { result: 'failed' });
  assert.equal(await payment(), 'failed');
  const slow = await order();
  assert.equal(await payment(), 'unconfirmed');
  f.setClock(f.inDays(31 / 1440));
  assert.equal(await payment(), null);
  await confirm(slow);
  assert.equal((await invoice()).status, 'paid');
});
