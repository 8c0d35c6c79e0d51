// A knockout's round is stored as a key, and where an undecided side will come from as a `source`:
//
// - `{kind: 'place', place, group, stage}`, where `group` is null if its stage has only one
// - `{kind: 'best', place, rank, stage}`
// - `{kind: 'winner' or 'loser', round, number, stage}`
//
// `stage` is `{name, kind}`. It is null where the group or the round says enough.
import { messages, ordinal, t } from '../language.js';
import { roundLabel } from './rounds.js';

const UNNAMED = messages({ groups: 'League', knockout: 'Knockout' });
/** The names that a plan offers. They are stored as these keys, unless staff type their own. */
const OFFERED_NAMES = messages({
  ':preliminary': 'Preliminary round',
  ':league': 'League',
  ':groups': 'Groups',
  ':playOffs': 'Play-offs',
  ':knockout': 'Knockout',
  ':finals': 'Finals',
  ':playOut': 'Play-out',
  ':fifthPlace': 'Places 5 to 8',
  ':consolation': 'Consolation',
  ':secondPhase': 'Second phase',
});
const LAST_ROUNDS = { 1: 'final', 2: 'semi_finals', 4: 'quarter_finals' };

/** Other languages have a word for these. */
const NAMED_ROUNDS = messages({ 16: 'Round of 16', 32: 'Round of 32' });

const ROUND_NAMES = {
  final: () => t('Final'),
  third_place: () => t('Third place'),
  semi_finals: () => t('Semi-finals'),
  quarter_finals: () => t('Quarter-finals'),
  round_of: number => NAMED_ROUNDS[number] ?? t('Round of {{number}}', { number }),
  round: number => t('Round {{number}}', { number }),
  stage: (number, stageName) =>
    number ? t('{{stageName}}, round {{number}}', { stageName, number }) : stageName,
  losers: (_, stageName) => t("{{stageName}}, losers' match", { stageName }),
};

/** A stage from the API has its stored name as `stageKey`. */
export function stageTitle({ name, stageKey = name, kind }) {
  if (!stageKey) return UNNAMED[kind] ?? null;
  return Object.keys(OFFERED_NAMES).includes(stageKey) ? OFFERED_NAMES[stageKey] : stageKey;
}

const letters = number =>
  number
    ? letters(Math.floor((number - 1) / 26)) + String.fromCharCode(65 + ((number - 1) % 26))
    : '';

export const groupTitle = number => t('Group {{letter}}', { letter: letters(number) });

/** The key of each of a knockout's rounds. Only one that plays for the title has a final. */
export function roundKeys({ entrants, rounds, forTitle }) {
  const teams = entrants.filter(Boolean).length;
  const length = rounds ?? Math.log2(entrants.length);
  return Array.from({ length }, (_, index) => {
    if (rounds || forTitle === false) return length === 1 ? 'stage' : `stage:${index + 1}`;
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
  if (round === 'semi_finals') return t('Semi-final {{number}}', { number });
  if (round === 'quarter_finals') return t('Quarter-final {{number}}', { number });
  return t('{{round}}, match {{number}}', { round: roundName(round, stage?.name), number });
}

const inStage = (words, stage) => (stage ? `${words} (${stageTitle(stage)})` : words);

const SOURCE_TITLES = {
  place: ({ place, group, stage }) =>
    group
      ? inStage(
          t('{{place}} of {{group}}', { place: ordinal(place), group: groupTitle(group) }),
          stage,
        )
      : t('{{place}} of {{stage}}', { place: ordinal(place), stage: stageTitle(stage) }),
  best: ({ place, rank, stage }) =>
    inStage(
      rank === 1
        ? t('Best {{place}}', { place: ordinal(place) })
        : t('{{rank}} best {{place}}', { rank: ordinal(rank), place: ordinal(place) }),
      stage,
    ),
  winner: source => t('Winner of {{tie}}', { tie: tieTitle(source) }),
  loser: source => t('Loser of {{tie}}', { tie: tieTitle(source) }),
};

export const sourceTitle = source => SOURCE_TITLES[source.kind](source);

const LEG_TITLES = messages({ 1: 'First leg', 2: 'Second leg', 3: 'Third leg' });

/** Which of its tie's matches a match is: "Second leg · Junior". Empty for the only one. */
export const titleInTie = ({ leg, legs, nameInTie }) =>
  [legs > 1 && LEG_TITLES[leg], nameInTie].filter(Boolean).join(' · ');

/** Where in its competition a match is: "Group A · Round 2", "Semi-finals · First leg". */
export function roundTitle({ round, roundKey, group, stageName, stageKey = stageName, ...match }) {
  const parts = roundKey
    ? [roundName(roundKey, stageKey), titleInTie(match)]
    : [group ? groupTitle(group) : stageTitle({ stageKey }), roundLabel(round)];
  return parts.filter(Boolean).join(' · ');
}

/** A round of the API's list, or that of a match or a tie, without its group or stage. */
export const shortRoundTitle = ({ round, roundKey, stageKey }) =>
  roundKey ? roundName(roundKey, stageKey) : roundLabel(round);

/** A tie of the API's bracket. */
export const bracketTieTitle = ({ roundKey, number, stageKey }) =>
  tieTitle({ round: roundKey, number, stage: { name: stageKey } });
