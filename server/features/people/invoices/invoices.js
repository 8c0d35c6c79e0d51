import { messages, t } from '@pelota/rules/language';
import { containsWords, holdRow, newId, pageOf } from '../../../db/rows.js';
import { conflict, found } from '../../../http/errors.js';
import { notify } from '../../base/notifications/notify.js';

const RENEWAL_CONCEPTS = {
  player: season => t('Player license {{season}}', { season }),
  referee: season => t('Referee license {{season}}', { season }),
  delegate: season => t('Delegate license {{season}}', { season }),
  athlete: season => t('Athlete license {{season}}', { season }),
};

const ALREADY = messages({
  paid: 'This invoice is already paid.',
  cancelled: 'This invoice is already cancelled.',
});

const selectInvoices = db =>
  db
    .selectFrom('invoices')
    .innerJoin('users', 'users.id', 'invoices.userId')
    .leftJoin('licenses', 'licenses.id', 'invoices.licenseId')
    .selectAll('invoices')
    .select(['fullName', 'billedName', 'licenses.type as licenseType']);

/** What staff typed, or for a renewal the license and season that it buys. */
export const conceptOf = ({ concept, licenseType, renewedSeason }) =>
  renewedSeason ? RENEWAL_CONCEPTS[licenseType](renewedSeason) : concept;

const toInvoice = row => ({
  ...row,
  fullName: row.billedName ?? row.fullName,
  concept: conceptOf(row),
  paymentRef: row.amountCents ? row.paymentRef : t('No fee'),
  currency: 'EUR',
});

export const getInvoice = async (db, id) =>
  toInvoice(
    found(await selectInvoices(db).where('invoices.id', '=', id).executeTakeFirst(), 'invoice'),
  );

export const notPending = ({ status }) => conflict('invoice_not_pending', ALREADY[status]);

export function listInvoices(db, { userId, status, search, cursor }) {
  const query = selectInvoices(db)
    .$if(Boolean(userId), q => q.where('invoices.userId', '=', userId))
    .$if(Boolean(status), q => q.where('status', '=', status))
    .$if(Boolean(search), q => q.where(containsWords('nameKey', search)))
    .orderBy('issuedAt', 'desc')
    .orderBy('invoices.id');
  return pageOf(query, cursor, toInvoice);
}

async function announce(call, invoice, key) {
  const { userId, concept, renewedSeason, amountCents, licenseType } = invoice;
  await notify(call, [userId], {
    kind: 'federation',
    key,
    values: { amountCents, ...(renewedSeason ? { renewedSeason, licenseType } : { concept }) },
    route: '/payments',
  });
  return invoice;
}

export async function issueInvoice(call, invoice) {
  const id = newId();
  await call.db
    .insertInto('invoices')
    .values({ ...invoice, id, status: 'pending', issuedAt: call.today })
    .execute();
  return announce(call, await getInvoice(call.db, id), 'invoice.issued');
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

export const cancelInvoice = async (call, id) =>
  announce(call, await closeInvoice(call.db, id, { status: 'cancelled' }), 'invoice.cancelled');

/** The `{id}` of the unpaid invoice that would renew a license, if there is one. */
export const pendingRenewal = (db, licenseId) =>
  db
    .selectFrom('invoices')
    .select('id')
    .where('licenseId', '=', licenseId)
    .where('status', '=', 'pending')
    .executeTakeFirst();

/** Holds that invoice, and gives it as it stands once any payment under way has ended. */
export async function holdRenewal(db, licenseId) {
  const pending = await pendingRenewal(db, licenseId);
  return pending && holdRow(db, 'invoices', pending.id);
}

export async function cancelRenewal(call, licenseId) {
  const invoice = await holdRenewal(call.db, licenseId);
  if (invoice?.status === 'pending') await cancelInvoice(call, invoice.id);
}

export async function settleInvoice({ db, now, emit }, id, paymentRef) {
  const invoice = await closeInvoice(db, id, { status: 'paid', paidAt: now, paymentRef });
  await emit('invoicePaid', invoice);
  return invoice;
}
