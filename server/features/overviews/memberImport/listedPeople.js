import { categoriesByKey, labelKey } from '../../base/labels/labels.js';
import { clubFinder } from '../imports/cells.js';
import { eachWithPauses } from '../imports/eachWithPauses.js';
import { readPerson } from './person.js';
import { MOST_PROBLEMS } from '../imports/problems.js';

/** Gives a category's known spelling. A new one is spelt as where the file first has it. */
function categorySpeller(categories) {
  const byKey = categoriesByKey(categories);
  return name => {
    const key = labelKey(name);
    return byKey.get(key) ?? byKey.set(key, name).get(key);
  };
}

/** The `people` of a file's sound rows, each with their `line`, and the `problems` of the others. */
export async function readPeople({ query, today }, rows, { clubs, categories }) {
  const context = {
    today,
    clubCalled: clubFinder(clubs),
    categoryCalled: categorySpeller(categories),
    assumed: { role: query.role ?? 'player', club: clubs.find(({ id }) => id === query.clubId) },
  };
  const [people, problems] = [[], []];
  await eachWithPauses(rows, row => {
    const { line } = row;
    const before = problems.length;
    if (before >= MOST_PROBLEMS) return;
    const person = readPerson(row, context, (column, cause) => {
      problems.push({ line, column, cause });
    });
    if (problems.length === before) people.push({ ...person, line });
  });
  return { people, problems };
}
