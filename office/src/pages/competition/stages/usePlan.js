import { entrantLists } from '@pelota/rules/competition/stages';
import { useState } from 'react';
import { useList } from '../../../api.js';
import { useClock } from '../../../time.js';
import { ownFormat, planFrom, roundCount, stageFault, withSwaps } from './plan.js';

/** What the form's plan is made from, as a read: the teams as `drawn` by lot, or the stage that is its `feeder`. */
function useSources({ competition: { id }, teams, existing }, { lot, fromId }) {
  const from = existing.find(stage => stage.id === fromId) ?? existing.at(-1);
  const drawn = useList(
    `/staff/competitions/${id}/lot`,
    { number: lot ?? 0 },
    { skip: Boolean(from) },
  );
  return from
    ? { data: { feeder: { from, teams } } }
    : { ...drawn, data: drawn.data && { drawn: drawn.data } };
}

const hasTeams = stage => entrantLists(stage).some(list => list.some(entrant => entrant?.teamId));

/** A stage's slots as they were dealt. Teams can be swapped between stages, so those with teams share one. */
const dealOf = (stage, stages) =>
  JSON.stringify(
    (hasTeams(stage) ? stages.filter(hasTeams) : [stage]).map(each => entrantLists(each)),
  );

/**
 * The `stages` that a form's values plan, dated, and any `fault` that keeps them from being saved.
 * Slots that staff `arrange` stay so for as long as their stage would be dealt the same.
 */
export function usePlan(context, values) {
  const { competition, teams, existing } = context;
  const clock = useClock();
  const read = useSources(context, values);
  const [byHand, setByHand] = useState({});
  const { stages: dealt = [], fault } = read.data ? planFrom(values, teams, read.data) : {};
  const deals = Object.fromEntries(dealt.map(stage => [stage.id, dealOf(stage, dealt)]));

  let rounds = 0;
  const stages = dealt.map(planned => {
    const { firstAt, daysBetweenRounds, minutesBetweenMatches, lastStart, skipDays } = values;
    const isDated = firstAt && daysBetweenRounds >= 0;
    const own = values.own?.[planned.id] ?? {};
    const stage = {
      ...planned,
      ...(byHand[planned.id]?.deal === deals[planned.id] && byHand[planned.id].slots),
      typedName: own.name?.trim(),
      forTitle: own.forTitle ?? planned.forTitle,
      format: ownFormat(own.format),
      firstAt: isDated ? clock.roundTimes(values, rounds + 1).at(-1) : '',
      daysBetweenRounds,
      minutesBetweenMatches,
      lastStart,
      skipDays,
    };
    rounds += roundCount(stage);
    return stage;
  });

  function arrange(stage, changes) {
    const arranged = Object.entries(withSwaps(stages, stage, changes));
    setByHand({
      ...byHand,
      ...Object.fromEntries(arranged.map(([id, slots]) => [id, { deal: deals[id], slots }])),
    });
  }
  const faults = stages.map((stage, index) =>
    stageFault(stage, [...existing, ...stages.slice(0, index)], teams, competition.format),
  );
  return { read, stages, arrange, fault: fault ?? faults.find(Boolean) };
}
