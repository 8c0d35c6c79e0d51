import { FACETS, scopeKey, scopeOf } from '@pelota/rules/ranking/seasonRanking';
import { containsWords } from '../../../db/rows.js';
import { published, seasonRanking } from './season.js';

const MOST_PLACES = 30;

/**
 * Where one player, or those whom a search finds, are ranked: in one `season`, or else each in the
 * latest that they played in. The ranking with most of their matches comes first.
 */
export async function findPlaces(db, { userId, search, season }) {
  if (!userId && !search) return [];
  const sought = userId
    ? [userId]
    : db.selectFrom('users').select('id').where(containsWords('nameKey', search));
  const entries = await db
    .selectFrom('rankings')
    .innerJoin('competitions', 'competitions.id', 'competitionId')
    .select(['userId', ...FACETS])
    .where('userId', 'in', sought)
    .groupBy(['userId', 'ranked', ...FACETS])
    // Not in `where`, from which SQLite would begin with every ranked competition.
    .having(eb => eb.fn.max('ranked'), '=', 1)
    .$if(Boolean(season), q => q.having(eb => eb.fn.max('season'), '=', season))
    .orderBy('season', 'desc')
    .orderBy(eb => eb.fn.sum('played'), 'desc')
    .orderBy('userId')
    .orderBy(eb => eb.fn.min('competitionId'))
    .limit(MOST_PLACES)
    .execute();

  const [places, rankings] = [[], new Map()];
  for (const entry of entries) {
    if (entry.season !== entries.find(each => each.userId === entry.userId).season) continue;
    const key = scopeKey(entry);
    if (!rankings.has(key)) rankings.set(key, await seasonRanking(db, entry));
    const { rows, byPlayer } = rankings.get(key);
    const row = byPlayer.get(entry.userId);
    if (row) places.push({ ...published(row), ...scopeOf(entry), total: rows.length });
  }
  return places;
}
