import { MEMBERS, STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { getMember, holdRegister } from '../accounts/users.js';
import { cancelInvoice, issueInvoice, settleInvoice } from './invoices.js';
import { listWithPayments } from './paymentStates.js';
import { invoiceSchema, invoiceWithPaymentsSchema } from './schemas.js';

const { status } = invoiceSchema.properties;

export default [
  {
    route: 'GET /me/invoices',
    summary: "The caller's invoices, newest first",
    access: MEMBERS,
    query: s.paged({ status }),
    reply: s.list(invoiceWithPaymentsSchema),
    handler: call => listWithPayments(call, { ...call.query, userId: call.user.id }),
  },
  {
    route: 'GET /staff/invoices',
    summary: 'Invoices, newest first',
    access: STAFF,
    query: s.paged({ status, userId: s.id, search: s.search }),
    reply: s.list(invoiceWithPaymentsSchema),
    handler: call => listWithPayments(call, call.query),
  },
  {
    route: 'POST /staff/invoices',
    summary: 'Issue an invoice to a member',
    access: STAFF,
    audited: true,
    body: s.object({ userId: s.id, concept: s.name, amountCents: s.cents }),
    status: 201,
    reply: invoiceSchema,
    async handler(call) {
      // A member who is being validated meanwhile must not miss it.
      await holdRegister(call.db);
      await getMember(call.db, call.body.userId);
      return issueInvoice(call, call.body);
    },
  },
  {
    route: 'POST /staff/invoices/:id/mark-paid',
    summary: 'Record a payment made another way, such as a bank transfer',
    access: STAFF,
    audited: true,
    body: s.object({ paymentRef: s.name }),
    reply: invoiceSchema,
    handler: call => settleInvoice(call, call.params.id, call.body.paymentRef),
  },
  {
    route: 'POST /staff/invoices/:id/cancel',
    summary: 'Cancel a pending invoice',
    access: STAFF,
    audited: true,
    reply: invoiceSchema,
    handler: call => cancelInvoice(call, call.params.id),
  },
];
