import { TOTALS } from '@pelota/rules/table';
import { inBatches, insertAll } from '../../db/rows.js';

const COLUMNS = ['place', ...TOTALS, 'form', 'tiebreak', 'movement'];
const ID_COLUMNS = { standings: 'teamId', rankings: 'userId' };

/** Makes the stored `standings` and `rankings` equal these, writing only the rows that differ. */
export async function storeTables(db, competitionId, tables) {
  for (const [table, idColumn] of Object.entries(ID_COLUMNS)) {
    const stored = await db
      .selectFrom(table)
      .selectAll()
      .where('competitionId', '=', competitionId)
      .execute();
    const outdated = new Map(stored.map(row => [row[idColumn], row]));
    const fresh = [];
    tables[table].forEach((row, position) => {
      const kept = outdated.get(row.id);
      if (kept?.position === position && COLUMNS.every(column => kept[column] === row[column]))
        outdated.delete(row.id);
      else
        fresh.push({
          competitionId,
          [idColumn]: row.id,
          position,
          ...Object.fromEntries(COLUMNS.map(column => [column, row[column]])),
        });
    });
    await inBatches([...outdated.keys()], ids =>
      db
        .deleteFrom(table)
        .where('competitionId', '=', competitionId)
        .where(idColumn, 'in', ids)
        .execute(),
    );
    await insertAll(db, table, fresh);
  }
}
