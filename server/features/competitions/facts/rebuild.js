import { transact } from '../../../transact.js';
import { changeCompetition } from './change.js';

function describe({ table, key }, { before, after }) {
  const name = [
    table,
    ...key.filter(column => column !== 'competitionId').map(column => (after ?? before)[column]),
  ].join(' ');
  if (!before || !after) return `${name}: ${after ? 'added' : 'removed'}`;
  const changed = Object.keys(after).filter(column => before[column] !== after[column]);
  return `${name}: ${changed.map(column => `${column} was ${before[column]}, is ${after[column]}`).join('; ')}`;
}

/** Derives every competition again from its facts, which is a change of nothing. Gives a line for each difference. */
export async function rebuildAll(
  { db, settings, now = new Date().toISOString() },
  { onlyOutdated = false } = {},
) {
  const competitions = db
    .selectFrom('competitions')
    .select(['id', 'name'])
    .$if(onlyOutdated, q => q.where('outdated', '=', 1));
  const lines = [];
  for (const { id, name } of await competitions.execute()) {
    const tables = await transact({ db, settings, now }, call => changeCompetition(call, id));
    for (const table of Object.values(tables))
      lines.push(table.changes.map(change => `${name}: ${describe(table, change)}`));
  }
  return lines.flat();
}
