import { OFFICIAL_ROLES, holdsRole } from '@pelota/rules/people/accounts';
import { createContext, useContext, useMemo, useReducer, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectFrontId, selectPeople } from '../../../state/signInSlice';
import { OfficialsSync } from './OfficialsSync';

const DraftSyncContext = createContext(null);

/**
 * The `draftSync` (see draftSync.js) of the person in front, null until it is ready, and everyone's
 * `draftSyncs` by id. `reopen()` loads them again, in this tab.
 */
export const useDraftSync = () => useContext(DraftSyncContext);

export const mayOfficiate = user => holdsRole(user, OFFICIAL_ROLES);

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
