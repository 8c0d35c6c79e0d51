import { defineEndpoints, read, write } from '../../api';
import { ofCompetitionIn } from '../../api/follows';

export const { readResult, confirmResult, disputeResult } = defineEndpoints({
  readResult: read(
    id => `/reports/${id}/result`,
    ofCompetitionIn(result => result.match.competitionId),
  ),
  confirmResult: write('POST', ({ id }) => `/reports/${id}/confirm`),
  disputeResult: write('POST', ({ id }) => `/reports/${id}/dispute`),
});
