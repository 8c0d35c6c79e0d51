import fs from 'node:fs';
import { sql } from 'kysely';

const FOLDER = new URL('migrations/', import.meta.url);
const MIGRATION_LOCK = 735682;

/** Runs the migrations that are missing, all or none, while other processes wait their turn. */
export const migrate = (database, { shared }) =>
  database.transaction().execute(async db => {
    if (shared) await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(db);
    await sql`create table if not exists migrations (name text primary key)`.execute(db);

    const known = fs
      .readdirSync(FOLDER)
      .filter(name => /^\d+-[\w-]+\.js$/.test(name))
      .sort();
    const done = (await db.selectFrom('migrations').select('name').execute()).map(row => row.name);
    if (done.some(name => !known.includes(name)))
      throw new Error('it was written by a newer version of pelota, so upgrade this one');

    for (const name of known.filter(each => !done.includes(each))) {
      const { up } = await import(new URL(name, FOLDER));
      await up(db);
      await db.insertInto('migrations').values({ name }).execute();
    }
  });

/** Runs statements, parted by semicolons, that both SQLite and PostgreSQL understand. */
export async function runScript(db, script) {
  for (const statement of script.split(';').filter(each => each.trim()))
    await sql.raw(statement).execute(db);
}
