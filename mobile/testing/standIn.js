import { Driver } from '../../server/demo/driver';
import { freePort } from '../../server/testing/freePort';
import { addFixedRecords } from '../../server/testing/records';
import { http } from '../src/api/http';

export const PAYMENT_SECRET = 'shared secret';

const ask =
  name =>
  (...args) =>
    global.askStandIn(name, args);
const remote = (...names) => Object.fromEntries(names.map(name => [name, ask(name)]));

afterAll(() => ask('stop')());

/** Points the app at a new stand-in. */
export async function connect(options) {
  const port = await freePort();
  await ask('restart')({ port, ...options });
  Object.assign(http.defaults, { baseURL: `http://127.0.0.1:${port}`, proxy: false });
}

/** The same with the fixed records. Gives its Driver, with those and the stand-in's controls. */
export async function openLeague() {
  await connect({ env: { PAYMENT_PAGE_URL: 'https://pay.example.org', PAYMENT_SECRET } });
  const driver = await new Driver(remote('send', 'signIn', 'addAccount', 'now')).found();
  return Object.assign(
    driver,
    await addFixedRecords(driver),
    remote('fail', 'recover', 'calls', 'setClock', 'linksTo', 'forgetDraft'),
  );
}
