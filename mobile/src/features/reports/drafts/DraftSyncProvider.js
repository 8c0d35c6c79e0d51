import { OFFICIAL_ROLES, holdsRole } from '@pelota/rules/people/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useReducer,
  useState,
} from 'react';
import { useSelector, useStore } from 'react-redux';
import { callServer } from '../../../api/http';
import { selectAwake, selectInFront } from '../../../state/deviceSlice';
import { selectFrontId, selectPeople } from '../../../state/signInSlice';
import { syncChanged, selectPhase } from './draftsSlice';
import { createDraftSync } from './draftSync';

const SYNC_MS = 10 * 60000;

const DraftSyncContext = createContext(null);

/**
 * The `draftSync` (see draftSync.js) of the person in front, null until it is ready, and everyone's
 * `draftSyncs` by id. `reopen()` loads them again, in this tab.
 */
export const useDraftSync = () => useContext(DraftSyncContext);

export const mayOfficiate = user => holdsRole(user, OFFICIAL_ROLES);

/** Keeps one official's drafts in step, whether they are in front or at the back. */
function OfficialsSync({ userId, openings, reopen, setDraftSyncs }) {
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

export function DraftSyncProvider({ children }) {
  const officials = useSelector(selectPeople).filter(({ user }) => mayOfficiate(user));
  const [draftSyncs, setDraftSyncs] = useState({});
  const [openings, reopen] = useReducer(count => count + 1, 0);
  const draftSync = draftSyncs[useSelector(selectFrontId)] ?? null;

  return (
    <DraftSyncContext
      value={useMemo(() => ({ draftSync, draftSyncs, reopen }), [draftSync, draftSyncs])}
    >
      {officials.map(({ user: { id } }) => (
        <OfficialsSync key={id} userId={id} {...{ openings, reopen, setDraftSyncs }} />
      ))}
      {children}
    </DraftSyncContext>
  );
}
