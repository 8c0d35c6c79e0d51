import { useEffect, useMemo, useState } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { useDebouncedCallback } from 'use-debounce';
import { readAllAgain } from '../../api';
import { clearNotifications, mayNotify } from '../../services/notifier';
import { selectAwake } from '../../state/deviceSlice';
import { selectIsFamily, selectPeople, selectPerson } from '../../state/signInSlice';
import { useDraftSync } from '../reports/drafts/DraftSyncProvider';
import { messageHeard, selectNotices } from './noticesSlice';
import { createPushService } from './PushService';

const userIn = (store, userId) => selectPerson(store.getState(), userId)?.user;

const selectIds = state => selectPeople(state).map(({ user }) => user.id);

/** While the app is in front, shows each new message once, and reads again what it may have changed. */
export function usePushDelivery() {
  const store = useStore();
  const push = useMemo(() => createPushService(store), [store]);
  const userIds = useSelector(selectIds, shallowEqual);
  const awake = useSelector(selectAwake);
  const { draftSyncs } = useDraftSync();
  const catchUp = useDebouncedCallback(() => {
    store.dispatch(readAllAgain());
    for (const draftSync of Object.values(draftSyncs)) draftSync?.fetchAll();
  }, 50);

  // However a sign-in ends, the next person to hold the phone must not read its tray.
  useEffect(
    () => () => {
      if (userIds.some(userId => !userIn(store, userId))) clearNotifications();
    },
    [store, userIds],
  );

  const signedIn = userIds.length > 0;
  const [registering, setRegistering] = useState(null);
  useEffect(() => setRegistering(signedIn ? push.register() : null), [push, signedIn]);

  useEffect(() => {
    if (!userIds.length || !registering || !awake) return undefined;
    return push.onMessage(async ({ id, userId, kind, title, body, route, old }) => {
      const notices = selectNotices(store.getState(), userId);
      if (notices.heard.includes(id)) return;
      catchUp();
      // Someone new at the address is heard once catching up has signed them in.
      if (!userIn(store, userId)) return;
      store.dispatch(messageHeard(userId, notices, id));
      await registering;
      if (old || notices.muted.includes(kind) || !(await mayNotify())) return;
      const user = userIn(store, userId);
      const whose = user && selectIsFamily(store.getState()) ? `${user.fullName} · ` : '';
      if (user) await push.showLocal(whose + title, body, { userId, route });
      // The sign-in may have ended while that was on its way to the tray.
      if (!userIn(store, userId)) await clearNotifications();
    });
  }, [push, store, userIds, registering, awake, catchUp]);
}
