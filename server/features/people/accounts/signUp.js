import { birthDateErrors, identityOf, nameErrors, signUpClubErrors } from '@pelota/rules/accounts';
import { assertValid } from '../../../http/errors.js';
import { assertClub } from '../clubs/clubs.js';
import { holdAddress, requestLink } from './links.js';
import { findUserByEmail, insertUser, unconfirmedSignUp } from './users.js';

/**
 * A known address gets the same answer, and a link to the account that it already has. If the
 * sign-up is for someone else, such as a second child, it waits in that link and replaces nobody.
 */
export async function signUp(call, { email, fullName, birthDate, role, clubId = null }) {
  const { db } = call;
  assertValid({
    ...nameErrors(fullName),
    ...birthDateErrors(birthDate, call.today),
    ...signUpClubErrors({ role, clubId }),
  });
  if (clubId) await assertClub(db, clubId);

  await holdAddress(db, email);
  const person = { fullName, birthDate, clubId, roles: [role], validationStatus: 'pending' };
  const holder =
    (await findUserByEmail(db, email)) ?? (await insertUser(call, { ...person, email }));
  const isHolder = identityOf(holder) === identityOf(person);
  if (isHolder)
    await db
      .updateTable('users')
      .set({ fullName, clubId, roles: role })
      .where('id', '=', holder.id)
      .where(unconfirmedSignUp)
      .execute();
  await requestLink(call, email, isHolder ? null : person);
  return { validationStatus: 'pending' };
}
