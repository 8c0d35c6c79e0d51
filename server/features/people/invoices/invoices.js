import { messages, t } from '@pelota/rules/language';
import { moveOwn } from '../../../db/references.js';
import { containsWords, holdRow, newId, pageOf } from '../../../db/rows.js';
import { conflict, found } from '../../../http/errors.js';
import { notify } from '../../base/notifications/notify.js';
import { getUser } from '../accounts/users.js';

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

/** Only a validated member can open an invoice, so nobody else is told of one. */
export const readsInvoices = async (db, userId) =>
  (await getUser(db, userId)).validationStatus === 'validated';

export function tellPayer(call, invoice, key) {
  const { userId, concept, renewedSeason, amountCents, licenseType } = invoice;
  return notify(call, [userId], {
    kind: 'federation',
    key,
    values: { amountCents, ...(renewedSeason ? { renewedSeason, licenseType } : { concept }) },
    route: '/payments',
    about: [{ invoiceId: invoice.id }],
  });
}

/** Tells a member of each pending invoice that is new to them, and of each that they knew and is now cancelled. */
export async function announceInvoices(call, userId) {
  const { db } = call;
  if (!(await readsInvoices(db, userId))) return;
  const untold = await db
    .updateTable('invoices')
    .set(eb => ({ told: eb.ref('status') }))
    .where('userId', '=', userId)
    .where(eb =>
      eb.or([
        eb('status', '=', 'pending').and('told', 'is', null),
        eb('status', '=', 'cancelled').and('told', '=', 'pending'),
      ]),
    )
    .returning(['id', 'status'])
    .execute();
  for (const { id, status } of untold) {
    const key = status === 'pending' ? 'invoice.issued' : 'invoice.cancelled';
    await tellPayer(call, await getInvoice(db, id), key);
  }
}

export async function issueInvoice(call, invoice) {
  const id = newId();
  await call.db
    .insertInto('invoices')
    .values({ ...invoice, id, status: 'pending', issuedAt: call.today })
    .execute();
  await announceInvoices(call, invoice.userId);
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

export async function cancelInvoice(call, id) {
  const invoice = await closeInvoice(call.db, id, { status: 'cancelled' });
  await announceInvoices(call, invoice.userId);
  return invoice;
}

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

/** The same for a merge or an erasure, after which any payer who is left is told. */
export const dropRenewal = (db, licenseId) =>
  db
    .updateTable('invoices')
    .set({ status: 'cancelled' })
    .where('licenseId', '=', licenseId)
    .where('status', '=', 'pending')
    .execute();

export const moveRenewals = (db, licenses) => moveOwn(db, 'invoices', 'licenseId', licenses);

export async function settleInvoice({ db, now, emit }, id, paymentRef) {
  const invoice = await closeInvoice(db, id, { status: 'paid', paidAt: now, paymentRef });
  await emit('invoicePaid', invoice);
  return invoice;
}
