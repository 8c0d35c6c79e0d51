import { defineEndpoints, list } from '../../api';

export const { listStages, listStandings } = defineEndpoints({
  listStages: list(id => `/competitions/${id}/stages`),
  listStandings: list(({ id, stageId }) => ({
    url: `/competitions/${id}/standings`,
    params: { stageId },
  })),
});
