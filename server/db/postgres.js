import { PostgresDialect } from 'kysely';
import pg from 'pg';

// Counts and sums come back as numbers, as they do from SQLite.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function postgresDialect(connectionString) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 15000 });
  pool.on('error', error =>
    console.error(`pelota: a database connection was lost: ${error.message}`),
  );
  return new PostgresDialect({ pool });
}
