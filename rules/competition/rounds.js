import { t } from '../language.js';
import { compareText } from '../text/names.js';
import { THIRD_PLACE_SLOT } from './bracket.js';

const isNumber = round => /^\d+$/.test(round);

export const roundLabel = round =>
  isNumber(round) ? t('Round {{number}}|of a league', { number: round }) : round;

/** Each round with the `time` of its middle match, so that one moved match does not move its round. */
function summarise(matches) {
  const groups = new Map();
  for (const match of matches)
    (groups.get(match.round) ?? groups.set(match.round, []).get(match.round)).push(match);
  return [...groups].map(([round, all]) => ({
    round,
    size: all.length,
    // The match for third place comes between the semi-finals and the final.
    slot: all[0].bracketSlot === THIRD_PLACE_SLOT ? 1.5 : (all[0].bracketSlot ?? 0),
    begun: all.some(match => match.ending),
    time: Date.parse(all.map(match => match.scheduledAt).sort()[Math.floor((all.length - 1) / 2)]),
  }));
}

/**
 * The matches' rounds as `{round, current}`, in playing order: a cup's by its bracket, numbered ones
 * by number, and others by date. The current one has a result, and lies nearest to the latest result.
 */
export function roundsOf(matches) {
  const rounds = summarise(matches);
  const numbered = rounds.every(({ round }) => isNumber(round));
  rounds.sort(
    (a, b) =>
      b.slot - a.slot ||
      (numbered ? a.round - b.round : a.time - b.time || b.size - a.size) ||
      compareText(a.round, b.round),
  );

  const latest = matches.reduce(
    (time, match) => (match.ending ? Math.max(time, Date.parse(match.scheduledAt)) : time),
    -Infinity,
  );
  const distance = ({ time }) => Math.abs(time - latest);
  const current = rounds.reduce(
    (best, each) => (each.begun && (!best.begun || distance(each) <= distance(best)) ? each : best),
    rounds[0],
  );
  return rounds.map(each => ({ round: each.round, current: each === current }));
}
