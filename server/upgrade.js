import { refreshLabelKeys } from './features/base/labels/labels.js';
import { rebuildAll } from './features/competitions/facts/rebuild.js';
import { fillInReceipts } from './features/matchDay/receipts/receipts.js';
import { fillInReports } from './features/matchDay/reports/asSigned.js';
import { refreshUserKeys } from './features/people/accounts/users.js';
import { refreshClubKeys } from './features/people/clubs/clubs.js';
import { transact } from './transact.js';

/**
 * The part of an upgrade that needs today's rules and settings, which a migration must not depend
 * on. Each step finds its own unfinished work, so a server that is stopped meanwhile goes on with it.
 */
export async function finishUpgrade(call) {
  await transact(call, refreshUserKeys);
  await refreshClubKeys(call.db);
  await refreshLabelKeys(call.db);
  await rebuildAll(call, { onlyOutdated: true });
  let filled;
  do filled = await transact(call, fillInReports);
  while (filled);
  await transact(call, fillInReceipts);
}
