import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';

export const IN_MEMORY = ':memory:';

/** Takes the write lock at once. A plain BEGIN fails as busy when another process writes too. */
class WriteLockDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

export function sqliteDialect(file) {
  if (file !== IN_MEMORY) {
    fs.mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
    if (!fs.existsSync(file)) fs.appendFileSync(file, '', { mode: 0o600 });
  }
  const sqlite = new Database(file, { timeout: 15000 });
  sqlite.pragma('journal_mode = WAL');
  // In WAL mode only FULL syncs every commit.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');

  const statements = new LRUCache({
    max: 300,
    maxSize: 500000,
    sizeCalculation: (_, text) => text.length,
    memoMethod: text => sqlite.prepare(text),
  });
  const config = {
    database: { prepare: text => statements.memo(text), close: () => sqlite.close() },
  };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new WriteLockDriver(config),
  });
}
