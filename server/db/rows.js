import { randomUUID } from 'node:crypto';
import { fold } from '@pelota/rules/text/names';
import { sql } from 'kysely';

export const PAGE_SIZE = 100;
const BATCH_SIZE = 200;

/** Twenty of a UUID's random figures, which Node draws ten times as fast as so few bytes. */
export const newId = () => randomUUID().replace(/-.*-/, '');

/** One page of an ordered query, as `{items, next}`. */
export async function pageOf(query, cursor, toItem = row => row, size = PAGE_SIZE) {
  const offset = Number(cursor ?? 0);
  const rows = await query
    .limit(size + 1)
    .offset(offset)
    .execute();
  return {
    items: rows.slice(0, size).map(row => toItem(row)),
    next: rows.length > size ? String(offset + size) : null,
  };
}

/** A list that is short by its nature. */
export const wholeList = items => ({ items, next: null });

/** Runs a statement over any number of values, none included, within the limit on parameters. */
export async function inBatches(values, run) {
  for (let from = 0; from < values.length; from += BATCH_SIZE)
    await run(values.slice(from, from + BATCH_SIZE));
}

export const insertAll = (db, table, rows) =>
  inBatches(rows, batch => db.insertInto(table).values(batch).execute());

const HELD_BY = {
  competitions: 'season',
  licenses: 'season',
  invoices: 'concept',
  clubs: 'name',
  news: 'title',
  rulings: 'reason',
};

/** Gives a row, and holds it until the transaction ends by an update that changes nothing. */
export const holdRow = (db, table, id) =>
  db
    .updateTable(table)
    .set(eb => ({ [HELD_BY[table]]: eb.ref(HELD_BY[table]) }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

/** A condition like `in`, which also takes the empty list that PostgreSQL refuses. */
export const among = (column, values) => eb =>
  values.length ? eb(column, 'in', values) : sql`1 = 0`;

/** A condition that a folded column holds each of the words typed, taken as plain text. */
export const containsWords = (column, typed) => eb =>
  eb.and(
    fold(typed)
      .split(' ')
      .map(word => sql`${sql.ref(column)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`),
  );

export async function countOf(query) {
  return (await query.select(eb => eb.fn.countAll().as('count')).executeTakeFirst()).count;
}

/** How many rows a query has, without reading more than `most`. */
export const countUpTo = (db, query, most) =>
  countOf(
    db.selectFrom(
      query
        .select(sql`1`.as('one'))
        .limit(most)
        .as('some'),
    ),
  );
