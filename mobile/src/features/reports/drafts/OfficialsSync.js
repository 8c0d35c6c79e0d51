import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { callServer } from '../../../api/http';
import { selectAwake, selectInFront } from '../../../state/deviceSlice';
import { syncChanged, selectPhase } from './draftsSlice';
import { createDraftSync } from './draftSync';

const SYNC_MS = 10 * 60000;

/** Keeps one official's drafts in step, whether they are in front or at the back. */
export function OfficialsSync({ userId, openings, reopen, setDraftSyncs }) {
  const store = useStore();
  const [opened, setOpened] = useState(null);
  useEffect(() => {
    store.dispatch(syncChanged({ userId, phase: 'loading' }));
    const next = createDraftSync({ store, userId, storage: AsyncStorage, callServer });
    setOpened(next);
    next.load();
    return next.close;
  }, [store, userId, openings]);

  const inFront = useSelector(selectInFront);
  useEffect(() => {
    if (inFront && selectPhase(store.getState(), userId) === 'elsewhere') reopen();
  }, [inFront, store, userId, reopen]);

  const draftSync = useSelector(state => selectPhase(state, userId)) === 'ready' ? opened : null;
  useLayoutEffect(() => {
    setDraftSyncs(all => ({ ...all, [userId]: draftSync }));
    return () => setDraftSyncs(all => ({ ...all, [userId]: null }));
  }, [setDraftSyncs, userId, draftSync]);

  // Android runs no timer in the background, so a save that waited would wait for the unlocking.
  useEffect(() => {
    if (!inFront) draftSync?.sendAll();
  }, [draftSync, inFront]);

  const awake = useSelector(selectAwake);
  useEffect(() => {
    if (!draftSync || !awake) return undefined;
    draftSync.sync();
    const timer = setInterval(draftSync.sync, SYNC_MS);
    return () => clearInterval(timer);
  }, [draftSync, awake]);
  return null;
}
