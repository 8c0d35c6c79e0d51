// The one way to change a competition. No other file writes any of the tables in rows.js.
import { deriveCompetition } from '@pelota/rules/derive/competition';
import { matchTitle, teamsChanged } from '@pelota/rules/matches';
import { roundTitle } from '@pelota/rules/stageText';
import { compareText } from '@pelota/rules/text';
import { ALL_COMPETITIONS, competitionScope } from '../../../db/editions.js';
import { newId } from '../../../db/rows.js';
import { rowChanges } from '../../../db/rowSet.js';
import { conflict } from '../../../http/errors.js';
import { leagueStage, lockCompetition, toStage } from './competition.js';
import { loadNames, loadSignedResults, loadStored } from './load.js';
import { toMatch } from './match.js';
import { TABLES, competitionRecord, recordsOf } from './rows.js';

const byId = rows => new Map(rows.map(row => [row.id, row]));

/** Gives a function that adds to a match's row the names and the state that it has among these rows. */
function matchDescriber({ competitions: [competition], teams, stages, results }) {
  const [teamOf, stageOf] = [teams, stages].map(byId);
  const resultOf = new Map(results.map(result => [result.matchId, result]));
  return row =>
    row &&
    toMatch({
      ...row,
      ...resultOf.get(row.id),
      competitionName: competition.name,
      stageName: stageOf.get(row.stageId)?.name,
      groupCount: stageOf.get(row.stageId)?.groupCount,
      homeName: teamOf.get(row.homeTeamId)?.name,
      awayName: teamOf.get(row.awayTeamId)?.name,
    });
}

function refuseContradictions({ contradicted: [matchId] }, stored) {
  if (!matchId) return;
  const match = matchDescriber(stored)(stored.matches.find(({ id }) => id === matchId));
  throw conflict(
    'later_match_played',
    `This changes who went on, but a later match (${roundTitle(match)}) already has a result: ${matchTitle(match)}. Staff must withdraw that result first.`,
    { matchId },
  );
}

/** Gives each match its derived sides. A venue that staff chose stays, and one that came from the home side follows it. */
function seatTeams(facts, { sides }, stored) {
  const [teams, formerTeams, formerMatches] = [facts.teams, stored.teams, stored.matches].map(byId);
  for (const match of facts.matches) {
    const before = formerMatches.get(match.id) ?? {};
    Object.assign(match, sides.get(match.id), { competitionId: facts.competition.id });
    if (
      match.homeTeamId !== before.homeTeamId &&
      match.venue === (formerTeams.get(before.homeTeamId)?.venue ?? '')
    )
      match.venue = teams.get(match.homeTeamId)?.venue ?? '';
    if (teamsChanged(before, match)) Object.assign(match, { underway: 0, adjourned: 0 });
  }
}

/**
 * Locks a competition, applies a change, derives all that follows, and then refuses it or stores it.
 *
 * `change(facts)` edits the `competition` and its `teams`, `stages` and `matches` in place, and may
 * sign reports; `hasResult(matchId)` says how things stood. The event 'matchesChanged' then lists
 * each match that differs, as `{before, after}`. Gives each table's changes: see `rowChanges`.
 */
export async function changeCompetition(call, id, change = () => {}) {
  const { db } = call;
  const locked = await lockCompetition(db, id);
  const stored = {
    competitions: [TABLES.competitions.toRow(locked)],
    ...(await loadStored(db, id)),
  };
  const withResult = new Set(stored.results.map(result => result.matchId));
  const facts = {
    competition: locked,
    teams: stored.teams.map(team => ({ ...team })),
    stages: stored.stages.map(toStage),
    matches: stored.matches.map(match => ({ ...match })),
    hasResult: matchId => withResult.has(matchId),
  };
  await change(facts);

  const { kind, format, table } = facts.competition;
  if (!facts.stages.length && kind !== 'cup') facts.stages.push(leagueStage());
  facts.teams.sort((a, b) => compareText(a.id, b.id));
  Object.assign(facts, { format, table, signedResults: await loadSignedResults(db, id) });
  const derived = deriveCompetition(facts);
  refuseContradictions(derived, stored);
  seatTeams(facts, derived, stored);

  const records = recordsOf(facts, derived, await loadNames(db, derived.counted));
  const [rows, tables] = [{}, {}];
  for (const [name, { key, toRow }] of Object.entries(TABLES)) {
    rows[name] = records[name].map(toRow);
    tables[name] = rowChanges(name, key, stored[name], rows[name]);
    await tables[name].save(db);
  }
  // Before anything is deleted, so that listeners can still find who was to come to a match.
  const [was, is] = [stored, rows].map(matchDescriber);
  await call.emit(
    'matchesChanged',
    tables.matches.changes.map(({ before, after }) => ({ before: was(before), after: is(after) })),
  );
  for (const each of Object.values(tables).reverse()) await each.prune(db);
  call.publish(competitionScope(id), ALL_COMPETITIONS);
  return tables;
}

/** Gives the id of a new competition, which its first change then derives. */
export async function insertCompetition(db, competition) {
  const row = TABLES.competitions.toRow(competitionRecord({ ...competition, id: newId() }));
  await db.insertInto('competitions').values(row).execute();
  return row.id;
}

/** Deletes a competition that `empty(facts)` has left with no teams and no matches. */
export async function removeCompetition(call, id, empty) {
  await changeCompetition(call, id, empty);
  await call.db.deleteFrom('stages').where('competitionId', '=', id).execute();
  await call.db.deleteFrom('competitions').where('id', '=', id).execute();
}
