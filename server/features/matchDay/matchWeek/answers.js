import { t } from '@pelota/rules/language';
import { surveyErrors } from '@pelota/rules/match/matchWeek';
import { assertValid, conflict } from '../../../http/errors.js';
import { lockMatch } from '../../competitions/matches/matches.js';
import { assertNotBegun, sidesOfCaller } from './teamSide.js';

export const toAnswer = row => ({ ...row, available: Boolean(row.available) });

const ownRow = (db, table, matchId, userId) =>
  db.updateTable(table).where('matchId', '=', matchId).where('userId', '=', userId);

/** Sets the caller's call-up to `next(present)`. Gives false if they have none. */
async function answerCallUp(call, match, next) {
  const { db, user } = call;
  const before = await db
    .selectFrom('lineupEntries')
    .selectAll()
    .where('matchId', '=', match.id)
    .where('userId', '=', user.id)
    .executeTakeFirst();
  if (!before) return false;
  const callUp = next(before.callUp);
  await ownRow(db, 'lineupEntries', match.id, user.id).set({ callUp }).execute();
  await call.emit('callUpAnswered', { match, before, after: { ...before, callUp } });
  return true;
}

/** Locks a match that the caller is in, and that has not begun. */
async function lockToAnswer(call, matchId, refusalIfBegun) {
  const { match } = await lockMatch(call.db, matchId);
  await sidesOfCaller(call, match);
  assertNotBegun(match, call.now, refusalIfBegun);
  return { match };
}

export const lockSurvey = (call, matchId) =>
  lockToAnswer(call, matchId, t('The match has started, so its survey is closed.'));

export const lockCallUp = (call, matchId) =>
  lockToAnswer(call, matchId, t('The match has started, so its call-up is closed.'));

export async function answerSurvey(call, matchId, { available, reason }) {
  const { db, user, now } = call;
  const { match } = await lockSurvey(call, matchId);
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
  await answerCallUp(call, match, present => {
    if (!available) return 'declined';
    return present === 'declined' ? 'called' : present;
  });
  return toAnswer({ matchId, userId: user.id, ...answer });
}

/** Confirming takes back an earlier "no", so that the two answers never disagree. */
export async function confirmCallUp(call, matchId) {
  const { db, user, now } = call;
  const { match } = await lockCallUp(call, matchId);
  if (!(await answerCallUp(call, match, () => 'confirmed')))
    throw conflict('not_called_up', t('You are not called up for this match.'));
  await ownRow(db, 'surveyAnswers', matchId, user.id)
    .set({ available: 1, reason: null, answeredAt: now })
    .where('available', '=', 0)
    .execute();
  return { matchId, userId: user.id, status: 'confirmed' };
}
