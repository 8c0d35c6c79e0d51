import { teamIdsOf } from '@pelota/rules/matches';
import { conflict } from '../../http/errors.js';
import { storeLapse } from '../dateChanges/threads.js';
import { getMatch, lockMatch } from '../matches/matches.js';
import { announceChange, moveMatch } from '../matches/moving.js';
import { changeSides } from '../matches/sides.js';
import { refreshCompetition } from '../tables/refresh.js';
import { openCalendar, pairingOf } from './scheduling.js';

const played = what =>
  conflict('match_reported', `This match has a result, so ${what}. Withdraw the result first.`);

export async function changeMatch(call, id, changes) {
  const { db } = call;
  const { match, competition } = await lockMatch(db, id);
  const differs = field => field in changes && changes[field] !== match[field];
  const set = values => db.updateTable('matches').set(values).where('id', '=', id).execute();
  await storeLapse(call, match);

  if (differs('round') || differs('homeTeamId') || differs('awayTeamId')) {
    const [home, away] = pairingOf((await openCalendar(db, competition.id)).teams, {
      ...match,
      ...changes,
    });
    if (match.ending && String([home.id, away.id]) !== String(teamIdsOf(match)))
      throw played('its teams cannot change');
    await changeSides(call, match, { homeTeamId: home.id, awayTeamId: away.id });
    await set({ round: changes.round ?? match.round });
  }
  const current = await getMatch(db, id);
  if (differs('venue')) {
    await set({ venue: changes.venue });
    if (!match.ending && changes.venue)
      await announceChange(call, current, 'New venue', changes.venue);
  }
  if (differs('scheduledAt')) await moveMatch(call, current, changes.scheduledAt);
  if ('postponed' in changes) {
    if (changes.postponed && match.ending) throw played('it cannot be postponed');
    await set({ postponed: Number(changes.postponed) });
    if (changes.postponed && !match.postponed)
      await announceChange(call, current, 'Match postponed', 'a new date is to be agreed');
  }
  await refreshCompetition(call, competition);
  return getMatch(db, id);
}

/** Deletes the matches that `condition` picks, unless one has a signed report, a score or a receipt. */
export async function deleteMatches(db, condition) {
  const ids = db.selectFrom('matches').select('matches.id').where(condition);
  const refersTo = table =>
    db.selectFrom(table).select('matchId').where('matchId', 'in', ids).limit(1).executeTakeFirst();
  if (await refersTo('signedReports'))
    throw conflict('has_signed_report', 'A signed report refers to this, so it cannot be deleted.');
  if (await refersTo('receipts'))
    throw conflict('has_receipt', "A referee's receipt refers to this, so it cannot be deleted.");
  if (await ids.where('underway', '=', 1).where('postponed', '=', 0).executeTakeFirst()) {
    throw conflict(
      'match_in_progress',
      'A match is being scored. Postpone it first if it must be deleted.',
    );
  }
  await db.deleteFrom('matches').where(condition).execute();
}

export async function deleteMatch(call, id) {
  const { match } = await lockMatch(call.db, id);
  const { competition } = await openCalendar(call.db, match.competitionId);
  await deleteMatches(call.db, eb => eb('id', '=', id));
  await refreshCompetition(call, competition);
}
