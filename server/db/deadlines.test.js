import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { sql } from 'kysely';
import pg from 'pg';
import { HOME_WIN, refused } from '../testing/checks.js';
import { scratchDatabase } from '../testing/database.js';
import { addFixedRecords } from '../testing/records.js';
import { Served, until } from '../testing/served.js';
import { stallingProxy } from '../testing/stallingProxy.js';
import { openDatabase } from './open.js';

/** Longer than a statement, a wait for a lock, or a silent connection may take. */
const PAST_DEADLINES = 'select pg_sleep(13)';
const WAITING = `select from pg_locks
  where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;

/** A league served through a proxy that can `stall()`, with an `other` connection beside it. */
async function serveLeague(t) {
  const database = await scratchDatabase();
  const { databaseUrl, stall } = await stallingProxy(t, database.databaseUrl);
  const served = await (await Served.prepare(t, { DATABASE_URL: databaseUrl })).start();
  const other = new pg.Client(database.databaseUrl);
  t.after(() => other.end().then(database.drop));
  await other.connect();
  const f = await served.driver();
  return Object.assign(f, await addFixedRecords(f), { served, stall, other });
}

const skip = !process.env.TEST_DATABASE_URL && 'needs TEST_DATABASE_URL';

// These mostly wait, so they do it side by side.
describe('deadlines on PostgreSQL', { skip, concurrency: true, timeout: 180000 }, () => {
  test('when connections stall, /health says so before any call gives up, and the server mends', async t => {
    const f = await serveLeague(t);
    const readAtOnce = (length, read) => Promise.all(Array.from({ length }, read));
    await readAtOnce(30, () => f.player.get('/me/matches'));
    f.stall();

    let gaveUp = false;
    const reading = refused(f.guest.get('/clubs'), 500).finally(() => (gaveUp = true));
    await refused(f.referee.get('/health'), 503);
    assert.equal(gaveUp, false);
    await readAtOnce(10, () => f.player.send('GET', '/me/matches'));
    await reading;
    assert.match(f.served.log, /connection stalled/);

    await until(async () => (await f.guest.send('GET', '/health')).status === 200);
    await readAtOnce(30, () => f.player.get('/me/matches'));
    assert.equal((await f.sign(f.match, HOME_WIN)).status, 'signed');
    f.stall();
    assert.equal(await f.served.stop(), 0);
  });

  test('a save that stalls while it holds its competition does not hold it for good', async t => {
    const f = await serveLeague(t);
    await f.other.query('begin; select from competitions for update');
    const saving = refused(f.save(f.match, HOME_WIN), 500);
    await until(async () => (await f.other.query(WAITING)).rowCount);
    f.stall();
    await f.other.query('commit');
    await saving;
    assert.equal((await f.sign(f.match, HOME_WIN)).status, 'signed');
  });

  test('a save and a rebuild outwait a lock that is held past the deadlines', async t => {
    const f = await serveLeague(t);
    await f.other.query('begin; select from competitions for update');
    const [saving, rebuilding] = [f.save(f.match, HOME_WIN), f.served.run('rebuild')];
    await until(async () => (await f.other.query(WAITING)).rowCount);
    await f.other.query(`${PAST_DEADLINES}; commit`);
    assert.equal((await saving).revision, 1);
    assert.match((await rebuilding).output, /^No differences/);
  });

  test('a migration may take as long as it needs while another server waits, and a query may not', async t => {
    const database = await scratchDatabase();
    const slowly = db => sql.raw(PAST_DEADLINES).execute(db);
    const open = () => openDatabase(database, [{ name: 'slow', up: slowly }]);
    const [db, second] = await Promise.all([open(), open()]);
    t.after(() => Promise.all([db.destroy(), second.destroy()]).then(database.drop));
    await assert.rejects(slowly(db), /statement timeout/);
    assert.deepEqual(await db.selectFrom('migrations').selectAll().execute(), [{ name: 'slow' }]);
  });
});
