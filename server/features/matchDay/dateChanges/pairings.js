// What becomes of date changes when their match loses or regains a team.
//
// A request is between the two teams that the match had. Once they no longer both are in it, it has
// its `formerOpponentId`. If it was open it is closed, and `paused` for as long as both may come back.
import { teamIdsOf } from '@pelota/rules/match/matches';
import { endOpenRequest, storeLapse } from './threads.js';

const requestsOf = (db, match) => db.updateTable('dateChanges').where('matchId', '=', match.id);

const eachWay = match => [teamIdsOf(match), teamIdsOf(match).reverse()];

export async function suspendPairing(call, match) {
  const { db } = call;
  await storeLapse(call, match);
  await requestsOf(db, match).set({ paused: 1 }).where('status', '=', 'open').execute();
  await endOpenRequest(db, match.id, 'teams_changed');
  for (const [teamId, formerOpponentId] of eachWay(match))
    await requestsOf(db, match)
      .set({ formerOpponentId })
      .where('requestedByTeamId', '=', teamId)
      .where('formerOpponentId', 'is', null)
      .execute();
}

export async function resumePairing(db, match) {
  for (const [teamId, opponentId] of eachWay(match))
    await requestsOf(db, match)
      .set({ formerOpponentId: null })
      .where('requestedByTeamId', '=', teamId)
      .where('formerOpponentId', '=', opponentId)
      .execute();
  await requestsOf(db, match)
    .set({ status: 'open', endedAs: null, paused: 0 })
    .where('paused', '=', 1)
    .where('formerOpponentId', 'is', null)
    .execute();
}

/** A new date for the match also replaces a request that is paused. */
export const replacePaused = (db, match) =>
  requestsOf(db, match).set({ paused: 0, endedAs: 'replaced' }).where('paused', '=', 1).execute();

/** A team that is out takes its own requests along. Those that were made to it stay closed. */
export async function forgetTeams(db, match, teamIds) {
  await db
    .deleteFrom('dateChanges')
    .where('matchId', '=', match.id)
    .where('requestedByTeamId', 'in', teamIds)
    .execute();
  await requestsOf(db, match).set({ paused: 0 }).where('formerOpponentId', 'in', teamIds).execute();
}
