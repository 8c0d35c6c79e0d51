// What the federation holds that a plan depends on.
import { fold } from '@pelota/rules/text/names';
import { among } from '../../../db/rows.js';
import {
  getCompetition,
  lockCompetition,
  toCompetition,
} from '../../competitions/facts/competition.js';
import { loadEntries } from '../../competitions/teams/review.js';
import { allClubs } from '../../people/clubs/clubs.js';
import { findPeople } from './people.js';

/** The ids of the competitions that a file is for, in the order in which they are locked. */
async function competitionIdsFor({ db, query }, season, rows) {
  if (query.competitionId) return [query.competitionId];
  const named = new Set([...new Set(rows.map(row => row.cells.Competition))].map(fold));
  const all = await db
    .selectFrom('competitions')
    .select(['id', 'name'])
    .where('season', '=', season)
    .execute();
  return all.flatMap(({ id, name }) => (named.has(fold(name)) ? id : [])).sort();
}

/** Within a transaction, the competitions are locked before their teams are read. */
export async function loadKnown(call, rows) {
  const { db, query, today } = call;
  const season = query.competitionId
    ? (await getCompetition(db, query.competitionId)).season
    : (query.season ?? Number(today.slice(0, 4)));
  const ids = await competitionIdsFor(call, season, rows);
  if (db.isTransaction) for (const id of ids) await lockCompetition(db, id);
  const competitions = await db
    .selectFrom('competitions')
    .selectAll()
    .select(eb =>
      eb
        .exists(
          eb
            .selectFrom('stages')
            .select('stages.id')
            .whereRef('competitionId', '=', 'competitions.id'),
        )
        .as('hasStages'),
    )
    .where(among('id', ids))
    .orderBy('id')
    .execute();
  return {
    season,
    competitions: competitions.map(toCompetition),
    clubs: await allClubs(db),
    teams: await loadEntries(db, ids),
    people: await findPeople(
      call,
      rows.flatMap(row => row.listed.map(({ cell }) => cell)),
    ),
  };
}
