// Runs the *.test.js files that are given, or are below the given folders, with any given options of
// Node's. Node 20 and later ones find tests differently.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const words = process.argv.slice(2).flatMap(word =>
  word.startsWith('--') || word.endsWith('.test.js')
    ? word
    : fs
        .readdirSync(word, { recursive: true })
        .filter(file => file.endsWith('.test.js'))
        .map(file => path.join(word, file)),
);

process.exitCode =
  spawnSync(process.execPath, ['--test', '--test-reporter=spec', ...words], { stdio: 'inherit' })
    .status ?? 1;
