import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { test } from 'node:test';
import { column, refused, titlesFor } from '../../../testing/checks.js';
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
    pay: (despite, headers) => f.referee.post(`/invoices/${id}/pay`, { despite }, headers),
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
  await confirm(second);
  const refund = { id: second.reference, status: 'due', refundedAt: null };
  assert.deepEqual(await invoice(), { ...paid, refunds: [refund] });
  const [listed, ...others] = await f.staff.list('/staff/refunds');
  assert.deepEqual([listed.id, listed.reason, others], [second.reference, 'paid_twice', []]);
  assert.deepEqual(await titlesFor(f.referee), ['Refund due', 'New invoice']);

  f.setClock(f.inDays(2));
  await f.staff.post(`/staff/refunds/${second.reference}/done`);
  await refused(f.staff.post(`/staff/refunds/${second.reference}/done`), 404);
  assert.deepEqual(await f.staff.list('/staff/refunds'), []);
  assert.deepEqual((await invoice()).refunds, [
    { ...refund, status: 'refunded', refundedAt: f.inDays(2) },
  ]);
  assert.deepEqual(await titlesFor(f.referee), ['Payment refunded', 'Refund due', 'New invoice']);
});

test('a payment for a cancelled invoice is refunded', async t => {
  const { f, id, order, confirm, invoice } = await openInvoice(t);
  const attempt = await order();
  await f.staff.post(`/staff/invoices/${id}/cancel`);
  await confirm(attempt);
  assert.deepEqual(column(await f.staff.list('/staff/refunds'), 'reason'), ['cancelled']);
  assert.deepEqual(column((await invoice()).refunds, 'status'), ['due']);
});

test('a payment that staff recorded by its own reference is not refunded when it is confirmed', async t => {
  const { f, id, order, confirm } = await openInvoice(t);
  const attempt = await order();
  await f.staff.post(`/staff/invoices/${id}/mark-paid`, { paymentRef: attempt.reference });
  await confirm(attempt);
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

test('an invoice is unconfirmed, and no task, while any attempt has no answer, however old', async t => {
  const { f, order, confirm, invoice } = await openInvoice(t);
  async function state() {
    const { payment, paymentOverdue } = await invoice();
    return [payment, paymentOverdue, column((await f.referee.get('/me/home')).tasks, 'kind')];
  }
  assert.deepEqual(await state(), [null, false, ['invoice']]);
  const slow = await order();
  await confirm(await order(), { result: 'failed' });
  assert.deepEqual(await state(), ['unconfirmed', false, []]);
  f.setClock(f.inDays(20));
  assert.deepEqual(await state(), ['unconfirmed', true, []]);
  await confirm(slow, { result: 'failed' });
  assert.deepEqual(await state(), ['failed', false, ['invoice']]);
});

test('the inbox does not say that a renewal is due while its payment is awaited', async t => {
  const { f, confirm } = await openInvoice(t);
  await f.staff.put('/staff/fees/referee', { amountCents: 4500 });
  const license = await f.license(f.referee, 5);
  const isDue = async () => (await titlesFor(f.referee)).includes('License renewal due');
  const { id } = await f.referee.post(`/licenses/${license.id}/renew`);
  assert.equal(await isDue(), true);
  const order = await f.referee.post(`/invoices/${id}/pay`);
  assert.equal(await isDue(), false);
  await confirm(order, { result: 'failed' });
  assert.equal(await isDue(), true);
});

test('paying again is refused until the payer has been warned of every unanswered attempt', async t => {
  const { f, pay, confirm } = await openInvoice(t);
  const first = await pay([]);
  f.setClock(f.inDays(20));
  await assert.rejects(pay([]), ({ status, body }) => {
    assert.deepEqual(
      [status, body.code, body.unanswered],
      [409, 'payment_unanswered', [first.reference]],
    );
    return true;
  });
  const second = await pay([first.reference]);
  await refused(pay([first.reference]), 409, /charged twice/);

  for (const attempt of [first, second]) await confirm(attempt, { result: 'failed' });
  assert.ok((await pay([])).url);
});

test('of phones that pay at once, one gets an order', async t => {
  const { pay, invoice } = await openInvoice(t);
  const ends = await Promise.allSettled([pay([]), pay([]), pay([])]);
  assert.deepEqual(column(ends, 'status').sort(), ['fulfilled', 'rejected', 'rejected']);
  assert.equal((await invoice()).unanswered.length, 1);
});

test('an order whose reply was lost is not given again once another phone has paid', async t => {
  const { pay, confirm } = await openInvoice(t);
  const key = { 'idempotency-key': 'one tap' };
  const lost = await pay([], key);
  const other = await pay([lost.reference]);
  await refused(pay([], key), 409, /charged twice/);
  await confirm(other);
  await refused(pay([], key), 409, /already paid/);
});
