import { addDays } from 'date-fns/addDays';
import { defineEndpoints, list } from '../../api';
import { toDay } from '../../utils/dates';

// Not part of a read's argument, by which its saved copy must still be found on a later day.
const weekAgo = () => toDay(addDays(Date.now(), -7));

export const { listRanking, listPlaces } = defineEndpoints({
  listPlaces: list(params => ({ url: '/rankings/places', params })),
  listRanking: list(({ competitionId, ...params }) => ({
    url: competitionId ? `/competitions/${competitionId}/rankings` : '/rankings',
    params: competitionId ? { ...params, asStandings: true } : { ...params, since: weekAgo() },
  })),
});
