import { birthDateErrors, nameErrors, roleErrors } from '@pelota/rules/people/accounts';
import { sql } from 'kysely';
import { containsWords, pageOf } from '../../../db/rows.js';
import { assertValid } from '../../../http/errors.js';
import { notify } from '../../base/notifications/notify.js';
import { assertAddress } from '../../people/accounts/addresses.js';
import {
  getMember,
  holdRegister,
  insertUser,
  nameColumns,
  selectMembers,
  toUser,
  updateUser,
} from '../../people/accounts/users.js';
import { assertClub } from '../../people/clubs/clubs.js';
import { withLikelyRecords } from './likelyRecords.js';

/** An address is searched as it is typed, since its hyphens and apostrophes count. */
const foundBy = search =>
  search.includes('@')
    ? sql`replace(email, ${search.toLowerCase()}, '') <> email`
    : containsWords('users.nameKey', search);

export async function listMembers(
  db,
  { search, role, validationStatus, clubId, birthDate, cursor },
) {
  const query = selectMembers(db)
    .$if(Boolean(role), q => q.where('roles', 'like', `%${role}%`))
    .$if(Boolean(validationStatus), q => q.where('validationStatus', '=', validationStatus))
    .$if(Boolean(clubId), q => q.where('clubId', '=', clubId))
    .$if(Boolean(birthDate), q => q.where('birthDate', '=', birthDate))
    .$if(Boolean(search), q => q.where(foundBy(search)))
    .orderBy('users.sortKey')
    .orderBy('users.id');
  const page = await pageOf(query, cursor, toUser);
  return { ...page, items: await withLikelyRecords(db, page.items) };
}

async function assertPerson({ db, today }, person) {
  assertValid({ ...roleErrors(person.roles), ...birthDateErrors(person.birthDate, today) });
  if (person.clubId) await assertClub(db, person.clubId);
  if (person.email) await assertAddress(db, person);
}

export async function registerMember(call, person) {
  assertValid(nameErrors(person.fullName));
  await holdRegister(call.db);
  await assertPerson(call, person);
  const [member] = await withLikelyRecords(call.db, [await insertUser(call, person)]);
  return member;
}

export async function lockMember(db, id) {
  await holdRegister(db);
  return getMember(db, id);
}

export async function changeMember(call, id, changes) {
  const { db } = call;
  const before = await lockMember(db, id);
  const person = { ...before, ...changes };
  if (person.fullName !== before.fullName) assertValid(nameErrors(person.fullName));
  await assertPerson(call, person);
  const { email, fullName, birthDate, clubId, roles } = person;
  await call.emit('changingMember', id);
  await updateUser(db, before, {
    ...nameColumns(fullName),
    birthDate,
    clubId,
    roles: roles.join(','),
  });
  await call.emit('memberChanged', { before, after: person });
  // Last, because it locks the row against a signing, which may hold a competition that listeners wait for.
  await updateUser(db, before, { email });
  return getMember(db, id);
}

export async function decideMember(call, id, validationStatus) {
  const member = await lockMember(call.db, id);
  const tell = () =>
    notify(call, [id], {
      kind: 'federation',
      route: '/profile',
      key: `registration.${validationStatus}`,
    });
  if (member.validationStatus !== validationStatus) {
    // Nobody is notified while they are rejected.
    if (validationStatus === 'rejected') await tell();
    await updateUser(call.db, member, { validationStatus });
    if (validationStatus === 'validated') {
      await tell();
      await call.emit('memberValidated', id);
    }
    if (validationStatus === 'rejected') await call.emit('accessEnded', [id]);
  }
  return { ...member, validationStatus };
}
