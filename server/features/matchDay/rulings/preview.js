import { hash } from 'node:crypto';
import { stageTitle } from '@pelota/rules/competition/stageText';
import { teamIdsOf, teamsChanged } from '@pelota/rules/match/matches';
import { playHasBegun } from '@pelota/rules/match/state';
import { compareText } from '@pelota/rules/text/names';
import { rowChanges } from '../../../db/rowSet.js';
import { tryChange } from '../../competitions/facts/change.js';
import { formatAmong, getCompetition, toStage } from '../../competitions/facts/competition.js';
import { loadDrafts } from '../../competitions/facts/load.js';
import { byId, matchDescriber } from '../../competitions/facts/match.js';
import { TABLES } from '../../competitions/facts/rows.js';

const SHOWN = ['place', 'played', 'points', 'withdrawn'];

function changedRows(stored, rows) {
  const [teams, stages] = [rows.teams, rows.stages].map(byId);
  const table = rows.stages.length > 1 ? 'stageStandings' : 'standings';
  return rowChanges(table, TABLES[table].key, stored[table], rows[table])
    .changes.map(({ before = null, after = null }) => ({ ...(after ?? before), before, after }))
    .filter(
      ({ group, before, after }) =>
        group && SHOWN.some(column => before?.[column] !== after?.[column]),
    )
    .map(row => {
      const stage = stages.get(row.stageId) ?? rows.stages[0];
      return {
        ...row,
        name: teams.get(row.teamId).name,
        stageName: stageTitle(stage),
        group: stage.groupCount > 1 ? row.group : null,
      };
    });
}

const outline = match =>
  JSON.stringify([
    teamIdsOf(match),
    match.calledOff,
    match.annulled,
    match.ending,
    match.winner,
    match.sets,
  ]);

function changedMatches(stored, rows) {
  const [was, is] = [stored, rows].map(matchDescriber);
  const former = byId(stored.matches);

  return rows.matches
    .map(match => ({ before: was(former.get(match.id)), after: is(match) }))
    .filter(({ before, after }) => outline(before) !== outline(after))
    .sort((a, b) => compareText(a.after.scheduledAt, b.after.scheduledAt));
}

/** Gives each changed match the unsigned score, as `inPlay`, that the change would set aside. */
async function withScoresInPlay(db, competition, stages, matches) {
  const drafts = await loadDrafts(db, competition.id);
  return matches.map(({ before, after }) => {
    const draft = drafts.get(before.id);
    const wasOpen = !before.ending && !before.annulled;
    const isSetAside = after.ending || after.calledOff || teamsChanged(before, after);
    const inPlay =
      wasOpen && isSetAside && playHasBegun(draft, formatAmong({ competition, stages }, before))
        ? draft
        : null;
    return { before, after, inPlay };
  });
}

/** What a change would do to the tables, the matches and the title. Nothing is stored. */
export async function previewChange(call, competitionId, change) {
  const { stored, rows } = await tryChange(call, competitionId, change);
  const [{ championId }] = rows.competitions;
  const isNew = championId !== stored.competitions[0].championId;
  const effects = {
    rows: changedRows(stored, rows),
    matches: await withScoresInPlay(
      call.db,
      await getCompetition(call.db, competitionId),
      stored.stages.map(toStage),
      changedMatches(stored, rows),
    ),
    champion: isNew ? { name: byId(rows.teams).get(championId)?.name ?? null } : null,
  };
  const shown = [
    effects.rows.map(({ teamId, after }) => [teamId, SHOWN.map(column => after?.[column])]).sort(),
    // Only whether there is a score in play: every rally changes the score itself.
    effects.matches.map(({ after, inPlay }) => [outline(after), Boolean(inPlay)]).sort(),
  ];
  return { ...effects, digest: hash('sha256', JSON.stringify(shown), 'base64url') };
}
