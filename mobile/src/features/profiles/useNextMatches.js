import { useList } from '../../api/hooks';
import { useToday } from '../../utils/useToday';
import { listMatches } from '../matches/endpoints';

const isPostponed = match => match.status === 'postponed';

/**
 * A read of a team's matches still to come, with those postponed from an earlier day last, and those
 * `overdue`: their day has passed with no result and no postponement.
 */
export function useNextMatches(teamId) {
  const read = useList(listMatches, { teamId, state: 'open' }, { whole: true });
  const today = useToday();
  const isPast = match => Date.parse(match.scheduledAt) < today;
  const past = read.data?.filter(isPast) ?? [];
  return {
    ...read,
    data: read.data?.filter(match => !isPast(match)).concat(past.filter(isPostponed)),
    overdue: past.filter(match => !isPostponed(match)),
  };
}
