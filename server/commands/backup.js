import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { readSettings } from '../settings.js';
import { StartError } from '../startError.js';

/** The copy gets its name only once it is whole and on disk. */
function copyDatabase(source, target) {
  const partial = `${target}.partial`;
  fs.mkdirSync(path.dirname(target), { recursive: true });
  const descriptor = fs.openSync(partial, 'w', 0o600);
  const sqlite = new Database(source, { timeout: 15000 });
  try {
    sqlite.prepare('vacuum into ?').run(partial);
    fs.fsyncSync(descriptor);
    fs.renameSync(partial, target);
  } finally {
    sqlite.close();
    fs.closeSync(descriptor);
    fs.rmSync(partial, { force: true });
  }
}

export default {
  usage: 'backup <file>',
  description: 'write a consistent copy of the embedded database, even while it is served',
  run(file) {
    const { databaseUrl, sqliteFile } = readSettings(process.env);
    const target = path.resolve(file);
    if (databaseUrl)
      throw new StartError('DATABASE_URL is set, so back up PostgreSQL with pg_dump.');
    if (!fs.existsSync(sqliteFile))
      throw new StartError(`There is no database at ${sqliteFile}. Check DATA_DIR.`);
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
