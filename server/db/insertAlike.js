import { inBatches } from './rows.js';

/**
 * `insertAll` for thousands of rows that each have a value for the same columns. Building a statement
 * takes longer than running it, so it is built once. `finish(insert)` may add a clause with no values of its own.
 */
export async function insertAlike(db, table, rows, finish = insert => insert) {
  const statements = {};
  await inBatches(rows, batch => {
    const columns = Object.keys(rows[0]);
    statements[batch.length] ??= db
      .insertInto(table)
      .values(batch.map(() => rows[0]))
      .$call(finish)
      .compile();
    const parameters = batch.flatMap(row => columns.map(column => row[column]));
    return db.executeQuery({ ...statements[batch.length], parameters });
  });
}
