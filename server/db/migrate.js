import fs from 'node:fs';
import { sql } from 'kysely';

const FOLDER = new URL('migrations/', import.meta.url);
const MIGRATION_LOCK = 735682;

/** Every migration, in order, as `{name, up(db, dialect)}`. The dialect is 'sqlite' or 'postgres'. */
export const MIGRATIONS = fs
  .readdirSync(FOLDER)
  .filter(name => /^\d+-[\w-]+\.js$/.test(name))
  .sort()
  .map(name => ({
    name,
    up: async (...given) => (await import(new URL(name, FOLDER))).up(...given),
  }));

/** Runs the migrations that are missing, in the caller's transaction. Gives whether any was. */
export async function runMissing(db, dialect, migrations) {
  await sql`create table if not exists migrations (name text primary key)`.execute(db);
  const done = (await db.selectFrom('migrations').select('name').execute()).map(row => row.name);
  if (done.some(name => !migrations.some(known => known.name === name)))
    throw new Error('it was written by a newer version of pelota, so upgrade this one');

  const missing = migrations.filter(({ name }) => !done.includes(name));
  for (const { name, up } of missing) {
    await up(db, dialect);
    await db.insertInto('migrations').values({ name }).execute();
  }
  return missing.length > 0;
}

export const holdMigrationLock = db =>
  sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(db);

/** Runs the migrations that are missing, all or none, while other servers wait their turn. */
export const migratePostgres = (database, migrations) =>
  database.transaction().execute(async db => {
    await holdMigrationLock(db);
    await runMissing(db, 'postgres', migrations);
  });

/**
 * The same on SQLite, where a table is changed by copying and dropping it. With foreign keys on, the
 * drop would delete its children, and they can be switched off only outside a transaction. So no
 * delete cascades in a migration, and one that leaves an orphan is rolled back.
 */
export const migrateSqlite = (database, migrations) =>
  database.connection().execute(async connection => {
    await sql`pragma foreign_keys = off`.execute(connection);
    await connection.transaction().execute(async db => {
      if (!(await runMissing(db, 'sqlite', migrations))) return;
      const [orphan] = (await sql`pragma foreign_key_check`.execute(db)).rows;
      if (orphan)
        throw new Error(`a migration would leave ${orphan.table} without their ${orphan.parent}`);
    });
    await sql`pragma foreign_keys = on`.execute(connection);
  });

/** Runs statements, parted by semicolons, that both SQLite and PostgreSQL understand. */
export async function runScript(db, script) {
  for (const statement of script.split(';').filter(each => each.trim()))
    await sql.raw(statement).execute(db);
}
