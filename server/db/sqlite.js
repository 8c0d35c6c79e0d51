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

/** How long queries may follow each other before other calls get a turn, and how long those get. */
const [TURN_MS, PAUSE_MS] = [50, 4];

/** Gives a function that pauses, once this turn of the event loop has lasted long. */
function turnKeeper() {
  let began = null;
  return () => {
    if (began !== null) return performance.now() - began > TURN_MS && sleep(PAUSE_MS);
    began = performance.now();
    setImmediate(() => (began = null));
    return false;
  };
}

/**
 * Writes take turns on one connection. While a transaction has it, reads use a `spare` one and see
 * what was last committed. Other processes may write the file too.
 */
class SharedFileDriver extends SqliteDriver {
  #sqlite;
  #spare;
  #giveWay = turnKeeper();

  constructor(sqlite, spare) {
    super({ database: withStatements(sqlite) });
    this.#sqlite = sqlite;
    this.#spare = spare && withStatements(spare);
  }

  async acquireConnection() {
    const connection = {
      executeQuery: query => this.#execute(connection, query),
      streamQuery: query => this.#stream(connection, query),
    };
    return connection;
  }

  async *#stream(connection, query) {
    connection.writer ??= await super.acquireConnection();
    yield* connection.writer.streamQuery(query);
  }

  async releaseConnection(connection) {
    if (!connection.writer) return;
    connection.writer = null;
    await super.releaseConnection();
  }

  /** SQLite's own wait for a lock stops the whole process. This one lets other calls read meanwhile. */
  async #execute(connection, query) {
    await this.#giveWay();
    const isRead = query.query.kind === 'SelectQueryNode';
    if (isRead && !connection.writer && this.#spare && this.#sqlite.inTransaction)
      return { rows: this.#spare.prepare(query.sql).all(query.parameters) };

    for (const end = performance.now() + LOCK_WAIT_MS; ;) {
      connection.writer ??= await super.acquireConnection();
      try {
        return await connection.writer.executeQuery(query);
      } catch (error) {
        const locked = error.code?.startsWith('SQLITE_BUSY') && !this.#sqlite.inTransaction;
        if (!locked || performance.now() > end) throw error;
      }
      await this.releaseConnection(connection);
      await sleep(LOCK_RETRY_MS);
    }
  }

  /** Takes the write lock at once. After a plain BEGIN it could not be waited for. */
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  /** On a full disk SQLite has rolled back already, and a second try would hide the cause. */
  async rollbackTransaction(connection) {
    if (connection.writer && this.#sqlite.inTransaction)
      await super.rollbackTransaction(connection);
  }

  async destroy() {
    this.#spare?.close();
    await super.destroy();
  }
}

/** Rows that are made here from lists take half the time of the driver's own. */
function readingLists(statement) {
  const columns = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(columns.map(column => [column, null]));
  function toRow(values) {
    const row = { ...blank };
    for (let index = 0; index < columns.length; index++) row[columns[index]] = values[index];
    return row;
  }
  statement.raw();
  return {
    reader: true,
    all: parameters => statement.all(parameters).map(toRow),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

/** A database as Kysely takes it, which prepares each statement once. */
function withStatements(sqlite) {
  const statements = new LRUCache({
    max: 300,
    maxSize: 500000,
    sizeCalculation: (_, text) => text.length,
    memoMethod(text) {
      const statement = sqlite.prepare(text);
      return statement.reader ? readingLists(statement) : statement;
    },
  });
  return { prepare: text => statements.memo(text), close: () => sqlite.close() };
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

  const spare = file === IN_MEMORY ? null : new Database(file, { readonly: true });
  spare?.pragma('cache_size = -2000');
  return Object.assign(new SqliteDialect({ database: sqlite }), {
    createDriver: () => new SharedFileDriver(sqlite, spare),
  });
}
