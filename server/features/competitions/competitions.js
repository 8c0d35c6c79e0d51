import { formatErrors } from '@pelota/rules/formats';
import { holdRow, newId, pageOf } from '../../db/rows.js';
import { assertValid, found } from '../../http/errors.js';
import { adoptLabel } from './labels.js';

const toCompetition = row => ({ ...row, format: JSON.parse(row.format) });

export const getCompetition = async (db, id) =>
  toCompetition(
    found(
      await db.selectFrom('competitions').selectAll().where('id', '=', id).executeTakeFirst(),
      'competition',
    ),
  );

/**
 * The competition, held until the transaction ends. Whatever changes its teams, matches or reports
 * takes this first, and so sees all that went before.
 */
export const lockCompetition = async (db, id) =>
  toCompetition(found(await holdRow(db, 'competitions', id), 'competition'));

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
      matches(eb).as('matchCount'),
      matches(eb).innerJoin('results', 'results.matchId', 'matches.id').as('reportedCount'),
    ]);
}

export const describeCompetition = async (db, id) =>
  toCompetition(
    found(await selectWithProgress(db).where('id', '=', id).executeTakeFirst(), 'competition'),
  );

export function listCompetitions(db, { kind, season, cursor }) {
  const query = selectWithProgress(db)
    .$if(Boolean(kind), q => q.where('kind', '=', kind))
    .$if(Boolean(season), q => q.where('season', '=', season))
    .orderBy('season', 'desc')
    .orderBy('name')
    .orderBy('id');
  return pageOf(query, cursor, toCompetition);
}

export async function competitionRow(db, { name, kind, season, category, format }) {
  assertValid(formatErrors(format));
  const discipline = await adoptLabel(db, 'discipline', format.discipline);
  return {
    name,
    kind,
    season,
    category: await adoptLabel(db, 'category', category),
    discipline,
    format: JSON.stringify({ ...format, discipline }),
  };
}

export async function createCompetition(db, competition) {
  const id = newId();
  await db
    .insertInto('competitions')
    .values({ id, ...(await competitionRow(db, competition)) })
    .execute();
  return describeCompetition(db, id);
}
