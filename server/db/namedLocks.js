/** Makes any other transaction that asks for this name wait until this one ends. Its row stays, so keep names few. */
export const holdName = (db, name) =>
  db
    .insertInto('namedLocks')
    .values({ name })
    .onConflict(on => on.column('name').doUpdateSet({ name }))
    .execute();
