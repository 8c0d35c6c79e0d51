import { t } from '@pelota/rules/language';
import { Refusal } from '../../../http/errors.js';
import { newUserRow } from '../../people/accounts/users.js';
import { columnTitle } from './columns.js';
import { inTurns } from './inTurns.js';
import { Register } from './known.js';
import { readPerson } from './person.js';
import { planLicense } from './planLicense.js';
import { planPerson } from './planPerson.js';

const MOST_PROBLEMS = 100;

/** A row's `{item}`, or its `{faults}`. */
function planRow(row, context) {
  const { line } = row;
  const [faults, notes] = [[], []];
  const tools = {
    register: context.register,
    line,
    complain(column, cause) {
      faults.push({ line, column, cause });
    },
    note(sentence) {
      notes.push(sentence);
    },
  };
  const person = readPerson(row, context, tools.complain);
  const who = !faults.length && planPerson(person, tools);
  if (!who) return { faults };
  const { license = null, licenseUpdate = null } = planLicense(who.id, person.license, tools) ?? {};
  const category = (license ?? licenseUpdate)?.category;
  const newCategory = category && !context.categories.includes(category) ? category : null;
  if (newCategory)
    notes.push(
      t('"{{category}}" is a new category. Check its spelling.', { category: newCategory }),
    );

  const item = { ...person, ...who, line, license, licenseUpdate, newCategory, notes };
  if (who.outcome === 'new') item.userRow = newUserRow(context.now, item);
  return { item, faults };
}

/** What each row would store, given what is `known`. Any bad row gives 422. */
export async function planImport({ query, today, now }, rows, known) {
  const context = {
    today,
    now,
    register: await Register.of(known),
    categories: known.categories,
    assumed: {
      role: query.role ?? 'player',
      club: known.clubs.find(({ id }) => id === query.clubId),
    },
  };
  const [plan, problems] = [[], []];
  await inTurns(rows, row => {
    if (problems.length >= MOST_PROBLEMS) return;
    const { item, faults } = planRow(row, context);
    plan.push(item);
    problems.push(...faults);
  });
  if (!problems.length) return plan;

  const fields = Object.fromEntries(
    problems.map(({ line, column, cause }) => [
      `lines.${line}.${column}`,
      t('Line {{line}}, column {{column}}: {{cause}}', {
        line,
        column: columnTitle(column),
        cause,
      }),
    ]),
  );
  throw new Refusal(
    422,
    'invalid',
    t('Nothing was imported. {{firstProblem}}', { firstProblem: Object.values(fields)[0] }),
    {
      fields,
      problems: problems.map(problem => ({ ...problem, column: columnTitle(problem.column) })),
    },
  );
}
