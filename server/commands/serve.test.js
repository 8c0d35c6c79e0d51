import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { Served } from '../testing/served.js';

const oneLine = ({ code, output }, pattern) => {
  assert.deepEqual([code, output.trim().split('\n').length], [1, 1], output);
  assert.match(output, pattern);
};

test('a wrong setting stops it with one line', async t => {
  const wrong = {
    PORT: 'eighty',
    TIME_ZONE: 'Madrid',
    DATABASE_URL: 'mysql://db',
    PAYMENT_PAGE_URL: 'https://pay.example.org',
    TRUST_PROXY: 'maybe',
    PUBLIC_URL: 'https://example.org/pelota',
  };
  for (const [name, value] of Object.entries(wrong))
    oneLine(await (await Served.prepare(t, { [name]: value })).run('serve'), new RegExp(name));
});

test('a taken port or a newer database stops it with one line, and SIGTERM ends it cleanly', async t => {
  const served = await (await Served.prepare(t)).start();
  oneLine(await served.run('serve'), /is taken/);
  await fetch(`${served.url}/health`);
  assert.equal(await served.stop('SIGTERM'), 0);
  assert.deepEqual(fs.readdirSync(served.env.DATA_DIR), ['pelota.sqlite']);

  new Database(path.join(served.env.DATA_DIR, 'pelota.sqlite'))
    .exec("insert into migrations values ('999-future.js')")
    .close();
  oneLine(await served.run('serve'), /newer version/);
});

test('a real federation has nothing of the demo, and its log holds no token', async t => {
  const served = await (await Served.prepare(t)).start();
  const f = await served.driver();
  for (const [method, url] of [
    ['GET', '/demo/accounts'],
    ['POST', '/demo/sign-in'],
    ['GET', '/demo/pay'],
  ])
    assert.equal((await f.guest.send(method, url)).status, 404);

  await f.guest.post('/auth/link', { email: f.staff.email });
  const link = await served.takeLink(f.staff.email);
  new Database(path.join(served.env.DATA_DIR, 'pelota.sqlite'))
    .exec('drop table "signInLinks"; drop table "signIns"')
    .close();
  assert.deepEqual(
    [(await fetch(link)).status, (await f.staff.send('GET', '/me')).status],
    [500, 500],
  );
  await Promise.all([served.stop(), once(served.process, 'close')]);
  assert.match(served.log, /A call failed/);
  for (const token of [f.staff.token, new URL(link).searchParams.get('token')])
    assert.ok(!served.log.includes(token));
});

test('staff-remove shuts a staff account out at once, and touches no member', async t => {
  const served = await (await Served.prepare(t)).start();
  const f = await served.driver();
  oneLine(await served.run('staff-remove', f.referee.email), /No staff account/);
  await served.run('staff-remove', f.staff.email.toUpperCase());
  assert.deepEqual(
    [(await f.staff.send('GET', '/me')).status, (await f.referee.send('GET', '/me')).status],
    [401, 200],
  );
});

test("the demo ignores the real federation's settings, and has each part to show", async t => {
  const served = await Served.prepare(t, {
    DATABASE_URL: 'not a database',
    SMTP_URL: 'not a mail server',
    HOST: 'not a host',
  });
  await served.start('demo');
  const { items } = (await served.send({ url: '/competitions' })).body;
  assert.deepEqual(
    items.map(each => `${each.kind} ${each.teamCount} ${each.reportedCount}/${each.matchCount}`),
    [
      'league 8 24/56',
      'league 6 12/15',
      'cup 4 15/18',
      'individual 8 22/28',
      'cup 13 7/12',
      'league 4 6/6',
      'league 4 2/6',
      'cup 8 7/7',
      'cup 8 11/16',
      'league 2 2/3',
      'league 6 30/30',
    ],
  );
  assert.deepEqual(fs.readdirSync(served.env.DATA_DIR), []);
});
