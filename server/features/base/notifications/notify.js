import { inBatches, insertAll, newId } from '../../../db/rows.js';

/**
 * Leaves a notification for each of the people, unless they are rejected or erased.
 * `kind` is 'call_up', 'date_change' or 'federation',
 * and `route` is the path of the app's screen that a tap opens. It is put into words when it is read:
 * the feature's `notices.js` maps its `key` to a function from its `values` to `[title, body]`.
 * Among the values, a person's or a team's name is a reference: see names/names.js.
 */
export const notify = ({ db, now }, userIds, { kind, key, values = {}, route }) =>
  inBatches([...new Set(userIds)], async some => {
    const people = await db
      .selectFrom('users')
      .select('id')
      .where('id', 'in', some)
      .where('validationStatus', '<>', 'rejected')
      .execute();
    await insertAll(
      db,
      'notifications',
      people.map(person => ({
        id: newId(),
        userId: person.id,
        kind,
        key,
        values: JSON.stringify(values),
        title: '',
        body: '',
        route,
        createdAt: now,
      })),
    );
  });
