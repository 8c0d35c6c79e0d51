import { t } from '@pelota/rules/language';
import { sortKey } from '@pelota/rules/text/names';
import { among, countOf } from '../../../db/rows.js';
import { postponeMatches } from '../facts/change.js';
import { getCompetition, lockCompetitions } from '../facts/competition.js';
import { toMatch } from '../facts/match.js';
import { betweenDays, inState, selectMatches } from './matches.js';

/** The matches of a `day` that have not begun, at any `venue` and of any `competitionId`. */
function selectUnbegun({ db, settings }, { day, venue, competitionId }) {
  return selectMatches(db)
    .where(betweenDays(settings, { from: day, to: day }))
    .where('state', '=', 'scheduled')
    .$if(venue !== undefined, query => query.where('venueKey', '=', sortKey(venue)))
    .$if(Boolean(competitionId), query => query.where('matches.competitionId', '=', competitionId));
}

/** The matches that a request would postpone, once their competitions are locked. */
async function lockUnbegun(call) {
  const { db, body } = call;
  if (body.competitionId) await getCompetition(db, body.competitionId);
  const unbegun = selectUnbegun(call, body);
  const owners = await unbegun.clearSelect().select('matches.competitionId').distinct().execute();
  const ids = owners.map(owner => owner.competitionId);
  await lockCompetitions(db, ids);
  return unbegun.where(among('matches.competitionId', ids));
}

async function asCounted(unbegun, { body }) {
  return {
    field: 'matchCount',
    was: body.was?.matchCount,
    is: await countOf(unbegun.clearSelect()),
    message: () =>
      t(
        "The day's matches have changed meanwhile, so none was postponed. Cancel, and look at them first.",
      ),
  };
}

export const postponeCheck = { lock: lockUnbegun, compare: [asCounted] };

/** Gives how many matches it postponed. */
export async function postponeDay(call) {
  const matches = await inState(await lockUnbegun(call)).execute();
  await postponeMatches(call, matches.map(toMatch));
  return matches.length;
}
