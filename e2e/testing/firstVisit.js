import { openLeague } from '../../server/testing/checks.js';
import { freePort } from '../../server/testing/freePort.js';
import { phoneShop } from './scene.js';

/**
 * A new visitor opens a league's table. `first` is the bytes that the server sent before the service
 * worker, and `bytes` all until the app would work offline.
 */
export async function firstTable(t, device = { locale: 'fr' }) {
  const f = await openLeague(t, { port: await freePort() });
  const sockets = [];
  f.app.server.on('connection', socket => sockets.push(socket));
  const sent = () => sockets.reduce((sum, socket) => sum + socket.bytesWritten, 0);
  let first;
  f.app.server.on('request', ({ url }) => {
    if (url === '/app/sw.js') first ??= sent();
  });
  const phone = await (await phoneShop(t, f.url))(device);
  await phone.go(`/competitions/${f.league.id}`);
  await phone.sees('Haizpe');
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  return { f, phone, first, bytes: sent() };
}
