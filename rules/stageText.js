// A knockout's round is stored as a key, and where an undecided side will come from as a `source`:
//
// - `{kind: 'place', place, group, stage}`, where `group` is null if its stage has only one
// - `{kind: 'best', place, rank, stage}`
// - `{kind: 'winner' or 'loser', round, number, stage}`
//
// `stage` is `{name, kind}`. It is null where the group or the round says enough.
import { roundLabel } from './rounds.js';
import { ordinal } from './text.js';

const UNNAMED = { groups: 'League', knockout: 'Knockout' };
/** The names that a plan offers. They are stored as these keys, unless staff type their own. */
const OFFERED_NAMES = new Map([
  [':preliminary', 'Preliminary round'],
  [':league', 'League'],
  [':groups', 'Groups'],
  [':playOffs', 'Play-offs'],
  [':knockout', 'Knockout'],
  [':finals', 'Finals'],
]);
const LAST_ROUNDS = { 1: 'final', 2: 'semi_finals', 4: 'quarter_finals' };

const ROUND_NAMES = {
  final: () => 'Final',
  third_place: () => 'Third place',
  semi_finals: () => 'Semi-finals',
  quarter_finals: () => 'Quarter-finals',
  round_of: number => `Round of ${number}`,
  round: number => `Round ${number}`,
  stage: (number, stageName) => (number ? `${stageName}, round ${number}` : stageName),
};

export const stageTitle = ({ name, kind }) =>
  OFFERED_NAMES.get(name) ?? name ?? UNNAMED[kind] ?? null;

const letters = number =>
  number
    ? letters(Math.floor((number - 1) / 26)) + String.fromCharCode(65 + ((number - 1) % 26))
    : '';

export const groupTitle = number => `Group ${letters(number)}`;

/** The key of each of a knockout's rounds. */
export function roundKeys({ entrants, rounds }) {
  const teams = entrants.filter(Boolean).length;
  return Array.from({ length: rounds ?? Math.log2(entrants.length) }, (_, index) => {
    if (rounds) return rounds === 1 ? 'stage' : `stage:${index + 1}`;
    const sides = entrants.length / 2 ** index;
    return (
      LAST_ROUNDS[sides / 2] ?? (sides < 2 * teams ? `round_of:${sides}` : `round:${index + 1}`)
    );
  });
}

export function roundName(key, stageName) {
  const [kind, number] = key.split(':');
  return ROUND_NAMES[kind](number, stageTitle({ name: stageName }));
}

/** One match of a round: "Semi-final 2". Without a `number` it is the round's only one. */
export function tieTitle({ round, number, stage }) {
  if (!number) return roundName(round, stage?.name);
  if (round === 'semi_finals') return `Semi-final ${number}`;
  if (round === 'quarter_finals') return `Quarter-final ${number}`;
  return `${roundName(round, stage?.name)}, match ${number}`;
}

const inStage = (words, stage) => (stage ? `${words} (${stageTitle(stage)})` : words);

const SOURCE_TITLES = {
  place: ({ place, group, stage }) =>
    group
      ? inStage(`${ordinal(place)} of ${groupTitle(group)}`, stage)
      : `${ordinal(place)} of ${stageTitle(stage)}`,
  best: ({ place, rank, stage }) =>
    inStage(
      rank === 1 ? `Best ${ordinal(place)}` : `${ordinal(rank)} best ${ordinal(place)}`,
      stage,
    ),
  winner: source => `Winner of ${tieTitle(source)}`,
  loser: source => `Loser of ${tieTitle(source)}`,
};

export const sourceTitle = source => SOURCE_TITLES[source.kind](source);

/** Where in its competition a match is: "Group A · Round 2", "Semi-finals". */
export function roundTitle({ round, roundKey, group, stageName }) {
  if (roundKey) return roundName(roundKey, stageName);
  return [group ? groupTitle(group) : stageTitle({ name: stageName }), roundLabel(round)]
    .filter(Boolean)
    .join(' · ');
}
