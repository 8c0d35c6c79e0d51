import { idempotencyKeys } from '@pelota/rules/idempotency';
import { currentLanguage, t } from '@pelota/rules/language';
import { nanoid } from '@reduxjs/toolkit';
import { isFromServer, sendRequest } from '../services/server';
import { findConnection } from '../state/deviceSlice';
import { signedOut } from '../state/signInSlice';

export { http } from '../services/server';

export const OFFLINE = {
  code: 'offline',
  get message() {
    return t('Connection needed. Try again when you have a signal.');
  },
};

export const isOffline = error => error?.code === OFFLINE.code;

const withKey = idempotencyKeys(nanoid);

/**
 * Sends a request as whoever is signed in to `store`. Gives `{data}`, or `{error}` with the
 * server's `status`, `code`, `message` and `fields`. With no connection, nothing is sent.
 */
export async function callServer({ getState, dispatch }, request, send = sendRequest) {
  const { signIn, device } = getState();
  if (!device.online && !(await findConnection(dispatch))) return { error: OFFLINE };

  return withKey(request, async key => {
    const headers = {
      'Accept-Language': currentLanguage(),
      ...(signIn.token && { ...key, Authorization: `Bearer ${signIn.token}` }),
    };
    const reply = await send({ ...request, headers }).catch(() => null);
    // What was asked for one person is not shown to the next.
    if (!isFromServer(reply) || (signIn.token && signIn.token !== getState().signIn.token))
      return { error: OFFLINE };
    if (reply.status < 300) return { data: reply.data };

    if (reply.data?.code === 'sign_in_needed' && signIn.token) dispatch(signedOut());
    return { error: reply.data?.code ? { ...reply.data, status: reply.status } : OFFLINE };
  });
}
