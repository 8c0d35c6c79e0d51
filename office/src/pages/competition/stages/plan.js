import { seededSlots } from '@pelota/rules/draw';
import { knockoutAfter, onwardFault, planFault, planStages } from '@pelota/rules/plans';
import { completeStage, entrantLists, plannedRounds, sourcesIn } from '@pelota/rules/stages';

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
    return { fault: 'Fill in each figure to see the plan.' };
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
