// A stage is `{id, name, kind}`. Its name is null if staff made it as a plain league or by a draw.
//
// - 'groups': `groups` of entrants, or null for one group of all the teams; `legs`, or null if its
//   matches are entered by hand; and `closed`, by which staff say that it will get no more matches
// - 'knockout': `entrants`, a power of two from top to bottom; `rounds`, or null to play to a final;
//   `thirdPlace`; `keepApart` (see derive/keepApart.js); `betterHosts` (see derive/hosts.js); and
//   `ties` (see ties.js), or null if each is one match
//
// Either may have part of a `format` of its own, and say whether it is `forTitle` (see title.js).
//
// An entrant is `{teamId}`, null for a bye, or a source in an earlier stage: `{stageId, group, place}`,
// `{stageId, place, rank}`, `{stageId, winnerOf}` or `{stageId, loserOf}`.
import { t, tn } from '../language.js';
import { LIMITS } from '../limits.js';
import { BYE, UNDECIDED, buildBracket, isMatch, thirdPlaceTie } from './bracket.js';
import { paddedSlots } from './draw.js';
import { roundRobin } from './fixtures.js';
import { groupTitle, roundKeys, sourceTitle, stageTitle } from './stageText.js';
import { completeTies, mostMatches, plannedLegs, tiesErrors } from './ties.js';

export const STAGE_KINDS = ['groups', 'knockout'];

const ENTRANT_FIELDS = ['teamId', 'stageId', 'group', 'place', 'rank', 'winnerOf', 'loserOf'];

/** A text that two entrants share only if they are the same. */
export const entrantKey = entrant => ENTRANT_FIELDS.map(field => entrant?.[field] ?? '').join(' ');

/** A stage's entrants: a list for each group, or the one list of a knockout. */
export function entrantLists({ kind, groups, entrants }, teams) {
  if (kind === 'knockout') return [entrants];
  return groups ?? [teams.map(team => ({ teamId: team.id }))];
}

/** The `teams` that none of these stages names. */
export function teamsLeftOut(stages, teams) {
  const named = new Set(
    stages.flatMap(stage => entrantLists(stage, teams).flat()).map(entrant => entrant?.teamId),
  );
  return teams.filter(({ id }) => !named.has(id));
}

const upTo = count => Array.from({ length: count }, (_, index) => index + 1);

/** Every source that a stage can have. */
export function sourcesIn(stage, teams) {
  const stageId = stage.id;
  if (stage.kind === 'knockout') {
    const ties = upTo(stage.rounds ? stage.entrants.length / 2 ** stage.rounds : 1);
    return [
      ...ties.map(tie => ({ stageId, winnerOf: tie })),
      ...ties.map(tie => ({ stageId, loserOf: tie })),
    ];
  }
  const sizes = entrantLists(stage, teams).map(entrants => entrants.length);
  return [
    ...sizes.flatMap((size, index) =>
      upTo(size).map(place => ({ stageId, group: index + 1, place })),
    ),
    ...upTo(Math.max(...sizes)).flatMap(place =>
      upTo(sizes.filter(size => size >= place).length).map(rank => ({ stageId, place, rank })),
    ),
  ];
}

const NO_KNOCKOUT = {
  entrants: null,
  rounds: null,
  thirdPlace: false,
  keepApart: false,
  betterHosts: false,
  ties: null,
};

/** A stage with every field of its kind and none of the other's, and with byes to fill its bracket. */
export function completeStage({
  kind,
  groups = null,
  legs = 1,
  entrants,
  rounds = null,
  thirdPlace = false,
  keepApart = false,
  betterHosts = false,
  ties = null,
  format = null,
  forTitle = null,
  ...stage
}) {
  const shared = { ...stage, kind, format, forTitle };
  if (kind === 'groups') return { ...shared, ...NO_KNOCKOUT, groups, legs };
  const slots = paddedSlots(entrants ?? []);
  return {
    ...shared,
    groups: null,
    legs: null,
    entrants: slots,
    rounds: rounds === Math.log2(slots.length) && thirdPlace ? null : rounds,
    thirdPlace,
    keepApart,
    betterHosts,
    ties: completeTies(ties),
  };
}

function shapeErrors({ kind, groups, entrants, rounds, thirdPlace, ties }) {
  if (kind === 'groups') {
    if (!groups?.length) return { groups: t('A stage of groups needs at least one group.') };
    const small = groups.findIndex(group => group.length < 2 || group.includes(null));
    return small < 0
      ? null
      : {
          [`groups.${small}`]: t('{{group}} needs two or more entrants, and no bye.', {
            group: groupTitle(small + 1),
          }),
        };
  }
  const count = entrants.filter(Boolean).length;
  const depth = Math.log2(entrants.length);
  if (count < 2 || count > LIMITS.cupTeams)
    return {
      entrants: t('A knockout has 2 to {{limit}} entrants, and this one has {{total}}.', {
        limit: LIMITS.cupTeams,
        total: count,
      }),
    };
  if (rounds > depth)
    return {
      rounds: tn(
        depth,
        'This knockout has only {{count}} round.',
        'This knockout has only {{count}} rounds.',
      ),
    };
  if (thirdPlace && (depth < 2 || rounds))
    return { thirdPlace: t('A match for third place needs semi-finals and a final.') };
  return tiesErrors(ties);
}

