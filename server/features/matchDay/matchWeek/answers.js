import { surveyErrors } from '@pelota/rules/matchWeek';
import { assertValid, conflict } from '../../../http/errors.js';
import { lockMatch } from '../../competitions/matches/matches.js';
import { assertNotBegun, sidesOfCaller } from './teamSide.js';

export const toAnswer = row => ({ ...row, available: Boolean(row.available) });

const ownRow = (db, table, matchId, userId) =>
  db.updateTable(table).where('matchId', '=', matchId).where('userId', '=', userId);

export async function answerSurvey(call, matchId, { available, reason }) {
  const { db, user, now } = call;
  const { match } = await lockMatch(db, matchId);
  await sidesOfCaller(call, match);
  assertNotBegun(match, now, 'its survey is closed');
  assertValid(surveyErrors({ available, reason }));

  const answer = {
    available: Number(available),
    reason: available ? null : reason,
    answeredAt: now,
  };
  await db
    .insertInto('surveyAnswers')
    .values({ matchId, userId: user.id, ...answer })
    .onConflict(on => on.columns(['matchId', 'userId']).doUpdateSet(answer))
    .execute();
  const callUp = ownRow(db, 'lineupEntries', matchId, user.id);
  await (
    available
      ? callUp.set({ callUp: 'called' }).where('callUp', '=', 'declined')
      : callUp.set({ callUp: 'declined' })
  ).execute();
  return toAnswer({ matchId, userId: user.id, ...answer });
}

/** Confirming takes back an earlier "no", so that the two answers never disagree. */
export async function confirmCallUp(call, matchId) {
  const { db, user, now } = call;
  const { match } = await lockMatch(db, matchId);
  await sidesOfCaller(call, match);
  assertNotBegun(match, now, 'its call-up is closed');
  const entry = await ownRow(db, 'lineupEntries', matchId, user.id)
    .set({ callUp: 'confirmed' })
    .returning('userId')
    .executeTakeFirst();
  if (!entry) throw conflict('not_called_up', 'You are not called up for this match.');
  await ownRow(db, 'surveyAnswers', matchId, user.id)
    .set({ available: 1, reason: null, answeredAt: now })
    .where('available', '=', 0)
    .execute();
  return { matchId, userId: user.id, status: 'confirmed' };
}
