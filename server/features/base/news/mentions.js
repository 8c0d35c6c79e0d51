// An item's `mentions` are the places in its text that may name someone who was erased. They stay until staff save it.
const AROUND = 40;

const textOf = ({ title, body }) => `${title} · ${body}`;

/** Gives the ids of the items that may name the person. */
export async function flagMentions(db, { mentionsIn }) {
  const ids = new Set();
  for (const item of await db.selectFrom('news').selectAll().execute()) {
    const found = mentionsIn(textOf(item));
    if (!found.length) continue;
    ids.add(item.id);
    const mentions = [...new Set([...(JSON.parse(item.mentions) ?? []), ...found])];
    await db
      .updateTable('news')
      .set({ mentions: JSON.stringify(mentions.sort((a, b) => a - b)) })
      .where('id', '=', item.id)
      .execute();
  }
  return ids;
}

/** The items to reword, each with the `passages` around its mentions. */
export async function listMentioning(db) {
  const items = await db
    .selectFrom('news')
    .selectAll()
    .where('mentions', 'is not', null)
    .orderBy('publishedAt', 'desc')
    .execute();
  return items.map(item => ({
    ...item,
    passages: JSON.parse(item.mentions)
      .filter((at, index, all) => !index || at - all[index - 1] > AROUND)
      .map(at => textOf(item).slice(Math.max(0, at - AROUND), at + 2 * AROUND)),
  }));
}
