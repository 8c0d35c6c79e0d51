import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import pg from 'pg';
import { openDatabase } from '../db/open.js';
import { insertAll } from '../db/rows.js';
import { withFile } from '../db/sqliteFiles.js';
import { newUserRow } from '../features/people/accounts/users.js';
import { HOME_WIN, column, refused } from '../testing/checks.js';
import { RELEASES, scratchDatabase, unpack } from '../testing/database.js';
import { addFixedRecords } from '../testing/records.js';
import { Served, scratchFolder } from '../testing/served.js';

const PNG = fs.readFileSync(new URL('../demo/images/cup.png', import.meta.url));

const nextNumber = async f => (await f.license(await f.member('Ane Lasa'))).number;

/** Points `served` at a new, empty PostgreSQL. Gives a function that gives a query's rows there. */
async function switchToPostgres(t, served) {
  const { databaseUrl, drop } = await scratchDatabase();
  served.env.DATABASE_URL = databaseUrl;
  const client = new pg.Client(databaseUrl);
  t.after(() => client.end().then(drop));
  await client.connect();
  return async text => (await client.query(text)).rows;
}

const TABLES = 'select tablename from pg_tables where schemaname = current_schema()';

/** A table's rows as sorted text. A stage is named by its place, since an upgrade makes up its id. */
async function contentOf(query, table) {
  const stages = await query('select * from stages');
  const places = new Map(stages.map(each => [each.id, [each.competitionId, each.position]]));
  return (await query(`select * from "${table}"`))
    .map(row =>
      JSON.stringify(
        Object.keys(row)
          .sort()
          .map(key => [key, places.get(row[key]) ?? row[key]]),
      ),
    )
    .sort();
}

/** Asserts that PostgreSQL has the tables of a file, and in each the same rows. */
async function assertSameRows(query, file, tables = () => true) {
  const inFile = text => withFile(file, sqlite => sqlite.prepare(text).all());
  const names = column(inFile("select name from sqlite_schema where type = 'table'"), 'name');
  assert.deepEqual(column(await query(TABLES), 'tablename').sort(), names.sort());
  for (const name of names.filter(tables))
    assert.deepEqual(await contentOf(query, name), await contentOf(inFile, name), name);
}

/** A federation served from the embedded database, with a signed report and a license. */
async function embedded(t) {
  const served = await (await Served.prepare(t)).start();
  const f = await served.driver();
  Object.assign(f, await addFixedRecords(f));
  await f.sign(f.match, HOME_WIN);
  const lastNumber = Number(await nextNumber(f));
  return { served, f, lastNumber, file: path.join(served.env.DATA_DIR, 'pelota.sqlite') };
}

/** Members who were each merged into one that comes hundreds of rows later. */
async function addMerged(sqliteFile) {
  const db = await openDatabase({ sqliteFile });
  const rows = Array.from({ length: 500 }, (_, n) =>
    newUserRow(new Date().toISOString(), { fullName: `Iñaki 🥎 ${n}`, roles: ['player'] }),
  );
  await insertAll(db, 'users', rows);
  await db
    .updateTable('users')
    .set({ mergedIntoId: rows[499].id })
    .where('id', '=', rows[0].id)
    .execute();
  await db.destroy();
}

test('--move is refused without a file and a PostgreSQL', async t => {
  const served = await Served.prepare(t);
  for (const words of [['--move'], ['--move', 'pelota.sqlite']])
    assert.match((await served.run('restore', ...words)).output, /--move needs/);
});

const skip = !process.env.TEST_DATABASE_URL && 'needs TEST_DATABASE_URL';

