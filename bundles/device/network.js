import { SERVER_URL } from '../metro.js';

/** Calls the test's server in place of the one that the bundle names, and no other. */
export async function request(device, url, { timeout, ...options }) {
  if (!url.startsWith(`${SERVER_URL}/`)) {
    device.errors.push(new Error(`The app called ${url}`));
    throw new Error('Unknown host');
  }
  if (!device.online) throw new Error('No signal');
  device.calling++;
  try {
    const reply = await fetch(device.url + url.slice(SERVER_URL.length), {
      ...options,
      redirect: 'manual',
      signal: timeout ? AbortSignal.timeout(timeout) : undefined,
    });
    if (reply.status >= 500) device.errors.push(new Error(`${reply.status} from ${url}`));
    const headers = Object.fromEntries(reply.headers);
    return { status: reply.status, headers, text: await reply.text() };
  } finally {
    device.calling--;
  }
}

/** The native module behind XMLHttpRequest, which the two platforms call differently. */
export function networking(device, engine) {
  const aborted = new Set();
  let count = 0;

  async function send(id, { url, data, ...options }) {
    const tell = (name, ...rest) => aborted.has(id) || engine.emit(name, [id, ...rest]);
    const reply = await request(device, url, { ...options, body: data.string }).catch(error => {
      tell('didCompleteNetworkResponse', error.message, error.name === 'TimeoutError');
    });
    if (!reply) return;
    tell('didReceiveNetworkResponse', reply.status, reply.headers, url);
    tell('didReceiveNetworkData', reply.text);
    tell('didCompleteNetworkResponse', null);
  }

  const sendRequest = {
    android: (method, url, id, headers, data, _type, _incremental, timeout) =>
      send(id, { method, url, headers, data, timeout }),
    ios({ method, url, headers, data, timeout }, tellId) {
      const id = ++count;
      queueMicrotask(() => {
        engine.enter(() => tellId(id));
        send(id, { method, url, headers, data, timeout });
      });
    },
  };
  return { sendRequest: sendRequest[device.platform], abortRequest: id => aborted.add(id) };
}
