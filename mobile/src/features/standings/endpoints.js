import { defineEndpoints, list } from '../../api';

export const { listStandings } = defineEndpoints({
  listStandings: list(({ id, stageId }) => ({
    url: `/competitions/${id}/standings`,
    params: { stageId },
  })),
});
