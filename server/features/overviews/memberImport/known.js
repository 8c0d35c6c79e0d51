// What the federation holds that a plan depends on.
import { among } from '../../../db/rows.js';
import { listLabels } from '../../base/labels/labels.js';
import { allClubs } from '../../people/clubs/clubs.js';
import { couldBeLike } from '../members/likelyRecords.js';

/** For a longer file, reading the whole register is quicker than picking from it. */
const MOST_PICKED = 500;

export const loadTerms = async db => ({
  clubs: await allClubs(db),
  categories: await listLabels(db, 'category'),
});

/** A condition on `users`: whoever shares a name, a birth date, an address or a license number with these people. */
const touchedBy = people => eb => {
  const each = pick => people.flatMap(person => pick(person) ?? []);
  const numbers = each(person => person.license.number);
  const emails = each(person => person.email);
  const pick = condition => eb.selectFrom('users').select('id').where(condition);
  return eb(
    'users.id',
    'in',
    pick(couldBeLike(people))
      .union(pick(among('email', emails)))
      .union(eb.selectFrom('licenses').select('userId').where(among('number', numbers))),
  );
};

/** A link signs in to an address, so one that anybody has used counts for everybody at it. */
// not-a-message
const addressIsInUse = eb =>
  eb.exists(
    eb
      .selectFrom('users as other')
      .leftJoin('signIns', 'signIns.userId', 'other.id')
      .select('other.id')
      .whereRef('other.email', '=', 'users.email')
      .where(or =>
        or('other.emailConfirmedAt', 'is not', null).or('signIns.userId', 'is not', null),
      ),
  );

/** The `users` that a file's people touch, and their `licenses`. */
export async function loadRecords(db, people) {
  const touched = db
    .selectFrom('users')
    .where('closedAt', 'is', null)
    .$if(people.length <= MOST_PICKED, query => query.where(touchedBy(people)));
  return {
    users: await touched
      .select(['id', 'email', 'fullName', 'nameKey', 'birthDate', 'clubId', 'roles'])
      .select(eb => ['validationStatus', addressIsInUse(eb).as('addressIsInUse')])
      .orderBy('createdAt')
      .execute(),
    licenses: await db
      .selectFrom('licenses')
      .select(['id', 'userId', 'type', 'number', 'category', 'listedCategory'])
      .select(['decision', 'expiresAt'])
      .$if(people.length <= MOST_PICKED, query => query.where('userId', 'in', touched.select('id')))
      .execute(),
  };
}
