import { t } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/people/money';
import { labelled } from '@pelota/rules/text/punctuation';
import { conceptOf } from './invoices.js';

export const describeInvoice = invoice =>
  labelled(conceptOf(invoice), showEuros(invoice.amountCents));

export default {
  'invoice.issued': invoice => [t('New invoice'), describeInvoice(invoice)],
  'invoice.cancelled': invoice => [t('Invoice cancelled'), describeInvoice(invoice)],
};
