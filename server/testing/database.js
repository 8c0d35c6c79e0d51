import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import pg from 'pg';
import { MIGRATIONS } from '../db/migrate.js';
import { openDatabase } from '../db/open.js';
import { insertAll, newId } from '../db/rows.js';
import { IN_MEMORY } from '../db/sqlite.js';

export const RELEASES = path.join(import.meta.dirname, '../../releases');

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: in memory, or a schema of its own in the PostgreSQL at TEST_DATABASE_URL. */
export async function scratchDatabase() {
  if (!process.env.TEST_DATABASE_URL) return { sqliteFile: IN_MEMORY, drop: async () => {} };
  const schema = `test_${newId()}`;
  await administer(`create schema ${schema}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return { databaseUrl: url.href, drop: () => administer(`drop schema ${schema} cascade`) };
}

function inScratchFile(bytes) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'pelota-'));
  const sqliteFile = path.join(folder, 'pelota.sqlite');
  fs.writeFileSync(sqliteFile, bytes);
  return { sqliteFile, drop: () => fs.rmSync(folder, { recursive: true }) };
}

async function migratedBytes() {
  const database = inScratchFile('');
  await (await openDatabase(database)).destroy();
  const bytes = fs.readFileSync(database.sqliteFile);
  database.drop();
  return bytes;
}

let migrated;

/** An empty database for a stand-in. Migrating takes longer than most tests, so a file is copied from the first. */
export const standInDatabase = async () =>
  process.env.TEST_DATABASE_URL
    ? scratchDatabase()
    : inScratchFile(await (migrated ??= migratedBytes()));

/** The database that was kept from a release, as a file of its own. */
export const unpack = release =>
  inScratchFile(gunzipSync(fs.readFileSync(path.join(RELEASES, release, 'pelota.sqlite.gz'))));

/** The rows that were kept from a release, by table, with parents before their children. */
export function releasedRows(release) {
  const { sqliteFile, drop } = unpack(release);
  const sqlite = new Database(sqliteFile);
  const rows = {};
  function read(table) {
    for (const parent of sqlite.pragma(`foreign_key_list("${table}")`))
      if (parent.table !== table) read(parent.table);
    rows[table] ??= sqlite.prepare(`select * from "${table}"`).all();
  }
  sqlite.prepare("select name from sqlite_schema where type = 'table'").pluck().all().forEach(read);
  sqlite.close();
  drop();
  return rows;
}

/** Gives what `work(db)` gives, on a database with only the migrations that a release had. */
export async function asReleased(release, database, work) {
  const db = await openDatabase(
    database,
    MIGRATIONS.slice(0, releasedRows(release).migrations.length),
  );
  return work(db).finally(() => db.destroy());
}

/** A copy of the database that was kept from a release: in a file, or at TEST_DATABASE_URL. */
export async function releasedDatabase(release) {
  if (!process.env.TEST_DATABASE_URL) return unpack(release);
  const database = await scratchDatabase();
  await asReleased(release, database, async db => {
    for (const [table, rows] of Object.entries(releasedRows(release))) {
      await db.deleteFrom(table).execute();
      await insertAll(db, table, rows);
    }
  });
  return database;
}
