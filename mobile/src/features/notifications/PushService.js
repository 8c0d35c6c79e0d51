import { callServer } from '../../api/http';
import { askToNotify, showNotification } from '../../services/notifier';
import { selectPeople } from '../../state/signInSlice';
import { noticesChanged, selectNotices } from './noticesSlice';

const POLL_MS = 20000;

/**
 * The app's way to notifications, with no vendor behind it. While it has a handler it polls the
 * server, and so may hand over one message `{id, userId, kind, title, body, route}` many times. They
 * come for everyone at the address. Those that were there at their person's sign-in are marked `old`.
 */
export const createPushService = store => ({
  /** Asks for permission, and gives whether it was granted. */
  register: askToNotify,

  /** Gives the function that stops the messages. */
  onMessage(handler) {
    let stopped = false;
    async function poll() {
      const newcomers = selectPeople(store.getState())
        .map(({ user }) => user.id)
        .filter(userId => selectNotices(store.getState(), userId).justSignedIn);
      const { data } = await callServer(store, {
        url: '/me/notifications',
        params: { everyone: true },
      });
      if (!data || stopped) return;
      for (const message of [...data.items].reverse())
        handler({
          ...message,
          old: selectNotices(store.getState(), message.userId).justSignedIn,
        });
      for (const userId of newcomers)
        store.dispatch(noticesChanged({ userId, justSignedIn: false }));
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
