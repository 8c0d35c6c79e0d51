import { useEffect, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useDebouncedCallback } from 'use-debounce';
import { readAllAgain } from '../../api';
import { clearNotifications, mayNotify } from '../../services/notifier';
import { selectAwake } from '../../state/deviceSlice';
import { selectUser } from '../../state/signInSlice';
import { useUser } from '../../user/useUser';
import { useDraftSync } from '../reports/drafts/DraftSyncProvider';
import { messageHeard, selectNotices } from './noticesSlice';
import { createPushService } from './PushService';

const isSignedIn = (store, userId) => selectUser(store.getState())?.id === userId;

/** While the app is in front, shows each new message once, and reads again what it may have changed. */
export function usePushDelivery() {
  const store = useStore();
  const push = useMemo(() => createPushService(store), [store]);
  const userId = useUser()?.id;
  const awake = useSelector(selectAwake);
  const { draftSync } = useDraftSync();
  const catchUp = useDebouncedCallback(() => {
    store.dispatch(readAllAgain());
    draftSync?.fetchAll();
  }, 50);

  // However a sign-in ends, the next person to hold the phone must not read its tray.
  useEffect(
    () => () => {
      if (userId && !isSignedIn(store, userId)) clearNotifications();
    },
    [store, userId],
  );

  const [registering, setRegistering] = useState(null);
  useEffect(() => setRegistering(userId ? push.register() : null), [push, userId]);

  useEffect(() => {
    if (!userId || !registering || !awake) return undefined;
    return push.onMessage(async ({ id, kind, title, body, route, old }) => {
      const notices = selectNotices(store.getState(), userId);
      if (notices.heard.includes(id)) return;
      store.dispatch(messageHeard(userId, notices, id));
      catchUp();
      await registering;
      if (old || notices.muted.includes(kind) || !(await mayNotify())) return;
      if (isSignedIn(store, userId)) await push.showLocal(title, body, route);
      // The sign-in may have ended while that was on its way to the tray.
      if (!isSignedIn(store, userId)) await clearNotifications();
    });
  }, [push, store, userId, registering, awake, catchUp]);
}
