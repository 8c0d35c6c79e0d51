import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { newId } from '../db/rows.js';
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

/** A copy of the database that was kept from a release. */
export function releasedDatabase(release) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'pelota-'));
  const sqliteFile = path.join(folder, 'pelota.sqlite');
  fs.writeFileSync(
    sqliteFile,
    gunzipSync(fs.readFileSync(path.join(RELEASES, release, 'pelota.sqlite.gz'))),
  );
  return { sqliteFile, drop: () => fs.rmSync(folder, { recursive: true }) };
}
