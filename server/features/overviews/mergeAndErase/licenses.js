import { compareText } from '@pelota/rules/text';
import { among, holdRow } from '../../../db/rows.js';
import { holdRenewal } from '../../people/invoices/invoices.js';
import { refundSeasonsPaidTwice } from '../../people/payments/refunds.js';
import { move, removeWhere } from './steps.js';

const licensesOf = (db, { id }) =>
  db.selectFrom('licenses').selectAll().where('userId', '=', id).execute();

const cancelRenewals = (db, licenses) =>
  db
    .updateTable('invoices')
    .set({ status: 'cancelled' })
    .where(
      among(
        'licenseId',
        licenses.map(license => license.id),
      ),
    )
    .where('status', '=', 'pending')
    .execute();

const worthOf = ({ decision }) => ['requested', 'approved'].indexOf(decision);
const bestFirst = (a, b) => worthOf(b) - worthOf(a) || compareText(b.expiresAt, a.expiresAt);

/** A person's licenses, as they stand once any payment under way has ended. */
async function holdLicensesOf(db, person) {
  const held = [];
  for (const { id } of await licensesOf(db, person)) {
    await holdRenewal(db, id);
    held.push(await holdRow(db, 'licenses', id));
  }
  return held;
}

/**
 * The license whose unpaid renewal goes on. It is the kept one, unless a card payment of the other's
 * has no answer yet and would buy a season that is lacking: cancelled, it would be asked for again.
 */
async function stillRenewing(db, kept, dropped) {
  const awaited = await db
    .selectFrom('invoices')
    .innerJoin('paymentAttempts', 'paymentAttempts.invoiceId', 'invoices.id')
    .select('licenseId')
    .where('licenseId', 'in', [kept.id, dropped.id])
    .where('status', '=', 'pending')
    .where('renewedSeason', '>', kept.season)
    .where('outcome', 'is', null)
    .execute();
  const isAwaited = ({ id }) => awaited.some(({ licenseId }) => licenseId === id);
  return [kept, dropped].find(isAwaited) ?? kept;
}

/** Of two licenses of one type, the approved one that runs longer stays, with the invoices of both. */
export async function mergeLicenses(job, ...place) {
  const { db, person, into } = job;
  const held = await holdLicensesOf(db, into);
  for (const license of await holdLicensesOf(db, person)) {
    const rival = held.find(({ type }) => type === license.type);
    if (!rival) continue;
    const [kept, dropped] = [rival, license].sort(bestFirst);
    const renewing = await stillRenewing(db, kept, dropped);
    await cancelRenewals(db, [renewing === kept ? dropped : kept]);
    await refundSeasonsPaidTwice(db, kept.id, dropped.id);
    await db
      .updateTable('invoices')
      .set({ licenseId: kept.id })
      .where('licenseId', '=', dropped.id)
      .execute();
    await db.deleteFrom('licenses').where('id', '=', dropped.id).execute();
  }
  await move(job, ...place);
}

const neverInvoiced = eb =>
  eb.not(
    eb.exists(
      eb.selectFrom('invoices').select('licenseId').whereRef('licenseId', '=', 'licenses.id'),
    ),
  );

/** A license that an invoice names stays for its sake, and is no longer valid. */
export async function eraseLicenses(job, ...place) {
  const { db, person } = job;
  await cancelRenewals(db, await licensesOf(db, person));
  await removeWhere(neverInvoiced)(job, ...place);
  await db
    .updateTable('licenses')
    .set({ decision: 'rejected' })
    .where('userId', '=', person.id)
    .execute();
}
