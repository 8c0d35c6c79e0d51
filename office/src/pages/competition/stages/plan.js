import { seededSlots } from '@pelota/rules/competition/draw';
import { knockoutAfter, onwardFault, planFault, planStages } from '@pelota/rules/competition/plans';
import {
  completeStage,
  entrantLists,
  plannedRounds,
  sourcesIn,
} from '@pelota/rules/competition/stages';
import { t } from '@pelota/rules/language';

/** One more stage, of those who come first in the one that it `follows`. */
function nextStage(follows, teams, { shape, goOn, best, legs, thirdPlace }) {
  const sizes = entrantLists(follows, teams).map(entrants => entrants.length);
  const fault = onwardFault(follows.kind === 'groups' ? sizes : [Infinity], { goOn, best });
  if (fault) return { fault };

  const knockout = knockoutAfter(follows, { goOn, best, thirdPlace });
  if (follows.kind === 'knockout') {
    const sources = sourcesIn(follows);
    knockout.entrants = seededSlots(Array.from({ length: goOn }, (_, index) => sources[index]));
  }
  const group = {
    id: 'league',
    name: ':league',
    kind: 'groups',
    legs,
    groups: [knockout.entrants.filter(Boolean)],
  };
  return { stages: [shape === 'group' ? completeStage(group) : knockout] };
}

/** The `stages` that a form's values make, or the `fault` that keeps it from making any. `drawn` is every team, by lot. */
export function planFrom({ seeds = [], seedCount, ...shape }, { teams, drawn, follows }) {
  const counts = ['groupCount', 'goOn', 'best', 'preliminaries', 'legs'];
  if (
    !shape.shape ||
    !counts.every(name => Number.isInteger(shape[name])) ||
    shape.legs < 1 ||
    shape.legs > 8
  )
    return { fault: t('Fill in each figure to see the plan.') };
  if (follows) return nextStage(follows, teams, shape);
  const fault = planFault(teams.length, shape);
  const order = [...new Set([...seeds.slice(0, seedCount).filter(Boolean), ...drawn])];
  return fault ? { fault } : { stages: planStages(order, shape) };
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
