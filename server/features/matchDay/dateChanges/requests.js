import { messages, t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { proposalErrors } from '@pelota/rules/match/matchWeek';
import { newId } from '../../../db/rows.js';
import { assertValid, conflict, found, invalid, noAccess } from '../../../http/errors.js';
import { notify } from '../../base/notifications/notify.js';
import { noticeNamesOf } from '../../competitions/facts/match.js';
import { dateFaults } from '../../competitions/matches/dates.js';
import { changeMatch, lockMatch, moveTo } from '../../competitions/matches/matches.js';
import { delegateIdsOf } from '../../competitions/teams/rosters.js';
import { assertNotBegun } from '../matchWeek/teamSide.js';
import { openThreads, storeLapse } from './threads.js';

const CLOSED = messages({
  accepted: 'This request is no longer open: it was accepted.',
  rejected: 'This request is no longer open: it was rejected.',
  withdrawn: 'This request is no longer open: it was withdrawn.',
  lapsed: 'This request is no longer open: it has lapsed.',
  replaced: 'This request is no longer open: the federation has set another date.',
  teams_changed: "This request is no longer open: the match's teams have changed.",
});

const withComment = ({ user, now }, comments, text) =>
  text ? [...comments, { authorId: user.id, authorName: user.fullName, text, at: now }] : comments;

async function tellOtherDelegates(call, match, what, proposedAt) {
  const others = (await delegateIdsOf(call.db, teamIdsOf(match))).filter(id => id !== call.user.id);

  await notify(call, others, {
    kind: 'date_change',
    key: `dateChange.${what}`,
    values: { match: noticeNamesOf(match), at: proposedAt },
    route: `/my-matches/${match.id}/date-change`,
    about: [{ matchId: match.id }],
  });
}

async function assertPossible(call, match, proposedAt) {
  assertValid(proposalErrors(proposedAt, call.now));
  // A postponed match has no date, so its old one can be agreed again.
  if (proposedAt === match.scheduledAt && !match.postponed)
    throw invalid({ proposedAt: t('The match already has that date and time.') });
  const [fault] = await dateFaults(call, { ...match, scheduledAt: proposedAt });
  if (fault) throw invalid({ proposedAt: fault });
}

export async function proposeDate(call, matchId, { proposedAt, comment }) {
  const { db, user, now } = call;
  const { match } = await lockMatch(db, matchId);
  const { requests, delegated, nextOrdinal } = await openThreads(call, match);
  assertNotBegun(match, now, t('The match has started, so its date cannot change.'));
  if (!teamIdsOf(match).every(Boolean))
    throw conflict('sides_undecided', t('A date can be proposed once both sides are known.'));
  if (requests[0]?.status === 'open')
    throw conflict('date_change_open', t('This match already has an open date-change request.'));
  if (requests.length >= LIMITS.dateChanges)
    throw conflict(
      'too_many_requests',
      t('A match can have at most {{limit}} requests. Ask the federation to set its date.', {
        limit: LIMITS.dateChanges,
      }),
    );
  await assertPossible(call, match, proposedAt);

  await storeLapse(call, match);
  await db
    .insertInto('dateChanges')
    .values({
      id: newId(),
      matchId,
      ordinal: nextOrdinal,
      requestedByTeamId: delegated[0],
      requesterId: user.id,
      requestedAt: now,
      proposedAt,
      status: 'open',
      comments: JSON.stringify(withComment(call, [], comment)),
    })
    .execute();
  await tellOtherDelegates(call, match, 'requested', proposedAt);
  return (await openThreads(call, match)).requests[0];
}

async function lockRequest(call, id) {
  const { matchId } = found(
    await call.db
      .selectFrom('dateChanges')
      .select('matchId')
      .where('id', '=', id)
      .executeTakeFirst(),
    // not-a-message
    'date change',
  );
  const locked = await lockMatch(call.db, matchId);
  const { requests } = await openThreads(call, locked.match);
  return {
    ...locked,
    request: found(
      requests.find(request => request.id === id),
      // not-a-message
      'date change',
    ),
  };
}

async function update(call, request, status, comment) {
  if (request.status !== 'open')
    throw conflict('date_change_closed', CLOSED[request.endedAs ?? request.status]);
  const comments = withComment(call, request.comments, comment);
  await call.db
    .updateTable('dateChanges')
    .set({ status, comments: JSON.stringify(comments) })
    .where('id', '=', request.id)
    .execute();
  return { ...request, status, comments };
}

export async function commentOn(call, id, comment) {
  const { match, request } = await lockRequest(call, id);
  if (request.comments.length >= LIMITS.comments)
    throw conflict(
      'too_many_comments',
      t('A request can have at most {{limit}} comments.', { limit: LIMITS.comments }),
    );
  await tellOtherDelegates(call, match, 'commented', request.proposedAt);
  return update(call, request, 'open', comment);
}

/** Closes a request as 'accepted', 'rejected' or 'withdrawn'. */
export async function closeRequest(call, id, status, comment) {
  const { match, request } = await lockRequest(call, id);
  if (status === 'withdrawn' && !request.mayWithdraw)
    throw noAccess(t("You have no access to withdrawing the other side's request."));
  if (status !== 'withdrawn' && !request.mayAnswer)
    throw noAccess(t('You have no access to answering your own request.'));

  const closed = await update(call, request, status, comment);
  if (status === 'accepted') {
    await assertPossible(call, match, request.proposedAt);
    await changeMatch(call, match.id, moveTo(request.proposedAt));
  } else {
    await tellOtherDelegates(call, match, status, request.proposedAt);
  }
  return closed;
}
