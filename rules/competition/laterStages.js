// The usual shapes of one more stage, which draws on an earlier one: a 'knockout' or a 'group' of
// those who came first in it, a 'playOut' of those who came last, or a bracket for 'fifthPlace'.
import { t, tn } from '../language.js';
import { seededSlots } from './draw.js';
import { knockoutAfter, knockoutFields, onwardFault } from './plans.js';
import { completeStage, entrantKey, entrantLists, sourcesIn } from './stages.js';
import { stageTitle } from './stageText.js';

const FIFTH_TO_EIGHTH = [4, 8];

export const isForLowerPlaces = shape => ['playOut', 'fifthPlace'].includes(shape);

const sizeOf = (stage, teams) => entrantLists(stage, teams).flat().filter(Boolean).length;

/** The stage that a shape most likely draws on. */
export function likelyFeeder(shape, stages, teams) {
  const fits = {
    playOut: stage => stage.kind === 'groups',
    fifthPlace: stage => sizeOf(stage, teams) >= FIFTH_TO_EIGHTH[1],
  }[shape];
  const forTitle = stages.filter(stage => stage.forTitle);
  return (fits && forTitle.findLast(fits)) ?? forTitle.at(-1) ?? stages.at(-1);
}

/** Those who end a stage of groups between two positions. Where only some of one place do, they go by rank. */
function placedBetween(stage, teams, [start, end]) {
  const sources = sourcesIn(stage, teams).sort((a, b) => a.place - b.place);
  const [byGroup, byRank] = ['group', 'rank'].map(field => sources.filter(each => each[field]));
  const isSplit = place =>
    [start, end].some(edge => byGroup[edge - 1]?.place === place && byGroup[edge]?.place === place);
  return byGroup
    .map((source, index) => (isSplit(source.place) ? byRank[index] : source))
    .slice(start, end);
}

/** The same for a knockout. Only its last round has sources, so the others come from `beaten`. */
const wentOutBetween = (stage, beaten, [start, end]) =>
  [...sourcesIn(stage), ...beaten.map(teamId => teamId && { teamId })].slice(start, end);

function entrantsBetween({ from, teams, beaten }, [start, end]) {
  const [size, stage] = [sizeOf(from, teams), stageTitle(from)];
  if (start < 0 || end > size)
    return {
      fault: tn(size, '{{stage}} has only {{count}} team.', '{{stage}} has only {{count}} teams.', {
        stage,
      }),
    };
  const entrants =
    from.kind === 'groups'
      ? placedBetween(from, teams, [start, end])
      : wentOutBetween(from, beaten, [start, end]);
  return entrants.filter(Boolean).length < end - start
    ? { fault: t('Add this stage once those teams have gone out of {{stage}}.', { stage }) }
    : { entrants: seededSlots(entrants) };
}

function lowerKnockout(feeder, { shape, fromBottom, oneRound, losersMatch, ...options }) {
  const size = sizeOf(feeder.from, feeder.teams);
  const isPlayOut = shape === 'playOut';
  if (isPlayOut && fromBottom < 2) return { fault: t('A play-out needs at least two teams.') };
  const { entrants, fault } = entrantsBetween(
    feeder,
    isPlayOut ? [size - fromBottom, size] : FIFTH_TO_EIGHTH,
  );
  if (fault) return { fault };
  const stops = isPlayOut && oneRound && fromBottom > 2;
  return {
    stage: completeStage({
      ...knockoutFields({ ...options, thirdPlace: losersMatch && !stops && entrants.length > 2 }),
      id: shape,
      name: `:${shape}`,
      entrants,
      rounds: stops ? 1 : null,
      keepApart: feeder.from.groups?.length > 1,
      forTitle: false,
    }),
  };
}

function leadersKnockout(feeder, shape) {
  const { from, teams } = feeder;
  const sizes = entrantLists(from, teams).map(entrants => entrants.length);
  const tooMany = onwardFault(from.kind === 'groups' ? sizes : [Infinity], shape);
  if (tooMany) return { fault: tooMany };
  const stage = knockoutAfter(from, shape);
  if (from.kind === 'groups') return { stage };
  const { entrants, fault } = entrantsBetween(feeder, [0, shape.goOn]);
  return fault ? { fault } : { stage: { ...stage, entrants } };
}

/**
 * The `stage` of a shape, or the `fault` that keeps it from being made. The `feeder` is the stage
 * that it draws `from`, the competition's `teams` and, for a knockout, the ids of those `beaten`
 * before its last round: the latest round first, and null for a tie that is undecided.
 */
export function laterStage(feeder, shape) {
  if (isForLowerPlaces(shape.shape)) return lowerKnockout(feeder, shape);
  const { stage, fault } = leadersKnockout(feeder, shape);
  if (fault || shape.shape === 'knockout') return { stage, fault };
  return {
    stage: completeStage({
      id: 'secondPhase',
      name: ':secondPhase',
      kind: 'groups',
      legs: shape.legs,
      groups: [stage.entrants.filter(Boolean)],
    }),
  };
}

/** Whether two sources may turn out to be one team: "3rd of Group A" may be the "best 3rd". */
const mayCoincide = (one, other) =>
  entrantKey(one) === entrantKey(other) ||
  (one.stageId === other.stageId && one.place === other.place && !one.rank !== !other.rank);

/** Each of the `earlier` stages that may take a team of this `stage` too, with the `entrants` in doubt. */
export function rivalStages(stage, earlier) {
  const sourcesOf = each =>
    entrantLists(each, [])
      .flat()
      .filter(entrant => entrant?.stageId);
  return earlier.flatMap(rival => {
    const taken = sourcesOf(rival);
    const entrants = sourcesOf(stage).filter(own => taken.some(each => mayCoincide(own, each)));
    return entrants.length ? [{ stage: rival, entrants }] : [];
  });
}
