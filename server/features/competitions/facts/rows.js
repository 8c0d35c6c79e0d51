// A competition's facts and what was derived from them, as the rows of each table.
import { playerTable, teamTables, teamsStillIn } from '@pelota/rules/competition/derive/tables';
import { TOTALS } from '@pelota/rules/competition/table';
import { isRanked, seasonPointsOf } from '@pelota/rules/ranking/seasonRanking';
import { compareText } from '@pelota/rules/text/names';
import { rowOf } from '../../../db/rowSet.js';

const FIGURES = ['position', 'place', ...TOTALS, 'form', 'tiebreak', 'movement'];
const STANDING = [...FIGURES, 'group', 'finish', 'stillIn', 'deducted', 'withdrawn'];

const table = (key, columns) => ({ key, toRow: rowOf([...key, ...columns]) });

/** Parents come before their children. */
export const TABLES = {
  competitions: table(
    ['id'],
    [
      ...['name', 'kind', 'season', 'category', 'discipline', 'format', 'table'],
      ...[
        'gender',
        'ranking',
        'ranked',
        'finished',
        'championId',
        'outdated',
        'delegatesReport',
        'division',
      ],
    ],
  ),
  teams: table(['id'], ['competitionId', 'clubId', 'name', 'withheldName', 'venue', 'playerId']),
  stages: table(
    ['id'],
    [
      ...['competitionId', 'position', 'name', 'kind', 'plan'],
      ...['groupCount', 'finished', 'heldUp', 'derived'],
    ],
  ),
  matches: table(
    ['id'],
    [
      ...[
        'competitionId',
        'stageId',
        'round',
        'bracketSlot',
        'groupNumber',
        'homeSeat',
        'awaySeat',
      ],
      ...['leg', 'legs', 'orderInLeg', 'nameInTie'],
      ...['homeTeamId', 'awayTeamId', 'homeSource', 'awaySource', 'scheduledAt', 'venue', 'turns'],
      ...['venueKey', 'turnMinutes'],
      ...['homeHeldFor', 'awayHeldFor', 'replacedIds'],
      ...[
        'postponed',
        'state',
        'stoppedScore',
        'calledOff',
        'rulingId',
        'annulled',
        'reportWaived',
      ],
    ],
  ),
  results: table(
    ['matchId'],
    ['ending', 'winner', 'sets', 'homeSets', 'awaySets', 'homePoints', 'awayPoints'],
  ),
  appearances: table(['matchId', 'userId'], ['teamId', 'started']),
  standings: table(['competitionId', 'teamId'], STANDING),
  stageStandings: table(['stageId', 'teamId'], STANDING),
  rankings: table(
    ['competitionId', 'userId'],
    [
      ...FIGURES,
      'finish',
      'winPoints',
      'placePoints',
      'clubId',
      'formDates',
      'winDates',
      'finishedAt',
    ],
  ),
};

export const competitionRecord = (competition, { finished = false, champion } = {}) => ({
  ...competition,
  discipline: competition.format.discipline,
  ranked: isRanked(competition.ranking),
  delegatesReport: Boolean(competition.delegatesReport),
  finished,
  championId: champion,
  outdated: 0,
});

/** For each place of which later stages take only the best, how its holders rank. */
function bestOf({ id, rankedIn }, stages) {
  const places = stages
    .flatMap(stage => stage.seats.flat())
    .flatMap(({ entrant }) => (entrant?.stageId === id && entrant.rank ? entrant.place : []));
  return places.length
    ? [...new Set(places)].sort((a, b) => a - b).map(place => ({ place, teams: rankedIn(place) }))
    : undefined;
}

function stageRecord(
  { id, name, kind, ...plan },
  { seats, groups, rounds, thirdPlace, finished, champion, forTitle, levelTies = [] },
  rows,
  best,
) {
  const withoutMatches = groups?.flatMap(group => group.withoutMatches) ?? [];
  return {
    id,
    name,
    kind,
    finished,
    plan: Object.fromEntries(Object.entries(plan).sort(([a], [b]) => compareText(a, b))),
    groupCount: groups?.length ?? 0,
    heldUp:
      seats.flat().some(seat => seat.heldUp) ||
      levelTies.length > 0 ||
      Boolean(groups?.some(group => group.heldUp?.why === 'unmatched')),
    derived: {
      seats: seats.map(own =>
        own.map(({ teamId, source, heldUp }) => ({ teamId, source, heldUp })),
      ),
      ties: [...new Set(rows.flatMap(row => row.ties))],
      best,
      forTitle,
      levelTies,
      rounds,
      thirdPlace,
      champion,
      withoutMatches: withoutMatches.length ? withoutMatches : undefined,
    },
  };
}

/** The records of each of TABLES. `people` are as `loadPlayers` gives them. */
export function recordsOf(facts, derived, people) {
  const competitionId = facts.competition.id;
  const { overall, byStage } = teamTables(facts, derived);
  const stillIn = teamsStillIn(derived);
  const listed = records =>
    records.map((record, position) => ({ ...record, competitionId, position }));
  const standing = row => ({
    ...row,
    teamId: row.id,
    finish: derived.finishes.get(row.id),
    stillIn: stillIn.has(row.id),
  });
  const rowsIn = ({ id }) =>
    facts.stages.length > 1 ? byStage.filter(row => row.stageId === id) : overall;
  const results = [...derived.results];
  return {
    competitions: [competitionRecord(facts.competition, derived)],
    teams: listed(facts.teams),
    stages: listed(
      facts.stages.map((stage, index) =>
        stageRecord(
          stage,
          derived.stages[index],
          rowsIn(stage),
          bestOf(derived.stages[index], derived.stages),
        ),
      ),
    ),
    matches: facts.matches,
    results: results.map(([matchId, result]) => ({
      ...result,
      matchId,
      sets: result.sets.map(({ home, away }) => ({ home, away })),
    })),
    appearances: results.flatMap(([matchId, { counts, players }]) =>
      counts ? players.map(player => ({ ...player, matchId })) : [],
    ),
    standings: listed(overall.map(standing)),
    stageStandings: listed(byStage.map(standing)),
    rankings: listed(
      playerTable(facts, derived, userId => people.get(userId).fullName).map(row => ({
        ...row,
        ...seasonPointsOf(row, facts.competition.ranking, derived.finished),
        userId: row.id,
        clubId: people.get(row.id).clubId,
        finish: derived.finished ? row.finish : null,
      })),
    ),
  };
}
