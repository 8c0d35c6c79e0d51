import { callServer } from '../../api/http';
import { askToNotify, showNotification } from '../../services/notifier';
import { selectUser } from '../../state/signInSlice';
import { noticesChanged, selectNotices } from './noticesSlice';

const POLL_MS = 20000;

/**
 * The app's way to notifications, with no vendor behind it. While it has a handler it polls the
 * server, and so may hand over one message `{id, kind, title, body, route}` many times. Those
 * that were already there at the sign-in are marked `old`.
 */
export const createPushService = store => ({
  /** Asks for permission, and gives whether it was granted. */
  register: askToNotify,

  /** Gives the function that stops the messages. */
  onMessage(handler) {
    let stopped = false;
    async function poll() {
      const { data } = await callServer(store, { url: '/me/notifications' });
      const userId = selectUser(store.getState())?.id;
      if (!data || !userId || stopped) return;
      const old = selectNotices(store.getState(), userId).justSignedIn;
      [...data.items].reverse().forEach(message => handler({ ...message, old }));
      if (old) store.dispatch(noticesChanged({ userId, justSignedIn: false }));
    }
    poll();
    const timer = setInterval(poll, POLL_MS);
    return () => {
      stopped = true;
      clearInterval(timer);
    };
  },

  showLocal: showNotification,
});
