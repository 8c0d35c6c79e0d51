import { latestIn, placeRows, seasonRow } from '@pelota/rules/ranking/seasonRanking';
import { compareNames } from '@pelota/rules/text/names';
import { among } from '../../../db/rows.js';
import { runningSum, selectRanked } from './runningSums.js';

/** Players' rows in these competitions. */
export const selectPlayerRows = (db, competitionIds) =>
  db
    .selectFrom('rankings')
    .innerJoin('users', 'users.id', 'rankings.userId')
    .innerJoin('competitions', 'competitions.id', 'rankings.competitionId')
    .selectAll('rankings')
    .select([
      'users.id',
      'fullName as name',
      'users.nameKey',
      'users.sortKey',
      'competitions.name as competitionName',
      'discipline',
    ])
    .where(among('competitionId', competitionIds));

class SeasonSum {
  /** In order of place. */
  rows = [];
  byPlayer = new Map();
  #userIdsIn = new Map();

  get size() {
    return this.rows.length;
  }

  load = (db, competitionIds) => selectPlayerRows(db, competitionIds).execute();

  replace(stale, fresh) {
    const touched = new Map();
    const sourcesOf = userId => {
      if (!touched.has(userId))
        touched.set(
          userId,
          (this.byPlayer.get(userId)?.sources ?? []).filter(each => !stale.has(each.competitionId)),
        );
      return touched.get(userId);
    };
    for (const id of stale) {
      this.#userIdsIn.get(id)?.forEach(sourcesOf);
      this.#userIdsIn.set(id, []);
    }
    for (const source of fresh) {
      sourcesOf(source.id).push(source);
      this.#userIdsIn.get(source.competitionId).push(source.id);
    }

    const summed = [];
    for (const [userId, sources] of touched) {
      const former = this.byPlayer.get(userId);
      if (former) former.place = 0;
      this.byPlayer.delete(userId);
      if (sources.length) summed.push(seasonRow(sources));
    }
    for (const row of summed) this.byPlayer.set(row.id, row);
    this.rows = placeRows(this.rows.filter(row => row.place).concat(summed));
  }
}

/** The last season in which anyone has played a ranked match. */
async function latestSeason(db) {
  const row = await selectRanked(db)
    .select('season')
    .where(eb =>
      eb.exists(
        eb
          .selectFrom('rankings')
          .select('userId')
          .whereRef('competitionId', '=', 'competitions.id'),
      ),
    )
    .orderBy('season', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.season ?? 0;
}

/** The ranking of a season, by default the latest. Its rows are shared and change: copy what is kept past an `await`. */
export const seasonRanking = async (db, { season, ...scope }) =>
  runningSum(db, SeasonSum, { ...scope, season: season ?? (await latestSeason(db)) });

const worth = source => source.winPoints + source.placePoints;

/** A row of any ranking as it is published, with its largest source first. */
export const published = row =>
  Object.assign(
    { userId: row.id, movement: null },
    row.totals,
    row,
    row.sources && latestIn(row.sources),
    {
      sources: (row.sources ?? []).toSorted(
        (a, b) => worth(b) - worth(a) || compareNames(a.competitionName, b.competitionName),
      ),
    },
  );
