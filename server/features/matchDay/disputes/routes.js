import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { OFFICIAL_ROLES } from '@pelota/rules/people/accounts';
import { isOpenDispute } from '@pelota/rules/report/responses';
import { STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { unorderedLists } from '../../../http/staleCheck.js';
import { revisionField } from '../reports/schemas.js';
import { responsesTo } from '../reports/versions.js';
import { dismissDisputes, lockDisputed } from './ending.js';
import { lockResult, readResult, respond } from './responses.js';
import { resultSchema } from './schemas.js';

const reason = s.text(LIMITS.comment);
const disputesSeen = s.array(s.object({ revision: revisionField, teamId: s.id }), 2);

/** A response is to the version that its sender read. */
const sameVersion = {
  lock: call => lockResult(call, call.params.id),
  compare: [
    ({ report }, { body }) => ({
      field: 'revision',
      was: body.revision,
      is: report.revision,
      code: 'stale_revision',
      message: () => t('The report has been signed again since. Look at it first.'),
    }),
  ],
};

const openDisputes = async (match, { db, body }) => ({
  field: 'was',
  ...unorderedLists(disputesSeen, {
    was: body.was,
    is: (await responsesTo(db, match.id)).filter(isOpenDispute),
  }),
  message: () => t('There is a new dispute of this result. Cancel, and read it first.'),
});

export default [
  {
    route: 'GET /reports/:id/result',
    summary: 'The signed report that stands, and who has confirmed or disputed it',
    access: [...OFFICIAL_ROLES, 'staff'],
    reply: resultSchema,
    handler: call => readResult(call, call.params.id),
  },
  {
    route: 'POST /reports/:id/confirm',
    summary: "Confirm a result for the caller's side",
    access: ['delegate'],
    body: s.object({ revision: revisionField }),
    staleCheck: sameVersion,
    reply: resultSchema,
    handler: call => respond(call, call.params.id, 'confirmed'),
  },
  {
    route: 'POST /reports/:id/dispute',
    summary: 'Dispute a result, within 72 hours of its signing',
    access: ['delegate'],
    body: s.object({ revision: revisionField, reason }),
    staleCheck: sameVersion,
    reply: resultSchema,
    handler: call => respond(call, call.params.id, 'disputed', call.body.reason),
  },
  {
    route: 'POST /staff/reports/:id/dismiss',
    summary: 'Dismiss the disputes of a result',
    access: STAFF,
    audited: true,
    body: s.object({ reason }, { was: disputesSeen }),
    staleCheck: { lock: ({ db, params }) => lockDisputed(db, params.id), compare: [openDisputes] },
    reply: s.done,
    handler: call => dismissDisputes(call, call.params.id, call.body),
  },
];
