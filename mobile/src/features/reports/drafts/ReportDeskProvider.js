import { OFFICIAL_ROLES, holdsRole } from '@pelota/rules/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext, useEffect, useMemo, useReducer, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { callServer } from '../../../api/http';
import { selectAwake, selectInFront } from '../../../store/deviceSlice';
import { useUser } from '../../account/useUser';
import { createDesk } from './desk';
import { deskChanged, selectPhase } from './draftsSlice';

const SYNC_MS = 10 * 60000;

const DeskContext = createContext(null);

/** The `desk` (see desk.js), null until it is ready; `reopen()` loads it again, in this tab. */
export const useDesk = () => useContext(DeskContext);

export const mayOfficiate = user => holdsRole(user, OFFICIAL_ROLES);

export function ReportDeskProvider({ children }) {
  const store = useStore();
  const user = useUser();
  const officialId = mayOfficiate(user) ? user.id : null;
  const [opened, setOpened] = useState(null);
  const [openings, reopen] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (!officialId) return undefined;
    store.dispatch(deskChanged({ phase: 'loading' }));
    const next = createDesk({ store, storage: AsyncStorage, callServer });
    setOpened(next);
    next.load();
    return next.close;
  }, [store, officialId, openings]);

  const inFront = useSelector(selectInFront);
  useEffect(() => {
    if (inFront && selectPhase(store.getState()) === 'elsewhere') reopen();
  }, [inFront, store]);

  const desk = useSelector(selectPhase) === 'ready' && officialId ? opened : null;
  const awake = useSelector(selectAwake);
  useEffect(() => {
    if (!desk || !awake) return undefined;
    desk.sync();
    const timer = setInterval(desk.sync, SYNC_MS);
    return () => clearInterval(timer);
  }, [desk, awake]);

  return <DeskContext value={useMemo(() => ({ desk, reopen }), [desk])}>{children}</DeskContext>;
}
