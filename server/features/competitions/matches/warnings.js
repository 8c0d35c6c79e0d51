// What speaks against dates that staff are about to set, as sentences. None of it stops them.
import { endOf, overlap, takeTurns } from '@pelota/rules/competition/calendar';
import { plannedCount } from '@pelota/rules/competition/stages';
import { t } from '@pelota/rules/language';
import { matchName, teamName } from '@pelota/rules/match/matches';
import { fold } from '@pelota/rules/text/names';
import { subDays } from 'date-fns/subDays';
import { timeIn } from '../../../services/calendar.js';
import { getCompetition, selectStages, toStage } from '../facts/competition.js';
import { byId } from '../facts/match.js';
import { dateFaults, sharedTeam, withEnds } from './dates.js';
import { inFixtureOrder, roundsToAdd } from './fixtures.js';
import { getMatch, inState, selectMatches } from './matches.js';
import { assertRoom, scheduled } from './scheduling.js';

const stagesOf = async (db, id) => (await selectStages(db, id).selectAll().execute()).map(toStage);

const teamsOf = (db, id) =>
  db.selectFrom('teams').select(['id', 'name', 'venue']).where('competitionId', '=', id).execute();

/** Every competition's matches to be played that could overlap the `planned` ones. */
async function bookedAround(db, planned) {
  const times = planned.flatMap(match => [match.scheduledAt, match.endsAt]).sort();
  const near = selectMatches(db)
    .where('postponed', '=', 0)
    .where('scheduledAt', '>', subDays(times[0], 1).toISOString())
    .where('scheduledAt', '<', times.at(-1));
  return withEnds(db, await inState(near, 'open').execute());
}

/** The first of the `booked` matches that holds a court when a `planned` one needs it. */
function courtWarning({ timeZone }, planned, booked) {
  const courts = new Map(planned.map(match => [fold(match.venue), []]));
  for (const match of planned) courts.get(fold(match.venue)).push(match);
  const holder = booked.find(
    other =>
      other.venue &&
      courts.get(fold(other.venue))?.some(match => match.id !== other.id && overlap(match, other)),
  );
  return (
    holder &&
    t('{{venue}} would be booked twice: {{match}} is played there ({{when}}).', {
      venue: holder.venue,
      match: matchName(holder),
      when: timeIn(timeZone, holder.scheduledAt),
    })
  );
}

/** For a match that staff are about to add or, with its `matchId`, to change. */
export async function dateWarnings(call, competitionId, { matchId, ...fields }) {
  const { db, now, settings } = call;
  await getCompetition(db, competitionId);
  const stored = matchId && (await getMatch(db, matchId));
  const match = { competitionId, ...stored, ...fields };
  if (match.ending)
    return match.scheduledAt > now
      ? [t('This match already has a result, but this date is in the future.')]
      : [];

  match.venue ??= byId(await teamsOf(db, competitionId)).get(match.homeTeamId)?.venue ?? '';
  match.endsAt = endOf(
    match.scheduledAt,
    byId(await stagesOf(db, competitionId)).get(match.stageId),
  );
  return [
    match.scheduledAt < now && t('This date is in the past.'),
    ...(await dateFaults(call, match)),
    courtWarning(settings, [match], await bookedAround(db, [match])),
  ].filter(Boolean);
}

/** The matches that completing a league would add, each at its venue and its turn there. */
async function missingMatches(call, competitionId, { legs, ...calendar }) {
  const { db } = call;
  const [league] = await stagesOf(db, competitionId);
  if (!legs || league?.kind !== 'groups') return [];
  const stage = { ...league, legs, calendar };
  const teams = await teamsOf(db, competitionId);
  assertRoom('legs', plannedCount(stage, teams));
  const own = await db
    .selectFrom('matches')
    .select(['round', 'homeTeamId', 'awayTeamId'])
    .where('stageId', '=', stage.id)
    .execute();
  const teamOf = byId(teams);
  const matches = scheduled(call, stage, roundsToAdd(stage, inFixtureOrder(teams), own)).map(
    match => ({ ...match, venue: teamOf.get(match.homeTeamId).venue ?? '' }),
  );
  takeTurns({ matches, stages: [stage] }, () => undefined);
  return matches.map(match => ({ ...match, endsAt: endOf(match.scheduledAt, stage) }));
}

function teamWarning({ timeZone }, planned, booked) {
  const clashOf = other => planned.find(match => overlap(match, other) && sharedTeam(match, other));
  const busy = booked.find(clashOf);
  return (
    busy &&
    t('{{team}} would be booked twice: it already plays {{match}} ({{when}}).', {
      team: teamName(busy, sharedTeam(busy, clashOf(busy))),
      match: matchName(busy),
      when: timeIn(timeZone, busy.scheduledAt),
    })
  );
}

/** For the rounds of a draw or of fixtures, which may be added beside the `existing` matches. */
export async function roundWarnings(call, competitionId, { existing, ...plan }) {
  const { db, now, settings } = call;
  await getCompetition(db, competitionId);
  const added = existing === 'keep' ? await missingMatches(call, competitionId, plan) : [];
  const booked = added.length ? await bookedAround(db, added) : [];
  return [
    plan.firstAt < now && t('The first round is in the past.'),
    teamWarning(
      settings,
      added,
      booked.filter(match => match.competitionId === competitionId),
    ),
    courtWarning(settings, added, booked),
  ].filter(Boolean);
}
