import { newId, pageOf } from '../../../db/rows.js';
import { findSubject, subjectInWords } from './subjects.js';
import { SUMMARIES } from './summaries.js';

const subjectsBefore = new WeakMap();

/** Looks at the record before the change, which may delete it. */
export async function noteSubject(call) {
  subjectsBefore.set(call.request, await findSubject(call, call.params.id));
}

async function subjectOf(call, { id, name, type, amountCents }) {
  return (
    (await findSubject(call, call.params.id)) ??
    (await findSubject(call, id)) ??
    subjectsBefore.get(call.request) ?? { name, type, amountCents }
  );
}

export async function logStaffAction(call, result) {
  const { db, user, now, request } = call;
  const { memberId = null, ...subject } = await subjectOf(call, result ?? {});
  await db
    .insertInto('staffLog')
    .values({
      id: newId(),
      userId: user.id,
      at: now,
      summary: '',
      route: `${request.method} ${request.routeOptions.url}`,
      action: `${request.method} ${request.url}`,
      subjectId: result?.id ?? null,
      subject: JSON.stringify(subject),
      memberId,
    })
    .execute();
}

export const listStaffActions = ({ db }, cursor) =>
  pageOf(
    db
      .selectFrom('staffLog')
      .innerJoin('users', 'users.id', 'staffLog.userId')
      .leftJoin('users as member', 'member.id', 'staffLog.memberId')
      .selectAll('staffLog')
      .select(['users.fullName', 'member.fullName as memberName'])
      .orderBy('at', 'desc')
      .orderBy('staffLog.id'),
    cursor,
    row => ({
      ...row,
      subject: row.subject && subjectInWords(JSON.parse(row.subject), row.memberName),
      summary: SUMMARIES[row.route] ?? row.summary,
    }),
  );
