import { defineEndpoints, list, read, write } from '../../api';
import { NO_RESULTS } from '../../api/follows';

export const { listMyMatches, readMyMatch, listStandIns, answerSurvey, confirmCallUp, saveLineup } =
  defineEndpoints({
    listMyMatches: list(() => '/me/matches'),
    readMyMatch: read(id => `/me/matches/${id}`),
    listStandIns: list(
      ({ id, teamId }) => `/matches/${id}/lineups/${teamId}/stand-ins`,
      NO_RESULTS,
    ),
    answerSurvey: write('PUT', ({ id }) => `/matches/${id}/survey`),
    confirmCallUp: write('POST', ({ id }) => `/matches/${id}/call-up/confirm`),
    saveLineup: write('PUT', ({ id, teamId }) => `/matches/${id}/lineups/${teamId}`),
  });
