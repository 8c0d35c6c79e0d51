import { t } from '@pelota/rules/language';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { EmptyState } from '../../../components/EmptyState';
import { ReadPage } from '../../../components/ReadPage';
import { Page, Screen } from '../../../components/Screen';
import { selectOnline } from '../../../state/deviceSlice';
import { useUser } from '../../../user/useUser';
import { selectEntries, selectPhase } from '../drafts/draftsSlice';
import { mayOfficiate, useDraftSync } from '../drafts/DraftSyncProvider';

const TRAIL_MS = 100;

const noAccess = () => ({ code: 'no_access', message: t('You have no access to this report.') });
const signInNeeded = () => ({
  code: 'sign_in_needed',
  status: 401,
  message: t('Sign in to continue. Any draft of yours is kept on this phone.'),
});

const halts = () => ({
  elsewhere: {
    icon: 'tab',
    title: t('Open in another tab'),
    line: t('Reports are edited in one tab at a time, so that none is overwritten.'),
    button: t('Continue here'),
  },
  unreadable: {
    icon: 'database-alert-outline',
    title: t('Drafts could not be read'),
    line: t("This phone's storage did not answer. Nothing has been changed."),
    button: t('Try again'),
  },
});

function useReportOf(matchId, entry) {
  const { draftSync } = useDraftSync();
  const edit = useCallback(change => draftSync.change(matchId, change), [draftSync, matchId]);
  return useMemo(() => ({ ...entry, entry, draftSync, edit }), [entry, draftSync, edit]);
}

/** Within a ReportGate: the report's `entry` with its `bundle` and `draft`, `edit(change)` and the `draftSync`. */
export const useReport = matchId =>
  useReportOf(
    matchId,
    useSelector(state => selectEntries(state)[matchId]),
  );

/** The same a few frames later, so that a tap's first frame draws only the score. */
export function useTrailingReport(matchId) {
  const store = useStore();
  const [entry, setEntry] = useState(() => selectEntries(store.getState())[matchId]);
  useEffect(() => {
    let [latest, timer] = [];
    function follow() {
      const next = selectEntries(store.getState())[matchId];
      if (!next || next === latest) return;
      latest = next;
      clearTimeout(timer);
      timer = setTimeout(() => setEntry(next), TRAIL_MS);
    }
    follow();
    const unsubscribe = store.subscribe(follow);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, matchId]);
  return useReportOf(matchId, entry);
}

/** Opens a report, and renders `children(bundle)` once this phone has it. */
export function ReportGate({ matchId, children }) {
  const user = useUser();
  const { draftSync, reopen } = useDraftSync();
  const halt = halts()[useSelector(selectPhase)];
  const online = useSelector(selectOnline);
  const bundle = useSelector(state => selectEntries(state)[matchId]?.bundle);
  const [error, setError] = useState();
  const refetch = useCallback(
    () => draftSync?.fetchOne(matchId).then(setError),
    [draftSync, matchId],
  );

  // A report that is taken away while it is open is asked for again, to learn why.
  const wasHeld = useRef(false);
  wasHeld.current ||= Boolean(bundle);
  const taken = wasHeld.current && !bundle;

  useEffect(() => draftSync?.watch(matchId), [draftSync, matchId]);
  useEffect(() => {
    refetch();
  }, [refetch, online, taken]);

  if (draftSync && bundle) return children(bundle);
  const refusal = user ? noAccess() : signInNeeded();
  return (
    <Screen title={t('Match report')}>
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
