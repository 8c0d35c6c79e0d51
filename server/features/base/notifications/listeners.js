import { deleteOwn, holdsId, moveOwn } from '../../../db/references.js';

/** Others' notifications lose a typed `reason` that may name the person. Those of 0.1.0 are text alone, and lose their `body`. */
async function dropReasons(db, { isNamedIn }) {
  const typed = await db
    .selectFrom('notifications')
    .select(['id', 'route', 'values', 'body'])
    .where(eb => eb.or([eb('key', 'is', null), holdsId('values', 'reason')(eb)]))
    .execute();
  for (const { id, route, values: json, body } of typed) {
    const values = JSON.parse(json);
    if (isNamedIn(values?.reason ?? body, `${route} ${json}`))
      await db
        .updateTable('notifications')
        .set({ body: '', values: values && JSON.stringify({ ...values, reason: '' }) })
        .where('id', '=', id)
        .execute();
  }
}

export default {
  mergingMember: ({ db }, merge) => moveOwn(db, 'notifications', 'userId', merge),

  async erasingMember({ db }, erased) {
    await deleteOwn(db, 'notifications', 'userId', erased.id);
    await dropReasons(db, erased);
  },
};
