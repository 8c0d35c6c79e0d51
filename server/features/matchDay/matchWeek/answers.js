import { t } from '@pelota/rules/language';
import { surveyErrors } from '@pelota/rules/match/matchWeek';
import { assertValid, conflict } from '../../../http/errors.js';
import { lockCompetition } from '../../competitions/facts/competition.js';
import { lockMatch } from '../../competitions/matches/matches.js';
import { toAnswer } from './myMatches.js';
import { answeredWith } from './surveyDays.js';
import { assertNotBegun, selectOwnEntries, sidesOfCaller } from './teamSide.js';

const ownRow = (db, table, matchId, userId) =>
  db.updateTable(table).where('matchId', '=', matchId).where('userId', '=', userId);

/** Sets the caller's call-up to `next(present)`. Gives false if they have none. */
async function answerCallUp(call, match, next) {
  const { db, user } = call;
  const before = await selectOwnEntries(db, user)
    .selectAll('lineupEntries')
    .where('matchId', '=', match.id)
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

/** Gives the day's other matches as they are once their competitions are locked. */
export async function lockSameDay(call, matchId) {
  const competitionIds = (await answeredWith(call, matchId)).map(match => match.competitionId);
  for (const id of new Set(competitionIds.sort())) await lockCompetition(call.db, id);
  return answeredWith(call, matchId);
}

/** With `sameDay`, which the route has compared with what it is now, the answer is for those matches too. */
export async function answerSurvey(call, matchId, { available, reason, sameDay = [] }) {
  const { db, user, now } = call;
  const { match } = await lockSurvey(call, matchId);
  assertValid(surveyErrors({ available, reason }));

  const answer = {
    available: Number(available),
    reason: available ? null : reason,
    answeredAt: now,
  };
  for (const { id } of [match, ...sameDay])
    await db
      .insertInto('surveyAnswers')
      .values({ matchId: id, userId: user.id, ...answer })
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
