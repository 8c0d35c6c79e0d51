import { randomInt } from 'node:crypto';
import { clubsOf, withClubsApart } from '@pelota/rules/competition/clubsApart';
import { drawErrors, firstRound, seededSlots } from '@pelota/rules/competition/draw';
import {
  completeStage,
  plannedCount,
  plannedRounds,
  stageErrors,
  thirdPlaceErrors,
} from '@pelota/rules/competition/stages';
import { t } from '@pelota/rules/language';
import { newId } from '../../../db/rows.js';
import { assertValid, conflict, invalid } from '../../../http/errors.js';
import { dropMatches } from '../matches/changes.js';
import { assertRoom, scheduled } from '../matches/scheduling.js';
import { orderByLot } from './lot.js';

/** Takes a cup's one knockout away, with its matches. */
export async function discardDraw(db, facts) {
  if (facts.matches.some(match => facts.hasResult(match.id)))
    throw conflict('cup_under_way', t('This cup has a result, so its draw cannot change.'));
  await dropMatches(db, facts, match => match.stageId);
  facts.stages = [];
}

export function assertLegsAreTies({ kind, legs }) {
  if (kind === 'knockout' && legs > 1)
    throw invalid({ ties: t('A knockout takes its legs in {{field}}.', { field: 'ties' }) });
}

export const isPlainCup = ({ competition, stages }) =>
  competition.kind === 'cup' && stages.every((stage, index) => !index && stage.kind === 'knockout');

function drawOf(teams, { slots, seeds = [], lot = randomInt(1e6), clubsApart = false }) {
  if (slots) return { slots };
  const others = orderByLot(
    teams.filter(team => !seeds.includes(team.id)),
    lot,
  );
  const [drawn, seedCount] = [[...seeds, ...others], seeds.length];
  const order = clubsApart
    ? withClubsApart(drawn, firstRound(seededSlots(drawn)), clubsOf(teams, seedCount))
    : drawn;
  return { slots: seededSlots(order), lot, seedCount, clubsApart };
}

/** The change that draws a cup. */
export const drawingCup =
  (
    call,
    { slots: given, seeds, lot, clubsApart, thirdPlace, betterHosts, ties, legs, ...calendar },
  ) =>
  async facts => {
    if (facts.competition.kind !== 'cup') throw conflict('not_a_cup', t('Only a cup has a draw.'));
    if (!isPlainCup(facts))
      throw conflict('has_stages', t('This cup is made of stages. Change or delete those.'));
    assertLegsAreTies({ kind: 'knockout', legs });
    const [{ name = null, format } = {}] = facts.stages;
    await discardDraw(call.db, facts);
    const how = { slots: given, seeds, lot, clubsApart };
    assertValid(drawErrors(facts.teams, how));

    const { slots, ...draw } = drawOf(facts.teams, how);
    const entrants = slots.map(teamId => teamId && { teamId });
    const stage = completeStage({
      id: newId(),
      name,
      format,
      kind: 'knockout',
      entrants,
      thirdPlace,
      betterHosts,
      ties,
      calendar,
      ...draw,
    });
    assertValid(stageErrors(stage, [], facts.teams));
    assertValid(thirdPlaceErrors(stage));
    assertRoom('ties', facts.matches.length + plannedCount(stage));
    facts.stages.push(stage);
    facts.matches.push(...scheduled(call, stage, plannedRounds(stage)));
  };
