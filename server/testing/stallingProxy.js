import { once } from 'node:events';
import net from 'node:net';

/**
 * A TCP proxy on loopback in front of the PostgreSQL at `databaseUrl`. Gives its own `databaseUrl`,
 * and `stall()`, after which the connections then open carry nothing more, not even their closing.
 */
export async function stallingProxy(t, databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) || 5432 };
  const sockets = [];
  const proxy = net.createServer({ allowHalfOpen: true }, near => {
    const far = net.connect(target);
    near.pipe(far).pipe(near);
    for (const socket of [near, far]) sockets.push(socket.on('error', () => {}));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  t.after(() => {
    for (const socket of sockets) socket.destroy();
    proxy.close();
  });
  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    databaseUrl: url.href,
    stall: () => sockets.forEach(socket => socket.unpipe().pause()),
  };
}
