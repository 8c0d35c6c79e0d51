import { t } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/money';
import { conceptOf } from './invoices.js';

const describe = invoice => `${conceptOf(invoice)}: ${showEuros(invoice.amountCents)}`;

export default {
  'invoice.issued': invoice => [t('New invoice'), describe(invoice)],
  'invoice.cancelled': invoice => [t('Invoice cancelled'), describe(invoice)],
};
