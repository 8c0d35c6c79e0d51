// A stand-in for tests that cannot hold the server in their own process. It is driven by messages.
import { startStandIn } from './standIn.js';

let standIn;

async function restart(options) {
  await standIn?.close();
  standIn = await startStandIn(options);
}

process.on('message', async ({ id, name, args }) => {
  try {
    const actions = { restart, ...standIn?.transport, ...standIn?.controls };
    process.send({ id, value: await actions[name](...args) });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});
process.on('disconnect', async () => {
  await standIn?.close();
  process.exit();
});
