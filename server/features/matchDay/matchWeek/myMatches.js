import { teamName } from '@pelota/rules/match/matches';
import { hasBegun } from '@pelota/rules/match/state';
import { pageOf } from '../../../db/rows.js';
import { found } from '../../../http/errors.js';
import { getCompetition } from '../../competitions/facts/competition.js';
import { toMatch } from '../../competitions/facts/match.js';
import {
  playedBy,
  selectMatch,
  selectMatches,
  upcoming,
} from '../../competitions/matches/matches.js';
import { membersOfTeams } from '../../competitions/teams/rosters.js';
import { toAnswer } from './answers.js';
import { canBePicked, lineupsOf } from './lineups.js';
import { selectMemberships, sidesOfCaller } from './teamSide.js';

function selectWithAnswers({ db, user }, matches = selectMatches(db)) {
  const own = table => join =>
    join.onRef(`${table}.matchId`, '=', 'matches.id').on(`${table}.userId`, '=', user.id);
  return matches
    .leftJoin('surveyAnswers', own('surveyAnswers'))
    .leftJoin('lineupEntries', own('lineupEntries'))
    .select(['available', 'surveyAnswers.reason', 'answeredAt', 'callUp']);
}

const myMatchReader =
  ({ user, now }) =>
  ({ available, reason, answeredAt, callUp, ...row }) => {
    const match = toMatch(row);
    const ids = { matchId: match.id, userId: user.id };
    return Object.assign(match, {
      begun: hasBegun(match, now),
      survey: answeredAt && toAnswer({ ...ids, available, reason, answeredAt }),
      callUp: callUp && { ...ids, status: callUp },
    });
  };

export const listMyMatches = (call, cursor) =>
  pageOf(
    upcoming(
      selectWithAnswers(call).where(playedBy(selectMemberships(call.db, call.user))),
      call.now,
    ),
    cursor,
    myMatchReader(call),
  );

/** A match as its own team sees it. Only a delegate is given the others' answers. */
export async function getMyMatch(call, matchId) {
  const { db } = call;
  const match = myMatchReader(call)(
    found(await selectWithAnswers(call, selectMatch(db, matchId)).executeTakeFirst(), 'match'),
  );
  const { teamIds, delegated } = await sidesOfCaller(call, match);
  const lineups = await lineupsOf(db, matchId);
  const answers = (
    await db.selectFrom('surveyAnswers').selectAll().where('matchId', '=', matchId).execute()
  ).map(toAnswer);
  const players = (await membersOfTeams(db, delegated)).filter(canBePicked).map(player => ({
    ...player,
    survey: answers.find(answer => answer.userId === player.userId) ?? null,
    callUp:
      lineups.find(entry => entry.userId === player.userId && entry.teamId === player.teamId)
        ?.callUp ?? null,
  }));

  const teams = teamIds.map(teamId => ({
    teamId,
    name: teamName(match, teamId),
    delegated: delegated.includes(teamId),
    lineup: lineups.filter(entry => entry.teamId === teamId),
    players: players.filter(player => player.teamId === teamId),
  }));
  return { ...match, teams, format: (await getCompetition(db, match.competitionId)).format };
}
