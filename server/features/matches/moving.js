import { matchTitle, teamIdsOf } from '@pelota/rules/matches';
import { timeIn } from '../../services/calendar.js';
import { notify } from '../notifications/notify.js';
import { officialsOf } from '../officials/officials.js';
import { membersOfTeams } from '../teams/rosters.js';

/** Tells both teams and the officials of a change in when or where a match is played. */
export async function announceChange(call, match, title, detail) {
  const message = { kind: 'date_change', title, body: `${matchTitle(match)}: ${detail}` };
  const members = (await membersOfTeams(call.db, teamIdsOf(match))).map(member => member.userId);
  const officials = (await officialsOf(call.db, match.id)).map(official => official.userId);
  await notify(call, members, { ...message, route: `/my-matches/${match.id}` });
  await notify(
    call,
    officials.filter(id => !members.includes(id)),
    { ...message, route: `/reports/${match.id}` },
  );
}

export const withdrawOpenDateChange = (db, matchId) =>
  db
    .updateTable('dateChanges')
    .set({ status: 'withdrawn' })
    .where('matchId', '=', matchId)
    .where('status', '=', 'open')
    .execute();

/** Sets a match's time, and asks the survey and the call-ups again: they were for another day. */
export async function moveMatch(call, match, scheduledAt) {
  const { db, settings } = call;
  await db
    .updateTable('matches')
    .set({ scheduledAt, postponed: 0, adjourned: match.underway })
    .where('id', '=', match.id)
    .execute();
  if (match.status === 'reported') return;
  await withdrawOpenDateChange(db, match.id);
  await db.deleteFrom('surveyAnswers').where('matchId', '=', match.id).execute();
  await db
    .updateTable('lineupEntries')
    .set({ callUp: 'called' })
    .where('matchId', '=', match.id)
    .execute();
  await announceChange(call, match, 'New match date', timeIn(settings.timeZone, scheduledAt));
}
