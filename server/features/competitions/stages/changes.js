import { isDeepStrictEqual } from 'node:util';
import {
  completeStage,
  entrantKey,
  entrantLists,
  isOpenLeague,
  plannedCount,
  plannedRounds,
  stageErrors,
  stageFormat,
  thirdPlaceErrors,
} from '@pelota/rules/competition/stages';
import { stageTitle } from '@pelota/rules/competition/stageText';
import { inEnglish, t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { newId } from '../../../db/rows.js';
import { assertValid, conflict, found, invalid } from '../../../http/errors.js';
import { dayIn } from '../../../services/calendar.js';
import { changeCompetition } from '../facts/change.js';
import { dropMatches } from '../matches/changes.js';
import { assertRoom, scheduled } from '../matches/scheduling.js';
import { assertLegsAreTies } from './draw.js';
import { assertFormatFree, stageFormatErrors } from './formats.js';
import { closeEntries, reseat } from './reseating.js';
import { competitionOfStage, listStages } from './stages.js';

const hasMatches = ({ matches }, stage) => matches.some(match => match.stageId === stage.id);

/** A stage starts no sooner than the day on which one that feeds it begins, or has its last match to come. */
function assertAfter({ settings, now }, { matches, hasResult }, feeder, firstAt) {
  const own = matches.filter(match => match.stageId === feeder.id && !match.calledOff);
  const isLater = ({ scheduledAt }) =>
    scheduledAt > firstAt &&
    dayIn(settings.timeZone, scheduledAt) > dayIn(settings.timeZone, firstAt);
  const isToCome = match => match.scheduledAt > now && !hasResult(match.id);
  if (own.length && (own.every(isLater) || own.filter(isToCome).some(isLater)))
    throw invalid({
      firstAt: t('{{stage}} feeds this stage, and still has matches after that date.', {
        stage: stageTitle(feeder),
      }),
    });
}

/** A league of all the teams stays as the first stage if it has matches or feeds this one. */
function append(call, facts, given) {
  const { firstAt, daysBetweenRounds, minutesBetweenMatches, lastStart, skipDays, ...fields } =
    given;
  assertLegsAreTies(fields);
  const stage = completeStage({
    ...fields,
    calendar: { firstAt, daysBetweenRounds, minutesBetweenMatches, lastStart, skipDays },
  });
  assertValid(stageErrors(stage, facts.stages, facts.teams));
  assertValid(thirdPlaceErrors(stage));
  assertValid(stageFormatErrors(facts.competition.format, stage));
  const feeds = ({ id }) =>
    entrantLists(stage)
      .flat()
      .some(entrant => entrant?.stageId === id);
  for (const feeder of facts.stages.filter(feeds)) assertAfter(call, facts, feeder, firstAt);
  facts.stages = facts.stages.filter(
    each => !isOpenLeague(each) || hasMatches(facts, each) || feeds(each),
  );
  for (const league of facts.stages.filter(isOpenLeague)) closeEntries(facts, league);

  if (facts.stages.length >= LIMITS.stages)
    throw invalid({
      name: t('A competition has at most {{limit}} stages.', { limit: LIMITS.stages }),
    });
  assertRoom('legs', facts.matches.length + plannedCount(stage));
  facts.stages.push(stage);
  facts.matches.push(...scheduled(call, stage, plannedRounds(stage)));
}

export async function addStage(call, competitionId, fields) {
  await changeCompetition(call, competitionId, facts =>
    append(call, facts, { ...fields, id: newId() }),
  );
  return (await listStages(call.db, competitionId)).at(-1);
}

/** The change that adds stages, which may name each other by their `key`. */
export function addingPlan(call, { stages }) {
  const ids = stages.map(newId);
  const idOf = key => ids[stages.findIndex(stage => stage.key === key)] ?? key;
  const linked = entrants =>
    entrants?.map(entrant =>
      entrant?.stageId ? { ...entrant, stageId: idOf(entrant.stageId) } : entrant,
    );

  return facts => {
    stages.forEach((stage, index) =>
      append(call, facts, {
        ...stage,
        key: undefined,
        id: ids[index],
        groups: stage.groups?.map(linked),
        entrants: linked(stage.entrants),
      }),
    );
  };
}

export async function addPlan(call, competitionId, plan) {
  await changeCompetition(call, competitionId, addingPlan(call, plan));
  return listStages(call.db, competitionId);
}

/** Gives the competition's id. `change(stage, facts)` edits in place. */
async function withStage(call, id, change) {
  const competitionId = await competitionOfStage(call.db, id);
  await changeCompetition(call, competitionId, facts =>
    change(
      found(
        facts.stages.find(stage => stage.id === id),
        'stage',
      ),
      facts,
    ),
  );
  return competitionId;
}

function assertUnplayed({ matches, hasResult }, stage) {
  if (matches.some(match => match.stageId === stage.id && hasResult(match.id)))
    throw conflict(
      'stage_under_way',
      t('{{stage}} has a result, so it cannot be deleted or given other entrants.', {
        stage: stageTitle(stage),
      }),
    );
}

export async function editStage(call, id, { name, closed, format, forTitle, ...sides }) {
  const competitionId = await withStage(call, id, async (stage, facts) => {
    const field = stage.kind === 'groups' ? 'groups' : 'entrants';
    if (closed !== undefined && stage.kind === 'groups') stage.closed = closed;
    if (forTitle !== undefined) stage.forTitle = forTitle;
    if (format !== undefined) {
      const [was, is] = [stage, { format }].map(each =>
        stageFormat(facts.competition.format, each),
      );
      if (!isDeepStrictEqual(was, is)) await assertFormatFree(call.db, facts, stage);
      stage.format = format;
      assertValid(stageFormatErrors(facts.competition.format, stage));
    }
    const keysOf = each =>
      JSON.stringify(entrantLists(each, facts.teams).map(list => list.map(entrantKey)));
    const changed = sides[field] && completeStage({ ...stage, [field]: sides[field], lot: null });
    if (name && ![stageTitle(stage), inEnglish(() => stageTitle(stage))].includes(name))
      stage.name = name;
    if (!changed || keysOf(changed) === keysOf(stage)) return;

    assertUnplayed(facts, stage);
    if (isOpenLeague(stage)) closeEntries(facts, stage);
    const [before, position] = [{ ...stage }, facts.stages.indexOf(stage)];
    Object.assign(stage, changed, { name: stage.name });
    const errorsAt = index =>
      stageErrors(facts.stages[index], facts.stages.slice(0, index), facts.teams);
    assertValid(errorsAt(position));
    if (!thirdPlaceErrors(before).thirdPlace) assertValid(thirdPlaceErrors(stage));
    const starved = facts.stages.find(
      (_, index) => index > position && Object.keys(errorsAt(index)).length,
    );
    if (starved)
      throw invalid({
        [field]: t(
          '{{stage}} takes a place or a tie that this would no longer have. Change that stage first.',
          { stage: stageTitle(starved) },
        ),
      });
    await reseat(call, facts, before, stage);
  });
  return (await listStages(call.db, competitionId)).find(stage => stage.id === id);
}

export const deleteStage = (call, id) =>
  withStage(call, id, async (stage, facts) => {
    if (stage !== facts.stages.at(-1))
      throw conflict('not_last_stage', t('Only the last stage can be deleted.'));
    assertUnplayed(facts, stage);
    await dropMatches(call.db, facts, match => match.stageId === id);
    facts.stages.pop();
  });
