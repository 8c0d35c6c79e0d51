// How far a team has gone in its competition. Its row in the overall standings cannot say: there,
// all the teams that are still in share first place, and points are summed over every stage.
import { selectStages } from '../../competitions/facts/competition.js';
import { honourOf, titleStagesIn } from './honours.js';

/** The team's row in each stage that it is in, in order. A lone stage's is the overall one. */
async function rowsOf(db, stages, standing) {
  const rows =
    stages.length === 1
      ? [{ ...standing, stageId: stages[0].id }]
      : await db
          .selectFrom('stageStandings')
          .selectAll()
          .where(
            'stageId',
            'in',
            stages.map(stage => stage.id),
          )
          .where('teamId', '=', standing.teamId)
          .execute();
  return stages.flatMap(stage =>
    rows.filter(row => row.stageId === stage.id).map(row => ({ ...row, stage })),
  );
}

function roundLostIn({ rounds, name }, teamId) {
  const tie = rounds.flat().findLast(({ home, away }) => [home, away].includes(teamId));
  return tie && tie.onward !== teamId ? { roundKey: tie.round, stageKey: name } : null;
}

/**
 * `table` is its place in the latest league or group that it has played in. `state` is 'champion',
 * 'runner_up', 'withdrawn', 'finished', 'in', 'out' (of a knockout, in the round `outIn`), 'unplayed'
 * for a competition that ended without it, or null where the table says all there is.
 */
export async function runOf(db, competition, standing) {
  const bare = state => ({ state, table: null, outIn: null });
  if (!standing?.finish) return bare(competition.finished ? 'unplayed' : null);
  const { teamId } = standing;
  const titleStages = await titleStagesIn(db, [competition.id]);
  const honour = honourOf(teamId, competition.championId, titleStages.at(-1));
  if (standing.withdrawn && honour !== 'champion') return bare('withdrawn');

  const stages = await selectStages(db, competition.id)
    .select(['id', 'name', 'kind', 'groupCount'])
    .execute();
  const rows = await rowsOf(db, stages, standing);
  const inTable = rows.findLast(({ stage, played }) => stage.kind === 'groups' && played > 0);
  const table = inTable && {
    place: inTable.place,
    points: inTable.points,
    group: inTable.stage.groupCount > 1 ? inTable.group : null,
    stage: stages.length > 1 ? inTable.stage : null,
  };
  const run = state => ({ ...bare(state), table: table ?? null });
  if (honour) return run(honour);

  if (competition.finished) {
    if (stages.length === 1 && stages[0].kind === 'groups') return run(table ? null : 'unplayed');
    // A first place that is not the title is shared, or is one group's.
    return run(table && standing.place === 1 ? null : 'finished');
  }
  const furthest = titleStages.findLast(({ id }) => rows.some(row => row.stageId === id));
  if (standing.stillIn)
    return run(standing.played && furthest?.id !== inTable?.stageId ? 'in' : null);
  return furthest?.rounds ? { ...run('out'), outIn: roundLostIn(furthest, teamId) } : run(null);
}
