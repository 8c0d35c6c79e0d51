import { scopeKey } from '@pelota/rules/ranking/seasonRanking';
import { fold, hasWords } from '@pelota/rules/text/names';
import { useList } from '../../api/hooks';
import { listPlaces, listRanking } from './endpoints';

/**
 * A ranking's `read`, narrowed by any `search`, and the places that the search finds `elsewhere`.
 * The rows on the phone are searched if they are all there are, or if the server cannot be asked:
 * `unsearched` is how many that leaves out. A ranking has `begun` once anyone in it has played.
 */
export function useRankingSearch(scope, search) {
  const all = useList(listRanking, scope);
  const missing = all.data ? all.firstPage.total - all.data.length : Infinity;
  const found = useList(listRanking, { ...scope, search }, { skip: !search || !missing });
  const places = useList(listPlaces, { search }, { skip: !search });
  const begun = all.data?.some(row => row.played) ?? true;
  if (!search) return { read: all, begun, elsewhere: [], unsearched: 0 };

  const elsewhere = (places.data ?? []).filter(each => scopeKey(each) !== scopeKey(scope));
  const onPhone = all.data && (!missing || found.error);
  const isSought = hasWords(search);
  const read = onPhone
    ? { ...all, data: all.data.filter(row => isSought(fold(row.name))), loadMore: undefined }
    : found;
  const stillLooking = read.data?.length === 0 && !places.data && !places.error;
  return {
    read: stillLooking ? { ...read, data: undefined } : read,
    begun,
    elsewhere,
    unsearched: onPhone ? missing : 0,
  };
}
