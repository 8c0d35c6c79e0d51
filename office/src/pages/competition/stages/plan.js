import { clubsOf } from '@pelota/rules/competition/clubsApart';
import { isForLowerPlaces, laterStage } from '@pelota/rules/competition/laterStages';
import { planFault, planStages } from '@pelota/rules/competition/plans';
import {
  entrantLists,
  plannedRounds,
  stageErrors,
  stageFormat,
  thirdPlaceErrors,
} from '@pelota/rules/competition/stages';
import { stageTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { formatErrors } from '@pelota/rules/match/formats';
import { labelled } from '@pelota/rules/text/punctuation';
import { tiesBody } from '../ties.js';

/** The figures that each shape is made from. */
const FIGURES = {
  league: ['preliminaries', 'legs'],
  cup: ['preliminaries'],
  playOffs: ['preliminaries', 'legs', 'goOn'],
  groups: ['preliminaries', 'legs', 'goOn', 'best', 'groupCount'],
  knockout: ['goOn', 'best'],
  group: ['goOn', 'best', 'legs'],
  playOut: ['fromBottom'],
  fifthPlace: [],
};

const isGiven = (values, name) =>
  Number.isInteger(values[name]) && (name !== 'legs' || (values.legs >= 1 && values.legs <= 8));

/** The `stages` that a form's values make, or the `fault` that keeps it from making any. They follow a `feeder`, or else have every team as `drawn` by lot. */
export function planFrom(
  { seeds = [], seedCount, clubsApart, ...values },
  teams,
  { drawn, feeder },
) {
  if (!FIGURES[values.shape]?.every(name => isGiven(values, name)))
    return { fault: t('Fill in each figure to see the plan.') };
  const { finalLegs } = isForLowerPlaces(values.shape) ? {} : values.ties;
  const ties = values.shape === 'league' ? null : tiesBody({ ...values.ties, finalLegs });
  const shape = { ...values, ties };
  if (feeder) {
    const { stage, fault } = laterStage(feeder, shape);
    return fault ? { fault } : { stages: [stage] };
  }
  const fault = planFault(teams.length, shape);
  if (fault) return { fault };
  const seeded = new Set(seeds.slice(0, seedCount).filter(Boolean));
  const order = [...new Set([...seeded, ...drawn])];
  return { stages: planStages(order, shape, clubsApart && clubsOf(teams, seeded.size)) };
}

/** Why the server would refuse a planned stage, in a competition of this `format`, if it would. */
export function stageFault(stage, earlier, teams, format) {
  const [fault] = Object.values({
    ...stageErrors(stage, earlier, teams),
    ...thirdPlaceErrors(stage),
    ...formatErrors(stageFormat(format, stage)),
  });
  return fault && labelled(stage.typedName || stageTitle(stage), fault);
}

/** The filled-in fields of a stage's format, or null if there are none. */
export function ownFormat(fields) {
  const given = Object.entries(fields ?? {}).filter(([, value]) => Number.isFinite(value));
  return given.length ? Object.fromEntries(given.sort()) : null;
}

/** How many match days a stage takes. */
export function roundCount(stage) {
  if (stage.kind === 'knockout') return plannedRounds(stage).length;
  const largest = Math.max(...stage.groups.map(group => group.length));
  return stage.legs * (largest % 2 ? largest : largest - 1);
}

/** The edits, by stage, for other entrants in one of them. A team that comes from another stage changes places with the one it displaces. */
export function withSwaps(stages, stage, changes) {
  const teamsIn = each =>
    entrantLists(each)
      .flat()
      .flatMap(entrant => entrant?.teamId ?? []);
  const [was, is] = [stage, { ...stage, ...changes }].map(teamsIn);
  const [came, went] = [is.find(id => !was.includes(id)), was.find(id => !is.includes(id))];
  const from = stages.find(each => each !== stage && teamsIn(each).includes(came));
  if (!from) return { [stage.id]: changes };
  const swap = entrants =>
    entrants.map(entrant =>
      entrant?.teamId === came ? (went ? { teamId: went } : null) : entrant,
    );
  return {
    [stage.id]: changes,
    [from.id]: from.groups
      ? { groups: from.groups.map(group => swap(group).filter(Boolean)) }
      : { entrants: swap(from.entrants) },
  };
}
