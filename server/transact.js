import { raiseEditions } from './db/editions.js';
import { dispatchEvent } from './events.js';

/**
 * Runs `work(call)` in one transaction, which is the call's `db`. The call can `emit(event, what)`
 * (see events.js), `publish(...scopes)` if it changed what the public reads (see db/editions.js), and
 * leave `afterCommit(task)` what must wait until its work is safe.
 */
export async function transact(context, work) {
  const [tasks, scopes] = [[], new Set()];
  const result = await context.db.transaction().execute(async db => {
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
    return answer;
  });
  for (const task of tasks) task();
  return result;
}
