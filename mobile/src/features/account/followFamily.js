import { createListenerMiddleware } from '@reduxjs/toolkit';
import { callServer } from '../../api/http';
import {
  accountRead,
  familyRead,
  personJoined,
  selectOpening,
  selectPerson,
} from '../../state/signInSlice';
import { readAccount } from '../../user/endpoints';

/** Learns who is at the address, and gets a token for each, so that switching needs no signal. */
async function readFamily(store, as) {
  const opening = selectOpening(store.getState());
  // After a newer link or a switch, the list may lack someone. Whoever is then in front asks again.
  const isCurrent = () => opening === selectOpening(store.getState());
  const { data } = await callServer(store, { as, url: '/me/people' });
  if (!isCurrent() || !data?.items.some(({ id }) => id === as)) return;
  store.dispatch(familyRead(data.items));

  for (const { id, taskCount } of data.items) {
    const held = selectPerson(store.getState(), id);
    if (id === as || (held && !held.fromOlderLink)) continue;
    const url = `/me/people/${id}/sign-in`;
    const signIn = (await callServer(store, { as, method: 'POST', url, data: {} })).data;
    if (signIn && isCurrent()) store.dispatch(personJoined({ ...signIn, taskCount }));
  }
}

/** Each read of the account brings its person up to date, and then the others at their address. */
export function followFamily() {
  const { middleware, startListening } = createListenerMiddleware();
  let underway = Promise.resolve();
  let nextAskerId = null;
  startListening({
    matcher: readAccount.matchFulfilled,
    effect({ payload: user, meta }, store) {
      const { userId } = meta.baseQueryMeta;
      store.dispatch(accountRead({ userId, user, at: meta.fulfilledTimeStamp }));
      // One at a time, and those that wait are made as one.
      nextAskerId = user.id;
      underway = underway.then(() => {
        const as = nextAskerId;
        nextAskerId = null;
        return as && readFamily(store, as);
      });
    },
  });
  return middleware;
}
