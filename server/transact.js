import { raiseEditions } from './db/editions.js';
import { lostLock } from './db/postgres.js';
import { dispatchEvent } from './events.js';

/** A minute of waiting for a lock. */
const MOST_ATTEMPTS = 20;

const attempt = (context, work) =>
  context.db.transaction().execute(async db => {
    const [tasks, scopes] = [[], new Set()];
    const call = {
      ...context,
      db,
      emit: (event, what) => dispatchEvent(call, event, what),
      publish: (...changed) => changed.forEach(scope => scopes.add(scope)),
      afterCommit: task => tasks.push(task),
    };
    const answer = await work(call);
    // Last, because other transactions wait for these rows.
    await raiseEditions(db, scopes);
    return { answer, tasks };
  });

const commit = (context, work, attemptsLeft) =>
  attempt(context, work).catch(error => {
    if (!lostLock(error) || attemptsLeft === 1) throw error;
    return commit(context, work, attemptsLeft - 1);
  });

/**
 * Runs `work(call)` in one transaction, which is the call's `db`. The call can `emit(event, what)`
 * (see events.js), `publish(...scopes)` if it changed what the public reads (see db/editions.js), and
 * leave `afterCommit(task)` what must wait until its work is safe.
 *
 * Work that loses a deadlock, or waits long for a lock, is run again, so it must change nothing
 * outside the database.
 */
export async function transact(context, work) {
  const { answer, tasks } = await commit(context, work, MOST_ATTEMPTS);
  for (const task of tasks) task();
  return answer;
}
