import { isDeepStrictEqual } from 'node:util';
import { matchTitle } from '@pelota/rules/matches';
import { conflict } from '../../http/errors.js';
import { getMatch } from '../matches/matches.js';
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
    const inPlay = await db
      .selectFrom('matches')
      .select('id')
      .where('competitionId', '=', id)
      .where('underway', '=', 1)
      .limit(1)
      .executeTakeFirst();
    if (inPlay)
      throw conflict(
        'format_fixed',
        `The format cannot change while ${matchTitle(await getMatch(db, inPlay.id))} is in progress.`,
      );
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
