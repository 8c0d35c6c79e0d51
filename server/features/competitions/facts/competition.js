import { completeStage, stageFormat } from '@pelota/rules/competition/stages';
import { completeTable } from '@pelota/rules/competition/tableRules';
import { holdRow, newId } from '../../../db/rows.js';
import { found } from '../../../http/errors.js';

export const toCompetition = row => ({
  ...row,
  format: JSON.parse(row.format),
  table: completeTable(JSON.parse(row.table)),
  ranking: JSON.parse(row.ranking),
  finished: Boolean(row.finished),
  delegatesReport: Boolean(row.delegatesReport),
});

export const getCompetition = async (db, id) =>
  toCompetition(
    found(
      await db.selectFrom('competitions').selectAll().where('id', '=', id).executeTakeFirst(),
      'competition',
    ),
  );

/**
 * The competition, held until the transaction ends. Whatever changes its teams, matches or reports
 * takes this first, and so sees all that went before.
 */
export const lockCompetition = async (db, id) =>
  toCompetition(found(await holdRow(db, 'competitions', id), 'competition'));

/** A stage as rules/competition/stages.js describes it, with its `calendar` and the `lot` and `seedCount` of any draw. */
export const toStage = ({ id, name, kind, plan }) =>
  completeStage({ ...JSON.parse(plan), id, name, kind });

/** The one stage of a competition that is not a cup and has no other: a league of all its teams. */
export const leagueStage = () =>
  completeStage({ id: newId(), name: null, kind: 'groups', legs: null });

export const selectStages = (db, competitionId) =>
  db.selectFrom('stages').where('competitionId', '=', competitionId).orderBy('position');

/** The format that a match of this `competition` is played in. */
export async function formatOfMatch(db, { stageId }, competition) {
  const stage = await db
    .selectFrom('stages')
    .select('plan')
    .where('id', '=', stageId)
    .executeTakeFirst();
  return stageFormat(competition.format, stage && JSON.parse(stage.plan));
}

/** The same for a match among a competition's facts. */
export const formatAmong = ({ competition, stages }, { stageId }) =>
  stageFormat(
    competition.format,
    stages.find(({ id }) => id === stageId),
  );

/** In one order, so that no two transactions wait for each other. */
export async function lockCompetitions(db, ids) {
  for (const id of [...new Set(ids)].sort()) await lockCompetition(db, id);
}
