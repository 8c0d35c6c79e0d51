import { defineEndpoints, list, read, write } from '../../api';
import { NO_RESULTS } from '../../api/follows';

export const { listReceipts, readReceipt, signReceipt } = defineEndpoints({
  listReceipts: list(() => '/me/receipts', NO_RESULTS),
  readReceipt: read(id => `/receipts/${id}`, NO_RESULTS),
  signReceipt: write('POST', ({ id }) => `/receipts/${id}/sign`),
});
