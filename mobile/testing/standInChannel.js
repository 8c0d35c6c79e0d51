// Loaded by the environment, outside any test file, so that a Jest worker starts the server's process only once.
const { fork } = require('node:child_process');

let child;
let serial = 0;
const waiting = new Map();

/** It does not keep the worker running, and ends when the worker does. */
function start() {
  child = fork(require.resolve('../../server/testing/standInProcess.js'));
  child.on('message', ({ id, value, error }) => {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    if (error) reject(new Error(error));
    else resolve(value);
  });
  child.unref();
  child.channel.unref();
}

/** Calls one of the actions of standInProcess.js, and gives its answer. */
exports.askStandIn = (name, args) =>
  new Promise((resolve, reject) => {
    if (!child?.connected) start();
    waiting.set(++serial, { resolve, reject });
    child.send({ id: serial, name, args });
  });
