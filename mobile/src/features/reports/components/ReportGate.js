import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../../components/EmptyState';
import { ReadPage } from '../../../components/ReadPage';
import { Page, Screen } from '../../../components/Screen';
import { selectOnline } from '../../../store/deviceSlice';
import { useUser } from '../../account/useUser';
import { selectEntries, selectPhase } from '../drafts/draftsSlice';
import { mayOfficiate, useDesk } from '../drafts/ReportDeskProvider';

const NO_ACCESS = { code: 'no_access', message: 'You have no access to this report.' };
const SIGNED_OUT = {
  code: 'sign_in_needed',
  status: 401,
  message: 'Sign in to continue. Any draft of yours is kept on this phone.',
};

const HALTS = {
  elsewhere: {
    icon: 'tab',
    title: 'Open in another tab',
    line: 'Reports are edited in one tab at a time, so that none is overwritten.',
    button: 'Continue here',
  },
  unreadable: {
    icon: 'database-alert-outline',
    title: 'Drafts could not be read',
    line: "This phone's storage did not answer. Nothing has been changed.",
    button: 'Try again',
  },
};

/** Within a ReportGate: the report's `entry` with its `sheet` and `draft`, `edit(change)` and the `desk`. */
export function useReport(matchId) {
  const { desk } = useDesk();
  const entry = useSelector(state => selectEntries(state)[matchId]);
  const edit = useCallback(change => desk.change(matchId, change), [desk, matchId]);
  return useMemo(() => ({ ...entry, entry, desk, edit }), [entry, desk, edit]);
}

/** Opens a report, and renders `children(sheet)` once this phone has it. */
export function ReportGate({ matchId, children }) {
  const user = useUser();
  const { desk, reopen } = useDesk();
  const halt = HALTS[useSelector(selectPhase)];
  const online = useSelector(selectOnline);
  const sheet = useSelector(state => selectEntries(state)[matchId]?.sheet);
  const [error, setError] = useState();
  const refetch = useCallback(() => desk?.fetchOne(matchId).then(setError), [desk, matchId]);

  // A report that is taken away while it is open is asked for again, to learn why.
  const wasHeld = useRef(false);
  wasHeld.current ||= Boolean(sheet);
  const taken = wasHeld.current && !sheet;

  useEffect(() => desk?.watch(matchId), [desk, matchId]);
  useEffect(() => {
    refetch();
  }, [refetch, online, taken]);

  if (desk && sheet) return children(sheet);
  const refusal = user ? NO_ACCESS : SIGNED_OUT;
  return (
    <Screen title="Match report">
      {halt ? (
        <Page>
          <EmptyState {...halt} action={{ title: halt.button, onPress: reopen }} />
        </Page>
      ) : (
        <ReadPage read={{ error: mayOfficiate(user) ? error : refusal, refetch }} />
      )}
    </Screen>
  );
}
