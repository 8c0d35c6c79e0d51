// What becomes of lineups and answers when their match changes.
import { teamIdsOf, teamsChanged } from '@pelota/rules/match/matches';
import { among } from '../../../db/rows.js';

async function forgetOtherTeams(db, match) {
  const teamIds = teamIdsOf(match).filter(Boolean);
  const members = db.selectFrom('teamMembers').select('userId').where(among('teamId', teamIds));
  await db
    .deleteFrom('surveyAnswers')
    .where('matchId', '=', match.id)
    .where('userId', 'not in', members)
    .execute();
  await db
    .deleteFrom('lineupEntries')
    .where('matchId', '=', match.id)
    .where(eb => eb.not(among('teamId', teamIds)(eb)))
    .execute();
}

/** The answers to the survey and the call-ups were for another day. */
async function askAgain(db, match) {
  await db.deleteFrom('surveyAnswers').where('matchId', '=', match.id).execute();
  await db
    .updateTable('lineupEntries')
    .set({ callUp: 'called' })
    .where('matchId', '=', match.id)
    .execute();
}

export async function followMatches({ db }, changes) {
  for (const { before, after } of changes.filter(change => change.before && change.after)) {
    if (teamsChanged(before, after)) await forgetOtherTeams(db, after);
    if (after.scheduledAt !== before.scheduledAt && !after.ending) await askAgain(db, after);
  }
}
