import { newId, pageOf } from '../../db/rows.js';

export const logStaffAction = ({ db, user, now, request }, result) =>
  db
    .insertInto('staffLog')
    .values({
      id: newId(),
      userId: user.id,
      at: now,
      summary: request.routeOptions.schema.summary,
      action: `${request.method} ${request.url}`,
      subjectId: result?.id ?? null,
    })
    .execute();

export const listStaffActions = (db, cursor) =>
  pageOf(
    db
      .selectFrom('staffLog')
      .innerJoin('users', 'users.id', 'staffLog.userId')
      .selectAll('staffLog')
      .select('fullName')
      .orderBy('at', 'desc')
      .orderBy('staffLog.id'),
    cursor,
  );
