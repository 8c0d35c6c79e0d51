import { termUntil } from '@pelota/rules/people/licenses';
import { insertAlike } from '../../../db/insertAlike.js';
import { inBatches, newId } from '../../../db/rows.js';
import { registerLabel } from '../../base/labels/labels.js';
import { cancelRenewal } from '../invoices/invoices.js';
import { takeNumbers } from './numbers.js';

/** An approved license, as a file lists it. */
export const importedLicenseRow = (now, userId, { type, number, category, expiresAt }) => ({
  id: newId(),
  userId,
  type,
  number,
  category,
  listedCategory: category || null,
  ...termUntil(expiresAt),
  decision: 'approved',
  requestedAt: now,
});

/** Makes new categories known. They are spelt already as they will be stored. */
async function registerCategories(db, licenses) {
  for (const category of new Set(licenses.map(license => license.category)))
    if (category) await registerLabel(db, 'category', category);
}

/** Stores `importedLicenseRow`s, and numbers those that have no number. */
export async function storeLicenses({ db }, rows) {
  const given = rows.flatMap(row => row.number ?? []);
  const spare = (await takeNumbers(db, rows.length - given.length, new Set(given))).reverse();
  await registerCategories(db, rows);
  await insertAlike(
    db,
    'licenses',
    rows.map(row => (row.number ? row : { ...row, number: spare.pop() })),
  );
}

/**
 * Changes licenses that are not revoked meanwhile, each `{id, changes}` with any of `category`, `listedCategory` and a later
 * `expiresAt`. One that is extended needs no renewal.
 */
export async function changeLicenses(call, licenses) {
  const { db } = call;
  const extended = new Set(licenses.filter(each => each.changes.expiresAt).map(each => each.id));
  const pending = db.selectFrom('invoices').select('licenseId').where('status', '=', 'pending');
  for (const { licenseId } of extended.size ? await pending.execute() : [])
    if (extended.has(licenseId)) await cancelRenewal(call, licenseId);

  const alike = new Map();
  for (const { id, changes } of licenses) {
    const key = JSON.stringify(changes);
    (alike.get(key) ?? alike.set(key, { changes, ids: [] }).get(key)).ids.push(id);
  }
  for (const { changes, ids } of alike.values()) {
    await registerCategories(db, [changes]);
    const update = db
      .updateTable('licenses')
      .set({ ...changes, ...(changes.expiresAt && termUntil(changes.expiresAt)) })
      .where('decision', '<>', 'rejected');
    await inBatches(ids, some => update.where('id', 'in', some).execute());
  }
}
