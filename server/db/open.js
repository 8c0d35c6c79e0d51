import fs from 'node:fs';
import { Kysely } from 'kysely';
import { StartError } from '../startError.js';
import { MIGRATIONS, migratePostgres, migrateSqlite } from './migrate.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

/** For commands that would otherwise make an empty database under a mistaken DATA_DIR. */
export function assertDatabase({ databaseUrl, sqliteFile }) {
  if (!databaseUrl && !fs.existsSync(sqliteFile))
    throw new StartError(`There is no database at ${sqliteFile}. Check DATA_DIR.`);
}

/** The migrated database: PostgreSQL if there is a `databaseUrl`, else the SQLite file. */
export async function openDatabase({ databaseUrl, sqliteFile }, migrations = MIGRATIONS) {
  let db;
  try {
    db = new Kysely({
      dialect: databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(sqliteFile),
    });
    await (databaseUrl ? migratePostgres : migrateSqlite)(db, migrations);
    return db;
  } catch (error) {
    await db?.destroy();
    throw new StartError(`The database cannot be opened: ${error.message || error.code}.`, {
      cause: error,
    });
  }
}
