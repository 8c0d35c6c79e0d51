import { subMinutes } from 'date-fns/subMinutes';
import { among } from '../../../db/rows.js';
import { listInvoices } from './invoices.js';

/** A card payment of which nothing is heard for this long was probably given up, but may still be charged. */
const MINUTES_EXPECTED = 30;

const REFUND_STATUSES = { surplus: 'due', refunded: 'refunded' };

function paymentState({ status }, attempts, now) {
  const open = status === 'pending' ? attempts : [];
  const unanswered = open.filter(({ outcome }) => !outcome);
  const expectedSince = subMinutes(now, MINUTES_EXPECTED).toISOString();
  const answered = open.length ? 'failed' : null;
  return {
    payment: unanswered.length ? 'unconfirmed' : answered,
    paymentOverdue:
      unanswered.length > 0 && unanswered.every(({ startedAt }) => startedAt <= expectedSince),
    unanswered: unanswered.map(({ reference }) => reference),
    refunds: attempts
      .filter(({ outcome }) => outcome in REFUND_STATUSES)
      .map(({ reference, outcome, refundedAt }) => ({
        id: reference,
        status: REFUND_STATUSES[outcome],
        refundedAt,
      })),
  };
}

/** The invoices, each with how its payments stand: see `invoiceWithPaymentsSchema`. */
export async function withPayments({ db, now }, invoices) {
  const ids = invoices.map(({ id }) => id);
  const attempts = await db
    .selectFrom('paymentAttempts')
    .selectAll()
    .where(among('invoiceId', ids))
    .orderBy('ordinal')
    .orderBy('startedAt')
    .execute();
  return invoices.map(invoice => {
    const own = attempts.filter(({ invoiceId }) => invoiceId === invoice.id);
    return { ...invoice, ...paymentState(invoice, own, now) };
  });
}

export async function listWithPayments(call, filters) {
  const page = await listInvoices(call.db, filters);
  return { ...page, items: await withPayments(call, page.items) };
}

/** The caller's unpaid invoices. */
export const ownPendingInvoices = async call =>
  (await listWithPayments(call, { userId: call.user.id, status: 'pending' })).items;
