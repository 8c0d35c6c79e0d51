import { licenseSeason } from '@pelota/rules/licenses';
import { insertAll, newId } from '../../../db/rows.js';
import { adoptLabel } from '../../base/labels/labels.js';
import { takeNumbers } from './numbers.js';

/** Gives each of the `holders`, `{id, license}`, an approved license. */
export async function storeLicenses({ db, now }, holders) {
  const given = holders.map(({ license }) => license.number).filter(Boolean);
  const spare = (await takeNumbers(db, holders.length - given.length, new Set(given))).reverse();
  const categories = new Map();
  for (const typed of new Set(holders.map(({ license }) => license.category)))
    categories.set(typed, typed && (await adoptLabel(db, 'category', typed)));

  await insertAll(
    db,
    'licenses',
    holders.map(({ id, license }) => ({
      ...license,
      id: newId(),
      userId: id,
      number: license.number ?? spare.pop(),
      category: categories.get(license.category),
      season: licenseSeason(license.expiresAt),
      decision: 'approved',
      requestedAt: now,
    })),
  );
}
