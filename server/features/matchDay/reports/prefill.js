import { prefilledStarters } from '@pelota/rules/report/starters';
import { roleChecker } from '../../people/accounts/users.js';
import { lineupsOf } from '../matchWeek/lineups.js';
import { rosterPlayers } from './players.js';

/** The starters that the lineups and rosters give a match at this moment. */
export async function prefillOf(db, match, format) {
  const [lineups, rosters] = [await lineupsOf(db, match.id), await rosterPlayers(db, match)];
  const holds = await roleChecker(
    db,
    [...lineups, ...rosters].map(player => player.userId),
  );
  const mayPlay = userId => holds(userId, 'player');
  return prefilledStarters({ lineups, rosters, mayPlay }, match, format);
}
