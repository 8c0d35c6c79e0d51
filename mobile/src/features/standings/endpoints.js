import { defineEndpoints, list } from '../../api';

export const { listStages, listRulings, listStandings } = defineEndpoints({
  listRulings: list(id => `/competitions/${id}/rulings`),
  listStages: list(id => `/competitions/${id}/stages`),
  listStandings: list(({ id, stageId }) => ({
    url: `/competitions/${id}/standings`,
    params: { stageId },
  })),
});
