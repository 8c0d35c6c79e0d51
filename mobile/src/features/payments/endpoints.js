import { defineEndpoints, list, write } from '../../api';
import { NO_RESULTS } from '../../api/follows';

export const { listInvoices, startPayment } = defineEndpoints({
  listInvoices: list(() => '/me/invoices', NO_RESULTS),
  startPayment: write('POST', ({ id }) => `/invoices/${id}/pay`),
});
