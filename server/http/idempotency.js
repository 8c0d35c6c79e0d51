import { createHash } from 'node:crypto';
import { t } from '@pelota/rules/language';
import { subHours } from 'date-fns/subHours';
import { refersTo } from '../db/references.js';
import { inBatches } from '../db/rows.js';
import { Refusal, conflict, invalid } from './errors.js';

const HOURS_KEPT = 24;
const LONGEST_KEY = 255;
const FORGOTTEN = '';

const hashOf = (scope, content) =>
  createHash('sha256').update(`${scope}\n`).update(content).digest('hex');

/**
 * Gives the answer of `work()`, or for a signed-in POST that repeats its caller's Idempotency-Key,
 * the first answer. The key is claimed in the call's transaction: a twin that arrives meanwhile
 * waits for it, and a call that is refused leaves the key unused.
 */
export async function onceForKey({ db, user, now, body, request, reply }, work) {
  const key = request.headers['idempotency-key'];
  if (!key || !user || request.method !== 'POST') return work();
  if (key.length > LONGEST_KEY)
    throw invalid({
      'Idempotency-Key': t('An Idempotency-Key can have at most {{limit}} characters.', {
        limit: LONGEST_KEY,
      }),
    });

  const keyHash = hashOf(user.id, key);
  const requestHash = hashOf(request.url, Buffer.isBuffer(body) ? body : JSON.stringify(body));
  await db
    .deleteFrom('idempotencyKeys')
    .where('usedAt', '<', subHours(now, HOURS_KEPT).toISOString())
    .execute();
  const first = await db
    .insertInto('idempotencyKeys')
    .values({ keyHash, requestHash, usedAt: now })
    .onConflict(on => on.column('keyHash').doUpdateSet({ keyHash }))
    .returningAll()
    .executeTakeFirst();
  if (first.requestHash !== requestHash)
    throw new Refusal(422, 'key_reused', t('This Idempotency-Key was used for another request.'));
  if (first.answer === FORGOTTEN)
    throw conflict('already_done', t('This has already been done. Look at it as it is now.'));
  if (first.answer !== null) return JSON.parse(first.answer);

  const answer = await work();
  await db
    .updateTable('idempotencyKeys')
    .set({ answer: reply.serialize(answer) })
    .where('keyHash', '=', keyHash)
    .execute();
  return answer;
}

/** Drops the kept answers that hold one of a set of `ids`, or that `alsoIf` picks. Their keys stay used, so that no retry acts twice. */
export async function forgetAnswers(db, ids, alsoIf = () => false) {
  const kept = await db.selectFrom('idempotencyKeys').select(['keyHash', 'answer']).execute();
  await inBatches(
    kept
      .filter(({ answer }) => answer && (refersTo(ids, answer) || alsoIf(answer)))
      .map(row => row.keyHash),
    some =>
      db
        .updateTable('idempotencyKeys')
        .set({ answer: FORGOTTEN })
        .where('keyHash', 'in', some)
        .execute(),
  );
}
