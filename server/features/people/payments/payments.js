import { t } from '@pelota/rules/language';
import { countOf, holdRow, newId } from '../../../db/rows.js';
import { Refusal, conflict, found, invalid, noAccess } from '../../../http/errors.js';
import { conceptOf, getInvoice, notPending, settleInvoice } from '../invoices/invoices.js';
import { isSigned, signMessage } from './protocol.js';

function assertSetUp({ paymentPageUrl }) {
  if (!paymentPageUrl)
    throw conflict(
      'payment_not_set_up',
      t('Card payment is not set up. Ask the federation how to pay.'),
    );
}

export async function startPayment({ db, user, now, settings }, invoiceId) {
  const invoice = await getInvoice(db, invoiceId);
  if (invoice.userId !== user.id) throw noAccess(t('You have no access to this invoice.'));
  if (invoice.status !== 'pending') throw notPending(invoice);
  assertSetUp(settings);

  const reference = newId();
  const ordinal = await countOf(
    db.selectFrom('paymentAttempts').where('invoiceId', '=', invoiceId),
  );
  await db
    .insertInto('paymentAttempts')
    .values({ reference, invoiceId, ordinal, startedAt: now })
    .execute();
  const { amountCents, currency, concept } = invoice;
  const [confirmUrl, returnUrl] = ['confirm', 'return'].map(
    page => `${settings.publicUrl}/payments/${page}`,
  );
  const order = signMessage(settings.paymentSecret, 'order', {
    reference,
    amountCents,
    currency,
    concept,
    confirmUrl,
    returnUrl,
  });
  const url = new URL(settings.paymentPageUrl);
  for (const [name, value] of Object.entries(order)) url.searchParams.set(name, value);
  return { url: url.href, reference, returnUrl };
}

export async function confirmPayment(call, confirmation) {
  const { db, settings } = call;
  const { reference, amountCents, currency, result } = confirmation;
  assertSetUp(settings);
  if (!isSigned(settings.paymentSecret, 'confirmation', confirmation))
    throw new Refusal(
      403,
      'wrong_signature',
      t('The signature is wrong, so you have no access to this.'),
    );

  const attempt = db.selectFrom('paymentAttempts').selectAll().where('reference', '=', reference);
  const { invoiceId } = found(await attempt.executeTakeFirst(), 'payment');
  await holdRow(db, 'invoices', invoiceId);
  const invoice = await getInvoice(db, invoiceId);
  if (amountCents !== invoice.amountCents || currency !== invoice.currency)
    throw invalid({ amountCents: t("This is not the invoice's amount.") });
  if (![null, 'failed'].includes((await attempt.executeTakeFirst()).outcome)) return;

  // Money taken for an invoice that was meanwhile paid or cancelled is shown to staff, to refund.
  const outcome = result === 'paid' && invoice.status !== 'pending' ? 'surplus' : result;
  await db
    .updateTable('paymentAttempts')
    .set({ outcome })
    .where('reference', '=', reference)
    .execute();
  if (outcome === 'paid') await settleInvoice(call, invoiceId, reference);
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
    ])
    .where('outcome', '=', 'surplus')
    .orderBy('startedAt')
    .execute()
    .then(rows => rows.map(row => ({ ...row, concept: conceptOf(row) })));

export async function markRefunded(db, reference) {
  const update = db
    .updateTable('paymentAttempts')
    .set({ outcome: 'refunded' })
    .where('reference', '=', reference)
    .where('outcome', '=', 'surplus');
  found(
    await update.returning('reference').executeTakeFirst(),
    // not-a-message
    'payment to refund',
  );
}
