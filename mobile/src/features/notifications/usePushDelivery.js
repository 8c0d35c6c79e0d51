import { useEffect, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useDebouncedCallback } from 'use-debounce';
import { readAllAgain } from '../../api';
import { mayNotify } from '../../services/notifier';
import { selectAwake } from '../../state/deviceSlice';
import { useUser } from '../../user/useUser';
import { useDraftSync } from '../reports/drafts/DraftSyncProvider';
import { messageHeard, selectNotices } from './noticesSlice';
import { createPushService } from './PushService';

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

  const [registering, setRegistering] = useState(null);
  useEffect(() => setRegistering(userId ? push.register() : null), [push, userId]);

  useEffect(() => {
    if (!userId || !registering || !awake) return undefined;
    return push.onMessage(async ({ id, kind, title, body, route }) => {
      const notices = selectNotices(store.getState(), userId);
      if (notices.heard.includes(id)) return;
      store.dispatch(messageHeard(userId, notices, id));
      catchUp();
      await registering;
      if (!notices.muted.includes(kind) && (await mayNotify()))
        await push.showLocal(title, body, route);
    });
  }, [push, store, userId, registering, awake, catchUp]);
}
