import { defineEndpoints, list, read } from '../../api';

export const { listMatches, listMatchesInProgress, listMeetings, listRuns, readMatch, readTie } =
  defineEndpoints({
    listMatches: list(params => ({ url: '/matches', params })),
    listMatchesInProgress: list(() => '/live/matches'),
    listMeetings: list(id => `/matches/${id}/meetings`),
    listRuns: list(id => `/matches/${id}/runs`),
    readMatch: read(id => `/matches/${id}`),
    readTie: read(id => `/matches/${id}/tie`),
  });
