import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { refusalToJoin } from '../../people/accounts/addresses.js';
import { COLUMNS } from './columns.js';

/** What a row does to the address of someone who is known, as its outcome. Gives nothing after a complaint. */
export function planAddress(record, { email, line }, { register, complain, note }) {
  if (!email) return 'known';
  if (email !== record.email && record.addressLine)
    return complain(
      COLUMNS.email,
      t('Line {{line}} has the same person with another address. Give each person one row.', {
        line: record.addressLine,
      }),
    );
  record.addressLine ??= line;
  if (email === record.email) return 'known';
  if (record.addressIsInUse)
    return complain(
      COLUMNS.email,
      t(
        '{{fullName}} has signed in as {{email}}. Put that address here, or change it under Members.',
        { fullName: record.fullName, email: record.email },
      ),
    );
  const outcome = record.email ? 'address_changed' : 'address_added';
  if (record.email) note(t('This address replaces {{email}}.', { email: record.email }));
  register.moveTo(email, record);
  return outcome;
}

/** Says with whom a row's person will share the address that it gives them. Only the whole file can tell. */
export function planSharing({ id, email }, { register, complain, note }) {
  const people = register.peopleAt(email);
  const place = people.findIndex(person => person.id === id);
  const refusal = refusalToJoin(people.slice(0, place));
  if (refusal) return complain(COLUMNS.email, refusal.message);
  const others = people.slice(0, LIMITS.peopleAtAddress).filter(other => other.id !== id);
  if (others.length)
    note(
      t('This address will be shared with {{names}}.', {
        names: others.map(other => other.fullName).join(', '),
      }),
      others,
    );
}
