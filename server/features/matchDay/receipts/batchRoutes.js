import { STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { asPreviewed, issueBatch, listBatches, withdrawBatch } from './batches.js';
import { receiptsDue } from './due.js';

const period = { from: s.day, to: s.day };
const batchSchema = s.object({
  id: s.string,
  from: s.string,
  to: s.string,
  amountCents: s.integer,
  issuedAt: s.string,
});
const counts = { receiptCount: s.integer, refereeCount: s.integer };

const subjectOf = ({ id, from, to, amountCents }) => ({ id, name: `${from} – ${to}`, amountCents });

export default [
  {
    route: 'GET /staff/receipt-batches/preview',
    summary: "How many receipts a period's signed matches are due, and what is left out",
    access: STAFF,
    query: s.object(period),
    reply: s.object({
      ...counts,
      leftOut: s.object({
        hasReceipt: s.integer,
        noReferee: s.integer,
        noReport: s.integer,
        formerReferee: s.integer,
      }),
      digest: s.string,
    }),
    handler: call => receiptsDue(call, call.query),
  },
  {
    route: 'POST /staff/receipt-batches',
    summary: "Issue the receipts for a period's signed matches",
    access: STAFF,
    audited: subjectOf,
    body: s.object({ ...period, amountCents: s.cents }, { digest: s.text(64) }),
    staleCheck: asPreviewed,
    status: 201,
    reply: s.extend(batchSchema, counts),
    handler: call => issueBatch(call, call.body),
  },
  {
    route: 'GET /staff/receipt-batches',
    summary: 'The batches that still have unsigned receipts, newest first',
    access: STAFF,
    query: s.paged(),
    reply: s.list(s.extend(batchSchema, { unsignedCount: s.integer, signedCount: s.integer })),
    handler: ({ db, query }) => listBatches(db, query.cursor),
  },
  {
    route: 'POST /staff/receipt-batches/:id/withdraw',
    summary: "Withdraw a period's unsigned receipts",
    access: STAFF,
    audited: subjectOf,
    reply: s.extend(batchSchema, counts),
    handler: call => withdrawBatch(call, call.params.id),
  },
];
