// What a feature does with a column that holds people's ids, when one of them is merged or erased.
// A merge is `{fromId, intoId}`.
import { sql } from 'kysely';

const replaced = (column, before, after) => sql`replace(${sql.ref(column)}, ${before}, ${after})`;

/** A condition that a column of JSON holds one of the ids. */
export const holdsId =
  (column, ...ids) =>
  eb =>
    eb.or(ids.map(id => eb(column, 'like', `%"${id}"%`)));

/** Of the ids in a set, whether a text holds one. Ids are words, in JSON and in an address alike. */
export const refersTo = (ids, text) => (text.match(/\w+/g) ?? []).some(word => ids.has(word));

export const deleteOwn = (db, table, column, id) =>
  db.deleteFrom(table).where(column, '=', id).execute();

export const moveOwn = (db, table, column, { fromId, intoId }) =>
  db.updateTable(table).set(column, intoId).where(column, '=', fromId).execute();

/** Moves rows of which a person has one for each `key`. Where both have one, the survivor's stays. */
export async function moveOnePer(key, db, table, column, merge) {
  const survivorHas = eb =>
    eb.exists(
      key.reduce(
        (rows, part) => rows.whereRef(`kept.${part}`, '=', `${table}.${part}`),
        eb
          .selectFrom(`${table} as kept`)
          .select(`kept.${column}`)
          .where(`kept.${column}`, '=', merge.intoId),
      ),
    );
  await db.deleteFrom(table).where(column, '=', merge.fromId).where(survivorHas).execute();
  await moveOwn(db, table, column, merge);
}

export const moveInJson = (db, table, columns, { fromId, intoId }) =>
  db
    .updateTable(table)
    .set(
      Object.fromEntries(
        columns.map(column => [column, replaced(column, `"${fromId}"`, `"${intoId}"`)]),
      ),
    )
    .where(eb => eb.or(columns.map(column => holdsId(column, fromId)(eb))))
    .execute();
