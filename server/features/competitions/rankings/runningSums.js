// What spans competitions is summed when it is read, so that a signing costs the same however many
// there are. Each server keeps its sums, and reads again only the competitions whose edition has
// risen in the database: so a sum is never stale, whichever server took the signing.
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { competitionScope } from '../../../db/editions.js';
import { among, inBatches } from '../../../db/rows.js';
import { labelKey } from '../../base/labels/labels.js';

/** Rows and matches, over all of a server's sums. */
const KEPT_ROWS = 120000;

export const selectRanked = db => db.selectFrom('competitions').where('ranked', '=', 1);

/** Maps the ranked competitions of a scope, in which any facet may be left open, to their editions. */
async function editionsIn(db, { season, category, discipline, gender }) {
  const ofSeason = selectRanked(db).where(eb => eb.and({ season }));
  const spellings = await ofSeason.select(['category', 'discipline']).distinct().execute();
  const isSpelt = (facet, wanted) =>
    among(
      facet,
      [...new Set(spellings.map(each => each[facet]))].filter(
        label => !wanted || labelKey(label) === labelKey(wanted),
      ),
    );
  const scope = sql`${competitionScope('')} || competitions.id`;
  const edition = sql`coalesce((select value from editions where scope = ${scope}), 0)`;
  const rows = await ofSeason
    .select(['id', edition.as('edition')])
    .where(isSpelt('category', category))
    .where(isSpelt('discipline', discipline))
    .where(eb => eb.and({ gender }))
    .execute();
  return new Map(rows.map(row => [row.id, row.edition]));
}

async function catchUp(db, { sum, read }, editions) {
  const stale = [...editions.keys()].filter(id => read.get(id) !== editions.get(id));
  const fresh = [];
  await inBatches(stale, async some => fresh.push(await sum.load(db, some)));
  const gone = [...read.keys()].filter(id => !editions.has(id));
  if (stale.length + gone.length) sum.replace(new Set([...stale, ...gone]), fresh.flat());
  for (const id of stale) read.set(id, editions.get(id));
  for (const id of gone) read.delete(id);
}

const sumsByDatabase = new WeakMap();

/**
 * The one `Sum` of a scope, brought up to date. It has a `size`, can `load(db, competitionIds)` rows, and
 * can `replace(competitionIds, rows)` all that it had of some competitions. It is shared and
 * changes: copy what is kept past an `await`.
 */
export async function runningSum(db, Sum, scope) {
  const editions = await editionsIn(db, scope);
  const { season, category = '', discipline = '', gender } = scope;
  const key = JSON.stringify([Sum.name, season, labelKey(category), labelKey(discipline), gender]);
  if (!sumsByDatabase.has(db))
    sumsByDatabase.set(
      db,
      new LRUCache({
        maxSize: KEPT_ROWS,
        sizeCalculation: ({ kept }) => Math.min(kept.sum.size + 50, KEPT_ROWS / 2),
      }),
    );
  const sums = sumsByDatabase.get(db);
  if (!sums.has(key))
    sums.set(key, { kept: { sum: new Sum(), read: new Map(), queue: Promise.resolve() } });
  const { kept } = sums.get(key);
  // Calls take turns, so that many at once read a change once.
  const run = () => catchUp(db, kept, editions);
  await (kept.queue = kept.queue.then(run, run));
  // A new entry, so that it is weighed again.
  sums.set(key, { kept });
  return kept.sum;
}
