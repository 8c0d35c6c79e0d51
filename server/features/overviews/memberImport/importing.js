import { holdRegister, insertUserRows, updateUser } from '../../people/accounts/users.js';
import { assertClub } from '../../people/clubs/clubs.js';
import { changeLicenses, storeLicenses } from '../../people/licenses/imported.js';
import { loggedNames } from '../imports/api.js';
import { loadRecords, loadTerms } from './known.js';
import { readPeople } from './listedPeople.js';
import { readMemberFile } from './memberFile.js';
import { planImport } from './plan.js';

const allOf = (plan, field) => plan.flatMap(row => row[field] || []);
const changesNothing = row => row.outcome === 'known' && !row.license && !row.licenseChange;

async function store(call, plan) {
  const { db } = call;
  await insertUserRows(db, allOf(plan, 'userRow'));
  // No sign-in ends, because nobody is moved from an address that has been used.
  for (const { id, email } of plan.filter(row => row.outcome.startsWith('address_')))
    await updateUser(db, { id }, { email });
  const moved = plan.filter(row => row.outcome === 'address_changed').map(row => row.id);
  await call.emit('accessEnded', moved);
  await storeLicenses(call, allOf(plan, 'licenseRow'));
  await changeLicenses(call, allOf(plan, 'licenseChange'));
}

/** A file's `plan`, with the `people` in it and a `basis`: all that it read from the database, as text. */
async function planFile(call, { rows }) {
  if (call.query.clubId) await assertClub(call.db, call.query.clubId);
  const terms = await loadTerms(call.db);
  const listed = await readPeople(call, rows, terms);
  const known = { ...terms, ...(await loadRecords(call.db, listed.people)) };
  const plan = await planImport(call, listed, known);
  return { plan, people: listed.people, basis: JSON.stringify(known) };
}

/** The slow part of an import, which is done before its transaction so that it holds up no other call. */
export async function prepareImport(call) {
  const file = await readMemberFile(call.body);
  return { file, ...(await planFile(call, file)) };
}

/** The prepared plan, or a new one if someone has changed what it rests on. */
async function currentPlan(call, { file, plan, people, basis }) {
  const { db } = call;
  await holdRegister(db);
  const known = { ...(await loadTerms(db)), ...(await loadRecords(db, people)) };
  return JSON.stringify(known) === basis ? plan : (await planFile(call, file)).plan;
}

export async function importMembers(call, prepared) {
  const { preview = false } = call.query;
  let { plan } = prepared;
  if (!preview && !plan.every(changesNothing)) {
    plan = await currentPlan(call, prepared);
    await store(call, plan);
  }
  const added = plan.filter(row => row.outcome === 'new').length;
  return {
    preview,
    added,
    known: plan.length - added,
    licenses: plan.filter(row => row.license).length,
    licensesUpdated: plan.filter(row => row.licenseUpdate).length,
    newCategories: [...new Set(allOf(plan, 'newCategory'))],
    ignoredColumns: prepared.file.ignoredColumns,
    ignoredSheets: prepared.file.ignoredSheets,
    items: plan,
    next: null,
  };
}

/** What the staff log keeps of an import: the clubs as its `name`, a role that all have as its `type`, and the counts. It names nobody. */
export function importSubject({ items, added, known, licenses, licensesUpdated }) {
  const [clubs, roles] = ['clubName', 'roles'].map(field => [...new Set(allOf(items, field))]);
  return {
    name: loggedNames(clubs),
    type: roles.length === 1 ? roles[0] : undefined,
    added,
    known,
    licenses,
    licensesUpdated,
  };
}
