import { defineEndpoints, list, read } from '../../api';
import { OF_COMPETITION } from '../../api/follows';

export const { readCompetition, listRounds } = defineEndpoints({
  readCompetition: read(id => `/competitions/${id}`, OF_COMPETITION),
  listRounds: list(
    ({ id, stageId }) => ({
      url: `/competitions/${id}/rounds`,
      params: { stageId },
    }),
    OF_COMPETITION,
  ),
});
