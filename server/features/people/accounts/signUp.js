import { birthDateErrors, nameErrors, signUpClubErrors } from '@pelota/rules/people/accounts';
import { assertValid } from '../../../http/errors.js';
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

/** Gives the person that a used link carried, who is new unless they are already at its address. */
export async function admitSignUp(call, email, person) {
  await holdRegister(call.db);
  const people = await peopleAt(call.db, email);
  const known = findAmong(people, person);
  if (known) return known;
  const refusal = refusalToJoin(people);
  if (refusal) throw refusal;
  const club = person.clubId && (await findClub(call.db, person.clubId));
  return insertUser(call, { ...person, email, clubId: club?.id, validationStatus: 'pending' });
}
