import { useList } from '../../api/hooks';
import { useLiveIds } from '../../api/live';
import { listMatchesInProgress } from './endpoints';

/** A read of the matches that have a live score, for a screen that follows all competitions. */
export function useLiveMatches() {
  const read = useList(listMatchesInProgress, undefined, { whole: true });
  const ids = new Set(useLiveIds());
  return { ...read, data: read.data?.filter(({ id }) => ids.has(id)) };
}
