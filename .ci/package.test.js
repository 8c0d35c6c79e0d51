import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { addFixedRecords } from '../server/testing/records.js';
import { Served, scratchFolder } from '../server/testing/served.js';

const ROOT = path.join(import.meta.dirname, '..');
const COMPILED = 'node_modules/better-sqlite3/build/Release/better_sqlite3.node';

test('installed from its tarball in an empty folder, it serves the app, the office and a PDF', async t => {
  const folder = scratchFolder(t);
  const npm = (cwd, ...words) =>
    execFileSync('npm', [...words, '--silent', '--ignore-scripts'], { cwd });
  npm(ROOT, 'pack', '--pack-destination', folder);
  npm(folder, 'install', '--prefix', '.', '--no-audit', ...fs.readdirSync(folder));
  // Compiling SQLite a second time would take minutes.
  fs.cpSync(path.join(ROOT, COMPILED), path.join(folder, COMPILED));

  for (const command of ['demo', 'serve']) {
    const served = await (
      await Served.prepare(t, {}, path.join(folder, 'node_modules/.bin/pelota'))
    ).start(command);
    for (const url of ['/', '/office/members']) {
      const [, script] = (await served.send({ url })).body.match(
        /type="module"[^>]* src="([^"]+)"/,
      );
      const { headers } = await served.send({ url: script, headers: { 'accept-encoding': 'br' } });
      assert.match(headers['content-type'], /javascript/);
      assert.equal(headers['content-encoding'], 'br');
    }
    if (command === 'demo') continue;
    const f = await served.driver();
    assert.match(
      await f.referee.get(`/reports/${(await addFixedRecords(f)).played.id}/pdf`),
      /^%PDF/,
    );
  }
});
