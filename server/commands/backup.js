import fs from 'node:fs';
import path from 'node:path';
import { assertDatabase } from '../db/open.js';
import { copyDatabase } from '../db/sqliteFiles.js';
import { readSettings } from '../settings.js';
import { StartError } from '../startError.js';

export default {
  usage: 'backup <file>',
  description: 'write a consistent copy of the embedded database, even while it is served',
  run(file) {
    const { databaseUrl, sqliteFile } = readSettings(process.env);
    const target = path.resolve(file);
    if (databaseUrl)
      throw new StartError('DATABASE_URL is set, so back up PostgreSQL with pg_dump.');
    assertDatabase({ sqliteFile });
    if (fs.existsSync(target))
      throw new StartError(`${target} already exists. Choose another name.`);
    try {
      copyDatabase(sqliteFile, target);
    } catch (error) {
      throw new StartError(`The backup was not written: ${error.message}.`);
    }
    console.log(`The backup is in ${target}`);
  },
};
