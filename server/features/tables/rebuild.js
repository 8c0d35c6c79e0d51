import { raiseRevision } from '../../db/revision.js';
import { lockCompetition } from '../competitions/competitions.js';
import { refreshCompetition } from './refresh.js';
import { storeResult } from './results.js';

const matchIdsOf = (db, competitionId) =>
  db.selectFrom('matches').select('id').where('competitionId', '=', competitionId);

/** Every derived row of a competition, by a name such as "standings TEAM". */
async function derivedRows(db, competitionId) {
  const ofMatches = table =>
    db.selectFrom(table).selectAll().where('matchId', 'in', matchIdsOf(db, competitionId));
  const ofCompetition = table =>
    db.selectFrom(table).selectAll().where('competitionId', '=', competitionId);
  const tables = {
    results: ofMatches,
    appearances: ofMatches,
    standings: ofCompetition,
    rankings: ofCompetition,
    matches: ofCompetition,
  };
  const rows = new Map();
  for (const [table, select] of Object.entries(tables)) {
    for (const row of await select(table).execute()) {
      rows.set(
        [table, row.id, row.matchId, row.userId ?? row.teamId].filter(Boolean).join(' '),
        row,
      );
    }
  }
  return rows;
}

function* differences(before, after) {
  for (const name of before.keys()) if (!after.has(name)) yield `${name}: removed`;
  for (const [name, row] of after) {
    const old = before.get(name);
    const changed = Object.keys(row).filter(column => old?.[column] !== row[column]);
    if (!old) yield `${name}: added`;
    else if (changed.length)
      yield `${name}: ${changed.map(column => `${column} was ${old[column]}, is ${row[column]}`).join('; ')}`;
  }
}

async function rebuildCompetition(db, id, now) {
  const competition = await lockCompetition(db, id);
  const before = await derivedRows(db, id);

  await db.deleteFrom('results').where('matchId', 'in', matchIdsOf(db, id)).execute();
  const signed = await db
    .selectFrom('signedReports')
    .select(['matchId', 'content', 'homeTeamId', 'awayTeamId'])
    .where('stands', '=', 1)
    .where('matchId', 'in', matchIdsOf(db, id))
    .execute();
  for (const { matchId, content, ...sides } of signed) {
    await db.updateTable('matches').set(sides).where('id', '=', matchId).execute();
    await storeResult(db, { id: matchId, ...sides }, JSON.parse(content), competition.format);
  }
  await refreshCompetition({ db, now, publish() {} }, competition);
  await db.updateTable('competitions').set({ outdated: 0 }).where('id', '=', id).execute();
  await raiseRevision(db);
  return [...differences(before, await derivedRows(db, id))].map(
    line => `${competition.name}: ${line}`,
  );
}

/** Derives every stored table again from the signed reports. Gives a line for each difference. */
export async function rebuildAll(
  database,
  { now = new Date().toISOString(), onlyOutdated = false } = {},
) {
  const found = [];
  const competitions = database
    .selectFrom('competitions')
    .select('id')
    .$if(onlyOutdated, q => q.where('outdated', '=', 1));
  for (const { id } of await competitions.execute()) {
    found.push(await database.transaction().execute(db => rebuildCompetition(db, id, now)));
  }
  return found.flat();
}
