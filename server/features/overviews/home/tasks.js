import { tn } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/people/money';
import { disputeDeadline } from '@pelota/rules/report/responses';
import { daySpan } from '../../../services/calendar.js';
import { inState } from '../../competitions/matches/matches.js';
import { selectAssignments, selectUnreported } from '../../competitions/officials/assignments.js';
import { resultsToConfirm } from '../../matchDay/disputes/waiting.js';
import { unsignedReceipts } from '../../matchDay/receipts/receipts.js';
import { ownPendingInvoices } from '../../people/invoices/paymentStates.js';
import { about } from './task.js';
import { teamTasks } from './teamTasks.js';

/** One task for all the receipts of any batches. An app that knows no `count` opens one of them. */
function batchTask(receipts) {
  const count = receipts.length;
  const total = receipts.reduce((sum, { amountCents }) => sum + amountCents, 0);
  return {
    kind: 'receipt',
    subjectId: receipts[0].id,
    subject: `${showEuros(total)} · ${tn(count, '{{count}} receipt', '{{count}} receipts')}`,
    at: null,
    count,
  };
}

async function receiptTasks({ db, user }) {
  const { batched, others } = await unsignedReceipts(db, user.id);
  return [
    ...(batched.length ? [batchTask(batched)] : []),
    ...others.map(receipt => ({
      kind: 'receipt',
      subjectId: receipt.id,
      subject: [showEuros(receipt.amountCents), receipt.matchName].filter(Boolean).join(' · '),
      at: receipt.matchAt,
    })),
  ];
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

/** The results to report, of today and before, that have no draft yet, and those to confirm. */
async function resultTasks(call, drafts) {
  if (!call.user.roles.includes('delegate')) return [];
  const [, tomorrow] = daySpan(call.settings.timeZone, call.now);
  const unreported = await selectUnreported(call, tomorrow).execute();
  return [
    ...unreported
      .filter(({ id }) => !drafts.some(task => task.subjectId === id))
      .map(match => about('result', match)),
    ...(await resultsToConfirm(call)).map(match => ({
      ...about('confirm', match),
      until: disputeDeadline(match.signedAt),
    })),
  ];
}

/** What waits for the caller, each as `{kind, subjectId, subject, at}`. */
export async function pendingTasks(call) {
  const begunOrSentBack = selectAssignments(call)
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
    ...(await resultTasks(call, drafts)),
    ...(await (call.user.roles.includes('referee') ? receiptTasks : teamTasks)(call)),
    ...(await invoiceTasks(call)),
  ];
}
