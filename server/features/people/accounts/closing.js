// A merged or erased record keeps an empty row, since signed reports and results name it.
import { ERASED_NAME, identityOf } from '@pelota/rules/people/accounts';
import { moveOwn } from '../../../db/references.js';
import { among } from '../../../db/rows.js';
import { peopleAt } from './addresses.js';
import { nameColumns, updateUser } from './users.js';

/** As a rejected record, it can be neither picked nor notified. */
async function close({ db, now }, { id }, changes) {
  await db.deleteFrom('signIns').where('userId', '=', id).execute();
  await updateUser(
    db,
    { id },
    {
      email: null,
      emailConfirmedAt: null,
      birthDate: null,
      clubId: null,
      validationStatus: 'rejected',
      language: null,
      unsubscribeToken: null,
      closedAt: now,
      ...changes,
    },
  );
}

/** Deletes the links that would sign the person up again, and all others to an address that nobody has now. */
async function deleteLinks(db, person) {
  const links = await db
    .selectFrom('signInLinks')
    .select(['id', 'email', 'signUp'])
    .where(eb => eb('email', '=', person.email).or('signUp', '>', ''))
    .execute();
  const isVacant = !(await peopleAt(db, person.email)).length;
  const theirs = links.filter(({ signUp }) =>
    signUp ? identityOf(JSON.parse(signUp)) === identityOf(person) : isVacant,
  );
  await db
    .deleteFrom('signInLinks')
    .where(
      among(
        'id',
        theirs.map(link => link.id),
      ),
    )
    .execute();
}

/** `merged` are the records that were merged into the person's. Only invoices show a `billedName`. */
export async function closeErased(call, person, merged, billedName) {
  const nameless = nameColumns(ERASED_NAME);
  await close(call, person, { ...nameless, billedName });
  for (const record of merged) await close(call, record, nameless);
  await deleteLinks(call.db, person);
}

/** The survivor takes the address if it has none, and the sign-ins if it then has that address. A rejected record gives neither. */
export async function closeMerged(call, person, into, changes) {
  const { db } = call;
  const merge = { fromId: person.id, intoId: into.id };
  const mayGive = person.validationStatus !== 'rejected';
  const email = into.email ?? (mayGive ? person.email : null);
  if (mayGive && email === person.email) await moveOwn(db, 'signIns', 'userId', merge);
  await moveOwn(db, 'users', 'mergedIntoId', merge);
  await close(call, person, { mergedIntoId: into.id });
  const { emailConfirmedAt, language, mailNotices } = person;
  await updateUser(db, into, {
    ...changes,
    ...(email !== into.email && { email, emailConfirmedAt, language, mailNotices }),
  });
}
