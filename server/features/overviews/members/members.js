import { birthDateErrors, roleErrors } from '@pelota/rules/accounts';
import { fold } from '@pelota/rules/text';
import { containsWords, pageOf } from '../../../db/rows.js';
import { assertValid, conflict } from '../../../http/errors.js';
import { notify } from '../../base/notifications/notify.js';
import {
  getMember,
  holderOfAddress,
  insertUser,
  selectMembers,
  toUser,
  updateUser,
} from '../../people/accounts/users.js';
import { assertClub } from '../../people/clubs/clubs.js';

export function listMembers(db, { search, role, validationStatus, clubId, cursor }) {
  const query = selectMembers(db)
    .$if(Boolean(role), q => q.where('roles', 'like', `%${role}%`))
    .$if(Boolean(validationStatus), q => q.where('validationStatus', '=', validationStatus))
    .$if(Boolean(clubId), q => q.where('clubId', '=', clubId))
    .$if(Boolean(search), q =>
      q.where(containsWords(search.includes('@') ? 'email' : 'users.nameKey', search)),
    )
    .orderBy('users.nameKey')
    .orderBy('users.id');
  return pageOf(query, cursor, toUser);
}

async function assertPerson({ db, today }, { id, roles, birthDate, clubId, email }) {
  assertValid({ ...roleErrors(roles), ...birthDateErrors(birthDate, today) });
  if (clubId) await assertClub(db, clubId);
  const holder = email && (await holderOfAddress(db, email));
  if (holder && holder.id !== id)
    throw conflict('email_taken', 'Another account has that e-mail address.');
}

export async function registerMember(call, person) {
  await assertPerson(call, person);
  return insertUser(call, person);
}

export async function changeMember(call, id, changes) {
  const { db } = call;
  const before = await getMember(db, id);
  const person = { ...before, ...changes };
  await assertPerson(call, person);
  const { email, fullName, birthDate, clubId, roles } = person;
  await updateUser(db, before, {
    email,
    fullName,
    nameKey: fold(fullName),
    birthDate,
    clubId,
    roles: roles.join(','),
  });
  await call.emit('memberChanged', { before, after: person });
  return getMember(db, id);
}

export async function decideMember(call, id, validationStatus) {
  const member = await getMember(call.db, id);
  if (member.validationStatus !== validationStatus) {
    await updateUser(call.db, member, { validationStatus });
    await notify(call, [id], {
      kind: 'federation',
      route: '/profile',
      key: `registration.${validationStatus}`,
    });
  }
  return { ...member, validationStatus };
}
