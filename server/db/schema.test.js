import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openDatabase } from './open.js';
import { IN_MEMORY } from './sqlite.js';

test('every foreign key has an index, so that no delete reads a whole table', async t => {
  const db = await openDatabase({ sqliteFile: IN_MEMORY });
  t.after(() => db.destroy());
  const { rows } = await sql`
    select t.name, k."from" from sqlite_schema t, pragma_foreign_key_list(t.name) k
    where not exists (
      select 1 from pragma_index_list(t.name) i, pragma_index_info(i.name) c
      where not i.partial and c.seqno = 0 and c.name = k."from")`.execute(db);
  assert.deepEqual(rows, []);
});
