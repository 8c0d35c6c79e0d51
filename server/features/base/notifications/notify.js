import { addMinutes } from 'date-fns/addMinutes';
import { insertAlike } from '../../../db/insertAlike.js';
import { inBatches, newId } from '../../../db/rows.js';

const MINUTES_BEFORE_MAIL = 30;

/**
 * Leaves each notification for its `userId`, unless they are rejected or erased, or have one with its `id`.
 * `kind` is 'call_up', 'date_change' or 'federation',
 * and `route` is the path of the app's screen that a tap opens. It is put into words when it is read:
 * the feature's `notices.js` maps its `key` to a function from its `values` to `[title, body]`.
 * Among the values, a person's or a team's name is a reference: see names/names.js.
 * One that says what it is `about` is mailed if nobody fetches it: see overviews/noticeMail.
 */
export async function notifyEach({ db, now }, messages) {
  const [reachable, mailAt] = [new Set(), addMinutes(now, MINUTES_BEFORE_MAIL).toISOString()];
  await inBatches([...new Set(messages.map(message => message.userId))], async some => {
    const people = await db
      .selectFrom('users')
      .select('id')
      .where('id', 'in', some)
      .where('validationStatus', '<>', 'rejected')
      .execute();
    for (const { id } of people) reachable.add(id);
  });
  await insertAlike(
    db,
    'notifications',
    messages
      .filter(({ userId }) => reachable.has(userId))
      .map(({ userId, kind, key, values = {}, route, about, id = newId() }) => ({
        id,
        userId,
        kind,
        key,
        values: JSON.stringify(values),
        title: '',
        body: '',
        route,
        createdAt: now,
        about: about ? JSON.stringify(about) : null,
        mailAt: about ? mailAt : null,
      })),
    insert => insert.onConflict(on => on.doNothing()),
  );
}

/** The same message for each of the people. */
export const notify = (call, userIds, message) =>
  notifyEach(
    call,
    [...new Set(userIds)].map(userId => ({ ...message, userId })),
  );
