import { insertAlike } from './insertAlike.js';
import { inBatches } from './rows.js';

/**
 * What it takes to turn the `stored` rows of a table into the `wanted` ones, which may leave columns
 * out. `key` names the primary key's columns. Gives the `changes`, each `{before, after}` with
 * undefined for a row that is new or gone, and `save` and `prune`, which write and delete.
 */
export function rowChanges(table, key, stored, wanted) {
  const keyOf = row => key.map(column => row[column]).join(' ');
  const gone = new Map(stored.map(row => [keyOf(row), row]));
  const columns = Object.keys(wanted[0] ?? {}).filter(column => !key.includes(column));
  const written = [];
  for (const after of wanted) {
    const before = gone.get(keyOf(after));
    gone.delete(keyOf(after));
    if (!before || columns.some(column => before[column] !== after[column]))
      written.push({ before, after });
  }

  const update = eb =>
    Object.fromEntries(columns.map(column => [column, eb.ref(`excluded.${column}`)]));
  const isOneOf = rows => eb =>
    eb.or(rows.map(row => eb.and(key.map(column => eb(column, '=', row[column])))));
  return {
    table,
    key,
    changes: [...written, ...[...gone.values()].map(before => ({ before }))],
    save: db =>
      insertAlike(
        db,
        table,
        written.map(({ after }) => after),
        insert => insert.onConflict(on => on.columns(key).doUpdateSet(update)),
      ),
    prune: db =>
      inBatches([...gone.values()], some => db.deleteFrom(table).where(isOneOf(some)).execute()),
  };
}

function toCell(value) {
  if (typeof value === 'boolean') return Number(value);
  return value && typeof value === 'object' ? JSON.stringify(value) : (value ?? null);
}

/** Gives a function from a record to a row of these columns. Booleans become numbers, and objects JSON. */
export function rowOf(columns) {
  const blank = Object.fromEntries(columns.map(column => [column, null]));
  return record => {
    const row = { ...blank };
    for (const column of columns) row[column] = toCell(record[column]);
    return row;
  };
}
