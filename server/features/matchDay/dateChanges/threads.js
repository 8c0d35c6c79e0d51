import { t } from '@pelota/rules/language';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { hasLapsed } from '@pelota/rules/match/matchWeek';
import { noAccess } from '../../../http/errors.js';
import { sidesOfCaller } from '../matchWeek/teamSide.js';

/** Closes a request that no delegate closed. It `endedAs` 'lapsed', 'replaced' by a date from the federation, or 'teams_changed'. */
export const endOpenRequest = (db, matchId, endedAs) =>
  db
    .updateTable('dateChanges')
    .set({ status: 'withdrawn', endedAs })
    .where('matchId', '=', matchId)
    .where('status', '=', 'open')
    .execute();

/** Whether the user, a delegate of the `delegated` teams, is on the side that answers. */
export const answersRequest = (request, user, delegated) =>
  request.requesterId !== user.id && delegated.some(teamId => teamId !== request.requestedByTeamId);

export const findOpenRequest = (db, matchId) =>
  db
    .selectFrom('dateChanges')
    .selectAll()
    .where('matchId', '=', matchId)
    .where('status', '=', 'open')
    .executeTakeFirst();

/** A request lapses by the clock alone, so it is read as lapsed before it is stored so. */
export async function storeLapse({ db, now }, match) {
  const open = await findOpenRequest(db, match.id);
  if (open && hasLapsed(open, match, now)) await endOpenRequest(db, match.id, 'lapsed');
}

/** A match's requests, the open one and then the newest first, and the caller's teams in it. Only their delegates get in. */
export async function openThreads(call, match) {
  const { db, user, now } = call;
  const { delegated } = await sidesOfCaller(call, match);
  if (!delegated.length) throw noAccess(t("You have no access to this match's date changes."));
  const rows = await db
    .selectFrom('dateChanges')
    .selectAll()
    .where('matchId', '=', match.id)
    .orderBy('ordinal', 'desc')
    .execute();
  // What was said to a former opponent is not for the new one, and a paused request waits unseen.
  const shown = rows.filter(
    row =>
      (!row.formerOpponentId || delegated.includes(row.requestedByTeamId)) &&
      !(row.paused && !teamIdsOf(match).every(Boolean)),
  );
  const requests = shown.map(row => ({
    ...row,
    ...(hasLapsed(row, match, now) && { status: 'withdrawn', endedAs: 'lapsed' }),
    comments: JSON.parse(row.comments),
    mayAnswer: answersRequest(row, user, delegated),
    mayWithdraw: delegated.includes(row.requestedByTeamId),
  }));
  requests.sort((a, b) => (b.status === 'open') - (a.status === 'open'));
  return { requests, delegated, nextOrdinal: (rows[0]?.ordinal ?? -1) + 1 };
}
