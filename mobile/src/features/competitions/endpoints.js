import { defineEndpoints, list, read } from '../../api';

export const { readCompetition, listRounds } = defineEndpoints({
  readCompetition: read(id => `/competitions/${id}`),
  listRounds: list(({ id, stageId }) => ({
    url: `/competitions/${id}/rounds`,
    params: { stageId },
  })),
});
