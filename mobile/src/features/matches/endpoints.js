import { defineEndpoints, list, read } from '../../api';
import { ALL, BESIDE_MATCH, NO_RESULTS, WITH_SCREEN, ofCompetitionIn } from '../../api/follows';

/** A team's or a stage's matches are all of one competition. */
const ofFilters = (filters, data) =>
  filters.teamId || filters.stageId ? (data?.pages[0].items[0]?.competitionId ?? WITH_SCREEN) : ALL;

export const {
  listMatches,
  listMatchesInProgress,
  listMeetings,
  listRuns,
  readMatch,
  readMyCalendar,
  readTie,
} = defineEndpoints({
  listMatches: list(params => ({ url: '/matches', params }), { follows: ofFilters }),
  listMatchesInProgress: list(() => '/live/matches'),
  listMeetings: list(id => `/matches/${id}/meetings`, BESIDE_MATCH),
  listRuns: list(id => `/matches/${id}/runs`, BESIDE_MATCH),
  readMatch: read(id => `/matches/${id}`),
  readMyCalendar: read(() => '/me/calendar', NO_RESULTS),
  readTie: read(
    id => `/matches/${id}/tie`,
    ofCompetitionIn(tie => tie.matches?.[0]?.competitionId),
  ),
});
