import { termUntil } from '@pelota/rules/licenses';
import { insertAlike } from '../../../db/insertAlike.js';
import { inBatches, newId } from '../../../db/rows.js';
import { adoptLabel } from '../../base/labels/labels.js';
import { cancelRenewal } from '../invoices/invoices.js';
import { takeNumbers } from './numbers.js';

/** Gives each of the `holders`, `{id, license}`, an approved license. */
export async function storeLicenses({ db, now }, holders) {
  const given = holders.map(({ license }) => license.number).filter(Boolean);
  const spare = (await takeNumbers(db, holders.length - given.length, new Set(given))).reverse();
  const categories = new Map();
  for (const typed of new Set(holders.map(({ license }) => license.category)))
    categories.set(typed, typed && (await adoptLabel(db, 'category', typed)));

  await insertAlike(
    db,
    'licenses',
    holders.map(({ id, license }) => ({
      type: license.type,
      ...termUntil(license.expiresAt),
      id: newId(),
      userId: id,
      number: license.number ?? spare.pop(),
      category: categories.get(license.category),

      decision: 'approved',
      requestedAt: now,
    })),
  );
}

/** Gives licenses, each `{id, category, expiresAt, extended}`, these values. One that is extended needs no renewal. */
export async function updateLicenses(call, updates) {
  const { db } = call;
  const alike = new Map();
  for (const { id, category, expiresAt } of updates) {
    const key = `${expiresAt} ${category}`;
    if (!alike.has(key)) alike.set(key, { category, expiresAt, ids: [] });
    alike.get(key).ids.push(id);
  }
  const extended = new Set(updates.filter(update => update.extended).map(update => update.id));
  const pending = db.selectFrom('invoices').select('licenseId').where('status', '=', 'pending');
  for (const { licenseId } of await pending.execute())
    if (extended.has(licenseId)) await cancelRenewal(call, licenseId);

  for (const { category: typed, expiresAt, ids } of alike.values()) {
    const category = typed && (await adoptLabel(db, 'category', typed));
    const update = db.updateTable('licenses').set({ category, ...termUntil(expiresAt) });
    await inBatches(ids, some => update.where('id', 'in', some).execute());
  }
}
