import { PostgresDialect } from 'kysely';
import pg from 'pg';

// Counts and sums come back as numbers, as they do from SQLite.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** Whether PostgreSQL undid a transaction because it and another were waiting for each other. */
export const isDeadlock = error => error.code === '40P01';

export function postgresDialect(connectionString) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 15000, keepAlive: true });
  pool.on('error', error =>
    console.error(`pelota: a database connection was lost: ${error.message}`),
  );
  // The pool listens only to idle connections, and an error that nobody hears ends the process.
  // The call that holds the connection learns of it from its query.
  pool.on('connect', client => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
