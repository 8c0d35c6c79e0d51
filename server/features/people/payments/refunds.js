// A payment to give back is a row of `paymentAttempts` whose outcome is 'surplus', and then 'refunded'.
import { compareText } from '@pelota/rules/text/names';
import { newId } from '../../../db/rows.js';
import { found } from '../../../http/errors.js';
import { conceptOf, getInvoice, readsInvoices, tellPayer } from '../invoices/invoices.js';

function reasonOf({ duplicateOf, status }) {
  if (duplicateOf) return 'merged';
  return status === 'cancelled' ? 'cancelled' : 'paid_twice';
}

function toRefund(row) {
  const paymentRef = row.duplicateOf ? row.paymentRef : row.id;
  return {
    ...row,
    concept: conceptOf(row),
    reason: reasonOf(row),
    paymentRef,
    byCard: paymentRef === row.id,
  };
}

export const listSurplus = db =>
  db
    .selectFrom('paymentAttempts')
    .innerJoin('invoices', 'invoices.id', 'paymentAttempts.invoiceId')
    .innerJoin('users', 'users.id', 'invoices.userId')
    .leftJoin('licenses', 'licenses.id', 'invoices.licenseId')
    .select([
      'reference as id',
      eb => eb.fn.coalesce('billedName', 'fullName').as('fullName'),
      'concept',
      'amountCents',
      'renewedSeason',
      'type as licenseType',
      'invoices.status',
      'paymentRef',
      'duplicateOf',
    ])
    .where('outcome', '=', 'surplus')
    .orderBy('startedAt')
    .execute()
    .then(rows => rows.map(toRefund));

/** Tells a member of each refund that has fallen due, or been given, since they last heard. */
export async function announceRefunds(call, userId) {
  const { db } = call;
  if (!(await readsInvoices(db, userId))) return;
  const untold = await db
    .updateTable('paymentAttempts')
    .set(eb => ({ told: eb.ref('outcome') }))
    .where('invoiceId', 'in', db.selectFrom('invoices').select('id').where('userId', '=', userId))
    .where('outcome', 'in', ['surplus', 'refunded'])
    .where(eb => eb('told', 'is', null).or('told', '<>', eb.ref('outcome')))
    .returning(['invoiceId', 'outcome'])
    .execute();
  for (const { invoiceId, outcome } of untold)
    await tellPayer(call, await getInvoice(db, invoiceId), `payment.${outcome}`);
}

export async function markRefunded(call, reference) {
  const update = call.db
    .updateTable('paymentAttempts')
    .set({ outcome: 'refunded', refundedAt: call.now })
    .where('reference', '=', reference)
    .where('outcome', '=', 'surplus');
  const { invoiceId } = found(
    await update.returning('invoiceId').executeTakeFirst(),
    // not-a-message
    'payment to refund',
  );
  await announceRefunds(call, (await getInvoice(call.db, invoiceId)).userId);
}

/** By season, the invoices whose money renewed a license and is the federation's to keep. */
async function paidRenewals(db, licenseId) {
  const givenUp = db
    .selectFrom('paymentAttempts')
    .select('reference')
    .where(eb => eb('invoiceId', '=', eb.ref('invoices.id')))
    // not-a-message
    .where('duplicateOf', 'is not', null);
  const invoices = await db
    .selectFrom('invoices')
    .selectAll()
    .where('licenseId', '=', licenseId)
    .where('status', '=', 'paid')
    .where('amountCents', '>', 0)
    .where(eb => eb.not(eb.exists(givenUp)))
    .orderBy('paidAt')
    .execute();
  return new Map(invoices.map(invoice => [invoice.renewedSeason, invoice]));
}

/** The invoice stays paid, as it was. A transfer has no attempt, so it gets one here. */
async function refundPaymentOf(db, { id, paidAt }, duplicateOf) {
  const surplus = { outcome: 'surplus', duplicateOf };
  const byCard = await db
    .updateTable('paymentAttempts')
    .set(surplus)
    .where('invoiceId', '=', id)
    .where('outcome', '=', 'paid')
    .returning('reference')
    .executeTakeFirst();
  if (byCard) return;
  await db
    .insertInto('paymentAttempts')
    .values({ ...surplus, reference: newId(), invoiceId: id, startedAt: paidAt })
    .execute();
}

/** For each season that was paid for on both of two licenses that become one, the later payment is to be refunded. */
export async function refundSeasonsPaidTwice(db, keptId, droppedId) {
  const kept = await paidRenewals(db, keptId);
  for (const [season, invoice] of await paidRenewals(db, droppedId)) {
    if (!kept.has(season)) continue;
    const [first, second] = [kept.get(season), invoice].sort((a, b) =>
      compareText(a.paidAt, b.paidAt),
    );
    await refundPaymentOf(db, second, first.id);
  }
}
