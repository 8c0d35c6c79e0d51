import { wholeList } from '../../../db/rows.js';
import { MEMBERS, SIGNED_IN, STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { invoiceSchema, paymentFields } from '../invoices/schemas.js';
import { certificatePdf } from './certificate.js';
import { applyForLicense } from './licenses.js';
import { ownLicenses, renewLicense } from './renewal.js';
import { applicationSchema, licenseSchema } from './schemas.js';

export default [
  {
    route: 'GET /me/licenses',
    summary: "The caller's licenses, each with how the payment of its renewal stands",
    access: SIGNED_IN,
    reply: s.list(s.extend(licenseSchema, paymentFields)),
    handler: async call => wholeList(await ownLicenses(call)),
  },
  {
    route: 'POST /licenses',
    summary: 'Apply for a license',
    access: SIGNED_IN,
    body: applicationSchema,
    status: 201,
    reply: licenseSchema,
    handler: call => applyForLicense(call, call.user, call.body),
  },
  {
    route: 'POST /licenses/:id/renew',
    summary: 'Get the invoice whose payment renews a license',
    access: MEMBERS,
    reply: invoiceSchema,
    handler: call => renewLicense(call, call.params.id),
  },
  {
    route: 'GET /licenses/:id/certificate',
    summary: "An active license's membership certificate",
    access: [...MEMBERS, ...STAFF],
    produces: 'application/pdf',
    handler: call => certificatePdf(call, call.params.id),
  },
];
