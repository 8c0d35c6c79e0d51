import { liveSetsOf } from '@pelota/rules/match/live';
import { scoreLine } from '@pelota/rules/match/matches';
import { memo, useEffect } from 'react';
import { useStore } from 'react-redux';
import { useNewResults } from '../../../api/live';
import { selectLiveScore } from '../../../state/liveSlice';
import { isUnsent } from '../drafts/draft';
import { selectEntries } from '../drafts/draftsSlice';
import { useDraftSync } from '../drafts/DraftSyncProvider';

const spell = sets => scoreLine({ sets: sets ?? [] });

/** A draft with something unsent learns of the server's version from the answer to its save. */
const isBehind = ({ bundle, draft }, live) =>
  !isUnsent(draft) && spell(live?.sets) !== spell(liveSetsOf(draft.report, bundle.format));

/**
 * Fetches an open report again when the live poll shows a result, a ruling or someone else's score.
 * It listens to the store and draws nothing, so the echo of this phone's own points costs no render.
 */
export const FollowOthers = memo(({ match: { id, competitionId } }) => {
  const store = useStore();
  const { draftSync } = useDraftSync();
  useNewResults(competitionId, { only: { refetch: () => draftSync.fetchOne(id) } });
  useEffect(() => {
    const liveNow = () => selectLiveScore(store.getState(), { id, competitionId });
    let seen = liveNow();
    return store.subscribe(() => {
      if (seen === liveNow()) return;
      seen = liveNow();
      const entry = selectEntries(store.getState())[id];
      if (entry?.bundle && isBehind(entry, seen)) draftSync.fetchOne(id);
    });
  }, [store, draftSync, id, competitionId]);
  return null;
});
