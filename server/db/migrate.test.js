import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scratchFolder } from '../testing/served.js';
import { runScript } from './migrate.js';
import { openDatabase } from './open.js';
import { countOf } from './rows.js';

const FAMILY = `
  create table parents (id text primary key);
  create table children (parent text references parents on delete cascade);
  insert into parents values ('a');
  insert into children values ('a')`;

const rebuilding = rowsKept => `
  create table copy (id text primary key, note text);
  insert into copy (id) select id from parents limit ${rowsKept};
  drop table parents;
  alter table copy rename to parents`;

/** Gives a function that opens one SQLite file with the given scripts as its migrations. */
function opener(t) {
  const sqliteFile = `${scratchFolder(t)}/pelota.sqlite`;
  return async (...scripts) => {
    const db = await openDatabase(
      { sqliteFile },
      scripts.map((script, index) => ({
        name: String(index),
        up: each => runScript(each, script),
      })),
    );
    t.after(() => db.destroy());
    return db;
  };
}

test('a migration that rebuilds a table keeps its children, and deletes cascade again afterwards', async t => {
  const db = await opener(t)(FAMILY, rebuilding(1));
  assert.equal(await countOf(db.selectFrom('children')), 1);
  await db.deleteFrom('parents').execute();
  assert.equal(await countOf(db.selectFrom('children')), 0);
});

test('a migration that would leave an orphan changes nothing', async t => {
  const open = opener(t);
  await open(FAMILY);
  await assert.rejects(open(FAMILY, rebuilding(0)), /children without their parents/);
  assert.equal(await countOf((await open(FAMILY)).selectFrom('parents')), 1);
});
