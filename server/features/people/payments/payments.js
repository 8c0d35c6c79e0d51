import { t } from '@pelota/rules/language';
import { countOf, holdRow, newId } from '../../../db/rows.js';
import { Refusal, conflict, found, invalid, noAccess } from '../../../http/errors.js';
import { getInvoice, notPending, settleInvoice } from '../invoices/invoices.js';
import { withPayments } from '../invoices/paymentStates.js';
import { isSigned, signMessage } from './protocol.js';
import { announceRefunds } from './refunds.js';

function assertSetUp({ paymentPageUrl }) {
  if (!paymentPageUrl)
    throw conflict(
      'payment_not_set_up',
      t('Card payment is not set up. Ask the federation how to pay.'),
    );
}

/**
 * The invoice, if the caller may pay it now. `despite` lists the unanswered attempts that its payer
 * has been warned of, and any other one refuses. A caller that sends no list is not questioned.
 */
export async function payableInvoice(call, invoiceId, despite) {
  const invoice = await getInvoice(call.db, invoiceId);
  if (invoice.userId !== call.user.id) throw noAccess(t('You have no access to this invoice.'));
  if (invoice.status !== 'pending') throw notPending(invoice);
  assertSetUp(call.settings);

  const [{ unanswered }] = await withPayments(call, [invoice]);
  if (despite && unanswered.some(reference => !despite.includes(reference)))
    throw conflict(
      'payment_unanswered',
      t(
        'Another payment of this invoice has no answer yet. If it went through, you will be charged twice.',
      ),
      { unanswered },
    );
  return invoice;
}

export async function startPayment(call, invoiceId, despite) {
  const { db, now, settings } = call;
  await holdRow(db, 'invoices', invoiceId);
  const invoice = await payableInvoice(call, invoiceId, despite);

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

  // Money taken for an invoice that was meanwhile paid another way, or cancelled, is to be refunded.
  const isPending = invoice.status === 'pending';
  const isSurplus = result === 'paid' && !isPending && invoice.paymentRef !== reference;
  await db
    .updateTable('paymentAttempts')
    .set({ outcome: isSurplus ? 'surplus' : result })
    .where('reference', '=', reference)
    .execute();
  if (isSurplus) await announceRefunds(call, invoice.userId);
  if (result === 'paid' && isPending) await settleInvoice(call, invoiceId, reference);
}
