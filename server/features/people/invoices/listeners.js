import { announceInvoices } from './invoices.js';

export default { memberValidated: announceInvoices };
