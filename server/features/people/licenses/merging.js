import { compareText } from '@pelota/rules/text/names';
import { moveOwn } from '../../../db/references.js';
import { holdRow } from '../../../db/rows.js';
import { dropRenewal, holdRenewal, moveRenewals } from '../invoices/invoices.js';

const worthOf = ({ decision }) => ['requested', 'approved'].indexOf(decision);
const bestFirst = (a, b) => worthOf(b) - worthOf(a) || compareText(b.expiresAt, a.expiresAt);

/** A person's licenses, as they stand once any payment under way has ended. */
async function holdLicensesOf(db, userId) {
  const held = [];
  for (const { id } of await db
    .selectFrom('licenses')
    .select('id')
    .where('userId', '=', userId)
    .execute()) {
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
export async function mergeLicenses(call, merge) {
  const { db } = call;
  const held = await holdLicensesOf(db, merge.intoId);
  for (const license of await holdLicensesOf(db, merge.fromId)) {
    const rival = held.find(({ type }) => type === license.type);
    if (!rival) continue;
    const [kept, dropped] = [rival, license].sort(bestFirst);
    const renewing = await stillRenewing(db, kept, dropped);
    await dropRenewal(db, (renewing === kept ? dropped : kept).id);
    await call.emit('mergingLicense', { fromId: dropped.id, intoId: kept.id });
    await moveRenewals(db, { fromId: dropped.id, intoId: kept.id });
    await db.deleteFrom('licenses').where('id', '=', dropped.id).execute();
  }
  await moveOwn(db, 'licenses', 'userId', merge);
}

/** A license that an invoice names stays for its sake, and is no longer valid. */
export async function eraseLicenses({ db }, { id }) {
  for (const license of await holdLicensesOf(db, id)) await dropRenewal(db, license.id);
  const invoices = db
    .selectFrom('invoices')
    .select('licenseId')
    .whereRef('licenseId', '=', 'licenses.id');
  await db
    .deleteFrom('licenses')
    .where('userId', '=', id)
    .where(eb => eb.not(eb.exists(invoices)))
    .execute();
  await db.updateTable('licenses').set({ decision: 'rejected' }).where('userId', '=', id).execute();
}
