import { insertAll, newId } from '../../db/rows.js';

/**
 * Leaves a notification for each of the people. `kind` is 'call_up', 'date_change' or 'federation',
 * and `route` is the path of the app's screen that a tap opens.
 */
export const notify = ({ db, now }, userIds, { kind, title, body, route }) =>
  insertAll(
    db,
    'notifications',
    [...new Set(userIds)].map(userId => ({
      id: newId(),
      userId,
      kind,
      title,
      body,
      route,
      createdAt: now,
    })),
  );
