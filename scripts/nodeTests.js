// Runs the *.test.js files below the given folders. Node 20 and later ones find tests differently.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const files = process.argv.slice(2).flatMap(folder =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter(file => file.endsWith('.test.js'))
    .map(file => path.join(folder, file)),
);

process.exitCode =
  spawnSync(process.execPath, ['--test', '--test-reporter=spec', ...files], { stdio: 'inherit' })
    .status ?? 1;
