import { t } from '@pelota/rules/language';
import { matchName, matchTitle } from '@pelota/rules/match/matches';
import { isStaff } from '@pelota/rules/people/accounts';
import { containsWords, newId, pageOf } from '../../../db/rows.js';
import { conflict, found, invalid, noAccess } from '../../../http/errors.js';
import { readSignature } from '../../../services/signatureReader.js';
import { notify } from '../../base/notifications/notify.js';
import { getMatch } from '../../competitions/matches/matches.js';
import { holdRegister, roleChecker } from '../../people/accounts/users.js';
import { assertClub } from '../../people/clubs/clubs.js';

const selectReceipts = db =>
  db
    .selectFrom('receipts')
    .innerJoin('users', 'users.id', 'receipts.refereeId')
    .leftJoin('matches', 'matches.id', 'receipts.matchId')
    .leftJoin('competitions', 'competitions.id', 'matches.competitionId')
    .leftJoin('teams as home', 'home.id', 'matches.homeTeamId')
    .leftJoin('teams as away', 'away.id', 'matches.awayTeamId')
    .select([
      'receipts.id',
      'refereeId',
      'matchId',
      'issuer',
      'receipts.clubName',
      'amountCents',
      'status',
      'issuedAt',
      'signedAt',
      'signatureImage',
      'asSigned',
      'fullName',
      'competitions.name as competitionName',
      'matches.scheduledAt as matchAt',
      'home.name as homeName',
      'away.name as awayName',
    ]);

/** A signed receipt keeps the names and the match's time that it was signed with. */
function toReceipt(row) {
  const receipt = { ...row, filledInAt: null, ...JSON.parse(row.asSigned) };
  return {
    ...receipt,
    matchTitle: row.matchId && matchTitle(receipt),
    matchName: row.matchId && matchName(receipt),
  };
}

const asSignedOf = (
  { fullName, homeName, awayName, competitionName, matchAt },
  filledInAt = null,
) => JSON.stringify({ fullName, homeName, awayName, competitionName, matchAt, filledInAt });

/** Fixes the names of each receipt that was signed without them, once, as they are today. */
export async function fillInReceipts({ db, now }) {
  const lacking = selectReceipts(db)
    .where('signedAt', 'is not', null)
    .where('asSigned', 'is', null);
  for (const row of await lacking.execute())
    await db
      .updateTable('receipts')
      .set({ asSigned: asSignedOf(toReceipt(row), now) })
      .where('id', '=', row.id)
      .execute();
}

/** A receipt, for its referee and for staff. */
export async function getReceipt({ db, user }, id) {
  const row = found(
    await selectReceipts(db).where('receipts.id', '=', id).executeTakeFirst(),
    'receipt',
  );
  if (row.refereeId !== user.id && !isStaff(user))
    throw noAccess(t('You have no access to this receipt.'));
  return toReceipt(row);
}

const newestFirst = query => query.orderBy('issuedAt', 'desc').orderBy('receipts.id');

export function listReceipts(db, { refereeId, status, search, cursor }) {
  const query = selectReceipts(db)
    .$if(Boolean(refereeId), q => q.where('refereeId', '=', refereeId))
    .$if(Boolean(status), q => q.where('status', '=', status))
    .$if(Boolean(search), q => q.where(containsWords('users.nameKey', search)));
  return pageOf(newestFirst(query), cursor, toReceipt);
}

/** A referee's unsigned receipts: the `id` and `amountCents` of the `batched` ones, and the `others` whole. */
export async function unsignedReceipts(db, refereeId) {
  const theirs = query => query.where('refereeId', '=', refereeId).where('status', '=', 'issued');
  const batched = await theirs(db.selectFrom('receipts'))
    .select(['id', 'amountCents'])
    .where('batchId', 'is not', null)
    .execute();
  const others = newestFirst(theirs(selectReceipts(db))).where('batchId', 'is', null);
  return { batched, others: (await pageOf(others, null, toReceipt)).items };
}

/** Makes issuing wait for any other, and for a merge or an erasure that moves a referee's matches. */
export const holdIssuing = holdRegister;

async function assertNotInBatch(db, { matchId, refereeId }) {
  const issued = await db
    .selectFrom('receipts')
    .select('id')
    .where(eb => eb.and({ matchId, refereeId }))
    .where('batchId', 'is not', null)
    .executeTakeFirst();
  if (issued)
    throw conflict(
      'already_issued',
      t('This referee already has a receipt for this match. Issue anything extra from Receipts.'),
    );
}

/** A receipt keeps the name that its club had when it was issued, whatever becomes of the club. */
async function issuingClubName(db, issuer, clubId) {
  if (!clubId) return null;
  if (issuer !== 'club') throw invalid({ clubId: t("Only a club's receipt names a club.") });
  await assertClub(db, clubId);
  const club = db.selectFrom('clubs').select('name').where('id', '=', clubId);
  return (await club.executeTakeFirst()).name;
}

export async function issueReceipt(call, { clubId, ...receipt }) {
  const { db, now } = call;
  const { refereeId, matchId, amountCents } = receipt;
  await holdIssuing(db);
  if (!(await roleChecker(db, [refereeId]))(refereeId, 'referee'))
    throw invalid({ refereeId: t('This person is not a validated referee.') });
  if (matchId) {
    await getMatch(db, matchId);
    await assertNotInBatch(db, receipt);
  }
  const clubName = await issuingClubName(db, receipt.issuer, clubId);
  const id = newId();
  await db
    .insertInto('receipts')
    .values({ ...receipt, id, clubName, status: 'issued', issuedAt: now })
    .execute();
  await notify(call, [refereeId], {
    kind: 'federation',
    key: 'receipt.issued',
    values: { amountCents },
    route: `/receipts/${id}`,
  });
  return getReceipt(call, id);
}

/** Runs an update or a delete on the receipt only if it is in the status `from`. */
async function onlyFrom(from, statement, id, refusal) {
  const changed = await statement
    .where('id', '=', id)
    .where('status', '=', from)
    .returning('id')
    .executeTakeFirst();
  if (!changed) throw conflict(`receipt_not_${from}`, refusal);
}

export async function signReceipt(call, id, image) {
  const asSigned = asSignedOf(await getReceipt(call, id));
  const signing = call.db
    .updateTable('receipts')
    .set({ status: 'signed', signedAt: call.now, signatureImage: readSignature(image), asSigned });
  await onlyFrom('issued', signing, id, t('This receipt is already signed.'));
  return getReceipt(call, id);
}

export async function markReceiptPaid(call, id) {
  await getReceipt(call, id);
  await onlyFrom(
    'signed',
    call.db.updateTable('receipts').set({ status: 'paid' }),
    id,
    t('A receipt is paid once, after its referee has signed it.'),
  );
  return getReceipt(call, id);
}

export async function deleteReceipt(call, id) {
  await getReceipt(call, id);
  await onlyFrom(
    'issued',
    call.db.deleteFrom('receipts'),
    id,
    t('A signed receipt cannot be deleted.'),
  );
}