/** Refuses a new knockout whose byes would cost it the match for third place that it asks for. */
export function thirdPlaceErrors({ thirdPlace, entrants }) {
  if (!thirdPlace || entrants.filter(Boolean).length < 4) return {};
  const size = entrants.length / 4;
  return upTo(4).every(quarter =>
    entrants.slice((quarter - 1) * size, quarter * size).some(Boolean),
  )
    ? {}
    : {
        thirdPlace: t(
          'These byes take away a semi-final, so there would be no match for third place. Spread them out, or do without that match.',
        ),
      };
}

/** What is wrong with a complete stage that follows the `earlier` ones. `teams` are `{id, name}`. */
export function stageErrors(stage, earlier, teams) {
  const misshapen = shapeErrors(stage);
  if (misshapen) return misshapen;

  const names = new Map(teams.map(({ id, name }) => [entrantKey({ teamId: id }), name]));
  const sources = new Set(earlier.flatMap(each => sourcesIn(each, teams)).map(entrantKey));
  const seen = new Set();
  for (const [group, entrants] of entrantLists(stage, teams).entries()) {
    for (const [index, entrant] of entrants.entries()) {
      if (!entrant) continue;
      const path = stage.kind === 'groups' ? `groups.${group}.${index}` : `entrants.${index}`;
      const key = entrantKey(entrant);
      if (!names.has(key) && !sources.has(key))
        return {
          [path]: entrant.stageId
            ? t('No earlier stage has that place or tie.')
            : t('This team is not in the competition.'),
        };
      if (seen.has(key))
        return {
          [path]: t('{{entrant}} is in {{stage}} twice.', {
            entrant: names.get(key) ?? entrantTitle(entrant, earlier, teams),
            stage: stageTitle(stage),
          }),
        };
      seen.add(key);
    }
  }
  return {};
}

/** An entrant in words, for staff who arrange stages. */
export function entrantTitle(entrant, stages, teams) {
  if (!entrant) return t('Bye');
  if (entrant.teamId) return teams.find(team => team.id === entrant.teamId)?.name;
  const stage = stages.find(each => each.id === entrant.stageId);
  if (stage.kind === 'knockout') {
    const round = roundKeys(stage).pop();
    const number = sourcesIn(stage).length > 2 ? (entrant.winnerOf ?? entrant.loserOf) : null;
    return sourceTitle({ kind: entrant.winnerOf ? 'winner' : 'loser', round, number, stage });
  }
  const several = stage.groups?.length > 1;
  const isPlain = several && stages.filter(each => each.groups?.length > 1).length === 1;
  return sourceTitle({
    ...entrant,
    kind: entrant.rank ? 'best' : 'place',
    group: several ? entrant.group : null,
    stage: isPlain ? null : stage,
  });
}

/** A stage's matches as match days in playing order, each with the fields that tie it to its entrants. */
export function plannedRounds(stage, teams) {
  if (stage.kind === 'groups') {
    const rounds = [];
    entrantLists(stage, teams).forEach((entrants, group) =>
      roundRobin([...entrants.keys()], stage.legs).forEach((pairs, index) => {
        for (const [homeSeat, awaySeat] of pairs)
          (rounds[index] ??= []).push({
            round: String(index + 1),
            groupNumber: group + 1,
            ...(stage.groups
              ? { homeSeat, awaySeat }
              : { homeTeamId: teams[homeSeat].id, awayTeamId: teams[awaySeat].id }),
          });
      }),
    );
    return rounds;
  }
  const slots = stage.entrants.map(entrant => (entrant ? UNDECIDED : BYE));
  const rounds = buildBracket(slots, undefined, stage.rounds ?? Infinity);
  if (stage.thirdPlace && rounds.length > 1)
    rounds[rounds.length - 1].unshift(thirdPlaceTie(rounds));
  return rounds
    .map(ties => ties.filter(isMatch))
    .filter(ties => ties.length)
    .flatMap(ties => plannedLegs(stage, ties));
}

/** How many matches those are at the most, found without making them. */
export const plannedCount = (stage, teams) =>
  entrantLists(stage, teams)
    .map(entrants => entrants.filter(Boolean).length)
    .reduce(
      (sum, size) =>
        sum +
        (stage.kind === 'groups'
          ? (stage.legs * size * (size - 1)) / 2
          : size * mostMatches(stage.ties)),
      0,
    );

/** Whether a stage is one group that every team joins as it is entered. */
export const isOpenLeague = ({ kind, groups }) => kind === 'groups' && !groups;

export const isEnteredByHand = ({ kind, legs }) => kind === 'groups' && !legs;

/** What a stage's matches are played to: the competition's `format`, but for what the stage has of its own. */
export function stageFormat(format, stage) {
  if (!stage?.format) return format;
  const { pointsPerSet, decidingSetPoints = pointsPerSet } = stage.format;
  const merged = { ...format, ...stage.format };
  // A match of one set has one target, whichever field gives it.
  return merged.setsToWin === 1 && decidingSetPoints ? { ...merged, decidingSetPoints } : merged;
}
