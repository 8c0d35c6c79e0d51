import { useList } from '../../api/hooks';
import { useToday } from '../../utils/useToday';
import { listMatches } from '../matches/endpoints';

/** A read of a team's matches still to come, and those `overdue`: their day has passed with no result and no postponement. */
export function useNextMatches(teamId) {
  const read = useList(listMatches, { teamId, state: 'open' }, { whole: true });
  const today = useToday();
  const isOverdue = match => match.status !== 'postponed' && Date.parse(match.scheduledAt) < today;
  return {
    ...read,
    data: read.data?.filter(match => !isOverdue(match)),
    overdue: read.data?.filter(isOverdue) ?? [],
  };
}
