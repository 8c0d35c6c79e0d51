import { defineEndpoints, list, write } from '../../api';

export const { listInvoices, startPayment } = defineEndpoints({
  listInvoices: list(() => '/me/invoices'),
  startPayment: write('POST', ({ id }) => `/invoices/${id}/pay`),
});
