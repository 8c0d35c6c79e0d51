import { setImmediate as letOthersRun } from 'node:timers/promises';
import { inBatches } from '../../../db/rows.js';

/** Does `work` for each of many items, and lets the server answer other calls in between. */
export const inTurns = (items, work) =>
  inBatches(items, async some => {
    for (const item of some) work(item);
    await letOthersRun();
  });
