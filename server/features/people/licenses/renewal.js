import { messages, t } from '@pelota/rules/language';
import { LICENSE_TYPES, RENEWAL_DAYS, isRenewable, renewed } from '@pelota/rules/people/licenses';
import { holdName } from '../../../db/namedLocks.js';
import { conflict, found } from '../../../http/errors.js';
import { getInvoice, issueInvoice, pendingRenewal, settleInvoice } from '../invoices/invoices.js';
import { listWithPayments, ownPendingInvoices } from '../invoices/paymentStates.js';
import { licensesOf, lockLicense } from './licenses.js';

const NO_FEE = messages({
  player: 'The federation has not set the player fee yet.',
  referee: 'The federation has not set the referee fee yet.',
  delegate: 'The federation has not set the delegate fee yet.',
  athlete: 'The federation has not set the athlete fee yet.',
});

export async function listFees(db) {
  const fees = await db.selectFrom('fees').selectAll().execute();
  return LICENSE_TYPES.map(
    type => fees.find(fee => fee.type === type) ?? { type, amountCents: null },
  );
}

/** A fee that was never set has no row to hold. */
export async function lockFee(db, type) {
  await holdName(db, 'fees');
  return found(
    (await listFees(db)).find(fee => fee.type === type),
    // not-a-message
    'type of license',
  );
}

export async function setFee(db, type, amountCents) {
  await lockFee(db, type);
  return db
    .insertInto('fees')
    .values({ type, amountCents })
    .onConflict(on => on.column('type').doUpdateSet({ amountCents }))
    .returningAll()
    .executeTakeFirst();
}

/** The caller's licenses, each with how the card payment of its renewal stands. */
export async function ownLicenses(call) {
  const invoices = await ownPendingInvoices(call);
  return (await licensesOf(call, call.user.id)).map(license => {
    const { payment = null, paymentOverdue = false } =
      invoices.find(({ licenseId }) => licenseId === license.id) ?? {};
    return { ...license, payment, paymentOverdue };
  });
}

/** A person's licenses whose renewal is due, and has no card payment awaited. */
export async function licensesToRenew(call, userId) {
  const due = (await licensesOf(call, userId)).filter(isRenewable);
  if (!due.length) return due;
  const { items } = await listWithPayments(call, { userId, status: 'pending' });
  return due.filter(
    ({ id }) => !items.some(({ licenseId, unanswered }) => licenseId === id && unanswered.length),
  );
}

/** The invoice whose payment renews the license. A renewal that is free is paid at once. */
export async function renewLicense(call, id) {
  const { db } = call;
  const license = await lockLicense(call, id);
  if (!isRenewable(license))
    throw conflict(
      'renewal_not_due',
      t('An approved license can be renewed from {{days}} days before it expires.', {
        days: RENEWAL_DAYS,
      }),
    );
  const pending = await pendingRenewal(db, id);
  if (pending) return getInvoice(db, pending.id);

  const { amountCents } = (await listFees(db)).find(fee => fee.type === license.type);
  if (amountCents === null) throw conflict('no_fee', NO_FEE[license.type]);

  const invoice = await issueInvoice(call, {
    userId: license.userId,
    licenseId: id,
    concept: '',
    renewedSeason: renewed(license, call.today).season,
    amountCents,
  });
  return amountCents ? invoice : settleInvoice(call, invoice.id, null);
}
