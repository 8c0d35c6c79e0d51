import { Kysely } from 'kysely';
import { StartError } from '../startError.js';
import { migrate } from './migrate.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

/** The migrated database: PostgreSQL if there is a `databaseUrl`, else the SQLite file. */
export async function openDatabase({ databaseUrl, sqliteFile }) {
  let db;
  try {
    db = new Kysely({
      dialect: databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(sqliteFile),
    });
    await migrate(db, { shared: Boolean(databaseUrl) });
    return db;
  } catch (error) {
    await db?.destroy();
    throw new StartError(`The database cannot be opened: ${error.message || error.code}.`, {
      cause: error,
    });
  }
}
