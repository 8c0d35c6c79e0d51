import { sql } from 'kysely';
import { MIGRATIONS, holdMigrationLock, runMissing } from './migrate.js';
import { insertAll } from './rows.js';

const BATCH_ROWS = 200;
/** A news image is a row of several megabytes. */
const BATCH_CHARACTERS = 1e6;

async function assertEmpty(db) {
  const { rows } =
    await sql`select tablename from pg_tables where schemaname = current_schema()`.execute(db);
  if (rows.length) throw new Error('it already has tables, so make a new database for it');
}

/** Rows can then come in any order, as a merged member needs. Putting the keys back checks them all. */
async function withoutForeignKeys(db, work) {
  const { rows: keys } = await sql`
    select relname as table, conname as name, pg_get_constraintdef(k.oid) as definition
    from pg_constraint k
    join pg_class on pg_class.oid = conrelid
    join pg_namespace on pg_namespace.oid = connamespace
    where contype = 'f' and nspname = current_schema()
    order by k.oid`.execute(db);
  for (const { table, name } of keys)
    await db.schema.alterTable(table).dropConstraint(name).execute();
  await work();
  for (const { table, name, definition } of keys)
    await sql`alter table ${sql.id(table)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(
      db,
    );
}

async function* batchesOf(source, table) {
  let [batch, characters] = [[], 0];
  for await (const row of source.selectFrom(table).selectAll().stream()) {
    batch.push(row);
    for (const value of Object.values(row)) characters += value?.length ?? 0;
    if (batch.length < BATCH_ROWS && characters < BATCH_CHARACTERS) continue;
    yield batch;
    [batch, characters] = [[], 0];
  }
  yield batch;
}

async function copyTable(source, db, table) {
  // Migrations leave first rows of their own.
  await db.deleteFrom(table).execute();
  for await (const batch of batchesOf(source, table)) await insertAll(db, table, batch);
  await sql`analyze ${sql.id(table)}`.execute(db);
}

/**
 * Makes the tables in an empty PostgreSQL, and fills them with every row of `source`, a migrated
 * embedded database. `db` is a transaction, and a server that starts meanwhile waits for it.
 */
export async function loadPostgres(db, source) {
  await holdMigrationLock(db);
  await assertEmpty(db);
  await runMissing(db, 'postgres', MIGRATIONS);
  await withoutForeignKeys(db, async () => {
    for (const { name } of await source.introspection.getTables())
      await copyTable(source, db, name);
  });
}
