import { identityOf } from '@pelota/rules/accounts';
import { messages, t } from '@pelota/rules/language';
import { fold } from '@pelota/rules/text';
import { newId } from '../../../db/rows.js';
import { showDay } from '../../../services/calendar.js';
import { COLUMNS } from './columns.js';

const GENERATION_YEARS = 15;
const STATUS_NOTES = messages({
  pending: 'This person has signed up, and still waits for validation.',
  rejected: 'This person was rejected, and stays so.',
});

const detailsOf = ({ roles, clubId, license, ...person }) =>
  JSON.stringify([identityOf(person), roles, clubId, license]);

/** Whether a row is its address's holder with a slip in the name or in the date, and not a twin or a child named after them. */
function isSlip(person, holder) {
  const [name, held] = [person, holder].map(({ fullName }) => fold(fullName));
  if (name === held)
    return Math.abs(person.birthDate.slice(0, 4) - holder.birthDate.slice(0, 4)) < GENERATION_YEARS;
  const [given] = name.split(' ');
  return (
    person.birthDate === holder.birthDate &&
    (held.startsWith(given.slice(0, 2)) || held.split(' ').includes(given))
  );
}

function addressFault(holder) {
  if (holder.roles === 'staff') return t('This address belongs to a staff account.');
  return holder.addressLine
    ? t(
        'Line {{line}} has the same address with other details. Give each person one row, and an address of their own or none.',
        { line: holder.addressLine },
      )
    : t(
        'This address belongs to {{fullName}}, born on {{day}}. Give each person an address of their own, or none.',
        { fullName: holder.fullName, day: showDay(holder.birthDate) },
      );
}

function planAddress(record, { email }, { register, line, complain, note }) {
  if (!email || email === record.email) return 'known';
  if (record.addressLine)
    return complain(
      COLUMNS.email,
      t('Line {{line}} has the same person with another address. Give each person one row.', {
        line: record.addressLine,
      }),
    );
  if (record.email && record.hasSignedIn)
    return complain(
      COLUMNS.email,
      t(
        '{{fullName}} has signed in as {{email}}. Put that address here, or change it under Members.',
        { fullName: record.fullName, email: record.email },
      ),
    );
  const outcome = record.email ? 'address_changed' : 'address_added';
  if (record.email) note(t('This address replaces {{email}}.', { email: record.email }));
  register.byEmail.set(email, Object.assign(record, { email, addressLine: line }));
  return outcome;
}

/** Whose row this is, as `{id, fullName, outcome}`. Gives nothing after a complaint. */
export function planPerson(person, row) {
  const { register, line, complain, note } = row;
  const holder = register.byEmail.get(person.email);
  let record = register.find(person);
  if (holder && holder !== record) {
    if (record || holder.addressLine || holder.roles === 'staff' || !isSlip(person, holder))
      return complain(COLUMNS.email, addressFault(holder));
    record = holder;
    note(
      t(
        'By the address, "{{fullName}}" is {{registeredName}}, born on {{day}}, whose name and birth date stay.',
        {
          fullName: person.fullName,
          registeredName: holder.fullName,
          day: showDay(holder.birthDate),
        },
      ),
    );
  }
  if (!record) {
    const lookalike = register.lookalikeOf(person);
    if (lookalike)
      note(
        t(
          '{{fullName}} was born on the same day. If they are one person, correct the name first.',
          { fullName: lookalike.fullName },
        ),
      );
    const { id } = register.add({
      ...person,
      id: newId(),
      line,
      addressLine: person.email && line,
    });
    return { id, fullName: person.fullName, outcome: 'new' };
  }
  if (record.line && detailsOf(record) !== detailsOf(person))
    return complain(
      COLUMNS.name,
      t('Line {{line}} has the same person with other details. Give each person one row.', {
        line: record.line,
      }),
    );
  if (STATUS_NOTES[record.validationStatus]) note(STATUS_NOTES[record.validationStatus]);
  if (person.clubId && person.clubId !== record.clubId)
    note(
      t('They are not registered with this club. If they have moved, change that under Members.'),
    );
  const outcome = planAddress(record, person, row);
  return outcome && { id: record.id, fullName: record.fullName, outcome };
}
