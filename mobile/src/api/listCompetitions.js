import { defineEndpoints, list } from '.';

export const { listCompetitions } = defineEndpoints({
  listCompetitions: list(params => ({ url: '/competitions', params })),
});
