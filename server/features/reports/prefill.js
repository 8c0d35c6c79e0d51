import { teamIdsOf } from '@pelota/rules/matches';
import { lineupsOf } from '../matchWeek/lineups.js';
import { rosterPlayers } from './players.js';

/** The starters that a new report begins with: the lineup's, else a roster no larger than a side. */
export async function prefilledStarters(db, match, format) {
  const lineups = (await lineupsOf(db, match.id)).filter(entry => entry.slot === 'starter');
  const rosters = await rosterPlayers(db, match);
  return teamIdsOf(match).flatMap(teamId => {
    const [lineup, roster] = [lineups, rosters].map(players =>
      players.filter(player => player.teamId === teamId),
    );
    const starters = lineup.length ? lineup : roster;
    return starters.length <= format.playersPerSide
      ? starters.map(({ userId }) => ({ teamId, userId }))
      : [];
  });
}
