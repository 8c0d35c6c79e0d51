import { inBatches, insertAll, newId } from '../../db/rows.js';
import { newUserRow, unconfirmedSignUp } from '../accounts/users.js';
import { adoptLabel } from '../competitions/labels.js';
import { takeNumbers } from '../licenses/numbers.js';
import { planImport } from './plan.js';
import { readSheet } from './sheet.js';

async function storeLicenses({ db, now }, holders) {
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
      season: Number(license.expiresAt.slice(0, 4)),
      decision: 'approved',
      requestedAt: now,
    })),
  );
}

async function store(call, plan) {
  const { db, now } = call;
  const addresses = plan.filter(row => row.email && row.outcome !== 'known').map(row => row.email);
  await inBatches(addresses, some =>
    db.deleteFrom('users').where('email', 'in', some).where(unconfirmedSignUp).execute(),
  );
  await insertAll(
    db,
    'users',
    plan.filter(row => row.outcome === 'new').map(row => ({ ...newUserRow(now, row), id: row.id })),
  );
  for (const { id, email } of plan.filter(row => row.outcome === 'address_added'))
    await db.updateTable('users').set({ email }).where('id', '=', id).execute();
  await storeLicenses(
    call,
    plan.filter(row => row.license),
  );
}

export async function importMembers(call, bytes, { preview = false }) {
  const { rows, ignoredColumns } = readSheet(bytes);
  // Taking the license counter makes two imports at one instant run one after the other.
  await takeNumbers(call.db, 0);
  const plan = await planImport(call, rows);
  if (!preview) await store(call, plan);
  const added = plan.filter(row => row.outcome === 'new').length;
  return {
    preview,
    added,
    known: plan.length - added,
    licenses: plan.filter(row => row.license).length,
    ignoredColumns,
    items: plan,
    next: null,
  };
}
