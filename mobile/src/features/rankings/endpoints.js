import { defineEndpoints, list } from '../../api';

export const { listRanking } = defineEndpoints({
  listRanking: list(({ competitionId, ...params }) => ({
    url: competitionId ? `/competitions/${competitionId}/rankings` : '/rankings',
    params: competitionId ? { ...params, asStandings: true } : params,
  })),
});
