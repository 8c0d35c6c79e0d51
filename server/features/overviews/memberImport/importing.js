import { holdRegister, insertUserRows, updateUser } from '../../people/accounts/users.js';
import { assertClub } from '../../people/clubs/clubs.js';
import { storeLicenses, updateLicenses } from '../../people/licenses/imported.js';
import { loadKnown } from './known.js';
import { readMemberFile } from './memberFile.js';
import { planImport } from './plan.js';

async function store(call, plan) {
  const { db } = call;
  const changed = plan.filter(row => row.outcome !== 'known');
  await insertUserRows(
    db,
    changed.flatMap(row => row.userRow ?? []),
  );
  for (const { id, email } of changed.filter(row => !row.userRow))
    await updateUser(db, { id }, { email });
  await storeLicenses(
    call,
    plan.filter(row => row.license),
  );
  await updateLicenses(
    call,
    plan.flatMap(row => row.licenseUpdate ?? []),
  );
}

/** The slow part of an import, which is done before its transaction so that it holds up no other call. */
export async function prepareImport(call) {
  if (call.query.clubId) await assertClub(call.db, call.query.clubId);
  const file = await readMemberFile(call.body);
  const known = await loadKnown(call.db);
  return { file, known, plan: await planImport(call, file.rows, known) };
}

/** The prepared plan, or a new one if someone has changed the register meanwhile. */
async function currentPlan(call, { file, known, plan }) {
  await holdRegister(call.db);
  const current = await loadKnown(call.db);
  return JSON.stringify(current) === JSON.stringify(known)
    ? plan
    : planImport(call, file.rows, current);
}

export async function importMembers(call, prepared) {
  const { preview = false } = call.query;
  const plan = preview ? prepared.plan : await currentPlan(call, prepared);
  if (!preview) await store(call, plan);
  const added = plan.filter(row => row.outcome === 'new').length;
  return {
    preview,
    added,
    known: plan.length - added,
    licenses: plan.filter(row => row.license).length,
    licensesUpdated: plan.filter(row => row.licenseUpdate).length,
    newCategories: [...new Set(plan.flatMap(row => row.newCategory ?? []))],
    ignoredColumns: prepared.file.ignoredColumns,
    ignoredSheets: prepared.file.ignoredSheets,
    items: plan,
    next: null,
  };
}
