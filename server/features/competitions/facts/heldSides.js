// The teams that have left a match and may come back to it.
//
// A side that becomes empty is held for its last team (`homeHeldFor`, `awayHeldFor`) until another
// takes it. A team that a ruling replaced is among the `replacedIds` for as long as that stands.
import { teamIdsOf } from '@pelota/rules/match/matches';

/** For the home and the away side, the team that has it or that it is held for, or null. */
export const holdersOf = match => [
  match.homeTeamId ?? match.homeHeldFor ?? null,
  match.awayTeamId ?? match.awayHeldFor ?? null,
];

const replacedIn = match => JSON.parse(match.replacedIds ?? '[]');

/** The teams whose lineup, answers and date changes a match keeps, in sight or not. */
export const keptTeamIds = match => [...holdersOf(match), ...replacedIn(match)].filter(Boolean);

/** The teams that a change has put out of a match for good. */
export const teamsLetGo = (before, after) =>
  keptTeamIds(before).filter(id => !keptTeamIds(after).includes(id));

/** The teams that play in the `one` version of a match, and not in the `other`. */
export const teamsOnlyIn = (one, other) =>
  teamIdsOf(one).filter(id => id && !teamIdsOf(other).includes(id));

/** `homeHeldFor`, `awayHeldFor` and `replacedIds`, for a match that has just been given its sides. */
export function heldSides(before, match, rulings) {
  const [home, away] = teamIdsOf(match);
  const former = holdersOf(before);
  if ((home && home === former[1]) || (away && away === former[0])) former.reverse();
  const held = { homeHeldFor: home ? null : former[0], awayHeldFor: away ? null : former[1] };

  const isRuledOut = id =>
    rulings.some(
      ({ kind, stageId, teamId }) =>
        kind === 'replacement' && stageId === match.stageId && teamId === id,
    );
  // A ruling that is revoked while a side is empty has yet to bring its team back.
  const isAwaited = id => !(home && away) && replacedIn(before).includes(id);
  const holders = holdersOf({ homeTeamId: home, awayTeamId: away, ...held });
  const replaced = keptTeamIds(before).filter(
    id => !holders.includes(id) && (isRuledOut(id) || isAwaited(id)),
  );
  return { ...held, replacedIds: replaced.length ? JSON.stringify(replaced.sort()) : null };
}
