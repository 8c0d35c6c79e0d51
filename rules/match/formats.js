import { marked, t } from '../language.js';

export const SIDES = ['home', 'away'];
export const otherSide = side => (side === 'home' ? 'away' : 'home');

export const COMPETITION_KINDS = ['league', 'cup', 'individual'];
// not-a-message: these are stored, and shown by `categoryTitle`.
export const USUAL_CATEGORIES = [
  'Senior',
  'Under-22',
  'Under-18',
  'Under-16',
  'Under-14',
  'Under-12',
  'Under-10',
  'Veteran',
];

const SINGLES = { step: 1, playersPerSide: 1, positions: ['front'] };
const PAIRS = { step: 1, playersPerSide: 2, positions: ['front', 'back'] };
const TRIOS = { step: 5, playersPerSide: 3, positions: ['rest', 'mitger', 'punter'] };

const preset = (name, discipline, [setsToWin, pointsPerSet, decidingSetPoints], sides) => ({
  name,
  format: { discipline, setsToWin, pointsPerSet, decidingSetPoints, winBy: 1, ...sides },
});

// not-a-message: a discipline is stored by this name.
export const PRESETS = [
  preset(marked('Mano, traditional, pairs'), 'Mano', [1, 22, 22], PAIRS),
  preset(marked('Mano, traditional, singles'), 'Mano', [1, 22, 22], SINGLES),
  preset(marked('Mano, sets, pairs'), 'Mano', [2, 10, 5], PAIRS),
  preset(marked('Mano, sets, singles'), 'Mano', [2, 10, 5], SINGLES),
  preset(marked('Paleta'), 'Paleta', [2, 15, 10], PAIRS),
  preset(marked('Frontenis'), 'Frontenis', [2, 15, 10], PAIRS),
  preset(marked('Raspall'), 'Raspall', [1, 25, 25], TRIOS),
  preset(marked('Escala i corda'), 'Escala i corda', [1, 60, 60], TRIOS),
];

export const presetFormat = name => PRESETS.find(each => each.name === name).format;

export const maxSets = format => 2 * format.setsToWin - 1;

/** What each side has before a set's first point. */
export const startScoreOf = format => format.startScore ?? 0;

/** `index` counts sets from 0. */
export const setTarget = (format, index) =>
  index === maxSets(format) - 1 ? format.decidingSetPoints : format.pointsPerSet;

/** The score at which a side takes the set from one that has `loserPoints`. */
export const winningScore = (format, index, loserPoints) =>
  Math.max(setTarget(format, index), loserPoints + format.winBy * format.step);

/** The side that has the score to take a set, else null. */
export function setWinner(format, index, { home, away }) {
  if (Math.max(home, away) < winningScore(format, index, Math.min(home, away))) return null;
  return home > away ? 'home' : 'away';
}

/** The score past which a set cannot go. With `winBy` 1 that is its target, whatever the other side has. */
export const setEnd = (format, index, { home, away }) =>
  format.winBy === 1 ? setTarget(format, index) : winningScore(format, index, Math.min(home, away));

/** 'open', 'finished', or 'overrun' when play went on past the end of the set. */
export function setState(format, index, set) {
  const past = Math.max(set.home, set.away) - setEnd(format, index, set);
  if (past < 0) return 'open';
  return past === 0 && set.home !== set.away ? 'finished' : 'overrun';
}

export function setsWon(format, sets) {
  const won = { home: 0, away: 0 };
  sets.forEach((set, index) => {
    const side = setWinner(format, index, set);
    if (side) won[side]++;
  });
  return won;
}

/** The side whose finished sets win the match, else null. */
export function winnerOnSets(format, sets) {
  const won = setsWon(format, sets);
  return SIDES.find(side => won[side] >= format.setsToWin) ?? null;
}

export function formatErrors(format) {
  const offStep = ['pointsPerSet', 'decidingSetPoints'].filter(key => format[key] % format.step);
  const errors = Object.fromEntries(
    offStep.map(key => [
      `format.${key}`,
      t('The target must be a multiple of {{step}}.', { step: format.step }),
    ]),
  );
  const start = startScoreOf(format);
  if (start % format.step)
    errors['format.startScore'] = t('The starting score must be a multiple of {{step}}.', {
      step: format.step,
    });
  if (start >= Math.min(setTarget(format, 0), format.decidingSetPoints))
    errors['format.startScore'] = t('The starting score must be below the target of every set.');
  return errors;
}

/** Whether a competition's entrants are single players, who are shown as themselves. */
export const isSingles = ({ kind, format }) =>
  kind === 'individual' || (kind === 'cup' && format.playersPerSide === 1);
