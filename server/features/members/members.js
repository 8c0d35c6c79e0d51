import { birthDateErrors, roleErrors } from '@pelota/rules/accounts';
import { fold } from '@pelota/rules/text';
import { containsWords, pageOf } from '../../db/rows.js';
import { assertValid, conflict, found } from '../../http/errors.js';
import {
  holderOfAddress,
  insertUser,
  selectUsers,
  toUser,
  unconfirmedSignUp,
} from '../accounts/users.js';
import { assertClub } from '../clubs/clubs.js';
import { lockCompetition } from '../competitions/competitions.js';
import { notify } from '../notifications/notify.js';
import { refreshCompetition } from '../tables/refresh.js';

const selectMembers = db =>
  selectUsers(db)
    .where('roles', '<>', 'staff')
    .where(eb => eb.not(unconfirmedSignUp(eb)));

export const getMember = async (db, id) =>
  toUser(found(await selectMembers(db).where('users.id', '=', id).executeTakeFirst(), 'member'));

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

/** An entrant bears its player's name, and level rows are listed by name. */
async function spreadName(call, userId, name) {
  const { db } = call;
  const entered = db.selectFrom('teams').select('competitionId').where('playerId', '=', userId);
  const ranked = db.selectFrom('rankings').select('competitionId').where('userId', '=', userId);
  for (const { competitionId } of await entered.union(ranked).orderBy('competitionId').execute()) {
    const competition = await lockCompetition(db, competitionId);
    await db
      .updateTable('teams')
      .set({ name })
      .where('playerId', '=', userId)
      .where('competitionId', '=', competitionId)
      .execute();
    await refreshCompetition(call, competition);
  }
}

export async function changeMember(call, id, changes) {
  const { db } = call;
  const before = await getMember(db, id);
  const person = { ...before, ...changes };
  await assertPerson(call, person);
  const { email, fullName, birthDate, clubId, roles } = person;
  await db
    .updateTable('users')
    .set({ email, fullName, nameKey: fold(fullName), birthDate, clubId, roles: roles.join(',') })
    .where('id', '=', id)
    .execute();
  // Whoever reads the old address may not be this member.
  if (email !== before.email) await db.deleteFrom('signIns').where('userId', '=', id).execute();
  if (fullName !== before.fullName) await spreadName(call, id, fullName);
  return getMember(db, id);
}

const DECISIONS = {
  validated: {
    title: 'Registration validated',
    body: 'The federation has validated your registration.',
  },
  rejected: {
    title: 'Registration not accepted',
    body: 'Ask the federation or your club what is missing.',
  },
};

export async function decideMember(call, id, validationStatus) {
  const member = await getMember(call.db, id);
  if (member.validationStatus !== validationStatus) {
    await call.db.updateTable('users').set({ validationStatus }).where('id', '=', id).execute();
    await notify(call, [id], {
      kind: 'federation',
      route: '/profile',
      ...DECISIONS[validationStatus],
    });
  }
  return { ...member, validationStatus };
}
