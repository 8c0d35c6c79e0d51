import { t } from '@pelota/rules/language';
import { compareNames, fold } from '@pelota/rules/text/names';
import { refreshNameKeys } from '../../../db/nameKeys.js';
import { PAGE_SIZE, holdRow, newId } from '../../../db/rows.js';
import { conflict, found, invalid } from '../../../http/errors.js';

export const refreshClubKeys = db => refreshNameKeys(db, 'clubs', fold);

export const allClubs = async db =>
  (await db.selectFrom('clubs').selectAll().orderBy('nameKey').execute()).sort((a, b) =>
    compareNames(a.name, b.name),
  );

export async function listClubs(db, cursor = 0) {
  const [clubs, end] = [await allClubs(db), Number(cursor) + PAGE_SIZE];
  return { items: clubs.slice(Number(cursor), end), next: clubs.length > end ? String(end) : null };
}

export const findClub = (db, id) =>
  db.selectFrom('clubs').selectAll().where('id', '=', id).executeTakeFirst();

export const lockClub = async (db, id) => found(await holdRow(db, 'clubs', id), 'club');

export async function assertClub(db, clubId) {
  if (!(await findClub(db, clubId))) throw invalid({ clubId: t('There is no such club.') });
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
    throw conflict('club_exists', t('There is already a club of that name.'));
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

export async function deleteClub({ db }, id) {
  for (const table of ['users', 'teams']) {
    if (
      await db.selectFrom(table).select('id').where('clubId', '=', id).limit(1).executeTakeFirst()
    )
      throw conflict('club_in_use', t('A club that has members or teams cannot be deleted.'));
  }
  found(
    await db.deleteFrom('clubs').where('id', '=', id).returning('id').executeTakeFirst(),
    'club',
  );
}
