import { matchName, teamIdsOf } from '@pelota/rules/match/matches';
import { hasLapsed } from '@pelota/rules/match/matchWeek';
import { showEuros } from '@pelota/rules/people/money';
import { addDays } from 'date-fns/addDays';
import { among } from '../../../db/rows.js';
import { inState } from '../../competitions/matches/matches.js';
import { selectAssignments } from '../../competitions/officials/officials.js';
import { answersRequest } from '../../matchDay/dateChanges/threads.js';
import { listMyMatches } from '../../matchDay/matchWeek/myMatches.js';
import { selectMemberships } from '../../matchDay/matchWeek/teamSide.js';
import { listReceipts } from '../../matchDay/receipts/receipts.js';
import { ownPendingInvoices } from '../../people/invoices/paymentStates.js';

/** Surveys further off than this, but for the very next, wait in My Matches. */
const SURVEY_DAYS = 14;

const about = (kind, match) => ({
  kind,
  subjectId: match.id,
  subject: matchName(match),
  at: match.scheduledAt,
});

async function dateChangesToAnswer({ db, user, now }, matches) {
  if (!user.roles.includes('delegate')) return [];
  const delegated = (
    await selectMemberships(db, user).where('role', '=', 'delegate').execute()
  ).map(place => place.teamId);
  const open = await db
    .selectFrom('dateChanges')
    .selectAll()
    .where('status', '=', 'open')
    .where(
      among(
        'matchId',
        matches.map(match => match.id),
      ),
    )
    .execute();
  return matches.filter(match => {
    const request = open.find(each => each.matchId === match.id);
    return (
      request &&
      !hasLapsed(request, match, now) &&
      answersRequest(
        request,
        user,
        teamIdsOf(match).filter(id => delegated.includes(id)),
      )
    );
  });
}

async function lineupsToMend({ db, user }, matches) {
  if (!user.roles.includes('delegate')) return [];
  const gaps = await db
    .selectFrom('lineupEntries')
    .select('matchId')
    .where('teamId', 'in', selectMemberships(db, user).where('role', '=', 'delegate'))
    .where('slot', '=', 'starter')
    .where('callUp', '=', 'declined')
    .execute();
  return matches.filter(match => gaps.some(gap => gap.matchId === match.id));
}

const hasAnswered = match => match.survey || match.callUp?.status === 'confirmed';

async function teamTasks(call) {
  const matches = (await listMyMatches(call)).items.filter(match => !match.begun);
  const dated = matches.filter(match => match.status !== 'postponed');
  const horizon = addDays(call.now, SURVEY_DAYS).toISOString();
  return [
    ...(await dateChangesToAnswer(call, matches)).map(match => about('date_change', match)),
    ...(await lineupsToMend(call, dated)).map(match => about('lineup', match)),
    ...dated
      .filter(match => match.callUp?.status === 'called')
      .map(match => about('call_up', match)),
    ...dated
      .filter(
        (match, index) => !hasAnswered(match) && (index === 0 || match.scheduledAt <= horizon),
      )
      .map(match => about('survey', match)),
  ];
}

async function receiptTasks({ db, user }) {
  const { items } = await listReceipts(db, { refereeId: user.id, status: 'issued' });
  return items.map(receipt => ({
    kind: 'receipt',
    subjectId: receipt.id,
    subject: [showEuros(receipt.amountCents), receipt.matchName].filter(Boolean).join(' · '),
    at: receipt.matchAt,
  }));
}

async function invoiceTasks(call) {
  const owed = (await ownPendingInvoices(call)).filter(({ payment }) => payment !== 'unconfirmed');
  return owed.map(({ id, amountCents, concept }) => ({
    kind: 'invoice',
    subjectId: id,
    subject: `${showEuros(amountCents)} · ${concept}`,
    at: null,
  }));
}

/** What waits for the caller, each as `{kind, subjectId, subject, at}`. */
export async function pendingTasks(call) {
  const begunOrSentBack = selectAssignments(call.db, call.user)
    .where('reports.status', '=', 'draft')
    .where(eb =>
      eb.or([
        // not-a-message
        eb('reports.authorId', 'is not', null),
        eb.exists(
          eb
            .selectFrom('signedReports')
            .select('signedReports.matchId')
            .whereRef('signedReports.matchId', '=', 'matches.id')
            .whereRef('signedReports.homeTeamId', '=', 'matches.homeTeamId')
            .whereRef('signedReports.awayTeamId', '=', 'matches.awayTeamId'),
        ),
      ]),
    );
  const drafts = (await inState(begunOrSentBack).execute()).map(match => about('report', match));
  return [
    ...drafts,
    ...(await (call.user.roles.includes('referee') ? receiptTasks : teamTasks)(call)),
    ...(await invoiceTasks(call)),
  ];
}
