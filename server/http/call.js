import { isStaff } from '@pelota/rules/accounts';
import { raiseRevision } from '../db/revision.js';
import { logStaffAction } from '../features/staffLog/staffLog.js';
import { dayIn } from '../services/calendar.js';

/** What a handler is given. `now` is an ISO time, and `today` the federation's calendar day. */
function callOf(request, reply, { clock, ...services }) {
  const { user, params, query, body } = request;
  const now = clock().toISOString();
  return {
    ...services,
    request,
    reply,
    user,
    params,
    query,
    body,
    now,
    get today() {
      return dayIn(services.settings.timeZone, now);
    },
  };
}

export const reading = (handler, services) => async (request, reply) =>
  handler(callOf(request, reply, services));

/**
 * Runs a handler in one transaction, which is its `db`. It calls `publish()` if it changed what the
 * public can read, and `afterCommit(task)` for what must wait until its work is safe. Whatever
 * staff do is logged and published.
 */
export const writing = (handler, services) => async (request, reply) => {
  const byStaff = isStaff(request.user) && request.routeOptions.url.startsWith('/staff/');
  const tasks = [];
  let published = byStaff;
  const result = await services.db.transaction().execute(async db => {
    const call = callOf(request, reply, {
      ...services,
      db,
      publish: () => (published = true),
      afterCommit: task => tasks.push(task),
    });
    const answer = await handler(call);
    if (byStaff) await logStaffAction(call, answer);
    // Last, because every publishing transaction waits for this one row.
    if (published) await raiseRevision(db);
    return answer;
  });
  for (const task of tasks) task();
  return result ?? { ok: true };
};
