import { tz } from '@date-fns/tz';
import { roundTimes } from '@pelota/rules/competition/calendar';
import { missingPairs, spreadOverRounds } from '@pelota/rules/competition/fixtures';
import {
  entrantLists,
  isOpenLeague,
  plannedCount,
  plannedRounds,
} from '@pelota/rules/competition/stages';
import { t } from '@pelota/rules/language';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { compareText } from '@pelota/rules/text/names';
import { inBatches } from '../../../db/rows.js';
import { conflict } from '../../../http/errors.js';
import { changeCompetition } from '../facts/change.js';
import { toMatch } from '../facts/match.js';
import { assertNoneInPlay, dropMatches } from './changes.js';
import { inState, selectMatches } from './matches.js';
import { assertRoom, needsDraw, scheduled } from './scheduling.js';

const DAY_MS = 864e5;

const inFixtureOrder = teams =>
  teams.toSorted((a, b) => compareText(a.name, b.name) || compareText(a.id, b.id));

const missingMatches = (stage, teams, matches) =>
  entrantLists(stage, teams).flatMap((entrants, group) => {
    const teamIds = entrants.map(entrant => entrant.teamId);
    return missingPairs(teamIds, stage.legs, matches.map(teamIdsOf)).map(
      ([homeTeamId, awayTeamId]) => ({
        groupNumber: group + 1,
        homeTeamId,
        awayTeamId,
        ...(stage.groups && {
          homeSeat: teamIds.indexOf(homeTeamId),
          awaySeat: teamIds.indexOf(awayTeamId),
        }),
      }),
    );
  });

/** The stage's rounds by name, each with its teams and the time of its middle match, which a few moved ones do not shift. */
function presentRounds(matches) {
  const rounds = new Map(matches.map(({ round }) => [round, []]));
  for (const match of matches) rounds.get(match.round).push(match);
  return [...rounds].map(([round, own]) => ({
    round,
    teamIds: own.flatMap(teamIdsOf),
    at: own.map(match => Date.parse(match.scheduledAt)).sort((a, b) => a - b)[
      Math.floor((own.length - 1) / 2)
    ],
  }));
}

/** The rounds that complete a first stage. One whose date is near a present round's joins it, and the others are numbered on. */
function roundsToAdd({ timeZone }, stage, teams, matches) {
  const present = presentRounds(matches);
  const reach = (stage.calendar.daysBetweenRounds * DAY_MS) / 2;
  const joined = roundTimes(stage.calendar, 2 * present.length, tz(timeZone)).map(time =>
    present.find(({ at }) => Math.abs(at - Date.parse(time)) < reach),
  );
  let last = Math.max(0, ...present.map(({ round }) => Number(round)).filter(Number.isSafeInteger));
  return spreadOverRounds(
    missingMatches(stage, teams, matches),
    joined.map(round => round?.teamIds ?? []),
  ).map((added, index) => {
    const round = added.length && (joined[index]?.round ?? String(++last));
    return added.map(match => ({ ...match, round }));
  });
}

function assertMayRemake({ hasResult }, stage, matches, existing) {
  if (!existing) throw conflict('fixtures_exist', t('This competition already has matches.'));
  if (existing === 'keep' && stage.kind === 'groups') return;
  if (!isOpenLeague(stage))
    throw conflict('has_stages', t('This competition is made of stages. Change or delete those.'));
  if (matches.some(match => hasResult(match.id)))
    throw conflict(
      'league_under_way',
      t('This league has a result, so its fixtures cannot be made again. Add the missing matches.'),
    );
  assertNoneInPlay(matches);
}

/** The change that makes fixtures. Where there are matches already, `existing` says whether to 'replace' them, or 'keep' them and add the rest. */
export const makingFixtures =
  (call, { legs, existing, ...calendar }) =>
  async facts => {
    if (facts.competition.kind === 'cup') throw needsDraw();
    const [stage] = facts.stages;
    const isOwn = match => match.stageId === stage.id;
    const own = facts.matches.filter(isOwn);
    if (own.length) assertMayRemake(facts, stage, own, existing);
    const teams = inFixtureOrder(facts.teams);
    if (teams.length < 2) throw conflict('too_few_teams', t('Enter at least two teams first.'));

    Object.assign(stage, { legs, calendar }, stage.closed && { closed: false });
    assertRoom('legs', plannedCount(stage, teams));
    const adds = own.length > 0 && existing === 'keep';
    if (!adds) await dropMatches(call.db, facts, isOwn);
    const rounds = adds
      ? roundsToAdd(call.settings, stage, teams, own)
      : plannedRounds(stage, teams);
    if (!rounds.some(round => round.length))
      throw conflict('nothing_missing', t('No match is missing.'));
    facts.matches.push(...scheduled(call, stage, rounds));
    assertRoom('legs', facts.matches.length);
  };

export async function createFixtures(call, competitionId, fields) {
  await changeCompetition(call, competitionId, makingFixtures(call, fields));
  const all = call.db.selectFrom('matches').select('id').where('competitionId', '=', competitionId);
  const [ids, matches] = [(await inState(all).execute()).map(({ id }) => id), []];
  // In batches, between which other calls run.
  await inBatches(ids, async some => {
    const rows = await inState(selectMatches(call.db).where('matches.id', 'in', some)).execute();
    matches.push(...rows.map(toMatch));
  });
  return matches;
}
