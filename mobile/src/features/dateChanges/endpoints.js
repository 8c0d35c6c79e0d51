import { defineEndpoints, list, write } from '../../api';

export const { listDateChanges, proposeDate, answerDateChange } = defineEndpoints({
  listDateChanges: list(matchId => `/matches/${matchId}/date-changes`),
  proposeDate: write('POST', ({ matchId }) => `/matches/${matchId}/date-changes`),
  answerDateChange: write('POST', ({ id, action }) => `/date-changes/${id}/${action}`),
});
