import { fold } from '@pelota/rules/text';
import { inBatches } from '../../../db/rows.js';
import { labelKey, listLabels } from '../../base/labels/labels.js';
import { unconfirmedSignUp } from '../../people/accounts/users.js';

/** The members that a file may name, and those met so far in it, by address and by name and birth date. */
export class Register {
  byEmail = new Map();
  byIdentity = new Map();
  addressless = new Map();

  static identityOf = ({ fullName, birthDate }) => `${birthDate} ${fold(fullName)}`;

  add(person) {
    const identity = Register.identityOf(person);
    this.byIdentity.set(identity, person);
    if (this.addressless.get(identity) === person) this.addressless.delete(identity);
    if (person.email) this.byEmail.set(person.email, person);
    else this.addressless.set(identity, person);
    return person;
  }

  find(person) {
    const identity = Register.identityOf(person);
    return (
      this.byEmail.get(person.email) ??
      this.addressless.get(identity) ??
      (person.email ? undefined : this.byIdentity.get(identity))
    );
  }
}

async function rowsWith(query, column, values) {
  const rows = [];
  await inBatches([...new Set(values)].filter(Boolean), async batch =>
    rows.push(await query.where(column, 'in', batch).execute()),
  );
  return rows.flat();
}

/** What the federation already holds that a file's rows may refer to. */
export async function loadKnown({ db, today }, rows) {
  const cellsOf = (column, spell = cell => cell) => rows.map(({ cells }) => spell(cells[column]));
  const users = db
    .selectFrom('users')
    .select(['id', 'email', 'fullName', 'birthDate', 'roles'])
    .where(eb => eb.not(unconfirmedSignUp(eb)));
  const named = [
    ...(await rowsWith(
      users,
      'email',
      cellsOf('Email', cell => cell.toLowerCase()),
    )),
    ...(await rowsWith(users, 'nameKey', cellsOf('Name', fold))),
  ];
  const register = new Register();
  for (const user of named) register.add(user);

  const licenses = db.selectFrom('licenses').select(['userId', 'type', 'number']);
  const clubs = await db.selectFrom('clubs').selectAll().execute();
  return {
    today,
    register,
    clubs: new Map(clubs.map(club => [club.nameKey, club])),
    categories: new Map((await listLabels(db, 'category')).map(name => [labelKey(name), name])),
    licensed: new Set(
      (
        await rowsWith(
          licenses,
          'userId',
          named.map(user => user.id),
        )
      ).map(({ userId, type }) => `${userId} ${type}`),
    ),
    numbers: new Set(
      (await rowsWith(licenses, 'number', cellsOf('License number'))).map(
        license => license.number,
      ),
    ),
  };
}
