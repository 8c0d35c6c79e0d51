// Who is told of a result, and of a dispute about it.
import { isOneOfSeveral } from '@pelota/rules/competition/ties';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { playersIn } from '@pelota/rules/report/content';
import { disputeDeadline } from '@pelota/rules/report/responses';
import { nameOfUser } from '../../base/names/names.js';
import { notify } from '../../base/notifications/notify.js';
import { noticeNamesOf } from '../../competitions/facts/match.js';
import { readTie } from '../../competitions/stages/bracket.js';
import { delegateIdsOf, membersOfTeams } from '../../competitions/teams/rosters.js';

/** Tells everyone among `userIds` but the caller. */
export const tell = (call, userIds, match, { key, route, ...values }) =>
  notify(
    call,
    userIds.filter(id => id !== call.user.id),
    {
      kind: 'federation',
      key,
      values: { match: noticeNamesOf(match), ...values },
      route,
      about: [{ matchId: match.id }],
    },
  );

export const resultRoute = match => `/reports/${match.id}/result`;

/** The ids of both teams' `delegates`, and of their other `players`, with any that a report's `content` names. */
export async function sidesOf(db, match, content) {
  const members = await membersOfTeams(db, teamIdsOf(match));
  const delegates = members.filter(({ role }) => role === 'delegate');
  const players = [...members, ...(content ? playersIn(content) : [])]
    .map(({ userId }) => userId)
    .filter(id => !delegates.some(({ userId }) => userId === id));
  return { delegates, players };
}

/** How the tie of several matches stands, if there is one. Its teams are given as the match's sides. */
async function tieOf(db, match) {
  if (!isOneOfSeveral(match)) return undefined;
  const { totals, decidedBy, level, winnerId, home } = await readTie(db, match);
  const sideOf = teamId => teamId && (teamId === match.homeTeamId ? 'home' : 'away');
  return { totals, decidedBy, level, winner: sideOf(winnerId), home: sideOf(home.teamId) };
}

/** `signedFor` are the sides whose own delegate signed. */
export async function tellOfResult(call, match, content, signedFor) {
  const { delegates, players } = await sidesOf(call.db, match, content);
  const { sets, ending, winner } = match;
  const told = {
    key: 'result.signed',
    result: { sets, ending, winner },
    tie: await tieOf(call.db, match),
  };
  await tell(call, players, match, { ...told, route: `/matches/${match.id}` });

  const idsOf = some => some.map(({ userId }) => userId);
  const others = idsOf(delegates.filter(({ teamId }) => !signedFor.includes(teamId)));
  const route = resultRoute(match);
  await tell(
    call,
    idsOf(delegates).filter(id => !others.includes(id)),
    match,
    { ...told, route },
  );
  await tell(call, others, match, {
    ...told,
    ...(signedFor.length && { key: 'result.toConfirm' }),
    until: disputeDeadline(call.now),
    route,
  });
}

export const tellOfDispute = async (call, match, key, reason) =>
  tell(call, await delegateIdsOf(call.db, teamIdsOf(match)), match, {
    key,
    by: nameOfUser(call.user.id),
    reason,
    route: resultRoute(match),
  });