describe('restore into PostgreSQL', { skip }, () => {
  test('a move keeps every row, every sign-in and the next license number', async t => {
    const { served, f, lastNumber, file } = await embedded(t);
    const news = await f.staff.post('/staff/news', { title: 'Title', body: 'Text' });
    const large = Buffer.concat([PNG, Buffer.alloc(4e6, 7)]);
    const { imageUrl } = await f.staff.put(`/staff/news/${news.id}/image`, large, {
      'content-type': 'image/png',
    });
    await addMerged(file);
    const standings = () => f.guest.list(`/competitions/${f.league.id}/standings`);
    const before = await standings();

    const query = await switchToPostgres(t, served);
    assert.match((await served.run('restore', '--move', file)).output, /Stop the server/);
    await served.stop('SIGKILL');
    assert.match((await served.run('restore', '--move', file)).output, /^Moved/);
    await assertSameRows(query, file);
    // A sequence would have to be set past the rows that were loaded.
    assert.deepEqual(
      await query('select from pg_sequences where schemaname = current_schema()'),
      [],
    );
    await assert.rejects(query('delete from users'), /foreign key/);

    await served.start();
    assert.deepEqual(await standings(), before);
    assert.ok(large.equals(Buffer.from(await (await fetch(imageUrl)).arrayBuffer())));
    assert.equal(Number(await nextNumber(f)), lastNumber + 1);
    await f.sign(await f.schedule(f.league, f.away, f.home), HOME_WIN);
    assert.notDeepEqual(await standings(), before);
    assert.match((await served.run('rebuild')).output, /^No differences/);
  });

  test('a backup is made safe as in any restore, by what the embedded database still knows', async t => {
    const { served, f, lastNumber } = await embedded(t);
    const backup = path.join(scratchFolder(t), 'backup.sqlite');
    await served.run('backup', backup);
    await nextNumber(f);
    await f.player.post('/auth/sign-out');
    await served.stop();

    const query = await switchToPostgres(t, served);
    assert.match((await served.run('restore', backup)).output, /^Restored/);
    withFile(backup, sqlite => sqlite.exec('update notifications set "mailAt" = null'));
    await assertSameRows(query, backup, name => !/^(signIn|lastLicenseNumber)/.test(name));
    await served.start();
    for (const user of [f.staff, f.player]) await refused(user.get('/me'), 401);
    assert.equal((await f.referee.get('/me')).id, f.referee.id);
    f.staff = await f.as(f.staff);
    assert.equal(Number(await nextNumber(f)), lastNumber + 2);
  });

  test('a load that fails leaves PostgreSQL empty, and one that has tables is left alone', async t => {
    const { served, file } = await embedded(t);
    await served.stop();
    const query = await switchToPostgres(t, served);
    const move = () => served.run('restore', '--move', file);
    const change = text =>
      withFile(file, sqlite => sqlite.exec(`pragma foreign_keys = off; ${text}`));

    change("insert into favorites values ('nobody', 'none')");
    const { code, output } = await move();
    assert.equal(code, 1);
    assert.match(output, /^pelota: Nothing was loaded into PostgreSQL: .*favorites.*\n$/);
    assert.deepEqual(await query(TABLES), []);
    assert.deepEqual(fs.readdirSync(served.env.DATA_DIR).sort(), ['outbox', 'pelota.sqlite']);

    change('delete from favorites');
    assert.equal((await move()).code, 0);
    await query("update clubs set name = 'Since the move'");
    assert.match((await move()).output, /already has tables/);
    assert.deepEqual(await query('select distinct name from clubs'), [{ name: 'Since the move' }]);
  });

  for (const release of fs.readdirSync(RELEASES))
    test(`a backup of ${release} arrives as its upgrade would leave it, and is served`, async t => {
      const { sqliteFile, drop } = unpack(release);
      t.after(drop);
      const served = await Served.prepare(t);
      const query = await switchToPostgres(t, served);
      assert.match((await served.run('restore', '--move', sqliteFile)).output, /^Moved/);

      await (await openDatabase({ sqliteFile })).destroy();
      await assertSameRows(query, sqliteFile);

      await served.start();
      const { items } = (await served.send({ url: '/competitions' })).body;
      assert.equal(items.length, (await query('select from competitions')).length);
      assert.match((await served.run('rebuild')).output, /^No differences/);
    });
});
