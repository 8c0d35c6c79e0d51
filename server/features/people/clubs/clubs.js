import { fold } from '@pelota/rules/text';
import { newId, pageOf } from '../../../db/rows.js';
import { conflict, found, invalid } from '../../../http/errors.js';

export const listClubs = (db, cursor) =>
  pageOf(db.selectFrom('clubs').selectAll().orderBy('nameKey'), cursor);

export async function assertClub(db, clubId) {
  const club = await db
    .selectFrom('clubs')
    .select('id')
    .where('id', '=', clubId)
    .executeTakeFirst();
  if (!club) throw invalid({ clubId: 'There is no such club.' });
}

async function clubRow(db, id, name) {
  const nameKey = fold(name);
  if (
    await db
      .selectFrom('clubs')
      .select('id')
      .where('nameKey', '=', nameKey)
      .where('id', '<>', id)
      .executeTakeFirst()
  ) {
    throw conflict('club_exists', 'There is already a club of that name.');
  }
  return { id, name, nameKey };
}

export const createClub = async (db, name) =>
  db
    .insertInto('clubs')
    .values(await clubRow(db, newId(), name))
    .returningAll()
    .executeTakeFirst();

export const renameClub = async (db, id, name) =>
  found(
    await db
      .updateTable('clubs')
      .set(await clubRow(db, id, name))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst(),
    'club',
  );

export async function deleteClub({ db, emit }, id) {
  await emit('deletingClub', id);
  for (const table of ['users', 'teams']) {
    if (
      await db.selectFrom(table).select('id').where('clubId', '=', id).limit(1).executeTakeFirst()
    )
      throw conflict('club_in_use', 'A club that has members or teams cannot be deleted.');
  }
  found(
    await db.deleteFrom('clubs').where('id', '=', id).returning('id').executeTakeFirst(),
    'club',
  );
}
