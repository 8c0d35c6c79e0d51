/**
 * What was signed is never rewritten, so it may name a record that has since been merged into
 * another. Gives a `JSON.parse` that reads each such id as that of the record that survived.
 */
export async function survivorParser(db) {
  const merged = await db
    .selectFrom('users')
    .select(['id', 'mergedIntoId'])
    // SQLite uses the index for this, and not for "is not null".
    .where('mergedIntoId', '>', '')
    .execute();
  if (!merged.length) return JSON.parse;
  const survivors = new Map(merged.map(({ id, mergedIntoId }) => [id, mergedIntoId]));
  return json => JSON.parse(json.replace(/(?<=Id":")\w+/g, id => survivors.get(id) ?? id));
}
