// Who is owed a receipt for the matches of a period.
import { createHash } from 'node:crypto';
import { t } from '@pelota/rules/language';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { invalid } from '../../../http/errors.js';
import { spanOfDay } from '../../../services/calendar.js';
import { roleChecker } from '../../people/accounts/users.js';

const MOST_DAYS = 366;

function assertPeriod({ from, to }) {
  if (to < from) throw invalid({ to: t('The last day cannot be before the first.') });
  if (differenceInCalendarDays(to, from) >= MOST_DAYS)
    throw invalid({ to: t('Choose a period of a year at most.') });
}

/** The period's matches that have a result or a signed report, latest first, with the ids of their referees and of those who hold a receipt. */
async function playedMatches({ db, settings: { timeZone } }, { from, to }) {
  const inPeriod = db
    .selectFrom('matches')
    .where('scheduledAt', '>=', spanOfDay(timeZone, from)[0])
    .where('scheduledAt', '<', spanOfDay(timeZone, to)[1]);
  const rows = await inPeriod
    .leftJoin('signedReports', join =>
      join.onRef('signedReports.matchId', '=', 'matches.id').on('stands', '=', eb => eb.lit(1)),
    )
    .select(['matches.id', 'stands'])
    .where(eb => eb('stands', '=', 1).or('state', '=', 'reported'))
    .orderBy('scheduledAt', 'desc')
    .orderBy('matches.id', 'desc')
    .execute();
  const matches = new Map(rows.map(row => [row.id, { ...row, refereeIds: [], holderIds: [] }]));

  const referees = inPeriod
    .innerJoin('officials', 'officials.matchId', 'matches.id')
    .select(['matchId', 'userId'])
    .where('role', '<>', 'delegate');
  for (const { matchId, userId } of await referees.execute())
    matches.get(matchId)?.refereeIds.push(userId);
  const receipts = inPeriod
    .innerJoin('receipts', 'receipts.matchId', 'matches.id')
    .select(['matchId', 'refereeId']);
  for (const { matchId, refereeId } of await receipts.execute())
    matches.get(matchId)?.holderIds.push(refereeId);
  return [...matches.values()];
}

/** Gives a match's `owedIds`, or why it is `leftOut`. */
function settle({ stands, refereeIds, holderIds }, holdsRole) {
  // A receipt held by someone who is not appointed may be for the same work.
  const lacking = holderIds.every(id => refereeIds.includes(id))
    ? refereeIds.filter(id => !holderIds.includes(id))
    : [];
  const owedIds = lacking.filter(id => holdsRole(id, 'referee')).sort();
  if (stands && owedIds.length) return { owedIds };
  if (holderIds.length) return { leftOut: 'hasReceipt' };
  if (!stands) return { leftOut: 'noReport' };
  return { leftOut: refereeIds.length ? 'formerReferee' : 'noReferee' };
}

/**
 * A receipt is `due` to each appointed referee, main or assistant, of each match of the period whose
 * signed report stands, unless they hold one for it. `leftOut` counts the other played matches by
 * their reason, and the `digest` changes whenever `due` does.
 */
export async function receiptsDue(call, period) {
  assertPeriod(period);
  const matches = await playedMatches(call, period);
  const holdsRole = await roleChecker(call.db, [
    ...new Set(matches.flatMap(match => match.refereeIds)),
  ]);
  const due = [];
  const leftOut = { hasReceipt: 0, noReferee: 0, noReport: 0, formerReferee: 0 };
  for (const match of matches) {
    const { owedIds, leftOut: reason } = settle(match, holdsRole);
    if (reason) leftOut[reason]++;
    else due.push(...owedIds.map(refereeId => ({ matchId: match.id, refereeId })));
  }
  return {
    due,
    leftOut,
    receiptCount: due.length,
    refereeCount: new Set(due.map(each => each.refereeId)).size,
    digest: createHash('sha256').update(JSON.stringify(due)).digest('base64url'),
  };
}
