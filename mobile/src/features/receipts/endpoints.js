import { defineEndpoints, list, read, write } from '../../api';

export const { listReceipts, readReceipt, signReceipt } = defineEndpoints({
  listReceipts: list(() => '/me/receipts'),
  readReceipt: read(id => `/receipts/${id}`),
  signReceipt: write('POST', ({ id }) => `/receipts/${id}/sign`),
});
