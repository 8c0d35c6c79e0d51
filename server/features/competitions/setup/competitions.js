import { pageOf } from '../../../db/rows.js';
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

export function listCompetitions(db, { kind, season, cursor }) {
  const query = selectWithProgress(db)
    .$if(Boolean(kind), q => q.where('kind', '=', kind))
    .$if(Boolean(season), q => q.where('season', '=', season))
    .orderBy('season', 'desc')
    .orderBy('name')
    .orderBy('id');
  return pageOf(query, cursor, toCompetition);
}
