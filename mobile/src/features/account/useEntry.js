import { useState } from 'react';
import { useStore } from 'react-redux';
import { callServer } from '../../api/http';
import { signedIn } from '../../state/signInSlice';

/**
 * A call that answers with a sign-in. `enter(body)` makes it the app's, which starts afresh at Home.
 * It goes as a guest's and outlasts its screen, since a link works once and older sign-ins may end meanwhile.
 */
export function useEntry(url = '/auth/verify') {
  const store = useStore();
  const [{ busy, error }, setProgress] = useState({});

  async function enter(data) {
    setProgress({ busy: true });
    const reply = await callServer(store, { as: null, method: 'POST', url, data });
    if (reply.data) store.dispatch(signedIn(reply.data));
    else setProgress(reply);
  }
  return { enter, busy, error };
}
