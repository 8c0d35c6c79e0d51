import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import {
  EMAIL_PATTERN,
  MEMBER_ROLES,
  birthDateErrors,
  roleErrors,
} from '@pelota/rules/people/accounts';
import { fold } from '@pelota/rules/text/names';
import { EMPTY, digitsIn, longerThan, noSuchClub, tidyCells } from '../imports/cells.js';
import { COLUMNS } from './columns.js';
import { readDay } from '../imports/days.js';
import { NAME_COLUMNS, nameFault, nameIn } from './names.js';
import { rolesIn } from './vocabulary.js';

const MOST = {
  ...Object.fromEntries(NAME_COLUMNS.map(column => [column, LIMITS.name])),
  Email: LIMITS.email,
  Club: LIMITS.name,
};
const mostIn = column => MOST[column] ?? LIMITS.label;

function readNumber(cell, check) {
  const digits = digitsIn(cell);
  check(
    COLUMNS.licenseNumber,
    !digits &&
      /^\D*$|^[\d.,]+e[+-]\d+$/i.test(cell) &&
      t('"{{cell}}" is not a license number. Write it in full, as text.', { cell }),
  );
  return digits ?? cell;
}

function readRoles(cell, check) {
  const named = rolesIn(cell);
  const roles = MEMBER_ROLES.filter(role => named.includes(role));
  if (!cell) check(COLUMNS.role, t(EMPTY));
  else if (!roles.length || named.includes(undefined))
    check(COLUMNS.role, t('"{{cell}}" is not a role. Use player, delegate or referee.', { cell }));
  else check(COLUMNS.role, roleErrors(roles).roles);
  return roles;
}

function readClub(cell, roles, clubCalled, check) {
  const club = cell ? clubCalled(cell) : null;
  if (cell) check(COLUMNS.club, !club && noSuchClub(cell));
  else
    check(
      COLUMNS.club,
      !roles.includes('referee') && t('This cell is empty. Only a referee may have no club.'),
    );
  return club;
}

/** The person in a row, with what is `assumed` for columns that the file lacks. Each fault goes to `complain(column, message)`. */
export function readPerson(row, { clubCalled, categoryCalled, assumed, today }, complain) {
  const check = (column, message) => message && complain(column, message);
  const cells = tidyCells(row);
  const overlong = () => Object.keys(cells).find(column => cells[column].length > mostIn(column));
  if (!overlong()) cells.Name = nameIn(cells);
  const tooLong = overlong();
  if (tooLong) return complain(tooLong, longerThan(mostIn(tooLong)));

  function dayIn(column, yearsAhead) {
    const { day = null, fault } = cells[column]
      ? readDay(cells[column], Number(today.slice(0, 4)) + yearsAhead)
      : {};
    check(column, fault);
    return day;
  }

  check(COLUMNS.name, cells.Name ? nameFault(cells.Name, row) : t(EMPTY));
  const email = cells.Email?.toLowerCase() || null;
  check(
    COLUMNS.email,
    email &&
      !EMAIL_PATTERN.test(email) &&
      t('"{{cell}}" is not an e-mail address.', { cell: cells.Email }),
  );
  check(COLUMNS.birthDate, !cells[COLUMNS.birthDate] && t(EMPTY));
  const birthDate = dayIn(COLUMNS.birthDate, 0);
  check(COLUMNS.birthDate, birthDate && birthDateErrors(birthDate, today).birthDate);
  const roles = COLUMNS.role in cells ? readRoles(cells.Role, check) : [assumed.role];
  const club =
    COLUMNS.club in cells ? readClub(cells.Club, roles, clubCalled, check) : assumed.club;

  const number = cells[COLUMNS.licenseNumber]
    ? readNumber(cells[COLUMNS.licenseNumber], check)
    : null;
  check(COLUMNS.expiry, number && cells.Expiry === '' && t('A license needs its expiry date.'));
  return {
    fullName: cells.Name,
    nameKey: fold(cells.Name),
    email,
    birthDate,
    roles,
    clubId: club?.id ?? null,
    clubName: club?.name ?? null,
    license: {
      type: roles[0],
      number,
      category: cells.Category ? categoryCalled(cells.Category) : '',
      expiresAt: dayIn(COLUMNS.expiry, 50),
    },
  };
}
