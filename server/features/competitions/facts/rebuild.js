import { transact } from '../../../transact.js';
import { changeCompetition } from './change.js';

// not-a-message: tables and columns, for whoever runs the server.
function describe({ table, key }, { before, after }) {
  const name = [
    table,
    ...key.filter(column => column !== 'competitionId').map(column => (after ?? before)[column]),
  ].join(' ');
  if (!before || !after) return `${name}: ${after ? 'added' : 'removed'}`;
  const changed = Object.keys(after).filter(column => before[column] !== after[column]);
  return `${name}: ${changed.map(column => `${column} was ${before[column]}, is ${after[column]}`).join('; ')}`;
}

/** A competition that was right is not published, so that what the servers have cached stays good. */
async function rebuildOne(call, { id, name }) {
  const scopes = [];
  const tables = await changeCompetition(
    { ...call, publish: (...some) => scopes.push(...some) },
    id,
  );
  const lines = Object.values(tables).flatMap(table =>
    // not-a-message: for whoever runs the server.
    table.changes.map(change => `${name}: ${describe(table, change)}`),
  );
  if (lines.length) call.publish(...scopes);
  return lines;
}

function skipDeleted(error) {
  if (error.statusCode !== 404) throw error;
  return [];
}

/** Derives every competition again from its facts, which is a change of nothing. Gives a line for each difference. */
export async function rebuildAll(
  { db, settings, now = new Date().toISOString() },
  { onlyOutdated = false, afterEach } = {},
) {
  const competitions = db
    .selectFrom('competitions')
    .select(['id', 'name'])
    .$if(onlyOutdated, q => q.where('outdated', '=', 1));
  const lines = [];
  for (const competition of await competitions.execute()) {
    const rebuilding = transact({ db, settings, now }, call => rebuildOne(call, competition));
    lines.push(await rebuilding.catch(skipDeleted));
    await afterEach?.();
  }
  return lines.flat();
}
