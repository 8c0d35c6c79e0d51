// The tables that are published, from a competition's facts and what `deriveCompetition` gave.
import { roundsOf } from '../rounds.js';
import { FORM_LENGTH, buildTable, withMovement } from '../table.js';
import { finishesOf, progressOf } from './finishes.js';
import { sanctionsOf } from './sanctions.js';

/** A test of a result: that it is not of the round that a stage of groups is in. */
function isEarlierIn(stage, matches, { sides, results }) {
  const counting = matches.filter(
    ({ id, stageId }) =>
      stageId === stage.id && !sides.get(id).calledOff && !sides.get(id).annulled,
  );
  const rounds = roundsOf(
    counting.map(({ id, round, scheduledAt }) => ({
      round,
      scheduledAt,
      ending: results.get(id)?.ending,
    })),
  );
  const current = rounds.find(each => each.current)?.round;
  return result => result.round !== current;
}

const groupRows = ({ groups }, isEarlier) =>
  groups.flatMap(({ rows, results, tableOf }, index) =>
    withMovement(rows, tableOf(results.filter(isEarlier))).map(row => ({
      ...row,
      group: index + 1,
    })),
  );

/** `overall` has every team. With several stages, `byStage` has the rows of each, with its `stageId`. */
export function teamTables({ table, teams, matches, rulings = [] }, derived) {
  const { stages, counted, results, finishes } = derived;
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
  const places = finishesOf(stages, (stage, level, teamId) =>
    stage.groups ? level : stage.tableLevel(teamId),
  );
  const byFinish = teamId => -(places.get(teamId) ?? places.size + 1);

  function rowsOf(stage) {
    if (stage.groups) return groupRows(stage, isEarlierIn(stage, matches, derived));
    const ofStage = all => all.filter(each => each.stageId === stage.id);
    const played = new Set(ofStage(matches).map(match => results.get(match.id)));
    return byReach(
      teams.filter(team => stage.levels.has(team.id)),
      stage.tableLevel,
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
    return {
      overall: byReach(teams, byFinish, rulings, counted).map(row => ({
        ...row,
        place: Math.max(row.place, -byFinish(row.id)),
      })),
      byStage: [],
    };
  const outside = teams.filter(team => !finishes.has(team.id));
  return {
    overall: [...rowsOf(stages[0]), ...byReach(outside, byFinish, [], []).map(placedByFinish)],
    byStage: [],
  };
}

/** The best finish of the teams that each player has played for. One that withdrew from a group gives none. */
function playerFinishes({ stages, counted, finishes }) {
  const rows = stages.flatMap(({ groups = [] }) => groups.flatMap(group => group.rows));
  const withdrawn = new Set(rows.filter(row => row.withdrawn).map(row => row.id));
  const best = new Map();
  for (const { teamId, userId } of counted.flatMap(result => result.players))
    if (!withdrawn.has(teamId))
      best.set(userId, Math.min(finishes.get(teamId), best.get(userId) ?? Infinity));
  return best;
}

/** Maps each player to the dates of their matches, or of those that they won, in order. */
function datesPlayed(matches, { results }, { won = false } = {}) {
  const dates = new Map();
  for (const { id, scheduledAt } of matches.filter(match => results.get(match.id)?.counts))
    for (const { userId, teamId } of results.get(id).players) {
      const result = results.get(id);
      if (!dates.has(userId)) dates.set(userId, []);
      if (!won || result[result.winner]?.[0] === teamId) dates.get(userId).push(scheduledAt);
    }
  for (const own of dates.values()) own.sort();
  return dates;
}

/**
 * The table of those who played, at 2 points a win. A player of two teams has gone as far as the
 * further. A row also has its `finish`, the `formDates` of the results in its form, its
 * `winDates`, and when the competition was `finishedAt`.
 */
export function playerTable({ matches }, derived, nameOf) {
  const { stages, counted } = derived;
  const reached = progressOf(stages, (stage, _, teamId) =>
    stage.groups ? 0 : stage.tableLevel(teamId),
  );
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
  const [finishes, dates] = [playerFinishes(derived), datesPlayed(matches, derived)];
  const winDates = datesPlayed(matches, derived, { won: true });
  const lastAt = [...dates.values()]
    .map(own => own.at(-1))
    .sort()
    .at(-1);
  const rows = tableOf(counted).map(row => ({
    ...row,
    finish: finishes.get(row.id) ?? null,
    formDates: dates.get(row.id).slice(-FORM_LENGTH).join(' '),
    winDates: winDates.get(row.id).join(' '),
    finishedAt: derived.finished ? lastAt : null,
  }));
  return stages.length === 1 && stages[0].groups
    ? withMovement(rows, tableOf(counted.filter(isEarlierIn(stages[0], matches, derived))))
    : rows;
}

/** The teams that can still win: they have a match to play, other than for third place, or may yet take a place in a later stage. */
export function teamsStillIn({ stages: all, finished }) {
  const stages = all.filter(stage => stage.forTitle);
  return new Set(
    stages.flatMap(({ playing, seats, qualified = [] }, index) => [
      ...playing,
      ...(index === stages.length - 1 && !finished ? qualified : []),
      ...seats.flat().flatMap(seat => seat.contenders),
    ]),
  );
}
