import { LIMITS } from '@pelota/rules/limits';
import { wholeList } from '../../../db/rows.js';
import * as s from '../../../http/schema.js';
import { getMatch } from '../../competitions/matches/matches.js';
import { closeRequest, commentOn, proposeDate } from './requests.js';
import { openThreads } from './threads.js';

const DELEGATES = ['delegate'];
const anyComment = { comment: s.nullable(s.text(LIMITS.comment, 0)) };

const requestSchema = s.object({
  id: s.string,
  matchId: s.string,
  requestedByTeamId: s.string,
  requestedAt: s.string,
  proposedAt: s.string,
  status: s.choice(['open', 'accepted', 'rejected', 'withdrawn']),
  endedAs: s.nullable(s.choice(['lapsed', 'replaced', 'teams_changed'])),
  comments: s.array(
    s.object({ authorId: s.string, authorName: s.string, text: s.string, at: s.string }),
  ),
  mayAnswer: s.boolean,
  mayWithdraw: s.boolean,
});

const closing = (verb, status) => ({
  route: `POST /date-changes/:id/${verb}`,
  access: DELEGATES,
  body: s.object({}, anyComment),
  reply: requestSchema,
  handler: call => closeRequest(call, call.params.id, status, call.body.comment),
});

export default [
  {
    route: 'GET /matches/:id/date-changes',
    summary: "A match's date-change requests, newest first",
    access: DELEGATES,
    reply: s.list(requestSchema),
    handler: async call =>
      wholeList((await openThreads(call, await getMatch(call.db, call.params.id))).requests),
  },
  {
    route: 'POST /matches/:id/date-changes',
    summary: 'Propose a new date to the other side',
    access: DELEGATES,
    body: s.object({ proposedAt: s.instant }, anyComment),
    status: 201,
    reply: requestSchema,
    handler: call => proposeDate(call, call.params.id, call.body),
  },
  {
    ...closing('accept', 'accepted'),
    summary: "Accept the other side's date, which moves the match",
  },
  { ...closing('reject', 'rejected'), summary: "Reject the other side's date" },
  { ...closing('withdraw', 'withdrawn'), summary: "Withdraw one's own side's request" },
  {
    route: 'POST /date-changes/:id/comments',
    summary: 'Comment on an open request',
    access: DELEGATES,
    body: s.object({ comment: s.text(LIMITS.comment) }),
    reply: requestSchema,
    handler: call => commentOn(call, call.params.id, call.body.comment),
  },
];
