import fs from 'node:fs';
import path from 'node:path';
import { loadPostgres } from '../db/loadPostgres.js';
import { assertDatabase, openDatabase, withoutDeadlines } from '../db/open.js';
import { NUMBERS_SKIPPED, readReplaced, secureRestored } from '../db/restored.js';
import {
  copyDatabase,
  isInUse,
  moveDatabase,
  removeDatabase,
  withFile,
} from '../db/sqliteFiles.js';
import { eraseMember } from '../features/overviews/mergeAndErase/erasing.js';
import { readSettings } from '../settings.js';
import { StartError } from '../startError.js';
import { transact } from '../transact.js';
import { finishUpgrade } from '../upgrade.js';

function readNumber(text) {
  if (text === undefined) return undefined;
  if (!/^\d{1,9}$/.test(text))
    throw new StartError('--last-license must be a whole number of at most 9 digits.');
  return Number(text);
}

async function secure(database, settings, known) {
  const db = await openDatabase(database);
  try {
    const outcome = await db.transaction().execute(inner => secureRestored(inner, known));
    const call = { db, settings, now: new Date().toISOString() };
    // An old backup's signed reports must take their names before anyone's is gone.
    if (outcome.erasedIds.length) await finishUpgrade(call);
    for (const id of outcome.erasedIds) await transact(call, inner => eraseMember(inner, id));
    return outcome;
  } finally {
    await db.destroy();
  }
}

function copyBackup(backup, target) {
  try {
    copyDatabase(backup, target);
    withFile(target, sqlite => sqlite.prepare('select 1 from migrations, "signIns"'));
  } catch (error) {
    throw new StartError(`${backup} cannot be copied as a pelota backup: ${error.message}.`);
  }
}

/** Gives what `work(copy)` gives, on a copy of the backup, so that migrating leaves the backup as it is. */
async function withCopy(backup, sqliteFile, work) {
  if (isInUse(sqliteFile)) throw new StartError('The database is in use. Stop the server first.');
  const copy = `${sqliteFile}.restoring`;
  try {
    removeDatabase(copy);
    copyBackup(backup, copy);
    return await work(copy);
  } finally {
    removeDatabase(copy);
  }
}

function replaceEmbedded(copy, sqliteFile) {
  const kept = `${sqliteFile}.replaced-${new Date().toISOString().replace(/\W/g, '')}`;
  moveDatabase(sqliteFile, kept);
  moveDatabase(copy, sqliteFile);
  if (fs.existsSync(kept)) console.log(`The replaced database is kept as ${kept}`);
}

/** Loads the copy, all or nothing. */
async function fillPostgres(copy, databaseUrl) {
  const source = await openDatabase({ sqliteFile: copy });
  try {
    await withoutDeadlines(databaseUrl, database =>
      database.transaction().execute(db => loadPostgres(db, source)),
    );
  } catch (error) {
    throw new StartError(`Nothing was loaded into PostgreSQL: ${error.message || error.code}.`);
  } finally {
    await source.destroy();
  }
}

/** Nothing is replaced until the copy is whole, migrated and safe. */
function restore(backup, settings, lastLicense) {
  const { databaseUrl, sqliteFile } = settings;
  return withCopy(backup, sqliteFile, async copy => {
    const known = { replaced: readReplaced(sqliteFile), lastLicense };
    const outcome = await secure({ sqliteFile: copy }, settings, known);
    await (databaseUrl ? fillPostgres(copy, databaseUrl) : replaceEmbedded(copy, sqliteFile));
    return outcome;
  });
}

/** Nothing has happened since the file was written, so nothing needs to be made safe. */
async function move(file, { databaseUrl, sqliteFile }, lastLicense) {
  if (!file || !databaseUrl || lastLicense !== undefined)
    throw new StartError('--move needs a file and DATABASE_URL, and takes no --last-license.');
  if (isInUse(file)) throw new StartError(`${file} is in use. Stop the server first.`);
  await withCopy(path.resolve(file), sqliteFile, copy => fillPostgres(copy, databaseUrl));
  console.log('Moved, with every sign-in and license number. Keep DATABASE_URL set from now on.');
}

const checklist = ({ staff, lastNumber, guessed, erasedIds, knewEveryone }) => [
  `Staff accounts: ${staff.join(', ') || 'none'}. Run staff-remove for anyone who has left, before you start the server.`,
  knewEveryone
    ? `Members erased since the backup, and now erased again: ${erasedIds.length}.`
    : 'It could not be told who was erased since the backup. Erase them again. Members must sign in again too.',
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
  options: {
    '--last-license <number>': 'the highest license number that was ever given',
    '--move': 'the file is the latest state: load it into PostgreSQL exactly as it is',
  },
  async run(file, options) {
    const settings = readSettings(process.env);
    const lastLicense = readNumber(options.lastLicense);
    if (options.move) return move(file, settings, lastLicense);
    if (!file) assertDatabase(settings);
    const outcome = await (file
      ? restore(path.resolve(file), settings, lastLicense)
      : secure(settings, settings, { lastLicense }));
    console.log('Restored. Staff must sign in again, and no earlier sign-in link works. To check:');
    for (const line of checklist(outcome)) console.log(`- ${line}`);
  },
};
