import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import pg from 'pg';
import { SIGNATURE } from '../demo/driver.js';
import { rebuildAll } from '../features/competitions/facts/rebuild.js';
import { HOME_WIN, openLeague, refused } from '../testing/checks.js';
import { scratchDatabase } from '../testing/database.js';
import { addFixedRecords } from '../testing/records.js';
import { Served, until } from '../testing/served.js';
import { transact } from '../transact.js';
import { holdRow } from './rows.js';

const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);
const EMBEDDED = { skip: ON_POSTGRES && 'about the embedded database' };
const POSTGRES = { skip: !ON_POSTGRES && 'needs TEST_DATABASE_URL' };

async function serveLeague(t, settings) {
  const served = await (await Served.prepare(t, settings)).start();
  const f = await served.driver();
  return Object.assign(f, await addFixedRecords(f), { served });
}

function openFile(t, { served }) {
  const sqlite = new Database(path.join(served.env.DATA_DIR, 'pelota.sqlite'));
  t.after(() => sqlite.close());
  return sqlite;
}

test(
  'while another process writes, reads are answered and a save waits its turn',
  EMBEDDED,
  async t => {
    const f = await serveLeague(t);
    const other = openFile(t, f).exec('begin immediate');
    let saved = false;
    const saving = f.save(f.match, HOME_WIN).finally(() => (saved = true));
    for (let read = 0; read < 20; read++) await f.player.get('/me/matches');
    assert.equal(saved, false);
    other.exec('commit');
    assert.equal((await saving).revision, 1);
  },
);

test(
  'with no room on the disk, members still read, /health says so, and all mends by itself',
  { skip: EMBEDDED.skip || (process.platform !== 'linux' && 'needs prlimit') },
  async t => {
    const f = await serveLeague(t);
    const limitFiles = bytes =>
      execFileSync('prlimit', [`--pid=${f.served.process.pid}`, `--fsize=${bytes}:`]);
    openFile(t, f).prepare('update "signIns" set "usedAt" = ?').run(f.inDays(-1));
    limitFiles(0);

    assert.equal((await f.player.list('/me/matches'))[0].id, f.match.id);
    await refused(f.save(f.match, HOME_WIN), 500);
    await refused(f.guest.get('/health'), 503, /cannot be written/);
    assert.doesNotMatch(f.served.log, /cannot rollback/);

    limitFiles('unlimited');
    assert.equal((await f.sign(f.match, HOME_WIN)).status, 'signed');
    await until(async () => (await f.guest.send('GET', '/health')).status === 200);
  },
);

test(
  'a connection that PostgreSQL ends in the middle of a save fails only that save',
  POSTGRES,
  async t => {
    const { databaseUrl, drop } = await scratchDatabase();
    const f = await serveLeague(t, { DATABASE_URL: databaseUrl });
    const other = new pg.Client(databaseUrl);
    t.after(() => other.end().then(drop));
    await other.connect();
    await other.query('begin; select from competitions for update');

    const saving = refused(f.save(f.match, HOME_WIN), 500);
    const endWaiting = `select pg_terminate_backend(pid) from pg_locks
    where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await until(async () => (await other.query(endWaiting)).rowCount);
    await saving;
    await other.query('commit');
    assert.equal((await f.sign(f.match, HOME_WIN)).status, 'signed');
  },
);

test('work that loses a deadlock is run again, and takes effect once', POSTGRES, async t => {
  const f = await openLeague(t);
  const ids = [f.league.id, (await f.competition()).id];
  const done = [];
  let attempts = 0;
  const holdBoth = (first, second) =>
    transact({ db: f.db }, async ({ db, afterCommit }) => {
      afterCommit(() => done.push(first));
      await holdRow(db, 'competitions', first);
      attempts++;
      await until(() => attempts > 1);
      await holdRow(db, 'competitions', second);
    });
  await Promise.all([holdBoth(...ids), holdBoth(...ids.toReversed())]);
  assert.ok(attempts > 2);
  assert.deepEqual(done.sort(), ids.sort());
});

test(
  'a change of member waits for their competition before it locks them, so a signing passes',
  POSTGRES,
  async t => {
    const f = await openLeague(t);
    const starters = [f.home, f.away].map(team => ({
      teamId: team.id,
      userId: team.players[0].id,
    }));
    const { revision } = await f.save(f.match, HOME_WIN, { starters });
    const calls = [];
    await f.db.transaction().execute(async db => {
      await holdRow(db, 'competitions', f.league.id);
      calls.push(
        f.staff.patch(`/staff/users/${f.player.id}`, {
          fullName: 'Iñaki Oroz',
          email: 'oroz@example.org',
        }),
      );
      const waiting = sql`select 1 from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))`;
      await until(async () => (await waiting.execute(db)).rows.length);
      // What a signing needs of each player, once it holds the competition.
      await db
        .selectFrom('users')
        .select('id')
        .where('id', '=', f.player.id)
        .forKeyShare()
        .noWait()
        .execute();
      calls.push(
        f.referee.post(`/reports/${f.match.id}/sign`, { revision, signatureImage: SIGNATURE }),
      );
    });
    await Promise.all(calls);
    const [row] = await f.guest.list(`/competitions/${f.league.id}/rankings?userId=${f.player.id}`);
    assert.deepEqual([row.name, row.won], ['Iñaki Oroz', 1]);
    assert.deepEqual(await rebuildAll(f.app.services), []);
  },
);
