import { birthDateErrors } from '@pelota/rules/accounts';
import { assertValid } from '../../../http/errors.js';
import { assertClub } from '../clubs/clubs.js';
import { requestLink } from './links.js';
import { holderOfAddress, insertUser } from './users.js';

/** A known address gets the same answer, and a link to the account that it already has. */
export async function signUp(call, { role, ...person }) {
  assertValid(birthDateErrors(person.birthDate, call.today));
  await assertClub(call.db, person.clubId);
  if (!(await holderOfAddress(call.db, person.email)))
    await insertUser(call, { ...person, roles: [role], validationStatus: 'pending' });
  await requestLink(call, person.email);
  return { validationStatus: 'pending' };
}
