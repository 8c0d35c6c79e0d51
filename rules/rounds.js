import { compareText } from './text.js';

const isNumber = round => /^\d+$/.test(round);

export const roundLabel = round => (isNumber(round) ? `Round ${round}` : round);

/**
 * The names of the matches' rounds, in playing order. A cup's go by its bracket, and numbered ones by
 * number. Others go by the date of their middle match, so that one moved match does not move its round.
 */
export function roundsInOrder(matches) {
  if (matches[0]?.bracketSlot)
    return [
      ...new Set(
        [...matches].sort((a, b) => b.bracketSlot - a.bracketSlot).map(match => match.round),
      ),
    ];
  const dates = new Map();
  for (const { round, scheduledAt } of matches) {
    if (!dates.has(round)) dates.set(round, []);
    dates.get(round).push(scheduledAt);
  }
  const rounds = [...dates.keys()];
  if (rounds.every(isNumber)) return rounds.sort((a, b) => a - b);
  const middle = new Map(
    [...dates].map(([round, all]) => [round, all.sort()[Math.floor((all.length - 1) / 2)]]),
  );
  return rounds.sort(
    (a, b) =>
      compareText(middle.get(a), middle.get(b)) ||
      dates.get(b).length - dates.get(a).length ||
      compareText(a, b),
  );
}
