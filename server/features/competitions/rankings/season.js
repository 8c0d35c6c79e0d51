// A season ranking is summed when it is read, so that a signing costs the same however many
// competitions there are. Each server keeps the sums, and reads again only the competitions whose
// edition has risen in the database: so it is never stale, whichever server took the signing.
import { latestIn, placeRows, seasonRow } from '@pelota/rules/ranking/seasonRanking';
import { compareNames } from '@pelota/rules/text/names';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { EVERYTHING, competitionScope } from '../../../db/editions.js';
import { among, inBatches } from '../../../db/rows.js';
import { labelKey } from '../../base/labels/labels.js';

const KEPT_ROWS = 60000;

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
    ])
    .where(among('competitionId', competitionIds));

class RunningSum {
  /** In order of place. */
  rows = [];
  byPlayer = new Map();
  /** By competition: the `edition` that was read, and its `userIds`. */
  #read = new Map();
  #queue = Promise.resolve();

  /** Comes up to these `editions`, by competition. Calls take turns, so many at once read a change once. */
  catchUp(db, editions) {
    const run = () => this.#update(db, editions);
    return (this.#queue = this.#queue.then(run, run));
  }

  async #update(db, editions) {
    const stale = new Set();
    for (const [id, edition] of editions)
      if (this.#read.get(id)?.edition !== edition) stale.add(id);
    const fresh = [];
    await inBatches([...stale], async some =>
      fresh.push(await selectPlayerRows(db, some).execute()),
    );
    for (const id of this.#read.keys()) if (!editions.has(id)) stale.add(id);
    if (stale.size) this.#replace(stale, fresh.flat(), editions);
  }

  #replace(stale, fresh, editions) {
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
      this.#read.get(id)?.userIds.forEach(sourcesOf);
      if (editions.has(id)) this.#read.set(id, { edition: editions.get(id), userIds: [] });
      else this.#read.delete(id);
    }
    for (const source of fresh) {
      sourcesOf(source.id).push(source);
      this.#read.get(source.competitionId).userIds.push(source.id);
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

const sumsByDatabase = new WeakMap();

function sumsOf(db) {
  if (!sumsByDatabase.has(db))
    sumsByDatabase.set(
      db,
      new LRUCache({ maxSize: KEPT_ROWS, sizeCalculation: ({ sum }) => sum.rows.length + 50 }),
    );
  return sumsByDatabase.get(db);
}

const selectRanked = db => db.selectFrom('competitions').where('ranked', '=', 1);

/** Maps each competition of a ranking to its edition. */
async function editionsIn(db, { season, category, discipline, gender }) {
  const ofSeason = selectRanked(db).where(
    'season',
    '=',
    season ?? selectRanked(db).select(eb => eb.fn.max('season').as('season')),
  );
  const spellings = await ofSeason.select(['category', 'discipline']).distinct().execute();
  const isSpelt = (facet, wanted) =>
    among(
      facet,
      [...new Set(spellings.map(each => each[facet]))].filter(
        label => !wanted || labelKey(label) === labelKey(wanted),
      ),
    );
  const editionOf = scope => sql`coalesce((select value from editions where scope = ${scope}), 0)`;
  const rows = await ofSeason
    .select([
      'id',
      sql`${editionOf(EVERYTHING)} || '.' || ${editionOf(sql`${competitionScope('')} || competitions.id`)}`.as(
        'edition',
      ),
    ])
    .where(isSpelt('category', category))
    .where(isSpelt('discipline', discipline))
    .where(eb => eb.and({ gender }))
    .execute();
  return new Map(rows.map(({ id, edition }) => [id, edition]));
}

/** The ranking of a season, by default the latest. Its rows are shared and change: copy what is kept past an `await`. */
export async function seasonRanking(db, scope) {
  const editions = await editionsIn(db, scope);
  const { season, category = '', discipline = '', gender } = scope;
  const key = JSON.stringify([season, labelKey(category), labelKey(discipline), gender]);
  const sums = sumsOf(db);
  if (!sums.has(key)) sums.set(key, { sum: new RunningSum() });
  const { sum } = sums.get(key);
  await sum.catchUp(db, editions);
  // A new entry, so that it is weighed again.
  sums.set(key, { sum });
  return sum;
}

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
