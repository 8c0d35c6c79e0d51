import { teamIdsOf } from '@pelota/rules/match/matches';
import { contentOf, emptyContent } from '@pelota/rules/report/content';
import { followLineup, prefilledStarters } from '@pelota/rules/report/starters';
import { membersOfTeams } from '../../competitions/teams/rosters.js';
import { roleChecker } from '../../people/accounts/users.js';
import { lineupsOf } from '../matchWeek/lineups.js';

/** Gives `prefillOf(match, format)` for these matches: the starters that the lineups and rosters give now. */
export async function prefiller(db, matches) {
  const lineups = await lineupsOf(db, ...matches.map(match => match.id));
  const members = await membersOfTeams(
    db,
    [...new Set(matches.flatMap(teamIdsOf))].filter(Boolean),
  );
  const rosters = members.filter(member => member.role === 'player');
  const holds = await roleChecker(db, [
    ...new Set([...lineups, ...rosters].map(player => player.userId)),
  ]);
  const mayPlay = userId => holds(userId, 'player');
  return (match, format) =>
    prefilledStarters(
      { lineups: lineups.filter(entry => entry.matchId === match.id), rosters, mayPlay },
      match,
      format,
    );
}

export const prefillOf = async (db, match, format) => (await prefiller(db, [match]))(match, format);

/** A stored draft has the `prefill` that it was saved over for as long as its starters may follow the lineup. */
export function currentContent(stored, match, prefill) {
  const saved = stored.content
    ? contentOf(JSON.parse(stored.content))
    : { ...emptyContent(), starters: prefill };
  return stored.prefill ? followLineup(saved, match, JSON.parse(stored.prefill), prefill) : saved;
}
