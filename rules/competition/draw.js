import { t } from '../language.js';
import { LIMITS } from '../limits.js';

export const nextPowerOfTwo = count => 2 ** Math.ceil(Math.log2(Math.max(count, 2)));

/** The seed number of each slot, top to bottom. For 8: 1, 8, 4, 5, 2, 7, 3, 6. */
export function seedNumbers(size) {
  if (size === 1) return [1];
  return seedNumbers(size / 2).flatMap(seed => [seed, size + 1 - seed]);
}

/** The slots for teams in seed order. The numbers past the last team are byes, written null. */
export const seededSlots = teamIds =>
  seedNumbers(nextPowerOfTwo(teamIds.length)).map(seed => teamIds[seed - 1] ?? null);

/** Slots entered one by one, with byes added to fill the bracket. */
export const paddedSlots = slots =>
  Array.from({ length: nextPowerOfTwo(slots.length) }, (_, index) => slots[index] ?? null);

/** The round, from 1, in which two slots of a bracket would meet. */
export const meetingRound = (a, b) =>
  a === b ? 0 : 1 + meetingRound(Math.floor(a / 2), Math.floor(b / 2));

/** What each first-round tie of these slots holds, but for its byes. */
export const firstRound = slots =>
  Array.from({ length: slots.length / 2 }, (_, tie) =>
    slots.slice(2 * tie, 2 * tie + 2).filter(Boolean),
  );

/** What is wrong with drawing a cup's `teams`, each `{id, name}`, by `seeds` or by `slots`. */
export function drawErrors(teams, { seeds, slots }) {
  if (seeds && slots) return { slots: t('Give either seeds or slots, not both.') };
  const field = slots ? 'slots' : 'seeds';
  if (teams.length < 2 || teams.length > LIMITS.cupTeams) {
    return {
      [field]: t('A cup is drawn for 2 to {{limit}} teams, and this one has {{total}}.', {
        limit: LIMITS.cupTeams,
        total: teams.length,
      }),
    };
  }
  const names = new Map(teams.map(team => [team.id, team.name]));
  const placed = new Set();
  for (const [index, teamId] of (slots ?? seeds ?? []).entries()) {
    if (teamId === null) continue;
    if (!names.has(teamId)) return { [`${field}.${index}`]: t('This team is not in this cup.') };
    if (placed.has(teamId))
      return {
        [`${field}.${index}`]: t('{{name}} is in the draw twice.', { name: names.get(teamId) }),
      };
    placed.add(teamId);
  }
  const missing = slots && teams.find(team => !placed.has(team.id));
  return missing ? { slots: t('{{name}} is left out of the draw.', { name: missing.name }) } : {};
}
