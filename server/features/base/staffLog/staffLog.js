import { newId, pageOf } from '../../../db/rows.js';
import { nameOfUser, nameParser } from '../names/names.js';
import { changedFields, findSubject, subjectInWords } from './subjects.js';
import { SUMMARIES } from './summaries.js';

const subjectsBefore = new WeakMap();
/** What a request's events add to its subject. */
const details = new WeakMap();

/** Looks at the record before the change, which may delete it. */
export async function noteSubject(call) {
  subjectsBefore.set(call.request, await findSubject(call, call.params.id));
}

export function noteChanges({ request }, { before, after }) {
  details.set(request, { changed: changedFields(before, after) });
}

export function noteSurvivor({ request }, { intoId }) {
  details.set(request, { intoName: nameOfUser(intoId) });
}

async function subjectOf(call, { id, name, type, amountCents, added, updated, known }) {
  return (
    (await findSubject(call, call.params.id)) ??
    (await findSubject(call, id)) ??
    subjectsBefore.get(call.request) ?? { name, type, amountCents, added, updated, known }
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
      subject: JSON.stringify({ ...subject, ...details.get(request) }),
      memberId,
    })
    .execute();
}

/** A line copies the concept of an invoice and the title of a news item. One that loses its title shows the present one. */
export async function forgetTypedNames({ db }, { id, mentionsIn }) {
  const lines = await db
    .selectFrom('staffLog')
    .select(['id', 'subject'])
    .where(eb => eb('memberId', '=', id).or('route', 'like', '% /staff/news%'))
    .execute();
  for (const line of lines) {
    const { name = '', ...subject } = JSON.parse(line.subject) ?? {};
    if (mentionsIn(name).length)
      await db
        .updateTable('staffLog')
        .set({ subject: JSON.stringify(subject) })
        .where('id', '=', line.id)
        .execute();
  }
}

export async function listStaffActions({ db }, cursor) {
  const page = await pageOf(
    db
      .selectFrom('staffLog')
      .innerJoin('users', 'users.id', 'staffLog.userId')
      .leftJoin('users as member', 'member.id', 'staffLog.memberId')
      .leftJoin('news', 'news.id', 'staffLog.subjectId')
      .selectAll('staffLog')
      .select(['users.fullName', 'member.fullName as memberName', 'news.title'])
      .orderBy('at', 'desc')
      .orderBy('staffLog.id'),
    cursor,
  );
  const parse = await nameParser(
    db,
    page.items.map(row => row.subject),
  );
  return {
    ...page,
    items: page.items.map(row => ({
      ...row,
      subject:
        row.subject && subjectInWords({ name: row.title, ...parse(row.subject) }, row.memberName),
      summary: SUMMARIES[row.route] ?? row.summary,
    })),
  };
}
