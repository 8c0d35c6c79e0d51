import fs from 'node:fs';
import path from 'node:path';
import { assertDatabase, openDatabase } from '../db/open.js';
import { NUMBERS_SKIPPED, readReplaced, secureRestored } from '../db/restored.js';
import {
  copyDatabase,
  isInUse,
  moveDatabase,
  removeDatabase,
  withFile,
} from '../db/sqliteFiles.js';
import { readSettings } from '../settings.js';
import { StartError } from '../startError.js';

function readNumber(text) {
  if (text === undefined) return undefined;
  if (!/^\d{1,9}$/.test(text))
    throw new StartError('--last-license must be a whole number of at most 9 digits.');
  return Number(text);
}

async function secure(database, known) {
  const db = await openDatabase(database);
  return secureRestored(db, known).finally(() => db.destroy());
}

function copyBackup(backup, target) {
  try {
    copyDatabase(backup, target);
    withFile(target, sqlite => sqlite.prepare('select 1 from migrations, "signIns"'));
  } catch (error) {
    throw new StartError(`${backup} cannot be copied as a pelota backup: ${error.message}.`);
  }
}

/** Nothing is replaced until the copy is whole, migrated and safe. */
async function replaceWith(backup, { databaseUrl, sqliteFile }, lastLicense) {
  if (databaseUrl)
    throw new StartError(
      'DATABASE_URL is set. Load the dump into PostgreSQL, then run restore with no file.',
    );
  if (isInUse(sqliteFile)) throw new StartError('The database is in use. Stop the server first.');
  const copy = `${sqliteFile}.restoring`;
  const kept = `${sqliteFile}.replaced-${new Date().toISOString().replace(/\W/g, '')}`;
  try {
    removeDatabase(copy);
    copyBackup(backup, copy);
    const replaced = readReplaced(sqliteFile);
    const outcome = await secure({ sqliteFile: copy }, { replaced, lastLicense });
    moveDatabase(sqliteFile, kept);
    moveDatabase(copy, sqliteFile);
    if (fs.existsSync(kept)) console.log(`The replaced database is kept as ${kept}`);
    return outcome;
  } finally {
    removeDatabase(copy);
  }
}

const checklist = ({ staff, lastNumber, guessed }) => [
  `Staff accounts: ${staff.join(', ') || 'none'}. Run staff-remove for anyone who has left, before you start the server.`,
  guessed
    ? `License numbers go on from ${lastNumber + 1}, skipping ${NUMBERS_SKIPPED} that may have been given since the backup. If more were, run: pelota restore --last-license NUMBER`
    : `License numbers go on from ${lastNumber + 1}.`,
  "Enter again the licenses given since the backup, and the changes to members' addresses, roles and validation.",
  "Compare pending invoices with the bank's records and unpaid receipts with your own, so that nothing is paid twice.",
  'Reports signed since the backup must be signed again. To do lists the matches that have no result.',
];

export default {
  usage: 'restore [file]',
  description: 'put a backup in place, or with no file make safe one that is already loaded',
  options: { '--last-license <number>': 'the highest license number that was ever given' },
  async run(file, options) {
    const settings = readSettings(process.env);
    const lastLicense = readNumber(options.lastLicense);
    if (!file) assertDatabase(settings);
    const outcome = await (file
      ? replaceWith(path.resolve(file), settings, lastLicense)
      : secure(settings, { lastLicense }));
    console.log('Restored. Staff must sign in again, and no earlier sign-in link works. To check:');
    for (const line of checklist(outcome)) console.log(`- ${line}`);
  },
};
