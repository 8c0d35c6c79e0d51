// What the federation holds that a plan depends on.
import { fold } from '@pelota/rules/text/names';
import { CLUBS, competitionScope, jointEdition } from '../../../db/editions.js';
import { among, inBatches } from '../../../db/rows.js';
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

/** Whatever changes a competition, its teams or their rosters raises this, and so does a change of the clubs. */
const editionOf = (db, ids) => jointEdition(db, [CLUBS, ...ids.map(competitionScope)]);

/** Within a transaction, the competitions are locked before their teams are read. */
export async function loadKnown(call, rows) {
  const { db, query, today } = call;
  const season = query.competitionId
    ? (await getCompetition(db, query.competitionId)).season
    : (query.season ?? Number(today.slice(0, 4)));
  const ids = await competitionIdsFor(call, season, rows);
  if (db.isTransaction) for (const id of ids) await lockCompetition(db, id);
  const edition = await editionOf(db, ids);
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
    edition,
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

const standingOf = ({ fullName, roles, validationStatus }) =>
  `${validationStatus} ${roles} ${fullName}`;

/** Locks the competitions that are `known`, and says whether they and the people who were found are still as they were read. */
export async function lockIfCurrent(db, { competitions, edition, people }) {
  const ids = competitions.map(({ id }) => id).sort();
  for (const id of ids) await lockCompetition(db, id);
  if ((await editionOf(db, ids)) !== edition) return false;
  const unchecked = new Map(
    [...people.values()].flat().map(person => [person.userId, standingOf(person)]),
  );
  await inBatches([...unchecked.keys()], async some => {
    const users = await db
      .selectFrom('users')
      .select(['id', 'fullName', 'roles', 'validationStatus'])
      .where('id', 'in', some)
      .execute();
    for (const user of users)
      if (unchecked.get(user.id) === standingOf(user)) unchecked.delete(user.id);
  });
  return !unchecked.size;
}
