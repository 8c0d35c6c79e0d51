import { setTimeout as sleep } from 'node:timers/promises';
import { tn } from '@pelota/rules/language';
import { assertDatabase, openDatabase } from '../db/open.js';
import { LOCK_RETRY_MS } from '../db/sqlite.js';
import { rebuildAll } from '../features/competitions/facts/rebuild.js';
import { readSettings } from '../settings.js';

/** Leaves the write lock free for long enough that a waiting server gets it. */
const giveWay = () => sleep(5 * LOCK_RETRY_MS);

export default {
  usage: 'rebuild',
  description: 'derive every stored table again from the signed reports',
  async run() {
    const settings = readSettings(process.env);
    assertDatabase(settings);
    const db = await openDatabase(settings);
    const differences = await rebuildAll({ db, settings }, { afterEach: giveWay }).finally(() =>
      db.destroy(),
    );
    for (const line of differences) console.log(line);
    console.log(
      differences.length
        ? tn(differences.length, 'Mended {{count}} difference.', 'Mended {{count}} differences.')
        : 'No differences: every table agrees with the signed reports.',
    );
  },
};
