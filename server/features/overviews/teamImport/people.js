// Finds whom a cell names. Every look-up is by an index, so its cost does not grow with the register.
import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { holdsRole } from '@pelota/rules/people/accounts';
import { fold } from '@pelota/rules/text/names';
import { withSemicolons } from '@pelota/rules/text/punctuation';
import { inBatches } from '../../../db/rows.js';
import { showDay } from '../../../services/calendar.js';
import { withEligibility } from '../../competitions/teams/review.js';
import { toUser } from '../../people/accounts/users.js';
import { digitsIn, givenNameFirst } from '../imports/cells.js';
import { readDay } from '../imports/days.js';
import { eachWithPauses } from '../imports/eachWithPauses.js';

const MOST_WORDS = 8;
const MOST_DIGITS = 10;
const MOST_LISTED = 6;

/** A name that begins at each of its words, which covers the surnames coming first. */
function otherOrders(name) {
  const words = fold(name.replaceAll(',', ' ')).split(' ');
  if (words.length > MOST_WORDS) return [];
  return words.flatMap((_, at) => {
    const parts = [words.slice(at), words.slice(0, at)].map(part => part.join(' '));
    return at ? [parts.join(' '), parts.join(', ')] : [parts[0], fold(name)];
  });
}

/** A spreadsheet drops the zeros before a number, or adds them. */
const otherWidths = digits =>
  Array.from({ length: MOST_DIGITS }, (_, width) =>
    digits.replace(/^0+/, '').padStart(width + 1, '0'),
  );

/** What a cell asks for: a `nameKey` or a license `number`, as the `key` that it spells or else as any of `others()`. */
function readCell(cell, year) {
  const [, before, bracketed] = /^(.+?) ?\(([^()]+)\)$/.exec(cell) ?? [];
  const birthDate = bracketed && readDay(bracketed, year).day;
  const name = birthDate ? before : cell;
  const digits = digitsIn(cell);
  if (digits) return { by: 'number', key: digits, others: () => otherWidths(digits) };
  return {
    by: 'nameKey',
    key: fold(givenNameFirst(name)),
    birthDate,
    others: () => otherOrders(name),
    // A license number may have letters, and a name may have figures.
    numbers: /\d/.test(cell) ? [cell, cell.toUpperCase()] : [],
  };
}

/** Maps each of the `keys` to the members who have it as their `nameKey`, or as a license's `number`. */
async function membersBy(db, by, keys) {
  const members = db
    .selectFrom('users')
    .leftJoin('clubs', 'clubs.id', 'users.clubId')
    .$call(withEligibility)
    .select(['roles', 'validationStatus', 'clubs.name as clubName', 'licenses.number'])
    .where('closedAt', 'is', null);
  const column = by === 'number' ? 'held.number' : 'users.nameKey';
  const query = members
    .$if(by === 'number', some => some.innerJoin('licenses as held', 'held.userId', 'users.id'))
    .select(`${column} as key`);
  const found = new Map();
  await inBatches([...new Set(keys)], async some => {
    for (const row of await query.where(column, 'in', some).execute())
      (found.get(row.key) ?? found.set(row.key, []).get(row.key)).push(toUser(row));
  });
  return found;
}

/** The ways to look, of which the first that finds anyone counts. */
const SEARCHES = [
  ['number', ({ by, key, numbers }) => (by === 'number' ? [key] : numbers)],
  ['nameKey', ({ by, key }) => (by === 'nameKey' ? [key] : [])],
  ...['number', 'nameKey'].map(kind => [kind, ({ by, others }) => (by === kind ? others() : [])]),
];

/** Maps each of the `cells` to the members whom it fits. */
export async function findPeople({ db, today }, cells) {
  const [people, year] = [new Map(), Number(today.slice(0, 4))];
  let wanted = [];
  await eachWithPauses(new Set(cells), cell => {
    if (cell.length <= LIMITS.name) wanted.push({ cell, ...readCell(cell, year) });
  });
  for (const [by, keysOf] of SEARCHES) {
    await eachWithPauses(wanted, each => (each.keys = [...new Set(keysOf(each))]));
    const found = await membersBy(
      db,
      by,
      wanted.flatMap(each => each.keys),
    );
    for (const { cell, keys, birthDate } of wanted) {
      const fitting = keys
        .flatMap(key => found.get(key) ?? [])
        .filter(person => !birthDate || person.birthDate === birthDate);
      if (fitting.length) people.set(cell, fitting);
    }
    wanted = wanted.filter(({ cell }) => !people.has(cell));
  }
  return people;
}

const describe = ({ fullName, clubName, birthDate, number }) =>
  `${fullName} (${[clubName, birthDate && showDay(birthDate), number].filter(Boolean).join(', ')})`;

/** The one `person` that a cell names for a role, or the `fault`. A namesake who cannot have the role is passed over. */
export function personIn({ cell, role }, people) {
  const fitting = people.get(cell) ?? [];
  const able = fitting.filter(person => holdsRole(person, [role]));
  if (able.length > 1) {
    const listed = able.slice(0, MOST_LISTED).map(describe).sort();
    return {
      fault: t(
        '"{{cell}}" fits several people: {{list}}. Write the license number instead, or add the birth date in brackets.',
        { cell, list: withSemicolons([...listed, ...(able.length > MOST_LISTED ? ['…'] : [])]) },
      ),
    };
  }
  if (fitting.length) return { person: able[0] ?? fitting[0] };
  return {
    fault: digitsIn(cell)
      ? t('Nobody has the license number {{cell}}.', { cell })
      : t(
          'No member is called "{{cell}}". Write the whole name as it is under Members, or the license number.',
          { cell },
        ),
  };
}
