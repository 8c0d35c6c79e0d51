/** The release whose built-ins are listed. Under Intl, the list has what both platforms have. */
exports.HERMES_VERSION = '250829098.0.17';

const BUILT_INS = require('./hermesBuiltIns.json');

/** Every function has the first four, and without the last V8 gives no stack traces. */
const ALWAYS = ['constructor', 'length', 'name', 'prototype', 'stackTraceLimit'];

/** Deletes from a global object, and from its built-ins, all that Hermes lacks, but for the globals `spared`. */
exports.keepOnlyHermes = (global, spared = []) => {
  const parent = Object.getPrototypeOf;
  const roots = {
    globalThis: global,
    TypedArray: parent(global.Uint8Array),
    Iterator: { prototype: parent(parent(new global.Array().values())) },
  };
  for (const [path, names] of Object.entries(BUILT_INS)) {
    const [root, ...rest] = path.split('.');
    const owner = rest.reduce((outer, name) => outer[name], roots[root] ?? global[root]);
    const kept = [...names.split(' '), ...(owner === global ? spared : ALWAYS)];
    for (const name of Object.getOwnPropertyNames(owner))
      if (!kept.includes(name)) Reflect.deleteProperty(owner, name);
  }
};
