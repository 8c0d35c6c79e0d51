// The usual shapes of a championship, as stages (see stages.js). A `shape` is 'league', 'cup',
// 'playOffs' or 'groups', and a planned stage's `id` is its key.
import { ordinal, t, tn } from '../language.js';
import { LIMITS } from '../limits.js';
import { withClubsApart } from './clubsApart.js';
import { firstRound, meetingRound, paddedSlots, seedNumbers, seededSlots } from './draw.js';
import { completeStage } from './stages.js';

/** Entrants in seed order, dealt to and fro so that the groups are even. */
export function dealt(entrants, count) {
  const groups = Array.from({ length: count }, () => []);
  entrants.forEach((entrant, index) => {
    const position = index % (2 * count);
    groups[Math.min(position, 2 * count - 1 - position)].push(entrant);
  });
  return groups;
}

/**
 * The slots for the first `goOn` of each group and the `best` of those placed next. Winners are
 * seeded first, and the teams of each lower place are turned so that a group meets again late.
 */
export function qualifierSlots(stageId, groupCount, { goOn, best = 0 }) {
  const numbers = seedNumbers(paddedSlots(Array(groupCount * goOn + best)).length);
  const groups = Array.from({ length: groupCount }, (_, index) => index + 1);
  const rotations = [groups, [...groups].reverse()].flatMap(order =>
    order.map((_, by) => [...order.slice(by), ...order.slice(0, by)]),
  );
  const seeds = [];
  const slotsOf = new Map(groups.map(group => [group, []]));

  for (let place = 1; place <= goOn; place++) {
    const slots = groups.map((_, index) => numbers.indexOf(seeds.length + index + 1));
    const earliest = rotation =>
      Math.min(
        ...rotation.flatMap((group, index) =>
          slotsOf.get(group).map(slot => meetingRound(slot, slots[index])),
        ),
      );
    const latest = rotations.map(earliest);
    rotations[latest.indexOf(Math.max(...latest))].forEach((group, index) => {
      slotsOf.get(group).push(slots[index]);
      seeds.push({ stageId, group, place });
    });
  }
  for (let rank = 1; rank <= best; rank++) seeds.push({ stageId, place: goOn + 1, rank });
  return seededSlots(seeds);
}

const planned = (key, stage) => completeStage({ id: key, name: `:${key}`, ...stage });

/** What a plan's knockouts take from its shape. */
export const knockoutFields = ({ thirdPlace, betterHosts, ties }) => ({
  kind: 'knockout',
  thirdPlace,
  betterHosts,
  ties,
});

/** The knockout that follows a stage of groups. */
export function knockoutAfter({ id, groups }, { goOn, best = 0, ...options }) {
  const several = groups?.length > 1;
  const entrants = qualifierSlots(id, groups?.length ?? 1, { goOn, best: several ? best : 0 });
  return planned(several ? 'finals' : 'playOffs', {
    ...knockoutFields(options),
    entrants,
    keepApart: several,
  });
}

function stagesOf(teamIds, { shape, preliminaries = 0, groupCount, legs, ...onward }) {
  const teams = teamIds.map(teamId => ({ teamId }));
  const lowest = teams.splice(teams.length - 2 * preliminaries);
  const ties = lowest
    .slice(0, preliminaries)
    .map((team, index) => [team, lowest[lowest.length - 1 - index]]);
  const entrants = [
    ...teams,
    ...ties.map((_, index) => ({ stageId: 'preliminary', winnerOf: index + 1 })),
  ];
  const stages = ties.length
    ? [
        planned('preliminary', {
          ...knockoutFields({ ...onward, thirdPlace: false }),
          entrants: ties.flat(),
          rounds: 1,
        }),
      ]
    : [];

  if (shape === 'cup')
    return [
      ...stages,
      planned('knockout', { ...knockoutFields(onward), entrants: seededSlots(entrants) }),
    ];
  const groups = dealt(entrants, shape === 'groups' ? groupCount : 1);
  const stage = planned(groups.length > 1 ? 'groups' : 'league', { kind: 'groups', groups, legs });
  return [...stages, stage, ...(shape === 'league' ? [] : [knockoutAfter(stage, onward)])];
}

/** The teams that a stage's first round, or each of its several groups, brings together. */
function meetingsIn({ groups, entrants }) {
  if (groups?.length === 1) return [];
  return (groups ?? firstRound(entrants)).map(list => list.flatMap(({ teamId }) => teamId ?? []));
}

/**
 * The stages of a shape, for teams in seed order. The lowest seeds play any `preliminaries`.
 * With `clubs` (see clubsApart.js), clubmates are parted in those, and then in the next stage.
 */
export function planStages(teamIds, shape, clubs) {
  if (!clubs) return stagesOf(teamIds, shape);
  const { preliminaries = 0 } = shape;
  const order = preliminaries
    ? withClubsApart(teamIds, meetingsIn(stagesOf(teamIds, shape)[0]), clubs)
    : teamIds;
  const direct = order.length - 2 * preliminaries;
  const main = stagesOf(order, shape)[preliminaries ? 1 : 0];
  return stagesOf(
    [...withClubsApart(order.slice(0, direct), meetingsIn(main), clubs), ...order.slice(direct)],
    shape,
  );
}

/** Why groups of these `sizes` cannot send so many on, or null. */
export function onwardFault(sizes, { goOn, best = 0 }) {
  const total = sizes.length * goOn + (sizes.length > 1 ? best : 0);
  if (!(goOn >= 1 && best >= 0 && total >= 2 && total <= LIMITS.cupTeams))
    return t('From 2 to {{limit}} teams must go on.', { limit: LIMITS.cupTeams });
  if (goOn > Math.min(...sizes))
    return tn(
      Math.min(...sizes),
      'The smallest group has only {{count}} team.',
      'The smallest group has only {{count}} teams.',
    );
  const next = sizes.filter(size => size > goOn).length;
  return sizes.length > 1 && best > next
    ? tn(
        next,
        'Only {{count}} of the groups has a {{place}} place.',
        'Only {{count}} of the groups have a {{place}} place.',
        { place: ordinal(goOn + 1) },
      )
    : null;
}

/** Why so many teams cannot be given a shape, or null. */
export function planFault(teamCount, { shape, preliminaries = 0, groupCount, ...onward }) {
  const [count, groups] = [teamCount - preliminaries, shape === 'groups' ? groupCount : 1];
  if (preliminaries < 0 || 2 * preliminaries > teamCount)
    return tn(
      preliminaries,
      'There are not enough teams for {{count}} preliminary match.',
      'There are not enough teams for {{count}} preliminary matches.',
    );
  if (!(groups >= 1) || count < 2 * groups) return t('Each group needs at least two teams.');
  if (shape === 'league' || shape === 'cup') return null;
  return onwardFault(
    dealt([...Array(count)], groups).map(group => group.length),
    onward,
  );
}
