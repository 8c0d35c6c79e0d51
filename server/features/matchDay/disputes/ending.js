import { t } from '@pelota/rules/language';
import { ALL_COMPETITIONS, competitionScope } from '../../../db/editions.js';
import { conflict } from '../../../http/errors.js';
import { lockMatch } from '../../competitions/matches/matches.js';
import { tellOfDispute } from './telling.js';

/** Ends a match's open disputes with one of the outcomes in rules/report/responses.js. */
export async function endDisputes({ db, now, publish }, match, outcome, outcomeReason = null) {
  await db
    .updateTable('reportResponses')
    .set({ outcome, outcomeReason, endedAt: now })
    .where('matchId', '=', match.id)
    .where('response', '=', 'disputed')
    .where('outcome', 'is', null)
    .execute();
  publish(competitionScope(match.competitionId), ALL_COMPETITIONS);
}

export async function lockDisputed(db, matchId) {
  const { match } = await lockMatch(db, matchId);
  if (!match.disputed) throw conflict('not_disputed', t('This result is not under review.'));
  return match;
}

export async function dismissDisputes(call, matchId, { reason }) {
  const match = await lockDisputed(call.db, matchId);
  await endDisputes(call, match, 'dismissed', reason);
  await tellOfDispute(call, match, 'dispute.dismissed', reason);
}
