import { showEuros } from '@pelota/rules/money';
import { conceptOf } from './invoices.js';

const describe = invoice => `${conceptOf(invoice)}: ${showEuros(invoice.amountCents)}`;

export default {
  'invoice.issued': invoice => ['New invoice', describe(invoice)],
  'invoice.cancelled': invoice => ['Invoice cancelled', describe(invoice)],
};
