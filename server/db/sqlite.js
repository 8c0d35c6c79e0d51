import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';

export const IN_MEMORY = ':memory:';

/** While another process writes, a write tries again this often, and for this long. */
export const LOCK_RETRY_MS = 2;
export const LOCK_WAIT_MS = 15000;

/** For a file that other processes write too. */
class SharedFileDriver extends SqliteDriver {
  #sqlite;

  constructor(config, sqlite) {
    super(config);
    this.#sqlite = sqlite;
  }

  async acquireConnection() {
    const connection = await super.acquireConnection();
    return {
      executeQuery: query => this.#executeOnceUnlocked(connection, query),
      streamQuery: (...given) => connection.streamQuery(...given),
    };
  }

  /** SQLite's own wait for a lock stops the whole process. This one lets other calls read meanwhile. */
  async #executeOnceUnlocked(connection, query) {
    for (const end = performance.now() + LOCK_WAIT_MS; ;) {
      try {
        return await connection.executeQuery(query);
      } catch (error) {
        const locked = error.code?.startsWith('SQLITE_BUSY') && !this.#sqlite.inTransaction;
        if (!locked || performance.now() > end) throw error;
      }
      await super.releaseConnection();
      await sleep(LOCK_RETRY_MS);
      await super.acquireConnection();
    }
  }

  /** Takes the write lock at once. After a plain BEGIN it could not be waited for. */
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  /** On a full disk SQLite has rolled back already, and a second try would hide the cause. */
  async rollbackTransaction(connection) {
    if (this.#sqlite.inTransaction) await super.rollbackTransaction(connection);
  }
}

export function sqliteDialect(file) {
  if (file !== IN_MEMORY) {
    fs.mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
    if (!fs.existsSync(file)) fs.appendFileSync(file, '', { mode: 0o600 });
  }
  const sqlite = new Database(file, { timeout: LOCK_WAIT_MS });
  sqlite.pragma('journal_mode = WAL');
  // In WAL mode only FULL syncs every commit.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('busy_timeout = 0');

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
    createDriver: () => new SharedFileDriver(config, sqlite),
  });
}
