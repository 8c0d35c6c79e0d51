import { inBatches } from '../../../db/rows.js';
import { dropUnconfirmed, insertUsers, updateUser } from '../../people/accounts/users.js';
import { storeLicenses } from '../../people/licenses/imported.js';
import { takeNumbers } from '../../people/licenses/numbers.js';
import { readMemberFile } from './memberFile.js';
import { planImport } from './plan.js';

async function store(call, plan) {
  const { db } = call;
  const addresses = plan.filter(row => row.email && row.outcome !== 'known').map(row => row.email);
  await inBatches(addresses, some => dropUnconfirmed(db, eb => eb('email', 'in', some)));
  await insertUsers(
    call,
    plan.filter(row => row.outcome === 'new'),
  );
  for (const { id, email } of plan.filter(row => row.outcome === 'address_added'))
    await updateUser(db, { id }, { email });
  await storeLicenses(
    call,
    plan.filter(row => row.license),
  );
}

export async function importMembers(call, bytes, { preview = false }) {
  const { rows, ignoredColumns } = readMemberFile(bytes);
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
