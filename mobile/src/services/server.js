import axios from 'axios';
import { SERVER_URL } from './addresses';

/** A request that hangs for this long counts as being offline. */
export const http = axios.create({ baseURL: SERVER_URL, timeout: 8000 });

/** Gives the reply, whatever its status. */
export const sendRequest = request => http.request({ ...request, validateStatus: null });

/** A proxy's error page or a hotspot's welcome page is not the server speaking. */
export const isFromServer = reply => typeof reply?.data === 'object';

let asking = null;

/** Whether the server can be reached. Those who ask at one time share one request. */
export const serverAnswers = () =>
  (asking ??= sendRequest({ url: '/health', timeout: 4000 })
    .then(isFromServer, () => false)
    .finally(() => (asking = null)));
