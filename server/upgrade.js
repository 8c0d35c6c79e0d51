import { fillInReceipts } from './features/receipts/receipts.js';
import { fillInReports } from './features/reports/asSigned.js';
import { rebuildAll } from './features/tables/rebuild.js';

/**
 * The part of an upgrade that needs today's rules and settings, which a migration must not depend
 * on. Each step finds its own unfinished work, so a server that is stopped meanwhile goes on with it.
 */
export async function finishUpgrade(call) {
  await fillInReports(call);
  await fillInReceipts(call);
  await rebuildAll(call.db, { now: call.now, onlyOutdated: true });
}
