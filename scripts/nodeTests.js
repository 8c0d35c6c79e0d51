// Runs the *.test.js files that are given, or are below the given folders, with any given options of
// Node's. Node 20 and later ones find tests differently.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const words = process.argv.slice(2);
const options = words.filter(word => word.startsWith('--'));
const files = words
  .filter(word => !options.includes(word))
  .flatMap(word =>
    word.endsWith('.test.js')
      ? word
      : fs
          .readdirSync(word, { recursive: true })
          .filter(file => file.endsWith('.test.js'))
          .map(file => path.join(word, file)),
  );

/** Loading the server takes longer than most of its tests, so the files of each of its areas share a process. */
const areaOf = file => file.match(/^rules|^server\W(features\W)?\w+/)?.[0] ?? file;

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'pelota-tests-'));
const entryOf = file => path.join(folder, `${areaOf(file).replace(/\W/g, '-')}.mjs`);
for (const file of files) fs.appendFileSync(entryOf(file), `import "${pathToFileURL(file)}";\n`);

const entries = new Set(files.map(entryOf));
const command = ['--test', '--test-reporter=spec', ...options, ...entries];
process.exitCode = spawnSync(process.execPath, command, { stdio: 'inherit' }).status ?? 1;
fs.rmSync(folder, { recursive: true });
