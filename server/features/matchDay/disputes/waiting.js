// The results that wait for a delegate.
import { disputableSince, isSetAside } from '@pelota/rules/report/responses';
import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';
import { notifyEach } from '../../base/notifications/notify.js';
import { noticeNamesOf, toMatch } from '../../competitions/facts/match.js';
import { inState, selectMatches } from '../../competitions/matches/matches.js';
import { selectUnreported } from '../../competitions/officials/assignments.js';
import { teamOfficialsOf } from '../../competitions/officials/teamDuties.js';
import { selectMemberships } from '../matchWeek/teamSide.js';

const REMINDER_HOURS = 4;

/** The matches that the other side's delegate signed, and that the caller's side can still dispute. */
export async function resultsToConfirm({ db, user, now }) {
  if (!user.roles.includes('delegate')) return [];
  const own = selectMemberships(db, user).where('role', '=', 'delegate');
  const responses = eb =>
    eb
      .selectFrom('reportResponses as said')
      .select('said.teamId')
      .whereRef('said.matchId', '=', 'signed.matchId')
      .whereRef('said.revision', '=', 'signed.revision');
  const rows = await inState(selectMatches(db))
    .innerJoin('signedReports as signed', 'signed.matchId', 'matches.id')
    .select('signed.signedAt')
    .where(sql`signed.stands = 1 and signed."reopenedAt" is null`)
    .where('signed.signedAt', '>', disputableSince(now))
    .where(eb => eb.exists(responses(eb).where('said.response', '=', 'signed')))
    .where(eb =>
      eb.or(
        ['matches.homeTeamId', 'matches.awayTeamId'].map(side =>
          eb(side, 'in', own).and(eb.not(eb(side, 'in', responses(eb)))),
        ),
      ),
    )
    .execute();
  return rows.map(toMatch).filter(match => !isSetAside(match));
}

export const OVERDUE = 'result.overdue';

const overdueNotice = (userId, match) => ({
  id: `overdue-${userId}-${match.id}-${match.scheduledAt}`,
  userId,
  kind: 'federation',
  key: OVERDUE,
  values: { match: noticeNamesOf(match), at: match.scheduledAt },
  route: `/reports/${match.id}`,
  about: [{ matchId: match.id }],
  createdAt: addHours(match.scheduledAt, REMINDER_HOURS).toISOString(),
});

/** A result falls overdue by the clock alone, so its notice is made when the list is read. */
export async function overdueNotices(call) {
  if (!call.user.roles.includes('delegate')) return [];
  const rows = await selectUnreported(
    call,
    addHours(call.now, -REMINDER_HOURS).toISOString(),
  ).execute();
  return rows.map(row => overdueNotice(call.user.id, toMatch(row)));
}

/** Stores those of the last day, only so that each is mailed once. */
export async function storeOverdueNotices(call) {
  const [from, to] = [24, 0].map(hours =>
    addHours(call.now, -REMINDER_HOURS - hours).toISOString(),
  );
  const unreported = await selectMatches(call.db)
    .where(sql`matches.state <> 'reported'`)
    .where('scheduledAt', '>', from)
    .where('scheduledAt', '<', to)
    .where('delegatesReport', '=', 1)
    .where('postponed', '=', 0)
    .execute();
  const due = [];
  for (const match of unreported.map(toMatch))
    for (const { userId } of await teamOfficialsOf(call.db, match.id))
      due.push(overdueNotice(userId, match));
  await notifyEach(call, due);
}
