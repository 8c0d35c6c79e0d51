import { datesLike, mayBeSamePerson, mayStillBeSamePerson } from '@pelota/rules/people/lookalikes';
import { among } from '../../../db/rows.js';
import { selectMembers, toUser } from '../../people/accounts/users.js';

/** A birth date that more people have stands in for an unknown one, and says nothing of who they are. */
const MOST_BORN_ON_A_DAY = 200;

/** A condition on `users` that every lookalike of these people meets. Each has a `nameKey` and a `birthDate`. */
export function couldBeLike(people) {
  const names = people.map(person => person.nameKey);
  const dates = [...new Set(people.flatMap(person => datesLike(person.birthDate)))];
  return eb =>
    eb.or([
      among('users.nameKey', names)(eb),
      eb(
        'users.birthDate',
        'in',
        eb
          .selectFrom('users as born')
          .select('born.birthDate')
          .where(among('born.birthDate', dates))
          .groupBy('born.birthDate')
          .having(eb.fn.countAll(), '<=', MOST_BORN_ON_A_DAY),
      ),
    ]);
}

/** People, kept so that each is compared with only a few. */
export class Lookalikes {
  #byNameOrDate = new Map();

  add(person) {
    for (const key of [person.nameKey, person.birthDate])
      (this.#byNameOrDate.get(key) ?? this.#byNameOrDate.set(key, []).get(key)).push(person);
  }

  /** Those who may be this person, with their namesakes first. */
  of(person) {
    const [namesakes, ...born] = [person.nameKey, ...datesLike(person.birthDate)].map(
      key => this.#byNameOrDate.get(key) ?? [],
    );
    return namesakes
      .slice(0, MOST_BORN_ON_A_DAY)
      .concat(...born.filter(people => people.length <= MOST_BORN_ON_A_DAY))
      .filter(other => other.id !== person.id && mayBeSamePerson(person, other));
  }
}

const isWaiting = member => member.validationStatus === 'pending';
const isValidated = member => member.validationStatus === 'validated';

/** Gives each member a `likelyRecord`: another that seems to be the same person, or null. */
export async function withLikelyRecords(db, members) {
  const candidates = await selectMembers(db)
    .where(couldBeLike(members))
    .orderBy('createdAt')
    .orderBy('users.id')
    .execute();
  const lookalikes = new Lookalikes();
  for (const candidate of candidates) lookalikes.add(candidate);

  return members.map(member => {
    const alike = lookalikes
      .of(member)
      .filter(other => [member, other].some(isWaiting) || mayStillBeSamePerson(member, other));
    return { ...member, likelyRecord: toUser(alike.find(isValidated) ?? alike[0]) ?? null };
  });
}
