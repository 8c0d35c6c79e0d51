import { LRUCache } from 'lru-cache';
import { raiseEditions } from './editions.js';

/** No reply depends on this scope. */
const PROBE = 'health';

/** Gives a function that says whether the database takes a write. It tries at most once a second. */
export function writeProbe(db, log) {
  const outcomes = new LRUCache({
    max: 1,
    ttl: 1000,
    async fetchMethod() {
      try {
        await raiseEditions(db, [PROBE]);
        return true;
      } catch (error) {
        log.error(`The database cannot be written: ${error.message || error.code}`);
        return false;
      }
    },
  });
  return () => outcomes.fetch(PROBE);
}
