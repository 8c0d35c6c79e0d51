import * as s from '../../../http/schema.js';

export const invoiceSchema = s.object({
  id: s.string,
  userId: s.string,
  fullName: s.string,
  licenseId: s.maybeString,
  concept: s.string,
  amountCents: s.integer,
  currency: s.string,
  status: s.choice(['pending', 'paid', 'cancelled']),
  issuedAt: s.string,
  paidAt: s.maybeString,
  paymentRef: s.maybeString,
});
