import { defineEndpoints, list } from '../../api';

export const { listRanking, listPlaces } = defineEndpoints({
  listPlaces: list(params => ({ url: '/rankings/places', params })),
  listRanking: list(({ competitionId, ...params }) => ({
    url: competitionId ? `/competitions/${competitionId}/rankings` : '/rankings',
    params: competitionId ? { ...params, asStandings: true } : params,
  })),
});
