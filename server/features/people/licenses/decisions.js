import { messages, t } from '@pelota/rules/language';
import { termUntil } from '@pelota/rules/people/licenses';
import { conflict } from '../../../http/errors.js';
import { notify } from '../../base/notifications/notify.js';
import { getMember } from '../accounts/users.js';
import { cancelRenewal, holdRenewal } from '../invoices/invoices.js';
import { applyForLicense, getLicense, knownCategory, lockLicense } from './licenses.js';
import { takeNumbers } from './numbers.js';

const ALREADY = messages({
  approved: 'This request has already been approved.',
  rejected: 'This request has already been rejected.',
});

const update = (db, id, changes) =>
  db.updateTable('licenses').set(changes).where('id', '=', id).execute();

/** Tells the holder what has become of the license, and gives it. */
async function announce(call, id, key) {
  const license = await getLicense(call, id);
  const { userId, type, category, expiresAt } = license;
  await notify(call, [userId], {
    kind: 'federation',
    key,
    values: { type, category, expiresAt },
    route: '/license',
  });
  return license;
}

async function decide(call, id, changes) {
  const { decision } = await lockLicense(call, id);
  if (decision !== 'requested') throw conflict('already_decided', ALREADY[decision]);
  await update(call.db, id, changes);
  return announce(call, id, `license.${changes.decision}`);
}

export async function approveLicense(call, id, expiresAt) {
  const number = (await getLicense(call, id)).number ?? (await takeNumbers(call.db, 1))[0];
  return decide(call, id, { decision: 'approved', number, ...termUntil(expiresAt) });
}

export const rejectLicense = (call, id) => decide(call, id, { decision: 'rejected' });

/** Applies and approves in one step, for a member who does not use the app. */
export async function grantLicense(call, { userId, expiresAt, ...request }) {
  const { id } = await applyForLicense(call, await getMember(call.db, userId), request);
  return approveLicense(call, id, expiresAt);
}

/** Holds the invoice before the license, as a payment does, so that neither waits for the other. */
export async function lockWithRenewal(call, id) {
  await holdRenewal(call.db, id);
  return lockLicense(call, id);
}

export async function changeLicense(call, id, { category: typed, expiresAt }) {
  const before = await lockWithRenewal(call, id);
  const category = typed && (await knownCategory(call.db, typed));
  if (expiresAt && before.decision !== 'approved')
    throw conflict('not_approved', t('Only an approved license has an expiry.'));

  if (category && category !== before.category) {
    await update(call.db, id, { category });
    await announce(call, id, 'license.newCategory');
  }
  if (expiresAt && expiresAt !== before.expiresAt) {
    await update(call.db, id, termUntil(expiresAt));
    await announce(call, id, 'license.newExpiry');
    if (expiresAt > before.expiresAt) await cancelRenewal(call, id);
  }
  return getLicense(call, id);
}

/** Ends a license now. Its holder may apply again, and keeps the number. */
export async function revokeLicense(call, id) {
  if ((await lockWithRenewal(call, id)).decision !== 'approved')
    throw conflict('not_approved', t('Only an approved license can be revoked.'));
  await update(call.db, id, { decision: 'rejected', revokedAt: call.now, expiresAt: null });
  await cancelRenewal(call, id);
  return announce(call, id, 'license.revoked');
}
