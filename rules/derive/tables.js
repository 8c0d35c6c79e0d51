// The tables that are published, from a competition's facts and what `deriveCompetition` gave.
import { buildTable, withMovement } from '../table.js';
import { sanctionsOf } from './sanctions.js';

const groupRows = ({ groups }) =>
  groups.flatMap(({ rows }, index) => rows.map(row => ({ ...row, group: index + 1 })));

/** `overall` has every team. With several stages, `byStage` has the rows of each, with its `stageId`. */
export function teamTables(
  { table, teams, matches, rulings = [] },
  { stages, counted, results, finishes },
) {
  const byReach = (some, reachOf, own, played) =>
    buildTable(
      some.map(({ id, name }) => ({
        id,
        name,
        reached: reachOf(id),
        deducted: sanctionsOf(id, own).deducted,
      })),
      played,
      table,
    ).map(row => ({ ...row, ...sanctionsOf(row.id, own), group: null }));
  const byFinish = teamId => -(finishes.get(teamId) ?? finishes.size + 1);

  function rowsOf(stage) {
    if (stage.groups) return groupRows(stage);
    const ofStage = all => all.filter(each => each.stageId === stage.id);
    const played = new Set(ofStage(matches).map(match => results.get(match.id)));
    return byReach(
      teams.filter(team => stage.levels.has(team.id)),
      teamId => stage.levels.get(teamId),
      ofStage(rulings),
      counted.filter(result => played.has(result)),
    );
  }
  const placedByFinish = row => ({ ...row, place: -byFinish(row.id), tiebreak: null, ties: [] });

  if (stages.length > 1) {
    return {
      overall: byReach(teams, byFinish, rulings, counted).map(placedByFinish),
      byStage: stages.flatMap(stage => rowsOf(stage).map(row => ({ ...row, stageId: stage.id }))),
    };
  }
  if (!stages[0]?.groups)
    return { overall: byReach(teams, byFinish, rulings, counted), byStage: [] };
  const outside = teams.filter(team => !finishes.has(team.id));
  return {
    overall: [...rowsOf(stages[0]), ...byReach(outside, byFinish, [], []).map(placedByFinish)],
    byStage: [],
  };
}

/** The table of those who played, at 2 points a win. A player of two teams has gone as far as the further. */
export function playerTable({ stages, counted, reached }, nameOf) {
  function tableOf(results) {
    const players = new Map();
    const credited = results.map(result => {
      const [home, away] = [[], []];
      for (const { teamId, userId } of result.players) {
        (teamId === result.home[0] ? home : away).push(userId);
        const furthest = Math.max(players.get(userId)?.reached ?? 0, reached.get(teamId));
        players.set(userId, { id: userId, name: nameOf(userId), reached: furthest });
      }
      return { ...result, home, away };
    });
    return buildTable([...players.values()], credited);
  }
  const rows = tableOf(counted);
  return stages.length === 1 && stages[0].groups
    ? withMovement(rows, tableOf(counted.filter(result => result.round !== stages[0].currentRound)))
    : rows;
}
