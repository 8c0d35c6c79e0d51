import { identityOf, mayBeSamePerson } from '@pelota/rules/accounts';
import { fold } from '@pelota/rules/text';
import { categoriesByKey, labelKey, listLabels } from '../../base/labels/labels.js';
import { allClubs } from '../../people/clubs/clubs.js';
import { inTurns } from './inTurns.js';

const MOST_COMPARED = 50;

/** All that the federation holds that a plan depends on. */
export async function loadKnown(db) {
  // not-a-message
  const hasSignedIn = eb =>
    eb.or([
      eb.and([eb('email', 'is not', null), eb('emailConfirmedAt', 'is not', null)]),
      eb('id', 'in', eb.selectFrom('signIns').select('userId')),
    ]);
  return {
    users: await db
      .selectFrom('users')
      .select(['id', 'email', 'fullName', 'birthDate', 'clubId', 'roles', 'validationStatus'])
      .select(eb => hasSignedIn(eb).as('hasSignedIn'))
      .where('closedAt', 'is', null)
      .execute(),
    licenses: await db
      .selectFrom('licenses')
      .select(['id', 'userId', 'type', 'number', 'category', 'decision', 'expiresAt'])
      .execute(),
    clubs: await allClubs(db),
    categories: await listLabels(db, 'category'),
  };
}

const append = (lists, key, item) => (lists.get(key) ?? lists.set(key, []).get(key)).push(item);

/** What is known, and what a file has added to it so far, by all that a row may name it by. */
export class Register {
  byEmail = new Map();
  byIdentity = new Map();
  byBirthDate = new Map();
  licenses = new Map();
  numberHolders = new Map();

  static async of({ users, licenses, clubs, categories }) {
    const register = new Register();
    register.clubs = new Map(
      clubs.flatMap(club => [
        [club.nameKey, club],
        [club.name, club],
      ]),
    );
    register.categories = categoriesByKey(categories);
    await inTurns(users, user => register.add({ ...user }));
    await inTurns(licenses, license => register.addLicense(license));
    return register;
  }

  /** Someone from the file has the `line` that they are on. */
  add(person) {
    append(this.byIdentity, identityOf(person), person);
    if (!person.line) append(this.byBirthDate, person.birthDate, person);
    if (person.email) this.byEmail.set(person.email, person);
    return person;
  }

  addLicense(license) {
    this.licenses.set(`${license.userId} ${license.type}`, license);
    if (license.number) this.numberHolders.set(license.number, license.userId);
  }

  licenseOf(userId, type) {
    return this.licenses.get(`${userId} ${type}`);
  }

  /** The record with this name and birth date. Of several, the one that the address or the license number points to. */
  find(person) {
    const records = this.byIdentity.get(identityOf(person)) ?? [];
    return (
      records.find(({ email }) => email && email === person.email) ??
      records.find(({ id }) => id === this.numberHolders.get(person.license.number)) ??
      records.find(({ validationStatus }) => validationStatus === 'validated') ??
      records[0]
    );
  }

  lookalikeOf(person) {
    return this.byBirthDate
      .get(person.birthDate)
      ?.slice(0, MOST_COMPARED)
      .find(other => mayBeSamePerson(person, other));
  }

  clubCalled(name) {
    return this.clubs.get(name) ?? this.clubs.get(fold(name));
  }

  /** A category's known spelling. A new one is spelt as where the file first has it. */
  categoryCalled(name) {
    const key = labelKey(name);
    return this.categories.get(key) ?? this.categories.set(key, name).get(key);
  }
}
