import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { LOCK_WAIT_MS } from './sqlite.js';

/** Gives what `work(sqlite)` gives on a database file as it is, with no migration. */
export function withFile(file, work, timeout = LOCK_WAIT_MS) {
  const sqlite = new Database(file, { fileMustExist: true, timeout });
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
}

/** The copy gets its name only once it is whole and on disk. */
export function copyDatabase(source, target) {
  const partial = `${target}.partial`;
  fs.mkdirSync(path.dirname(target), { recursive: true, mode: 0o700 });
  const descriptor = fs.openSync(partial, 'w', 0o600);
  try {
    withFile(source, sqlite => sqlite.prepare('vacuum into ?').run(partial));
    fs.fsyncSync(descriptor);
    fs.renameSync(partial, target);
  } finally {
    fs.closeSync(descriptor);
    fs.rmSync(partial, { force: true });
  }
}

/** Whether another process has the database open. */
export function isInUse(file) {
  try {
    withFile(file, sqlite => sqlite.exec('pragma locking_mode = exclusive; begin exclusive'), 0);
    return false;
  } catch (error) {
    return Boolean(error.code?.startsWith('SQLITE_BUSY'));
  }
}

// A log that is left behind would be applied to the next database of that name.
const endingsOf = file => ['', '-wal', '-shm'].filter(ending => fs.existsSync(file + ending));

export function moveDatabase(source, target) {
  for (const ending of endingsOf(source)) fs.renameSync(source + ending, target + ending);
}

export function removeDatabase(file) {
  for (const ending of endingsOf(file)) fs.rmSync(file + ending);
}
