// A stand-in for tests that cannot hold the server in their own process. It is driven by messages.
import { startStandIn } from './standIn.js';

let standIn;

async function stop() {
  const running = standIn;
  standIn = null;
  await running?.close();
}

async function restart(options) {
  await stop();
  standIn = await startStandIn(options);
}

process.on('message', async ({ id, name, args }) => {
  try {
    const actions = { restart, stop, ...standIn?.transport, ...standIn?.controls };
    process.send({ id, value: await actions[name](...args) });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});
process.on('disconnect', async () => {
  await stop();
  process.exit();
});
