import { OFFICIAL_ROLES, holdsRole } from '@pelota/rules/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext, useEffect, useMemo, useReducer, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { callServer } from '../../../api/http';
import { selectAwake, selectInFront } from '../../../state/deviceSlice';
import { useUser } from '../../../user/useUser';
import { syncChanged, selectPhase } from './draftsSlice';
import { createDraftSync } from './draftSync';

const SYNC_MS = 10 * 60000;

const DraftSyncContext = createContext(null);

/** The `draftSync` (see draftSync.js), null until it is ready; `reopen()` loads it again, in this tab. */
export const useDraftSync = () => useContext(DraftSyncContext);

export const mayOfficiate = user => holdsRole(user, OFFICIAL_ROLES);

export function DraftSyncProvider({ children }) {
  const store = useStore();
  const user = useUser();
  const officialId = mayOfficiate(user) ? user.id : null;
  const [opened, setOpened] = useState(null);
  const [openings, reopen] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (!officialId) return undefined;
    store.dispatch(syncChanged({ phase: 'loading' }));
    const next = createDraftSync({ store, storage: AsyncStorage, callServer });
    setOpened(next);
    next.load();
    return next.close;
  }, [store, officialId, openings]);

  const inFront = useSelector(selectInFront);
  useEffect(() => {
    if (inFront && selectPhase(store.getState()) === 'elsewhere') reopen();
  }, [inFront, store]);

  const draftSync = useSelector(selectPhase) === 'ready' && officialId ? opened : null;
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

  return (
    <DraftSyncContext value={useMemo(() => ({ draftSync, reopen }), [draftSync])}>
      {children}
    </DraftSyncContext>
  );
}
