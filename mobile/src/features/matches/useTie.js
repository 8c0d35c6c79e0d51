import { isOneOfSeveral } from '@pelota/rules/competition/ties';
import { useRead } from '../../api/hooks';
import { readTie } from './endpoints';

/** A read of a match's tie, which has `data` only if the tie has other matches. */
export function useTie(match) {
  const read = useRead(readTie, match?.id, { skip: !match || !isOneOfSeveral(match) });
  return { ...read, data: read.data?.matches && read.data };
}
