import { once } from 'node:events';
import { LRUCache } from 'lru-cache';
import { raiseEditions } from './editions.js';

/** No reply depends on this scope. */
const PROBE = 'health';

/** Less than the app waits for `/health`. */
const PATIENCE_MS = 3000;

async function tooLate() {
  await once(AbortSignal.timeout(PATIENCE_MS), 'abort');
  throw new Error(`no answer in ${PATIENCE_MS} ms`);
}

/** Gives a function that says whether the database takes a write in time. It tries at most once a second. */
export function writeProbe(db, log) {
  const outcomes = new LRUCache({
    max: 1,
    ttl: 1000,
    async fetchMethod() {
      try {
        await Promise.race([raiseEditions(db, [PROBE]), tooLate()]);
        return true;
      } catch (error) {
        log.error(`The database cannot be written: ${error.message || error.code}`);
        return false;
      }
    },
  });
  return () => outcomes.fetch(PROBE);
}
