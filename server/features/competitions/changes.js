import { isDeepStrictEqual } from 'node:util';
import { conflict } from '../../http/errors.js';
import { deleteMatches } from '../scheduling/changes.js';
import { competitionRow, describeCompetition, lockCompetition } from './competitions.js';

export async function changeCompetition(db, id, changes) {
  const before = await lockCompetition(db, id);
  const row = await competitionRow(db, { ...before, ...changes });
  if (!isDeepStrictEqual(JSON.parse(row.format), before.format)) {
    const signed = await db
      .selectFrom('matches')
      .innerJoin('signedReports', 'signedReports.matchId', 'matches.id')
      .select('id')
      .where('competitionId', '=', id)
      .limit(1)
      .executeTakeFirst();
    if (signed) throw conflict('format_fixed', 'The format cannot change once a report is signed.');
  }
  await db.updateTable('competitions').set(row).where('id', '=', id).execute();
  return describeCompetition(db, id);
}

export async function deleteCompetition(db, id) {
  await lockCompetition(db, id);
  await deleteMatches(db, eb => eb('competitionId', '=', id));
  await db.deleteFrom('teams').where('competitionId', '=', id).execute();
  await db.deleteFrom('competitions').where('id', '=', id).execute();
}
