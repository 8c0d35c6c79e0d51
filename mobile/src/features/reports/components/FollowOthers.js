import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useAfterResults } from '../../../api/results';
import { selectAwake } from '../../../state/deviceSlice';
import { selectEntries } from '../drafts/draftsSlice';
import { useDraftSync } from '../drafts/DraftSyncProvider';

const SHARED_MS = 2000;
/** An official who is alone may yet be joined, or be using a second phone. */
const ALONE_MS = 15000;

/** Keeps an open report up with other officials' saves, and with results and rulings. */
export const FollowOthers = memo(({ bundle: { match, officials } }) => {
  const { draftSync } = useDraftSync();
  const [focused, awake] = [useIsFocused(), useSelector(selectAwake)];
  const watching = useSelector(state => Boolean(selectEntries(state)[match.id]?.draft.otherPhone));
  const [{ id }, wait] = [match, officials.length > 1 || watching ? SHARED_MS : ALONE_MS];
  useAfterResults(match.competitionId, () => draftSync.fetchOne(id));
  useEffect(() => {
    const timer = focused && awake && setInterval(() => draftSync.fetchIfChanged(id), wait);
    return () => clearInterval(timer);
  }, [draftSync, id, wait, focused, awake]);
  return null;
});
