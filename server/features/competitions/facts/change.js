// The one way to change a competition. No other file writes any of the tables in rows.js.
import { deriveCompetition } from '@pelota/rules/competition/derive/competition';
import { matchState } from '@pelota/rules/match/state';
import { compareText } from '@pelota/rules/text/names';
import { ALL_COMPETITIONS, ALL_ENTRIES, competitionScope } from '../../../db/editions.js';
import { inBatches, newId } from '../../../db/rows.js';
import { rowChanges } from '../../../db/rowSet.js';
import { yearIn } from '../../../services/calendar.js';
import { formatAmong, leagueStage, lockCompetition, toStage } from './competition.js';
import { guard } from './guards.js';
import {
  loadDrafts,
  loadDraftSides,
  loadPlayers,
  loadRulings,
  loadSignedResults,
  loadStored,
} from './load.js';
import { matchDescriber } from './match.js';
import { TABLES, competitionRecord, recordsOf } from './rows.js';
import { categoryScope } from './scopes.js';
import { seatTeams } from './seating.js';
import { timeMatches } from './timing.js';

function deriveStates(facts, { results }) {
  for (const match of facts.matches) {
    const [ending, draft] = [results.get(match.id)?.ending, facts.drafts.get(match.id)];
    const { annulled, postponed, stoppedScore } = match;
    match.state = matchState(
      { ending, annulled, postponed, stoppedScore },
      draft,
      draft && formatAmong(facts, match),
    );
  }
}

/**
 * Locks a competition, applies a change and derives all that follows, or refuses it. Nothing is
 * stored. Gives the rows of each table as they are `stored`, and the `rows` that they would be.
 *
 * `change(facts)` edits the `competition` and its `teams`, `stages`, `matches` and `rulings` in place,
 * and may sign reports. `hasResult(matchId)` and each match's `state` say how things stood, and
 * `drafts` maps a match's id to the content of its unsigned report.
 */
export async function tryChange(call, id, change) {
  const { db, now, settings } = call;
  const competition = await lockCompetition(db, id);
  const stored = {
    competitions: [TABLES.competitions.toRow(competition)],
    ...(await loadStored(db, id)),
  };
  const withResult = new Set(stored.results.map(result => result.matchId));
  const facts = {
    competition,
    teams: stored.teams.map(team => ({ ...team })),
    stages: stored.stages.map(toStage),
    matches: stored.matches.map(match => ({ ...match })),
    rulings: await loadRulings(db, id),
    drafts: await loadDrafts(db, id),
    hasResult: matchId => withResult.has(matchId),
  };
  await change(facts);

  const { kind, format, table } = facts.competition;
  if (!facts.stages.length && kind !== 'cup') facts.stages.push(leagueStage());
  facts.teams.sort((a, b) => compareText(a.id, b.id));
  Object.assign(facts, {
    format,
    table,
    signedResults: await loadSignedResults(db, id),
    draftSides: await loadDraftSides(db, id, stored.matches, facts.drafts),
  });
  const derived = deriveCompetition(facts);
  guard(facts, derived, stored);
  seatTeams(facts, derived, stored);
  await timeMatches(call, facts, stored);
  deriveStates(facts, derived);

  const [{ finished, season }] = stored.competitions;
  const isHistory = finished || season < yearIn(settings.timeZone, now);
  const players = await loadPlayers(db, derived.counted, isHistory ? stored.rankings : []);
  const records = recordsOf(facts, derived, players);
  const rows = Object.entries(TABLES).map(([name, { toRow }]) => [name, records[name].map(toRow)]);
  return { stored, rows: Object.fromEntries(rows) };
}

/** Whether a change touched matches or results, and neither the competition, its teams nor who is ranked. */
const isOnlyScoring = ({ competitions, teams, matches, results, rankings }) =>
  matches.changes.length + results.changes.length > 0 &&
  competitions.changes.length + teams.changes.length === 0 &&
  rankings.changes.every(({ before, after }) => before && after);

/**
 * The same, stored and published. The event 'matchesChanged' lists each match that differs, as
 * `{before, after}`, and 'teamsChanged' each team. 'competitionChanged' lists the matches again at the end, for listeners that make a
 * further change. Gives each table's changes: see `rowChanges`.
 */
export async function changeCompetition(call, id, change = () => {}) {
  const { db } = call;
  const { stored, rows } = await tryChange(call, id, change);
  const tables = {};
  for (const [name, { key }] of Object.entries(TABLES)) {
    tables[name] = rowChanges(name, key, stored[name], rows[name]);
    await tables[name].save(db);
  }
  // Before anything is deleted, so that listeners can still find who was to come to a match.
  const [was, is] = [stored, rows].map(matchDescriber);
  const changes = tables.matches.changes.map(({ before, after }) => ({
    before: was(before),
    after: is(after),
  }));
  await call.emit('matchesChanged', changes);
  await call.emit('teamsChanged', tables.teams.changes);
  for (const each of Object.values(tables).reverse()) await each.prune(db);
  await call.emit('competitionChanged', changes);
  call.publish(
    competitionScope(id),
    ALL_COMPETITIONS,
    categoryScope(rows.competitions[0].category),
  );
  if (!isOnlyScoring(tables)) call.publish(ALL_ENTRIES);
  return tables;
}

/**
 * Postpones matches that have not begun, of any competitions, which the caller has locked. Nothing
 * but their own state follows from that, so no competition is derived again.
 */
export async function postponeMatches(call, matches) {
  const postponed = { postponed: 1, state: matchState({ postponed: 1 }) };
  await inBatches(
    matches.map(match => match.id),
    ids => call.db.updateTable('matches').set(postponed).where('id', 'in', ids).execute(),
  );
  const changes = matches.map(before => ({ before, after: { ...before, ...postponed } }));
  await call.emit('matchesChanged', changes);
  call.publish(
    ...matches.map(match => competitionScope(match.competitionId)),
    ALL_COMPETITIONS,
    ALL_ENTRIES,
  );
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
