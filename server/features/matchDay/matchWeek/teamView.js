import { teamName } from '@pelota/rules/match/matches';
import { getFormat } from '../../competitions/matches/matches.js';
import { markedPlayers } from './eligibility.js';
import { lineupsOf } from './lineups.js';
import { toAnswer, withOwnAnswers } from './myMatches.js';
import { inSquad } from './squads.js';
import { answeredWith } from './surveyDays.js';
import { sidesOfCaller } from './teamSide.js';

/** The roster and then the stand-ins, each with their answers and marks. */
async function squadOf(call, match, teamId, lineup) {
  const { db } = call;
  const answers = (
    await db.selectFrom('surveyAnswers').selectAll().where('matchId', '=', match.id).execute()
  ).map(toAnswer);
  const players = await markedPlayers(call, match, teamId, inSquad(db, match, teamId));
  const standsIn = player => player.marks.includes('not_on_roster');
  return players
    .sort((a, b) => standsIn(a) - standsIn(b))
    .map(player => ({
      ...player,
      survey: answers.find(answer => answer.userId === player.userId) ?? null,
      callUp: lineup.find(entry => entry.userId === player.userId)?.callUp ?? null,
    }));
}

/** A match as its own team sees it. Only a delegate is given the others' answers and marks. */
export async function getMyMatch(call, matchId) {
  const { db } = call;
  const match = await withOwnAnswers(call, matchId);
  const sides = await sidesOfCaller(call, match);
  const lineups = await lineupsOf(db, matchId);
  const teams = [];
  for (const teamId of sides.teamIds) {
    const delegated = sides.delegated.includes(teamId);
    const lineup = lineups.filter(entry => entry.teamId === teamId);
    const players = delegated ? await squadOf(call, match, teamId, lineup) : [];
    teams.push({ teamId, name: teamName(match, teamId), delegated, lineup, players });
  }
  return {
    ...match,
    teams,
    sameDay: sides.delegated.length ? await answeredWith(call, matchId) : [],
    format: await getFormat(db, match),
  };
}
