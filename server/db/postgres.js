import { PostgresDialect } from 'kysely';
import pg from 'pg';

// Counts and sums come back as numbers, as they do from SQLite.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/**
 * PostgreSQL's own deadlines, which leave the connection sound. The last frees the locks of a
 * transaction whose connection has stalled, since PostgreSQL never hears that it was closed.
 */
const SET_DEADLINES = `
  set lock_timeout = '3s';
  set statement_timeout = '10s';
  set idle_in_transaction_session_timeout = '20s'`;

/** Past `statement_timeout`, by when a sound connection has brought either rows or an error. */
const STALLED_MS = 12000;

/** Whether PostgreSQL undid a transaction over a lock: in a deadlock, or at `lock_timeout`. */
export const lostLock = error => ['40P01', '55P03'].includes(error.code);

/** Closes itself when it stalls. pg's `query_timeout` would hand it, still stalled, to the next call. */
class ClientWithDeadline extends pg.Client {
  query(text, values) {
    const timer = setTimeout(() => {
      console.error('pelota: a database connection stalled, and was closed.');
      this.end();
    }, STALLED_MS);
    return super.query(text, values).finally(() => clearTimeout(timer));
  }
}

const DEADLINES = { Client: ClientWithDeadline, onConnect: client => client.query(SET_DEADLINES) };

/** Without `deadlines`, a statement may take, and wait for a lock, as long as it needs. */
export function postgresDialect(connectionString, { deadlines }) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 15000,
    keepAlive: true,
    // An idle connection that has stalled never finishes closing, and must not hold the process.
    allowExitOnIdle: true,
    ...(deadlines && DEADLINES),
  });
  pool.on('error', error =>
    console.error(`pelota: a database connection was lost: ${error.message}`),
  );
  // The pool listens only to idle connections, and an error that nobody hears ends the process.
  // The call that holds the connection learns of it from its query.
  pool.on('connect', client => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
