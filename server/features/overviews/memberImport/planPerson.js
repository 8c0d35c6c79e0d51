import { messages, t } from '@pelota/rules/language';
import { newId } from '../../../db/rows.js';
import { showDay } from '../../../services/calendar.js';
import { COLUMNS } from './columns.js';
import { planAddress } from './planAddress.js';

const STATUS_NOTES = messages({
  pending: 'This person has signed up, and still waits for validation.',
  rejected: 'This person was rejected, and stays so.',
});

const detailsOf = ({ roles, clubId, license }) => JSON.stringify([roles, clubId, license]);

function lookalikeNote({ line, fullName, birthDate }) {
  const day = showDay(birthDate);
  return line
    ? t(
        'Line {{line}} has {{fullName}}, born on {{day}}. If they are one person, delete one of the rows.',
        { line, fullName, day },
      )
    : t(
        '{{fullName}}, born on {{day}}, is already registered. If they are one person, correct this row first.',
        { fullName, day },
      );
}

function planNewPerson(person, { register, note }) {
  const record = {
    ...person,
    id: newId(),
    firstRow: person,
    addressLine: person.email && person.line,
  };
  const [lookalike] = register.lookalikes.of(record);
  if (lookalike) note(lookalikeNote(lookalike), [lookalike]);
  register.add(record);
  return { record, outcome: 'new', hasLookalike: Boolean(lookalike) };
}

/** Why an earlier row that names the same record rules this one out, as `[column, cause]`. */
function clashWithFirstRow({ firstRow, line }, person) {
  if (!firstRow) return null;
  if (firstRow.nameKey !== person.nameKey)
    return [
      COLUMNS.licenseNumber,
      t('By the license number, this row and line {{line}} are one person, under two names.', {
        line: firstRow.line,
      }),
    ];
  if (!line || detailsOf(firstRow) === detailsOf(person)) return null;
  return [
    COLUMNS.name,
    t('Line {{line}} has the same person with other details. Give each person one row.', { line }),
  ];
}

function noteWhatStays(record, person, note) {
  if (record.nameKey !== person.nameKey)
    note(
      t('By the license number, "{{fullName}}" is {{registeredName}}, whose name stays.', {
        fullName: person.fullName,
        registeredName: record.fullName,
      }),
    );
  if (STATUS_NOTES[record.validationStatus]) note(STATUS_NOTES[record.validationStatus]);
  if (person.clubId && person.clubId !== record.clubId)
    note(
      t('They are not registered with this club. If they have moved, change that under Members.'),
    );
  if (person.roles.some(role => !record.roles.includes(role)))
    note(
      t(
        'This row has a role that they lack, so they get neither it nor its license. Add the role under Members first.',
      ),
    );
}

/** Whose row this is, as `{record, outcome}`. Gives nothing after a complaint. */
export function planPerson(person, row) {
  const record = row.register.findByName(person) ?? row.register.findByLicense(person);
  if (!record) return planNewPerson(person, row);
  const clash = clashWithFirstRow(record, person);
  if (clash) return row.complain(...clash);
  record.firstRow ??= person;
  noteWhatStays(record, person, row.note);
  const outcome = planAddress(record, person, row);
  return outcome && { record, outcome };
}
