import { defineEndpoints, list } from '../../api';
import { NO_RESULTS } from '../../api/follows';

export const { listAssignments, findStandIns } = defineEndpoints({
  listAssignments: list(params => ({ url: '/me/assignments', params })),
  findStandIns: list(
    ({ matchId, search }) => ({
      url: `/reports/${matchId}/players`,
      params: { search },
    }),
    NO_RESULTS,
  ),
});
