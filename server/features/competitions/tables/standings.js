import { wholeList } from '../../../db/rows.js';
import { found } from '../../../http/errors.js';
import { getCompetition, selectStages } from '../facts/competition.js';

/** Rows of `standings` or `stageStandings`, in order, with their teams' names. */
export const selectRows = (db, table) =>
  db
    .selectFrom(table)
    .innerJoin('teams', 'teams.id', `${table}.teamId`)
    .selectAll(table)
    .select(['name', 'playerId'])
    .orderBy('position');

/** One stage's rows and ties or, with no `stageId`, every team. A lone stage's rows are stored only as the latter. */
export async function readStandings(db, competitionId, stageId) {
  await getCompetition(db, competitionId);
  const stages = await selectStages(db, competitionId).select(['id', 'kind', 'derived']).execute();
  const lone = stages.length === 1 ? stages[0] : undefined;
  const stage = stageId
    ? found(
        stages.find(({ id }) => id === stageId),
        'stage',
      )
    : lone;
  const rows =
    stage && !lone
      ? selectRows(db, 'stageStandings').where('stageId', '=', stageId)
      : selectRows(db, 'standings')
          .where('standings.competitionId', '=', competitionId)
          .$if(Boolean(stageId) || stage?.kind === 'groups', q =>
            q.where('finish', 'is not', null),
          );
  const { ties = [], best = [] } = stage ? JSON.parse(stage.derived) : {};
  return { ...wholeList(await rows.execute()), ties, best };
}
