import { newId, pageOf } from '../../../db/rows.js';

export const logStaffAction = ({ db, user, now, request }, result) =>
  db
    .insertInto('staffLog')
    .values({
      id: newId(),
      userId: user.id,
      at: now,
      summary: '',
      route: `${request.method} ${request.routeOptions.url}`,
      action: `${request.method} ${request.url}`,
      subjectId: result?.id ?? null,
    })
    .execute();

export const listStaffActions = ({ db, routes }, cursor) =>
  pageOf(
    db
      .selectFrom('staffLog')
      .innerJoin('users', 'users.id', 'staffLog.userId')
      .selectAll('staffLog')
      .select('fullName')
      .orderBy('at', 'desc')
      .orderBy('staffLog.id'),
    cursor,
    row => ({
      ...row,
      summary: routes.find(({ route }) => route === row.route)?.summary ?? row.summary,
    }),
  );
