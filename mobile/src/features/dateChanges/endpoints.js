import { defineEndpoints, list, write } from '../../api';
import { BESIDE_MATCH } from '../../api/follows';

export const { listDateChanges, proposeDate, answerDateChange } = defineEndpoints({
  listDateChanges: list(matchId => `/matches/${matchId}/date-changes`, BESIDE_MATCH),
  proposeDate: write('POST', ({ matchId }) => `/matches/${matchId}/date-changes`),
  answerDateChange: write('POST', ({ id, action }) => `/date-changes/${id}/${action}`),
});
