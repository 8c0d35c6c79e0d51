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

/**
 * `payment` is 'unconfirmed' while any card payment of a pending invoice has no answer, and 'failed'
 * once all have failed. `paymentOverdue` says that the answer should have come by now.
 */
export const paymentFields = {
  payment: s.nullable(s.choice(['unconfirmed', 'failed'])),
  paymentOverdue: s.boolean,
};

export const invoiceWithPaymentsSchema = s.extend(invoiceSchema, {
  ...paymentFields,
  unanswered: s.array(s.string),
  refunds: s.array(
    s.object({ id: s.string, status: s.choice(['due', 'refunded']), refundedAt: s.maybeString }),
  ),
});
