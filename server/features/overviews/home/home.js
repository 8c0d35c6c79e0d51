import { toMatch } from '../../competitions/facts/match.js';
import { playedBy, selectMatches, upcoming } from '../../competitions/matches/matches.js';
import { selectFavorites } from '../favorites/favorites.js';
import { pendingTasks } from './tasks.js';

const NEXT_MATCHES = 5;

export async function readHome(call) {
  const { db, user, now } = call;
  const favorites = selectFavorites(db, user.id);
  const next = upcoming(selectMatches(db).where(playedBy(favorites)), now).limit(NEXT_MATCHES);
  return {
    hasFavorites: Boolean(await favorites.limit(1).executeTakeFirst()),
    nextMatches: (await next.execute()).map(toMatch),
    tasks: await pendingTasks(call),
  };
}
