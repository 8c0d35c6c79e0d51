/**
 * Gives each row of a short table the `nameKey` that `keyOf(name)` makes today. Where two names of
 * one `kind` have come to share a key, the second keeps its old one, so that neither is lost.
 */
export async function refreshNameKeys(db, table, keyOf) {
  const rows = await db.selectFrom(table).selectAll().orderBy('nameKey').execute();
  for (const row of rows) {
    const nameKey = keyOf(row.name);
    if (rows.some(other => other.nameKey === nameKey && other.kind === row.kind)) continue;
    await db
      .updateTable(table)
      .set({ nameKey })
      .where(eb => eb.and(row.id ? { id: row.id } : row))
      .execute();
    row.nameKey = nameKey;
  }
}
