import { LIMITS } from '@pelota/rules/limits';
import { wholeList } from '../../../db/rows.js';
import { STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { asSeen, editedFields } from '../../../http/staleCheck.js';
import { categoryKey } from '../../base/labels/labels.js';
import {
  approveLicense,
  changeLicense,
  grantLicense,
  lockWithRenewal,
  rejectLicense,
  revokeLicense,
} from './decisions.js';
import { listLicenses } from './licenses.js';
import { listFees, lockFee, setFee } from './renewal.js';
import { applicationSchema, licenseSchema } from './schemas.js';

const editable = { category: s.label, expiresAt: s.day };
const amount = { amountCents: s.whole(0, LIMITS.cents) };
const feeSchema = s.object({ type: s.string, amountCents: s.nullable(s.integer) });

export default [
  {
    route: 'GET /staff/licenses',
    summary: "Licenses, by their holder's name",
    access: STAFF,
    query: s.paged({
      decision: s.choice(['requested', 'approved', 'rejected']),
      status: licenseSchema.properties.status,
      userId: s.id,
      search: s.search,
    }),
    reply: s.list(licenseSchema),
    handler: call => listLicenses(call, call.query),
  },
  {
    route: 'POST /staff/licenses',
    summary: 'Give a member a license that they did not apply for',
    access: STAFF,
    audited: true,
    body: s.extend(applicationSchema, { userId: s.id, expiresAt: s.day }),
    status: 201,
    reply: licenseSchema,
    handler: call => grantLicense(call, call.body),
  },
  {
    route: 'PATCH /staff/licenses/:id',
    summary: "Change a license's category or expiry",
    access: STAFF,
    audited: true,
    body: s.object({}, { ...editable, was: asSeen(editable) }),
    staleCheck: {
      lock: call => lockWithRenewal(call, call.params.id),
      compare: [editedFields(editable, { category: categoryKey })],
    },
    reply: licenseSchema,
    handler: call => changeLicense(call, call.params.id, call.body),
  },
  {
    route: 'POST /staff/licenses/:id/approve',
    summary: 'Approve a request, which gives it its number',
    access: STAFF,
    audited: true,
    body: s.object({ expiresAt: s.day }),
    reply: licenseSchema,
    handler: call => approveLicense(call, call.params.id, call.body.expiresAt),
  },
  {
    route: 'POST /staff/licenses/:id/reject',
    summary: 'Reject a request',
    access: STAFF,
    audited: true,
    reply: licenseSchema,
    handler: call => rejectLicense(call, call.params.id),
  },
  {
    route: 'POST /staff/licenses/:id/revoke',
    summary: 'Revoke a license',
    access: STAFF,
    audited: true,
    reply: licenseSchema,
    handler: call => revokeLicense(call, call.params.id),
  },
  {
    route: 'GET /staff/fees',
    summary: 'The renewal fee of each type of license',
    access: STAFF,
    reply: s.list(feeSchema),
    handler: async ({ db }) => wholeList(await listFees(db)),
  },
  {
    route: 'PUT /staff/fees/:type',
    summary: 'Set the renewal fee of a type of license',
    access: STAFF,
    audited: true,
    body: s.object(amount, { was: asSeen(amount) }),
    staleCheck: {
      lock: ({ db, params }) => lockFee(db, params.type),
      compare: [editedFields(amount)],
    },
    reply: feeSchema,
    handler: ({ db, params, body }) => setFee(db, params.type, body.amountCents),
  },
];
