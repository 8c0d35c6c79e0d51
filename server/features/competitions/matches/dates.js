import { endOf, feeds, overlap } from '@pelota/rules/calendar';
import { matchTitle, teamIdsOf, teamName } from '@pelota/rules/matches';
import { timeIn } from '../../../services/calendar.js';
import { getCompetition, selectStages, toStage } from '../facts/competition.js';
import { toMatch } from '../facts/match.js';
import { getMatch, inState, selectMatches } from './matches.js';

/** Why a match could not be played at its `scheduledAt`, as sentences. */
export async function dateFaults({ db, settings }, match) {
  const stages = (await selectStages(db, match.competitionId).selectAll().execute()).map(toStage);
  const dated = selectMatches(db)
    .where('matches.competitionId', '=', match.competitionId)
    .where('postponed', '=', 0);
  const others = (await inState(dated, 'open').execute())
    .filter(({ id }) => id !== match.id)
    .map(toMatch);
  const span = ({ scheduledAt, stageId }) => ({
    scheduledAt,
    endsAt: endOf(
      scheduledAt,
      stages.find(({ id }) => id === stageId),
    ),
  });
  const sharedTeam = other => teamIdsOf(other).find(id => id && teamIdsOf(match).includes(id));
  const when = other => timeIn(settings.timeZone, other.scheduledAt);

  const busy = others.find(other => sharedTeam(other) && overlap(span(other), span(match)));
  const feeder = others.findLast(
    other => other.scheduledAt >= match.scheduledAt && feeds(stages, other, match),
  );
  const fed = others.find(
    other => other.scheduledAt <= match.scheduledAt && feeds(stages, match, other),
  );
  return [
    busy &&
      `${teamName(busy, sharedTeam(busy))} has another match then: ${matchTitle(busy)} (${when(busy)}).`,
    feeder &&
      `This match must come after ${matchTitle(feeder)} (${when(feeder)}), whose result it depends on.`,
    fed &&
      `This match must come before ${matchTitle(fed)} (${when(fed)}), which depends on its result.`,
  ].filter(Boolean);
}

/** The same for a match that staff are about to add or, with its `matchId`, to change. */
export async function dateWarnings(call, competitionId, { matchId, ...fields }) {
  await getCompetition(call.db, competitionId);
  const stored = matchId && (await getMatch(call.db, matchId));
  return dateFaults(call, { competitionId, ...stored, ...fields });
}
