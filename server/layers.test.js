import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import LAYERS from '../layers.cjs';
import { TABLES } from './features/competitions/facts/rows.js';

const ROOT = path.join(import.meta.dirname, '..');
const sourcesIn = folder =>
  fs
    .readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter(file => /(?<!\.test)\.js$/.test(file))
    .map(file => `${folder}/${file}`);
const layerOf = file => LAYERS.flat().find(folder => file.startsWith(`${folder}/`));

test('every feature has its place among the layers', () => {
  const files = ['server/features', 'mobile/src/features'].flatMap(sourcesIn);
  assert.deepEqual(
    files.filter(file => !layerOf(file)),
    [],
  );
});

test('each table is written by one feature', () => {
  const writers = new Map(
    Object.keys(TABLES).map(table => [table, 'server/features/competitions/facts']),
  );
  for (const file of sourcesIn('server/features')) {
    const writes =
      /(?:insertInto\(|updateTable\(|deleteFrom\(|(?:insertAll|deleteOwn|moveOwn|moveInJson)\(\s*[\w.]+,\s*)'(\w+)'/g;
    for (const [, table] of fs.readFileSync(path.join(ROOT, file), 'utf8').matchAll(writes)) {
      assert.equal(layerOf(file), writers.get(table) ?? layerOf(file), `${file} writes ${table}`);
      writers.set(table, layerOf(file));
    }
  }
  assert.ok(writers.size > 25);
});
