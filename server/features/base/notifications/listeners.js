import { deleteOwn, holdsId, moveOwn, refersTo } from '../../../db/references.js';
import { inBatches } from '../../../db/rows.js';

/** Others' notifications hold typed text in a `reason`, and those of 0.1.0 in their `body`. */
async function deleteMentions(db, { tiedIds, mentionsIn }) {
  const typed = await db
    .selectFrom('notifications')
    .select(['id', 'route', 'values', 'body'])
    .where(eb => eb.or([eb('key', 'is', null), holdsId('values', 'reason')(eb)]))
    .execute();
  const naming = typed.filter(
    ({ route, values, body }) =>
      refersTo(tiedIds, `${route} ${values}`) &&
      mentionsIn(JSON.parse(values)?.reason ?? body).length,
  );
  await inBatches(
    naming.map(({ id }) => id),
    ids => db.deleteFrom('notifications').where('id', 'in', ids).execute(),
  );
}

export default {
  mergingMember: ({ db }, merge) => moveOwn(db, 'notifications', 'userId', merge),

  async erasingMember({ db }, erased) {
    await deleteOwn(db, 'notifications', 'userId', erased.id);
    await deleteMentions(db, erased);
  },
};
