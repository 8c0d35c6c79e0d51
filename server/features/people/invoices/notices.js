import { showEuros } from '@pelota/rules/money';
import { conceptOf } from './invoices.js';

export default {
  'invoice.issued': invoice => [
    'New invoice',
    `${conceptOf(invoice)}: ${showEuros(invoice.amountCents)}`,
  ],
};
