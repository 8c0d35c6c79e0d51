import fs from 'node:fs';
import { plural } from '@pelota/rules/text';
import { openDatabase } from '../db/open.js';
import { rebuildAll } from '../features/competitions/facts/rebuild.js';
import { readSettings } from '../settings.js';
import { StartError } from '../startError.js';

export default {
  usage: 'rebuild',
  description: 'derive every stored table again from the signed reports',
  async run() {
    const settings = readSettings(process.env);
    if (!settings.databaseUrl && !fs.existsSync(settings.sqliteFile))
      throw new StartError(`There is no database at ${settings.sqliteFile}. Check DATA_DIR.`);
    const db = await openDatabase(settings);
    const differences = await rebuildAll({ db, settings }).finally(() => db.destroy());
    for (const line of differences) console.log(line);
    console.log(
      differences.length
        ? `Mended ${plural(differences.length, 'difference')}.`
        : 'No differences: every table agrees with the signed reports.',
    );
  },
};
