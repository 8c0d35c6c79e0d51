import { t } from '@pelota/rules/language';
import { farTimeErrors } from '@pelota/rules/match/matchWeek';
import { allows } from '@pelota/rules/match/state';
import { assertValid, conflict } from '../../../http/errors.js';
import { changeMatch, getMatch, moveTo } from './matches.js';
import { needsDraw, pairingOf } from './scheduling.js';

const played = message => conflict('match_reported', message);

export async function editMatch(call, id, changes) {
  await changeMatch(call, id, async (match, facts) => {
    const shown = await getMatch(call.db, id);
    const differs = field => field in changes && changes[field] !== shown[field];
    if (differs('homeTeamId') || differs('awayTeamId')) {
      const stage = facts.stages.find(each => each.id === match.stageId);
      Object.assign(match, await pairingOf(call.db, facts, stage, { ...match, ...changes }));
      if (facts.hasResult(id))
        throw played(
          t('This match has a result, so its teams cannot change. Withdraw the result first.'),
        );
    }
    if (differs('round') && !match.groupNumber) throw needsDraw();
    for (const field of ['round', 'venue'].filter(differs)) match[field] = changes[field];
    // A venue that was asked for does not follow a new home side, even if it is the old side's.
    match.keepsVenue = 'venue' in changes;
    // Whoever chooses a court for a match has seen its time, and means it to stay.
    if (changes.scheduledAt || differs('venue')) match.turns = null;
    if (differs('scheduledAt')) {
      assertValid(farTimeErrors('scheduledAt', changes.scheduledAt, call.now));
      moveTo(changes.scheduledAt)(match, facts);
    }
    if (changes.postponed && facts.hasResult(id))
      throw played(
        t('This match has a result, so it cannot be postponed. Withdraw the result first.'),
      );
    match.postponed = changes.postponed ?? match.postponed;
  });
  return getMatch(call.db, id);
}

/** The ids of the competition's matches that rows of `table` refer to. */
export async function referredTo(db, { competition }, table) {
  const rows = await db
    .selectFrom('matches')
    .innerJoin(table, `${table}.matchId`, 'matches.id')
    .select('matches.id')
    .where('matches.competitionId', '=', competition.id)
    .execute();
  return new Set(rows.map(row => row.id));
}

export function assertNoneInPlay(matches) {
  if (matches.some(match => !allows(match, 'remove') && !match.calledOff))
    throw conflict(
      'match_in_progress',
      t('A match is being scored. Postpone it first if it must be deleted.'),
    );
}

/** Deletes the matches that `picks` is true of, unless one has a signed report, a score or a receipt. */
export async function deleteMatches(db, facts, picks) {
  const picked = facts.matches.filter(picks);
  const isIn = ids => picked.some(match => ids.has(match.id));
  if (isIn(await referredTo(db, facts, 'signedReports')))
    throw conflict(
      'has_signed_report',
      t('A signed report refers to this, so it cannot be deleted.'),
    );
  if (isIn(await referredTo(db, facts, 'receipts')))
    throw conflict(
      'has_receipt',
      t("A referee's receipt refers to this, so it cannot be deleted."),
    );
  assertNoneInPlay(picked);
  facts.matches = facts.matches.filter(match => !picks(match));
}

/** Takes unplayed matches out of their stage. One with a report or a receipt is kept for those, called off. */
export async function dropMatches(db, facts, picks) {
  const kept = new Set([
    ...(await referredTo(db, facts, 'reports')),
    ...(await referredTo(db, facts, 'receipts')),
  ]);
  facts.matches = facts.matches.flatMap(match => {
    if (!picks(match)) return match;
    return kept.has(match.id) ? { ...match, stageId: null, calledOff: 1 } : [];
  });
}

export const deleteMatch = (call, id) =>
  changeMatch(call, id, (match, facts) => {
    if (!match.groupNumber) throw needsDraw();
    return deleteMatches(call.db, facts, each => each === match);
  });
