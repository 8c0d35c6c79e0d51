// For a route's `cached`: the ways to find the one competition that a public read depends on.
import { LRUCache } from 'lru-cache';
import { ALL_COMPETITIONS, competitionScope } from '../../../db/editions.js';

/** A match, a team or a stage never moves to another competition. */
const owners = new LRUCache({ max: 20000 });

async function scopeOf(db, table, id) {
  const key = `${table} ${id}`;
  if (!owners.has(key)) {
    const row = await db
      .selectFrom(table)
      .select('competitionId')
      .where('id', '=', id)
      .executeTakeFirst();
    if (!row) return ALL_COMPETITIONS;
    owners.set(key, competitionScope(row.competitionId));
  }
  return owners.get(key);
}

export const byCompetition = ({ params }) => competitionScope(params.id);

export const byOwnerOf =
  table =>
  ({ db, params }) =>
    scopeOf(db, table, params.id);

export function byFilters({ db, query: { competitionId, stageId, teamId } }) {
  if (competitionId) return competitionScope(competitionId);
  if (stageId) return scopeOf(db, 'stages', stageId);
  return teamId ? scopeOf(db, 'teams', teamId) : ALL_COMPETITIONS;
}
