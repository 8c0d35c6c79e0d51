// An address belongs to one staff account, or to up to eight members.
import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { identityOf, isStaff } from '@pelota/rules/people/accounts';
import { conflict } from '../../../http/errors.js';
import { selectUsers, toUser } from './users.js';

/** The people at an address, in the order that they came. A link opens the first who is not rejected. */
export async function peopleAt(db, email) {
  const people = await selectUsers(db)
    .where('email', '=', email)
    .orderBy('createdAt')
    .orderBy('birthDate')
    .orderBy('users.id')
    .execute();
  const isRejected = person => person.validationStatus === 'rejected';
  return people.map(toUser).sort((a, b) => isRejected(a) - isRejected(b));
}

/** Everyone whom a signed-in user's address reaches, themselves included. */
export const familyOf = async (db, user) => (user.email ? peopleAt(db, user.email) : [user]);

/** Why one more member cannot join the people at an address, as a refusal, or else null. */
export function refusalToJoin(people) {
  if (people.some(isStaff))
    return conflict(
      'email_taken',
      t('That e-mail address belongs to a staff account, which shares it with nobody.'),
    );
  return people.length < LIMITS.peopleAtAddress
    ? null
    : conflict(
        'address_full',
        t('An e-mail address can belong to at most {{limit}} people.', {
          limit: LIMITS.peopleAtAddress,
        }),
      );
}

export const findAmong = (people, person) =>
  people.find(other => identityOf(other) === identityOf(person));

/** Refuses a member whom their address cannot take. The caller holds the register. */
export async function assertAddress(db, person) {
  const others = (await peopleAt(db, person.email)).filter(other => other.id !== person.id);
  if (findAmong(others, person))
    throw conflict('email_taken', t('This person is already registered at that e-mail address.'));
  const refusal = refusalToJoin(others);
  if (refusal) throw refusal;
}
