import { inBatches } from '../../../db/rows.js';

/** Changes when, or with a null `mailAt` whether, notifications are mailed. Those that were fetched meanwhile stay so. */
export const rescheduleMail = (db, notices, changes) =>
  inBatches(
    notices.map(({ id }) => id),
    ids =>
      db
        .updateTable('notifications')
        .set(changes)
        .where('id', 'in', ids)
        .where('mailAt', 'is not', null)
        .execute(),
  );
