import { createListenerMiddleware, isFulfilled } from '@reduxjs/toolkit';
import { http } from '../../api/http';
import { selectAwake } from '../../state/deviceSlice';
import { selectTokensToEnd, tokenEnded } from '../../state/signInSlice';

/** Whether the server says that the token is now of no use. A hotspot's welcome page does not. */
const endToken = token =>
  http.post('/auth/sign-out', {}, { headers: { Authorization: `Bearer ${token}` } }).then(
    ({ data }) => data?.ok === true,
    ({ response }) => response?.data?.code === 'sign_in_needed',
  );

/** Tells the server of each sign-out: at once, or else when the signal returns or another call gets through. */
export function endPastSignIns() {
  const { middleware, startListening } = createListenerMiddleware();
  const underway = new Set();
  startListening({
    predicate: (action, state, before) =>
      selectAwake(state) &&
      (!selectAwake(before) ||
        isFulfilled(action) ||
        selectTokensToEnd(state) !== selectTokensToEnd(before)),
    async effect(_, { getState, dispatch }) {
      const token = selectTokensToEnd(getState()).find(each => !underway.has(each));
      if (!token) return;
      underway.add(token);
      if (await endToken(token)) dispatch(tokenEnded(token));
      underway.delete(token);
    },
  });
  return middleware;
}
