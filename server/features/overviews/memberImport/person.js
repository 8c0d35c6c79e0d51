import { EMAIL_PATTERN, MEMBER_ROLES, birthDateErrors, roleErrors } from '@pelota/rules/accounts';
import { LIMITS } from '@pelota/rules/limits';
import { fold } from '@pelota/rules/text';
import { labelKey } from '../../base/labels/labels.js';
import { readDay } from './days.js';

const MOST = { Name: LIMITS.name, Email: LIMITS.email, Club: LIMITS.name };

/** The person in a row's cells. Each fault goes to `complain(column, message)`. */
export function readPerson(cells, { clubs, categories, today }, complain) {
  const check = (column, message) => message && complain(column, message);
  const tooLong = Object.keys(cells).find(
    column => cells[column].length > (MOST[column] ?? LIMITS.label),
  );
  if (tooLong)
    return complain(tooLong, `This can have at most ${MOST[tooLong] ?? LIMITS.label} characters.`);

  function dayIn(column, yearsAhead) {
    const { day = null, fault } = cells[column]
      ? readDay(cells[column], Number(today.slice(0, 4)) + yearsAhead)
      : {};
    check(column, fault);
    return day;
  }

  for (const column of ['Name', 'Birth date', 'Role'])
    check(column, !cells[column] && 'This cell is empty.');
  const email = cells.Email.toLowerCase() || null;
  check(
    'Email',
    email && !EMAIL_PATTERN.test(email) && `"${cells.Email}" is not an e-mail address.`,
  );
  const birthDate = dayIn('Birth date', 0);
  check('Birth date', birthDate && birthDateErrors(birthDate, today).birthDate);

  const words = fold(cells.Role)
    .split(/\band\b|[\s.,;/+&|]/)
    .filter(Boolean);
  const roles = MEMBER_ROLES.filter(role => words.includes(role));
  const strange = cells.Role && (!roles.length || words.some(word => !roles.includes(word)));
  check(
    'Role',
    strange
      ? `"${cells.Role}" is not a role. Use player, delegate or referee.`
      : roleErrors(roles).roles,
  );

  const club = clubs.get(fold(cells.Club));
  check(
    'Club',
    cells.Club &&
      !club &&
      `There is no club called "${cells.Club}". Add it first, or correct the name.`,
  );
  check(
    'Club',
    !cells.Club &&
      !roles.includes('referee') &&
      'This cell is empty. Only a referee may have no club.',
  );

  const expiresAt = dayIn('Expiry', 50);
  check('Expiry', cells['License number'] && !cells.Expiry && 'A license needs its expiry date.');
  const license = expiresAt && {
    type: roles[0],
    number: cells['License number'] || null,
    category: categories.get(labelKey(cells.Category)) ?? cells.Category,
    expiresAt,
  };
  return {
    fullName: cells.Name,
    email,
    birthDate,
    roles,
    clubId: club?.id ?? null,
    clubName: club?.name ?? null,
    license,
  };
}
