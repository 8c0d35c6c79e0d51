// What becomes of lineups and answers when their match changes.
import { keptTeamIds, teamsOnlyIn } from '../../competitions/facts/heldSides.js';
import { hasNewDate } from '../../competitions/facts/seating.js';
import { bringBack, noteNewDate, putAway } from './kept/entries.js';

/** The answers to the survey and the call-ups were for another day. */
async function askAgain(db, match) {
  await noteNewDate(db, match);
  await db.deleteFrom('surveyAnswers').where('matchId', '=', match.id).execute();
  await db
    .updateTable('lineupEntries')
    .set({ callUp: 'called' })
    .where('matchId', '=', match.id)
    .execute();
}

export async function followMatches({ db }, changes) {
  for (const { before, after } of changes.filter(change => change.before && change.after)) {
    const leaving = teamsOnlyIn(before, after);
    const returning = teamsOnlyIn(after, before).filter(id => keptTeamIds(before).includes(id));
    if (leaving.length) await putAway(db, before, leaving);
    if (hasNewDate(before, after) && !after.ending) await askAgain(db, after);
    if (returning.length) await bringBack(db, after, returning);
  }
}
