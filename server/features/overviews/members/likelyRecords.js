import { mayBeSamePerson } from '@pelota/rules/accounts';
import { among } from '../../../db/rows.js';
import { selectMembers, toUser } from '../../people/accounts/users.js';

/** Gives each member a `likelyRecord`: another that seems to be the same person, or null. Sign-ups get the wider search. */
export async function withLikelyRecords(db, members) {
  const signUps = members.filter(member => member.validationStatus === 'pending');
  const others = await selectMembers(db)
    .where(eb =>
      eb.or([
        among(
          'users.nameKey',
          members.map(member => member.nameKey),
        )(eb),
        among(
          'birthDate',
          signUps.map(member => member.birthDate),
        )(eb),
      ]),
    )
    .orderBy('validationStatus', 'desc')
    .orderBy('createdAt')
    .execute();
  return members.map(member => ({
    ...member,
    likelyRecord:
      toUser(others.find(other => other.id !== member.id && mayBeSamePerson(member, other))) ??
      null,
  }));
}
