import { newId } from '../../../db/rows.js';
import { Refusal } from '../../../http/errors.js';
import { Register, loadKnown } from './known.js';
import { readPerson } from './person.js';

const MOST_PROBLEMS = 100;

const detailsOf = ({ roles, clubId, license, ...person }) =>
  JSON.stringify([Register.identityOf(person), roles, clubId, license]);

function planRow(line, person, { register, licensed, numbers }, complain) {
  const known = register.find(person);
  if (known?.roles === 'staff')
    return complain('Email', 'This address belongs to a staff account.');
  if (known?.line && detailsOf(known) !== detailsOf(person)) {
    return person.email && person.email === known.email
      ? complain(
          'Email',
          `Line ${known.line} has the same address with other details. Give each person one row, and an address of their own or none.`,
        )
      : complain(
          'Name',
          `Line ${known.line} has the same person with other details. Give each person one row.`,
        );
  }

  let outcome = known ? 'known' : 'new';
  if (known && person.email && !known.email) {
    outcome = 'address_added';
    register.add(Object.assign(known, { email: person.email }));
  }
  const { id, fullName } = known ?? register.add({ ...person, id: newId(), line });

  const license =
    person.license && !licensed.has(`${id} ${person.license.type}`) ? person.license : null;
  if (license?.number && numbers.has(license.number))
    return complain('License number', `Another license has the number ${license.number}.`);
  if (license) {
    licensed.add(`${id} ${license.type}`);
    numbers.add(license.number);
  }
  return { ...person, id, fullName, line, outcome, license };
}

/** What each row would store: `outcome` is 'new', 'known' or 'address_added'. Any bad row gives 422. */
export async function planImport(call, rows) {
  const known = await loadKnown(call, rows);
  const problems = [];
  const plan = [];
  for (const { line, cells } of rows) {
    const complain = (column, cause) => problems.push({ line, column, cause });
    const before = problems.length;
    const person = readPerson(cells, known, complain);
    if (problems.length === before) plan.push(planRow(line, person, known, complain));
    if (problems.length >= MOST_PROBLEMS) break;
  }
  if (!problems.length) return plan;

  const fields = Object.fromEntries(
    problems.map(({ line, column, cause }) => [
      `lines.${line}.${column}`,
      `Line ${line}, column ${column}: ${cause}`,
    ]),
  );
  throw new Refusal(422, 'invalid', `Nothing was imported. ${Object.values(fields)[0]}`, {
    fields,
    problems,
  });
}
