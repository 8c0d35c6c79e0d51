import { defineEndpoints, list } from '../../api';

export const { listAssignments, findStandIns } = defineEndpoints({
  listAssignments: list(params => ({ url: '/me/assignments', params })),
  findStandIns: list(({ matchId, search }) => ({
    url: `/reports/${matchId}/players`,
    params: { search },
  })),
});
