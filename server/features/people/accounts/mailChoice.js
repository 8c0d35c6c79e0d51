// Stopping the mails of notifications, with the token that each of them carries.
import { newToken } from './tokens.js';

export async function unsubscribeTokenOf(db, { id }) {
  const { unsubscribeToken } = await db
    .updateTable('users')
    .set(eb => ({ unsubscribeToken: eb.fn.coalesce('unsubscribeToken', eb.val(newToken())) }))
    .where('id', '=', id)
    .returning('unsubscribeToken')
    .executeTakeFirst();
  return unsubscribeToken;
}

/** A mail is for everyone at its address, and so is this. Says whether the token is anyone's. */
export async function stopMails(db, token) {
  const address = db.selectFrom('users').select('email').where('unsubscribeToken', '=', token);
  const stopped = await db
    .updateTable('users')
    .set({ mailNotices: 0 })
    .where('email', 'in', address)
    .returning('id')
    .execute();
  return stopped.length > 0;
}
