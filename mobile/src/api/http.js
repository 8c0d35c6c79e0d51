import { idempotencyKeys } from '@pelota/rules/idempotency';
import { currentLanguage, t } from '@pelota/rules/language';
import { nanoid } from '@reduxjs/toolkit';
import { isFromServer, sendRequest } from '../services/server';
import { findConnection } from '../state/deviceSlice';
import { selectFrontId, selectPerson, tokenRefused } from '../state/signInSlice';

export { http } from '../services/server';

export const OFFLINE = {
  code: 'offline',
  get message() {
    return t('Connection needed. Try again when you have a signal.');
  },
};

export const isOffline = error => error?.code === OFFLINE.code;

/** Whether the same call may yet succeed. */
export const isUnanswered = error =>
  isOffline(error) || error?.status >= 500 || error?.status === 429;

const withKey = idempotencyKeys(nanoid);

/**
 * Sends a request as the person in front, or `as` the one with that id, or with null as a guest. Gives
 * `{data}`, or `{error}` with the server's `status`, `code`, `message` and `fields`. With no
 * connection, nothing is sent.
 */
export async function callServer({ getState, dispatch }, { as, ...request }, send = sendRequest) {
  const asker = () => selectPerson(getState(), as === undefined ? selectFrontId(getState()) : as);
  const { token, user } = asker() ?? {};
  if (as && !token) return { error: OFFLINE };
  if (!getState().device.online && !(await findConnection(dispatch))) return { error: OFFLINE };

  return withKey(request, async key => {
    const headers = {
      'Accept-Language': currentLanguage(),
      ...(token && { ...key, Authorization: `Bearer ${token}` }),
    };
    const reply = await send({ ...request, headers }).catch(() => null);
    // What was asked for one person is not shown to the next.
    if (!isFromServer(reply) || (user && user.id !== asker()?.user.id)) return { error: OFFLINE };
    if (reply.status < 300) return { data: reply.data };

    if (reply.data?.code === 'sign_in_needed' && token) dispatch(tokenRefused(token));
    return { error: reply.data?.code ? { ...reply.data, status: reply.status } : OFFLINE };
  });
}
