import { StartError } from '../startError.js';

/** Serves until SIGTERM or SIGINT, then finishes the calls under way and closes the database. */
export async function listen(app, { host, port }) {
  await app.ready();
  try {
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    throw new StartError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is taken. Set PORT to a free one.`
        : `Cannot listen on HOST ${host}, PORT ${port}: ${error.message}.`,
    );
  }
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => app.close());
}
