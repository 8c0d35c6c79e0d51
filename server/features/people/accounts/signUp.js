import { t } from '@pelota/rules/language';
import { birthDateErrors, nameErrors, signUpClubErrors } from '@pelota/rules/people/accounts';
import { mayBeSamePerson } from '@pelota/rules/people/lookalikes';
import { assertValid, conflict, found } from '../../../http/errors.js';
import { assertClub, findClub } from '../clubs/clubs.js';
import { findAmong, peopleAt, refusalToJoin } from './addresses.js';
import { holdRegister, insertUser } from './users.js';

/** The person that a sign-up's link will carry. Nothing else is stored until that link is used. */
export async function checkSignUp({ db, today }, { fullName, birthDate, role, clubId = null }) {
  assertValid({
    ...nameErrors(fullName),
    ...birthDateErrors(birthDate, today),
    ...signUpClubErrors({ role, clubId }),
  });
  if (clubId) await assertClub(db, clubId);
  return { fullName, birthDate, clubId, roles: [role] };
}

/** A misspelt name and a twin's look the same, so only whoever holds the link can tell which this is. */
function assertNobodyAlike(people, person) {
  const alike = people
    .filter(other => other.validationStatus !== 'rejected' && mayBeSamePerson(other, person))
    .map(({ id, fullName, birthDate }) => ({ id, fullName, birthDate }));
  if (alike.length)
    throw conflict(
      'may_be_registered',
      t('This link signs up {{fullName}}. Someone very like them is already at this address.', {
        fullName: person.fullName,
      }),
      { alike },
    );
}

/**
 * Gives the person that a used link carried, who is new unless they are already at its address, or are
 * said to be the `sameAs` someone there.
 */
export async function admitSignUp(call, email, person, { askIfAlike, sameAs }) {
  await holdRegister(call.db);
  const people = await peopleAt(call.db, email);
  const known = findAmong(people, person);
  if (known) return known;
  if (sameAs)
    return found(
      people.find(({ id }) => id === sameAs),
      'member',
    );
  if (askIfAlike) assertNobodyAlike(people, person);
  const refusal = refusalToJoin(people);
  if (refusal) throw refusal;
  const club = person.clubId && (await findClub(call.db, person.clubId));
  return insertUser(call, { ...person, email, clubId: club?.id, validationStatus: 'pending' });
}
