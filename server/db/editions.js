// Public data is divided into scopes, and each has an edition: a number that rises when it changes.
// A cached reply is good for as long as the editions of its scopes stand.
import { sql } from 'kysely';
import { inBatches } from './rows.js';

/** Every reply depends on this one. */
export const EVERYTHING = 'everything';
/** What spans competitions: their list, players, rankings and the calendar. */
export const ALL_COMPETITIONS = 'competitions';
/** The same, but for the scores of players who were already ranked. Those raise their category's scope. */
export const ALL_ENTRIES = 'entries';
export const CLUBS = 'clubs';
export const NEWS = 'news';
export const competitionScope = id => `competition ${id}`;

/** An edition keeps up with the time, so that a restored backup never gives an old number to new content. */
export function raiseEditions(db, scopes) {
  const value = Date.now();
  // In one order, so that no two transactions wait for each other.
  return inBatches([...scopes].sort(), some =>
    db
      .insertInto('editions')
      .values(some.map(scope => ({ scope, value })))
      .onConflict(on =>
        on.column('scope').doUpdateSet({
          value: sql`case when editions.value < excluded.value then excluded.value else editions.value + 1 end`,
        }),
      )
      .execute(),
  );
}

/** Gives a function that reads a scope's edition. Callers share a read only if it has not yet begun. */
export function editionReader(db) {
  const query = db
    .selectFrom('editions')
    .select('value')
    .where('scope', 'in', ['', ''])
    .orderBy('scope')
    .compile();
  const waiting = new Map();
  async function read(scope) {
    await new Promise(resolve => setImmediate(resolve));
    waiting.delete(scope);
    const { rows } = await db.executeQuery({ ...query, parameters: [EVERYTHING, scope] });
    return rows.map(row => row.value).join('.');
  }
  return scope => waiting.get(scope) ?? waiting.set(scope, read(scope)).get(scope);
}

/** One edition for several scopes, which rises whenever any of theirs does. */
export async function jointEdition(db, scopes) {
  const { sum } = await db
    .selectFrom('editions')
    .select(sql`cast(sum(value) as text)`.as('sum'))
    .where('scope', 'in', [EVERYTHING, ...scopes])
    .executeTakeFirst();
  return sum;
}
