// For a route's `cached`: the ways to find the scopes that a public read depends on.
import { ALL_COMPETITIONS, ALL_ENTRIES, competitionScope } from '../../../db/editions.js';
import { labelKey } from '../../base/labels/labels.js';

export const categoryScope = category => `category:${labelKey(category)}`;

/** For what is made of the player rankings of some categories. */
export const inCategories = categories => [
  ALL_ENTRIES,
  ...new Set(categories.map(categoryScope).sort()),
];

async function scopeOf(db, table, id) {
  const row = await db
    .selectFrom(table)
    .select('competitionId')
    .where('id', '=', id)
    .executeTakeFirst();
  return row ? competitionScope(row.competitionId) : ALL_COMPETITIONS;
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

/** The categories that a player is ranked or entered in. */
export async function byPlayer({ db, params }) {
  const own = db
    .selectFrom('rankings')
    .select('competitionId')
    .where('userId', '=', params.id)
    .union(db.selectFrom('teams').select('competitionId').where('playerId', '=', params.id));
  const rows = await db
    .selectFrom('competitions')
    .select('category')
    .where('id', 'in', own)
    .execute();
  return inCategories(rows.map(row => row.category));
}
