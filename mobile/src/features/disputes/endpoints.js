import { defineEndpoints, read, write } from '../../api';

export const { readResult, confirmResult, disputeResult } = defineEndpoints({
  readResult: read(id => `/reports/${id}/result`),
  confirmResult: write('POST', ({ id }) => `/reports/${id}/confirm`),
  disputeResult: write('POST', ({ id }) => `/reports/${id}/dispute`),
});
