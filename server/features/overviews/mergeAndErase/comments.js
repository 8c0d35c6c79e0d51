import { holding } from './steps.js';

export async function eraseComments({ db, person }, table, column) {
  const threads = await db
    .selectFrom(table)
    .select(['id', column])
    .where(holding(column, person.id))
    .execute();
  for (const thread of threads) {
    const others = JSON.parse(thread[column]).filter(({ authorId }) => authorId !== person.id);
    await db
      .updateTable(table)
      .set(column, JSON.stringify(others))
      .where('id', '=', thread.id)
      .execute();
  }
}
