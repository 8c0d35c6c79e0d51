import pg from 'pg';
import { newId } from '../db/rows.js';
import { IN_MEMORY } from '../db/sqlite.js';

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
