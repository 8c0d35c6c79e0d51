// A batch is the receipts of a period, which are issued together and can be withdrawn together.
import { t } from '@pelota/rules/language';
import { insertAlike } from '../../../db/insertAlike.js';
import { newId, pageOf } from '../../../db/rows.js';
import { conflict, found } from '../../../http/errors.js';
import { notify } from '../../base/notifications/notify.js';
import { receiptsDue } from './due.js';
import { holdIssuing } from './receipts.js';

/** Leaves each referee one notification, however many of the receipts are theirs. */
async function tellReferees(call, key, { from, to, amountCents }, receipts) {
  const counts = new Map();
  for (const { refereeId } of receipts) counts.set(refereeId, (counts.get(refereeId) ?? 0) + 1);
  for (const [refereeId, count] of counts)
    await notify(call, [refereeId], {
      kind: 'federation',
      key,
      values: { count, from, to, amountCents },
      route: '/referee?tab=receipts',
    });
  return { receiptCount: receipts.length, refereeCount: counts.size };
}

/** What each request's stale check found due, so that exactly that is issued. */
const checked = new WeakMap();

export const asPreviewed = {
  async lock(call) {
    await holdIssuing(call.db);
    checked.set(call.request, await receiptsDue(call, call.body));
    return checked.get(call.request);
  },
  compare: [
    ({ digest }, { body }) => ({
      field: 'digest',
      was: body.digest,
      is: digest,
      message: () =>
        t('The figures were not the latest, so no receipt was issued. Check them and try again.'),
    }),
  ],
};

export async function issueBatch(call, { from, to, amountCents }) {
  const { db, now } = call;
  const { due } = checked.get(call.request);
  if (!due.length) throw conflict('none_due', t('There is nothing to issue.'));
  const batch = { id: newId(), from, to, amountCents, issuedAt: now };
  await db.insertInto('receiptBatches').values(batch).execute();
  // Receipts of one instant are listed by their ids, and so these keep the order of their matches.
  const ids = due.map(newId).sort();
  const shared = { batchId: batch.id, issuer: 'federation', amountCents, issuedAt: now };
  await insertAlike(
    db,
    'receipts',
    due.map((each, index) => ({ ...each, ...shared, id: ids[index], status: 'issued' })),
  );
  return { ...batch, ...(await tellReferees(call, 'receipts.issued', batch, due)) };
}

/** Those that can still be withdrawn, newest first. */
export function listBatches(db, cursor) {
  const receiptsOf = (eb, ...statuses) =>
    eb
      .selectFrom('receipts')
      .whereRef('batchId', '=', 'receiptBatches.id')
      .where('status', 'in', statuses);
  const count = receipts => receipts.select(eb => eb.fn.countAll().as('count'));
  const query = db
    .selectFrom('receiptBatches')
    .selectAll()
    .select(eb => [
      count(receiptsOf(eb, 'issued')).as('unsignedCount'),
      count(receiptsOf(eb, 'signed', 'paid')).as('signedCount'),
    ])
    .where(eb => eb.exists(receiptsOf(eb, 'issued').select('receipts.id')))
    .orderBy('issuedAt', 'desc')
    .orderBy('id');
  return pageOf(query, cursor);
}

/** Deletes a batch's unsigned receipts, which are then due again. */
export async function withdrawBatch(call, id) {
  const { db } = call;
  const batch = found(
    await db.selectFrom('receiptBatches').selectAll().where('id', '=', id).executeTakeFirst(),
    'receipt',
  );
  await holdIssuing(db);
  const withdrawn = await db
    .deleteFrom('receipts')
    .where('batchId', '=', id)
    .where('status', '=', 'issued')
    .returning('refereeId')
    .execute();
  if (!withdrawn.length)
    throw conflict('none_unsigned', t('These receipts are already signed or withdrawn.'));
  return { ...batch, ...(await tellReferees(call, 'receipts.withdrawn', batch, withdrawn)) };
}
