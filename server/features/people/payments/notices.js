import { t } from '@pelota/rules/language';
import { describeInvoice } from '../invoices/notices.js';

export default {
  'payment.surplus': invoice => [t('Refund due'), describeInvoice(invoice)],
  'payment.refunded': invoice => [t('Payment refunded'), describeInvoice(invoice)],
};
