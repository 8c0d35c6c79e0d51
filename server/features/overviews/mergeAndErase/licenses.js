import { compareText } from '@pelota/rules/text';
import { among } from '../../../db/rows.js';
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

/** Of two licenses of one type, the approved one that runs longer stays, with the invoices of both. */
export async function mergeLicenses(job, ...place) {
  const { db, person, into } = job;
  const held = await licensesOf(db, into);
  for (const license of await licensesOf(db, person)) {
    const rival = held.find(({ type }) => type === license.type);
    if (!rival) continue;
    const [kept, dropped] = [rival, license].sort(bestFirst);
    await cancelRenewals(db, [dropped]);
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
