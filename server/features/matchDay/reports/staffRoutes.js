import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { wholeList } from '../../../db/rows.js';
import { STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { reopenReport } from './reopening.js';
import { lockSigned, markDealtWith } from './review.js';
import { contentSchema, reportSchema, revisionField } from './schemas.js';
import { listVersions } from './versions.js';

const versionSchema = s.extend(
  contentSchema,
  {
    status: s.choice(['signed', 'archived']),
    title: s.string,
    stands: s.boolean,
  },
  {
    signerName: s.string,
    signedAt: s.string,
    reopenedAt: s.maybeString,
    reopenReason: s.maybeString,
    archivedAt: s.string,
  },
);

const signedRevision = (standing, { body }) => ({
  field: 'revision',
  // Revision 0 is that of a report which nobody has saved, so it names no signed version.
  was: body.revision || undefined,
  is: standing.revision,
  code: 'stale_revision',
  message: () => t('The report has been signed again since. Look at it first.'),
});

export default [
  {
    route: 'POST /staff/reports/:id/reopen',
    summary: 'Reopen a signed report for correction, or withdraw its result',
    access: STAFF,
    audited: true,
    body: s.object({ reason: s.text(LIMITS.comment) }, { withdrawResult: s.boolean }),
    reply: reportSchema,
    handler: call => reopenReport(call, call.params.id, call.body),
  },
  {
    route: 'POST /staff/reports/:id/dealt-with',
    summary: 'Take a signed report off the list of those to look at',
    access: STAFF,
    audited: true,
    body: s.object({}, { revision: revisionField }),
    staleCheck: {
      lock: ({ db, params }) => lockSigned(db, params.id),
      compare: [signedRevision],
    },
    reply: s.done,
    handler: call => markDealtWith(call, call.params.id),
  },
  {
    route: 'GET /staff/reports/:id/versions',
    summary: 'Every signed version and archived draft of a report, newest first',
    access: STAFF,
    reply: s.list(versionSchema),
    handler: async ({ db, params }) => wholeList(await listVersions(db, params.id)),
  },
];
