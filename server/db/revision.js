import { sql } from 'kysely';

/**
 * Marks every cached public reply as stale. The number keeps up with the time, so that a restored
 * backup never gives an old number to new content.
 */
export function raiseRevision(db) {
  const time = Date.now();
  return db
    .updateTable('publicRevision')
    .set({ value: sql`case when value < ${time} then ${time} else value + 1 end` })
    .execute();
}

/** Gives a function that reads the revision. Callers share a read only if it has not yet begun. */
export function revisionReader(db) {
  const query = db.selectFrom('publicRevision').select('value').compile();
  let waiting = null;
  return () =>
    (waiting ??= new Promise(resolve => setImmediate(resolve)).then(async () => {
      waiting = null;
      return (await db.executeQuery(query)).rows[0].value;
    }));
}
