import { teamIdsOf } from '@pelota/rules/matches';
import { among } from '../../db/rows.js';
import { startAfresh } from '../reports/archive.js';

async function venueOf(db, teamId) {
  return teamId
    ? (await db.selectFrom('teams').select('venue').where('id', '=', teamId).executeTakeFirst())
        .venue
    : '';
}

async function forgetOtherTeams(db, matchId, teamIds) {
  const members = db.selectFrom('teamMembers').select('userId').where(among('teamId', teamIds));
  await db
    .deleteFrom('surveyAnswers')
    .where('matchId', '=', matchId)
    .where('userId', 'not in', members)
    .execute();
  await db
    .deleteFrom('lineupEntries')
    .where('matchId', '=', matchId)
    .where(eb => eb.not(among('teamId', teamIds)(eb)))
    .execute();
  await db.deleteFrom('dateChanges').where('matchId', '=', matchId).execute();
}

/** Gives a match that has no result other teams. What belonged to a team that leaves goes with it. */
export async function changeSides(call, match, sides) {
  const { db } = call;
  const next = teamIdsOf(sides);
  if (teamIdsOf(match).some((teamId, index) => teamId && teamId !== next[index])) {
    await forgetOtherTeams(db, match.id, next.filter(Boolean));
    if (teamIdsOf(match).every(Boolean)) await startAfresh(call, match);
  }
  // A venue that staff chose stays. One that came from the home side follows it.
  const follows = match.venue === (await venueOf(db, match.homeTeamId));
  const venue = follows ? await venueOf(db, sides.homeTeamId) : match.venue;
  await db
    .updateTable('matches')
    .set({ ...sides, venue })
    .where('id', '=', match.id)
    .execute();
}
