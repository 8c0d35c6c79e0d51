import { compareText, sortKey } from '@pelota/rules/text/names';
import { PAGE_SIZE, among } from '../../../db/rows.js';
import { found } from '../../../http/errors.js';
import { toCompetition } from '../facts/competition.js';

function selectWithProgress(db) {
  const matches = eb =>
    eb
      .selectFrom('matches')
      .select(eb.fn.countAll().as('count'))
      .whereRef('matches.competitionId', '=', 'competitions.id')
      .where('calledOff', '=', 0);
  return db
    .selectFrom('competitions')
    .selectAll()
    .select(eb => [
      eb
        .selectFrom('teams')
        .select(eb.fn.countAll().as('count'))
        .whereRef('teams.competitionId', '=', 'competitions.id')
        .as('teamCount'),
      eb
        .selectFrom('teams')
        .select('name')
        .whereRef('teams.id', '=', 'competitions.championId')
        .as('championName'),
      eb
        .selectFrom('stages')
        .select(eb.fn.countAll().as('count'))
        .whereRef('stages.competitionId', '=', 'competitions.id')
        .as('stageCount'),
      matches(eb).as('matchCount'),
      matches(eb).innerJoin('results', 'results.matchId', 'matches.id').as('reportedCount'),
    ]);
}

export const describeCompetition = async (db, id) =>
  toCompetition(
    found(await selectWithProgress(db).where('id', '=', id).executeTakeFirst(), 'competition'),
  );

/** Sorted here, as no database orders names by our rule. Only the page's own progress is counted. */
export async function listCompetitions(db, { kind, season, cursor = 0 }) {
  const all = await db
    .selectFrom('competitions')
    .select(['id', 'name', 'season', 'division'])
    .where(eb => eb.and({ kind, season }))
    .execute();
  const end = Number(cursor) + PAGE_SIZE;
  const ids = all
    .map(row => ({ ...row, key: sortKey(row.name) }))
    .sort(
      (a, b) =>
        b.season - a.season ||
        (a.division ?? 10) - (b.division ?? 10) ||
        compareText(a.key, b.key) ||
        compareText(a.id, b.id),
    )
    .slice(Number(cursor), end)
    .map(row => row.id);
  const rows = await selectWithProgress(db).where(among('id', ids)).execute();
  return {
    items: rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)).map(toCompetition),
    next: end < all.length ? String(end) : null,
  };
}
