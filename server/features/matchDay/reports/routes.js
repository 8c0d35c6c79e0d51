import { OFFICIAL_ROLES } from '@pelota/rules/people/accounts';
import { wholeList } from '../../../db/rows.js';
import * as s from '../../../http/schema.js';
import { signatureField } from '../../../services/signatureReader.js';
import { findStandIns, listBundles, bundleOf } from './bundles.js';
import { saveDraft } from './drafts.js';
import { reportPdf } from './reportPdf.js';
import { readReport, readRevision } from './reports.js';
import {
  draftSchema,
  marksField,
  reportSchema,
  revisionField,
  reportPlayerSchema,
  bundleSchema,
  startersField,
} from './schemas.js';
import { signReport } from './signing.js';

// The role lets a caller in. Opening the report then checks their part in this match.
const READERS = [...OFFICIAL_ROLES, 'staff'];

export default [
  {
    route: 'GET /reports/:id',
    summary: "A match's report, or a prefilled draft at revision 0",
    access: READERS,
    reply: reportSchema,
    handler: call => readReport(call, call.params.id),
  },
  {
    route: 'GET /reports/:id/sheet',
    summary: 'The report with its match, format and players',
    access: READERS,
    reply: bundleSchema,
    handler: call => bundleOf(call, call.params.id),
  },
  {
    route: 'GET /reports/:id/revision',
    summary: 'How far a report has come, for an official who is watching it',
    access: READERS,
    reply: s.object({ revision: revisionField, status: reportSchema.properties.status }),
    handler: call => readRevision(call, call.params.id),
  },
  {
    route: 'GET /me/sheets',
    summary: "The same for each of the caller's unsigned matches, soonest first",
    access: OFFICIAL_ROLES,
    query: s.paged(),
    reply: s.list(bundleSchema),
    handler: call => listBundles(call, call.query.cursor),
  },
  {
    route: 'GET /reports/:id/players',
    summary: 'Find a stand-in among all validated players',
    access: OFFICIAL_ROLES,
    query: s.object({ search: s.search }),
    reply: s.list(reportPlayerSchema),
    handler: async call => wholeList(await findStandIns(call, call.params.id, call.query.search)),
  },
  {
    route: 'GET /reports/:id/pdf',
    summary: 'The signed report that stands, or an earlier signed revision, as a PDF',
    access: READERS,
    query: s.object({}, { revision: revisionField }),
    produces: 'application/pdf',
    handler: call => reportPdf(call, call.params.id, call.query.revision),
  },
  {
    route: 'PUT /reports/:id',
    summary: 'Save a draft',
    access: OFFICIAL_ROLES,
    body: draftSchema,
    reply: reportSchema,
    handler: call => saveDraft(call, call.params.id, call.body),
  },
  {
    route: 'POST /reports/:id/sign',
    summary: 'Sign the stored draft, which makes it count',
    access: OFFICIAL_ROLES,
    body: s.object(
      { revision: revisionField, signatureImage: signatureField },
      { starters: startersField, marks: marksField },
    ),
    reply: reportSchema,
    handler: call => signReport(call, call.params.id, call.body),
  },
];
