import axios from 'axios';
import { SERVER_URL } from '../services/addresses';
import { signedOut } from '../state/signInSlice';

/** A request that hangs for this long counts as being offline. */
export const http = axios.create({ baseURL: SERVER_URL, timeout: 8000 });

export const OFFLINE = {
  code: 'offline',
  message: 'Connection needed. Try again when you have a signal.',
};

export const isOffline = error => error?.code === OFFLINE.code;

const byAxios = request => http.request({ ...request, validateStatus: null });

/**
 * Sends a request as whoever is signed in to `store`. Gives `{data}`, or `{error}` with the
 * server's `status`, `code`, `message` and `fields`. With no connection, nothing is sent.
 */
export async function callServer({ getState, dispatch }, request, send = byAxios) {
  const { signIn, device } = getState();
  if (!device.online) return { error: OFFLINE };

  const headers = signIn.token ? { Authorization: `Bearer ${signIn.token}` } : {};
  const reply = await send({ ...request, headers }).catch(() => null);
  // What was asked for one person is not shown to the next.
  if (!reply || (signIn.token && signIn.token !== getState().signIn.token))
    return { error: OFFLINE };
  // A proxy's error page or a hotspot's welcome page is not the server speaking.
  if (typeof reply.data !== 'object') return { error: OFFLINE };
  if (reply.status < 300) return { data: reply.data };

  if (reply.data?.code === 'sign_in_needed' && signIn.token) dispatch(signedOut());
  return { error: reply.data?.code ? { ...reply.data, status: reply.status } : OFFLINE };
}
