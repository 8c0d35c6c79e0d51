import { moveOwn } from '../../../db/references.js';
import { announceInvoices } from './invoices.js';

export default {
  memberValidated: announceInvoices,
  mergingMember: ({ db }, merge) => moveOwn(db, 'invoices', 'userId', merge),
  memberMerged: (call, { into }) => announceInvoices(call, into.id),
};
