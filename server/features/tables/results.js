import { whoPlayed } from '@pelota/rules/reportContent';
import { countedResult } from '@pelota/rules/results';
import { insertAll } from '../../db/rows.js';

/** Removes a match's result, and with it who played. */
export const removeResult = (db, matchId) =>
  db.deleteFrom('results').where('matchId', '=', matchId).execute();

/** Stores what a signed report's content counts for, in place of the match's earlier result. */
export async function storeResult(db, match, content, format) {
  const matchId = match.id;
  await removeResult(db, matchId);
  const sets = JSON.stringify(content.sets.map(({ home, away }) => ({ home, away })));
  await db
    .insertInto('results')
    .values({ matchId, ending: content.ending, sets, ...countedResult(content, format) })
    .execute();
  await insertAll(
    db,
    'appearances',
    whoPlayed(content, match).map(player => ({
      ...player,
      matchId,
      started: Number(player.started),
    })),
  );
}
