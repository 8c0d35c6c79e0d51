// For a route's `cached`: the ways to find the one competition that a public read depends on.
import { LRUCache } from 'lru-cache';
import { ALL_COMPETITIONS, competitionScope } from '../../../db/editions.js';

/** A match or a stage never moves to another competition. A team may, on any server, so it is looked up each time. */
const owners = new LRUCache({ max: 20000 });

async function scopeOf(db, table, id) {
  const key = `${table} ${id}`;
  if (owners.has(key)) return owners.get(key);
  const row = await db
    .selectFrom(table)
    .select('competitionId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return ALL_COMPETITIONS;
  const scope = competitionScope(row.competitionId);
  if (table !== 'teams') owners.set(key, scope);
  return scope;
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
