import { t } from '@pelota/rules/language';
import { wholeList } from '../../../db/rows.js';
import { ANYONE, MEMBERS, STAFF } from '../../../http/access.js';
import { allowFraming } from '../../../http/protections.js';
import * as s from '../../../http/schema.js';
import { htmlPage, markup } from '../../../services/page.js';
import { confirmPayment, payableInvoice, startPayment } from './payments.js';
import { listSurplus, markRefunded } from './refunds.js';

export default [
  {
    route: 'POST /invoices/:id/pay',
    summary: 'Begin a card payment, and get the address of its page',
    access: MEMBERS,
    body: s.object({}, { despite: s.array(s.id) }),
    reply: s.object({ url: s.string, reference: s.string, returnUrl: s.string }),
    // A repeated Idempotency-Key skips the handler, and its kept order must not get round the question.
    prepare: call => call.body.despite && payableInvoice(call, call.params.id, call.body.despite),
    handler: call => startPayment(call, call.params.id, call.body.despite),
  },
  {
    route: 'POST /payments/confirm',
    summary: "The payment page's signed word on how a payment ended",
    access: ANYONE,
    body: s.object({
      reference: s.id,
      amountCents: s.cents,
      currency: s.text(3),
      result: s.choice(['paid', 'failed']),
      signature: s.text(200),
    }),
    reply: s.done,
    handler: call => confirmPayment(call, call.body),
  },
  {
    route: 'GET /payments/return',
    summary: 'Where the payment page sends the payer afterwards. It changes nothing.',
    access: ANYONE,
    produces: 'text/html',
    handler({ reply, settings }) {
      allowFraming(reply);
      return htmlPage(
        settings.federationName,
        markup`<p>${t('Close this page to go back to your payments.')}</p>`,
      );
    },
  },
  {
    route: 'GET /staff/refunds',
    summary: 'Payments that were made twice, or for a cancelled invoice, and are to be given back',
    access: STAFF,
    reply: s.list(
      s.object({
        id: s.string,
        fullName: s.string,
        concept: s.string,
        amountCents: s.integer,
        reason: s.choice(['paid_twice', 'cancelled', 'merged']),
        byCard: s.boolean,
        paymentRef: s.string,
      }),
    ),
    handler: async ({ db }) => wholeList(await listSurplus(db)),
  },
  {
    route: 'POST /staff/refunds/:id/done',
    summary: 'Record that a payment was refunded',
    access: STAFF,
    audited: true,
    reply: s.done,
    handler: call => markRefunded(call, call.params.id),
  },
];
