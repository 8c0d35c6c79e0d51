import { STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { signatureField } from '../../../services/signatureReader.js';
import {
  deleteReceipt,
  getReceipt,
  issueReceipt,
  listReceipts,
  markReceiptPaid,
  signReceipt,
} from './receipts.js';

const issuer = s.choice(['federation', 'club']);
const status = s.choice(['issued', 'signed', 'paid']);
const receiptSchema = s.object({
  id: s.string,
  refereeId: s.string,
  fullName: s.string,
  matchId: s.maybeString,
  matchTitle: s.maybeString,
  matchName: s.maybeString,
  matchAt: s.maybeString,
  issuer,
  clubName: s.maybeString,
  amountCents: s.integer,
  status,
  issuedAt: s.string,
  signedAt: s.maybeString,
  signatureImage: s.maybeString,
  filledInAt: s.maybeString,
});

export default [
  {
    route: 'GET /me/receipts',
    summary: "The referee's receipts, newest first",
    access: ['referee'],
    query: s.paged({ status }),
    reply: s.list(receiptSchema),
    handler: ({ db, user, query }) => listReceipts(db, { ...query, refereeId: user.id }),
  },
  {
    route: 'GET /receipts/:id',
    summary: 'One receipt',
    access: ['referee', ...STAFF],
    reply: receiptSchema,
    handler: call => getReceipt(call, call.params.id),
  },
  {
    route: 'POST /receipts/:id/sign',
    summary: 'Sign a receipt, once',
    access: ['referee'],
    body: s.object({ signatureImage: signatureField }),
    reply: receiptSchema,
    handler: call => signReceipt(call, call.params.id, call.body.signatureImage),
  },
  {
    route: 'GET /staff/receipts',
    summary: 'Receipts, newest first',
    access: STAFF,
    query: s.paged({ status, refereeId: s.id, search: s.search }),
    reply: s.list(receiptSchema),
    handler: ({ db, query }) => listReceipts(db, query),
  },
  {
    route: 'POST /staff/receipts',
    summary: 'Issue a receipt to a referee',
    access: STAFF,
    audited: true,
    body: s.object(
      { refereeId: s.id, issuer, amountCents: s.cents },
      { matchId: s.nullable(s.id), clubId: s.nullable(s.id) },
    ),
    status: 201,
    reply: receiptSchema,
    handler: call => issueReceipt(call, call.body),
  },
  {
    route: 'POST /staff/receipts/:id/mark-paid',
    summary: 'Record that a signed receipt was paid',
    access: STAFF,
    audited: true,
    reply: receiptSchema,
    handler: call => markReceiptPaid(call, call.params.id),
  },
  {
    route: 'DELETE /staff/receipts/:id',
    summary: 'Delete a receipt that is not signed yet',
    access: STAFF,
    audited: true,
    reply: s.done,
    handler: call => deleteReceipt(call, call.params.id),
  },
];
