import { setImmediate as letOthersRun } from 'node:timers/promises';

const TURN_MS = 10;

/** Does `work` for each of many items, and lets the server answer other calls in between. */
export async function eachWithPauses(items, work) {
  let turnEnds = performance.now() + TURN_MS;
  for (const item of items) {
    work(item);
    if (performance.now() < turnEnds) continue;
    await letOthersRun();
    turnEnds = performance.now() + TURN_MS;
  }
}
