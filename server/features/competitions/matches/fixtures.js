import { missingRounds } from '@pelota/rules/competition/fixtures';
import {
  entrantLists,
  isOpenLeague,
  plannedCount,
  plannedRounds,
} from '@pelota/rules/competition/stages';
import { t } from '@pelota/rules/language';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { compareText } from '@pelota/rules/text/names';
import { conflict } from '../../../http/errors.js';
import { changeCompetition } from '../facts/change.js';
import { toMatch } from '../facts/match.js';
import { assertNoneInPlay, dropMatches } from './changes.js';
import { inState, selectMatches } from './matches.js';
import { assertRoom, needsDraw, scheduled } from './scheduling.js';

export const inFixtureOrder = teams =>
  teams.toSorted((a, b) => compareText(a.name, b.name) || compareText(a.id, b.id));

/** The rounds that complete a competition's first stage, numbered on from its last. */
export function roundsToAdd(stage, teams, matches) {
  const last = Math.max(
    0,
    ...matches.map(match => Number(match.round)).filter(Number.isSafeInteger),
  );
  const rounds = [];
  entrantLists(stage, teams).forEach((entrants, group) => {
    const teamIds = entrants.map(entrant => entrant.teamId);
    missingRounds(teamIds, stage.legs, matches.map(teamIdsOf)).forEach((pairs, index) => {
      for (const [homeTeamId, awayTeamId] of pairs)
        (rounds[index] ??= []).push({
          round: String(last + index + 1),
          groupNumber: group + 1,
          homeTeamId,
          awayTeamId,
          ...(stage.groups && {
            homeSeat: teamIds.indexOf(homeTeamId),
            awaySeat: teamIds.indexOf(awayTeamId),
          }),
        });
    });
  });
  return rounds;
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

/** Where there are matches already, `existing` says whether to 'replace' them, or 'keep' them and add the rest. */
export async function createFixtures(call, competitionId, { legs, existing, ...calendar }) {
  await changeCompetition(call, competitionId, async facts => {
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
    const rounds = adds ? roundsToAdd(stage, teams, own) : plannedRounds(stage, teams);
    if (!rounds.length) throw conflict('nothing_missing', t('No match is missing.'));
    facts.matches.push(...scheduled(call, stage, rounds));
    assertRoom('legs', facts.matches.length);
  });
  const all = selectMatches(call.db).where('matches.competitionId', '=', competitionId);
  return (await inState(all).execute()).map(toMatch);
}
