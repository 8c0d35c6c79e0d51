import { defineEndpoints, list, read } from '../../api';

export const { listCompetitions, readCompetition, listStandings, listRounds } = defineEndpoints({
  listCompetitions: list(params => ({ url: '/competitions', params })),
  readCompetition: read(id => `/competitions/${id}`),
  listStandings: list(id => `/competitions/${id}/standings`),
  listRounds: list(id => `/competitions/${id}/rounds`),
});
