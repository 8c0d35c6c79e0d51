import { renewed } from '@pelota/rules/licenses';
import { showEuros } from '@pelota/rules/money';
import { containsWords, newId, pageOf } from '../../db/rows.js';
import { conflict, found } from '../../http/errors.js';
import { notify } from '../notifications/notify.js';

const selectInvoices = db =>
  db
    .selectFrom('invoices')
    .innerJoin('users', 'users.id', 'invoices.userId')
    .selectAll('invoices')
    .select('fullName');

const toInvoice = row => ({ ...row, currency: 'EUR' });

export const getInvoice = async (db, id) =>
  toInvoice(
    found(await selectInvoices(db).where('invoices.id', '=', id).executeTakeFirst(), 'invoice'),
  );

export const notPending = ({ status }) =>
  conflict('invoice_not_pending', `This invoice is already ${status}.`);

export function listInvoices(db, { userId, status, search, cursor }) {
  const query = selectInvoices(db)
    .$if(Boolean(userId), q => q.where('userId', '=', userId))
    .$if(Boolean(status), q => q.where('status', '=', status))
    .$if(Boolean(search), q => q.where(containsWords('nameKey', search)))
    .orderBy('issuedAt', 'desc')
    .orderBy('invoices.id');
  return pageOf(query, cursor, toInvoice);
}

export async function issueInvoice(call, invoice) {
  const id = newId();
  await call.db
    .insertInto('invoices')
    .values({ ...invoice, id, status: 'pending', issuedAt: call.today })
    .execute();
  await notify(call, [invoice.userId], {
    kind: 'federation',
    title: 'New invoice',
    body: `${invoice.concept}: ${showEuros(invoice.amountCents)}`,
    route: '/payments',
  });
  return getInvoice(call.db, id);
}

async function closeInvoice(db, id, changes) {
  const closed = await db
    .updateTable('invoices')
    .set(changes)
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .returning('id')
    .executeTakeFirst();
  const invoice = await getInvoice(db, id);
  if (!closed) throw notPending(invoice);
  return invoice;
}

export const cancelInvoice = (db, id) => closeInvoice(db, id, { status: 'cancelled' });

/** Marks a pending invoice paid, and renews the license that it is for. */
export async function settleInvoice({ db, now, today }, id, paymentRef) {
  const invoice = await closeInvoice(db, id, { status: 'paid', paidAt: now, paymentRef });
  if (invoice.licenseId) {
    const license = await db
      .selectFrom('licenses')
      .selectAll()
      .where('id', '=', invoice.licenseId)
      .executeTakeFirst();
    await db
      .updateTable('licenses')
      .set(renewed(license, today))
      .where('id', '=', license.id)
      .execute();
  }
  return invoice;
}
