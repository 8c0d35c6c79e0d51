import { defineEndpoints, list } from '../../api';
import { OF_COMPETITION } from '../../api/follows';

export const { listStages, listRulings, listStandings } = defineEndpoints({
  listRulings: list(id => `/competitions/${id}/rulings`, OF_COMPETITION),
  listStages: list(id => `/competitions/${id}/stages`, OF_COMPETITION),
  listStandings: list(
    ({ id, stageId }) => ({
      url: `/competitions/${id}/standings`,
      params: { stageId },
    }),
    OF_COMPETITION,
  ),
});
