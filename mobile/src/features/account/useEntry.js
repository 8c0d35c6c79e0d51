import { useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { callServer } from '../../api/http';
import { signedIn } from '../../state/signInSlice';

/**
 * A call that answers with a sign-in. `enter(body)` makes it the app's, which starts afresh at Home.
 * It goes as a guest's and outlasts its screen, since a link works once and older sign-ins may end meanwhile.
 */
export function useEntry(url) {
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

/** The same for a mailed link. `answer` replies to the question that opening it may raise (see SamePerson.js). */
export function useLink() {
  const { enter, ...progress } = useEntry('/auth/verify');
  const opened = useRef(null);
  function open(token) {
    opened.current = token;
    return enter({ token, askIfAlike: true });
  }
  return { ...progress, open, answer: choice => enter({ token: opened.current, ...choice }) };
}
