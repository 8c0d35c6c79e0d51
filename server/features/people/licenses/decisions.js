import { conflict } from '../../../http/errors.js';
import { notify } from '../../base/notifications/notify.js';
import { getMember } from '../accounts/users.js';
import { applyForLicense, getLicense, lockLicense } from './licenses.js';
import { takeNumbers } from './numbers.js';

async function decide(call, id, changes) {
  const { userId, type, decision } = await lockLicense(call, id);
  if (decision !== 'requested')
    throw conflict('already_decided', `This request has already been ${decision}.`);
  await call.db.updateTable('licenses').set(changes).where('id', '=', id).execute();
  await notify(call, [userId], {
    kind: 'federation',
    key: `license.${changes.decision}`,
    values: { type },
    route: '/license',
  });
  return getLicense(call, id);
}

export async function approveLicense(call, id, expiresAt) {
  const [number] = await takeNumbers(call.db, 1);
  return decide(call, id, { decision: 'approved', number, expiresAt });
}

export const rejectLicense = (call, id) => decide(call, id, { decision: 'rejected' });

/** Applies and approves in one step, for a member who does not use the app. */
export async function grantLicense(call, { userId, expiresAt, ...request }) {
  const { id } = await applyForLicense(call, await getMember(call.db, userId), request);
  return approveLicense(call, id, expiresAt);
}

export async function correctExpiry(call, id, expiresAt) {
  if ((await lockLicense(call, id)).decision !== 'approved')
    throw conflict('not_approved', 'Only an approved license has an expiry.');
  await call.db.updateTable('licenses').set({ expiresAt }).where('id', '=', id).execute();
  return getLicense(call, id);
}
