import { t } from '@pelota/rules/language';
import { newUserRow } from '../../people/accounts/users.js';
import { importedLicenseRow } from '../../people/licenses/imported.js';
import { eachWithPauses } from '../imports/eachWithPauses.js';
import { columnTitle } from './columns.js';
import { planSharing } from './planAddress.js';
import { planLicense } from './planLicense.js';
import { planPerson } from './planPerson.js';
import { MOST_PROBLEMS, assertNoProblems } from '../imports/problems.js';
import { Register } from './register.js';

/** A row's person as they will stand, with what is to be stored. Gives nothing after a complaint. */
function planRow(person, row, { now, categories }) {
  const { record, outcome, hasLookalike = false } = planPerson(person, row) ?? {};
  if (!record) return null;
  const {
    license = null,
    licenseUpdate = null,
    licenseChange,
  } = planLicense(record, person.license, row) ?? {};
  const category = (license ?? licenseUpdate)?.category;
  const newCategory = category && !categories.includes(category) ? category : null;
  if (newCategory)
    row.note(t('"{{category}}" is a new category. Check its spelling.', { category }));

  const { id, fullName, email, birthDate, clubName, roles } = record;
  return {
    id,
    fullName,
    email,
    birthDate,
    clubName,
    roles,
    line: person.line,
    outcome,
    hasLookalike,
    notes: row.notes,
    notedIds: row.notedIds,
    license,
    licenseUpdate,
    newCategory,
    userRow: outcome === 'new' && newUserRow(now, record),
    licenseRow: license && importedLicenseRow(now, id, license),
    licenseChange,
  };
}

/** What each of the `listed` people's rows would store, given what is `known`. Any bad row gives 422. */
export async function planImport({ now }, listed, known) {
  const register = await Register.of(known);
  const [plan, problems] = [[], [...listed.problems]];
  /** What the steps of a plan are given for one row. */
  const rowAt = ({ line, notes = [], notedIds = [] }) => ({
    register,
    line,
    notes,
    notedIds,
    /** The stored members whom a note names are also given by id, so that erasing one finds a kept reply. */
    note(sentence, named = []) {
      notes.push(sentence);
      for (const { id, line: newOnLine } of named)
        if (!newOnLine && !notedIds.includes(id)) notedIds.push(id);
    },
    complain(column, cause) {
      problems.push({ line, column, cause });
    },
  });

  await eachWithPauses(listed.people, person => {
    if (problems.length >= MOST_PROBLEMS) return;
    const item = planRow(person, rowAt(person), { now, categories: known.categories });
    if (item) plan.push(item);
  });
  await eachWithPauses(plan, item => {
    if (problems.length < MOST_PROBLEMS && item.email && item.outcome !== 'known')
      planSharing(item, rowAt(item));
  });
  assertNoProblems(problems, columnTitle);
  return plan;
}
