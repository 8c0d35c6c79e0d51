import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { HERMES_VERSION } from '../mobile/testing/hermes.js';
import { scratchFolder } from '../server/testing/served.js';
import { Engine } from './device/engine.js';
import { MODULES, PLATFORMS, bundleOf, run } from './metro.js';

const COMPILER = path.join(MODULES, 'hermes-compiler');
const BINARIES = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

for (const platform of PLATFORMS)
  test(`Hermes compiles the ${platform} bundle`, async t => {
    const bytecode = path.join(scratchFolder(t), 'index.hbc');
    // The Linux compiler is built for x86 only.
    const [hermesc, ...words] = [
      ...(process.platform === 'linux' && process.arch !== 'x64' ? ['qemu-x86_64'] : []),
      path.join(COMPILER, 'hermesc', BINARIES[process.platform]),
    ];
    await run(hermesc, [...words, '-w', '-emit-binary', '-out', bytecode, bundleOf(platform)]);
    assert.ok(fs.statSync(bytecode).size > 1e6);
  });

test('the bundles get only the built-ins of the Hermes that is installed', () => {
  const { version } = JSON.parse(fs.readFileSync(path.join(COMPILER, 'package.json')));
  assert.equal(version, HERMES_VERSION, 'Bring hermesBuiltIns.json up to date');
  const { global } = new Engine({ onError: assert.ifError });
  assert.deepEqual(Object.getOwnPropertyNames(global.Intl).sort(), [
    'Collator',
    'DateTimeFormat',
    'NumberFormat',
    'getCanonicalLocales',
  ]);
  const { Array, Atomics, FinalizationRegistry, WebAssembly } = global;
  assert.ok(![Array.prototype.toSorted, Atomics, FinalizationRegistry, WebAssembly].some(Boolean));
});
