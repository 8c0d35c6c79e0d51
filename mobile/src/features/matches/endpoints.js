import { defineEndpoints, list, read } from '../../api';

export const { listMatches, readMatch } = defineEndpoints({
  listMatches: list(params => ({ url: '/matches', params })),
  readMatch: read(id => `/matches/${id}`),
});
