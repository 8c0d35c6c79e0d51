import { identityOf, isStaff } from '@pelota/rules/people/accounts';
import { toUser } from '../../people/accounts/users.js';
import { Lookalikes } from '../members/likelyRecords.js';
import { eachWithPauses } from '../imports/eachWithPauses.js';

const append = (lists, key, item) => (lists.get(key) ?? lists.set(key, []).get(key)).push(item);

/** The stored records, and what a file has added to them so far, by all that a row may name them by. */
export class Register {
  lookalikes = new Lookalikes();
  #byId = new Map();
  #byEmail = new Map();
  #byIdentity = new Map();
  #licenses = new Map();
  #numberHolders = new Map();

  static async of({ users, licenses, clubs }) {
    const register = new Register();
    const clubNames = new Map(clubs.map(club => [club.id, club.name]));
    await eachWithPauses(users, user =>
      register.add(Object.assign(toUser(user), { clubName: clubNames.get(user.clubId) ?? null })),
    );
    await eachWithPauses(licenses, license => register.addLicense(license));
    return register;
  }

  /** Someone who is new in the file has the `line` that they are on. */
  add(person) {
    if (person.email) append(this.#byEmail, person.email, person);
    if (isStaff(person)) return;
    this.#byId.set(person.id, person);
    append(this.#byIdentity, identityOf(person), person);
    this.lookalikes.add(person);
  }

  /** The record with this name and birth date. Of several, the one that the address or the license number points to. */
  findByName(person) {
    const records = this.#byIdentity.get(identityOf(person)) ?? [];
    return (
      records.find(({ email }) => email && email === person.email) ??
      records.find(({ id }) => id === this.#numberHolders.get(person.license.number)) ??
      records.find(({ validationStatus }) => validationStatus === 'validated') ??
      records[0]
    );
  }

  /** The stored record with this license number and birth date. */
  findByLicense({ license, birthDate }) {
    const holder = this.#byId.get(this.#numberHolders.get(license.number));
    return holder?.birthDate === birthDate && !holder.line ? holder : undefined;
  }

  /** The people at an address, with those whom the file brings there last. */
  peopleAt(email) {
    return this.#byEmail.get(email) ?? [];
  }

  moveTo(email, record) {
    if (record.email)
      this.#byEmail.set(
        record.email,
        this.peopleAt(record.email).filter(other => other !== record),
      );
    append(this.#byEmail, email, Object.assign(record, { email }));
  }

  addLicense(license) {
    this.#licenses.set(`${license.userId} ${license.type}`, license);
    if (license.number) this.#numberHolders.set(license.number, license.userId);
  }

  licenseOf(userId, type) {
    return this.#licenses.get(`${userId} ${type}`);
  }

  hasNumber(number) {
    return this.#numberHolders.has(number);
  }
}
