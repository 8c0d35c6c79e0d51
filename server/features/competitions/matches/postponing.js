import { sortKey } from '@pelota/rules/text/names';
import { among } from '../../../db/rows.js';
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

/** Gives how many matches it postponed. */
export async function postponeDay(call, filters) {
  if (filters.competitionId) await getCompetition(call.db, filters.competitionId);
  const unbegun = selectUnbegun(call, filters);
  const owners = await unbegun.clearSelect().select('matches.competitionId').distinct().execute();
  const ids = owners.map(owner => owner.competitionId);
  await lockCompetitions(call.db, ids);
  const matches = await inState(unbegun.where(among('matches.competitionId', ids))).execute();
  await postponeMatches(call, matches.map(toMatch));
  return matches.length;
}
