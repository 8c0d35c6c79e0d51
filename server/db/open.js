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

/** Gives what `work(db)` gives, on PostgreSQL with no deadlines: for work as large as the database. */
export function withoutDeadlines(databaseUrl, work) {
  const db = new Kysely({ dialect: postgresDialect(databaseUrl, { deadlines: false }) });
  return work(db).finally(() => db.destroy());
}

async function openPostgres(databaseUrl, migrations) {
  await withoutDeadlines(databaseUrl, db => migratePostgres(db, migrations));
  return new Kysely({ dialect: postgresDialect(databaseUrl, { deadlines: true }) });
}

async function openSqlite(file, migrations) {
  const db = new Kysely({ dialect: sqliteDialect(file) });
  try {
    await migrateSqlite(db, migrations);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** The migrated database: PostgreSQL if there is a `databaseUrl`, else the SQLite file. */
export async function openDatabase({ databaseUrl, sqliteFile }, migrations = MIGRATIONS) {
  try {
    return await (databaseUrl
      ? openPostgres(databaseUrl, migrations)
      : openSqlite(sqliteFile, migrations));
  } catch (error) {
    throw new StartError(`The database cannot be opened: ${error.message || error.code}.`, {
      cause: error,
    });
  }
}
