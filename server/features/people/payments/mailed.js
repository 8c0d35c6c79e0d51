// When the notices of invoices and payments are still true: see overviews/noticeMail/stillTrue.js.
import { getInvoice } from '../invoices/invoices.js';

const isRefundDue = ({ call, subject }) =>
  call.db
    .selectFrom('paymentAttempts')
    .select('reference')
    .where('invoiceId', '=', subject.invoiceId)
    .where('outcome', '=', 'surplus')
    .executeTakeFirst();

export default {
  'invoice.issued': {
    holds: async ({ call, subject }) =>
      (await getInvoice(call.db, subject.invoiceId)).status === 'pending',
  },
  'invoice.cancelled': { holds: () => true, undoes: ['invoice.issued'] },
  'payment.surplus': { holds: isRefundDue },
  'payment.refunded': { holds: () => true },
};
