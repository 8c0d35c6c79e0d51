import { defineEndpoints, list } from '../../api';

export const { listStandings } = defineEndpoints({
  listStandings: list(id => `/competitions/${id}/standings`),
});
