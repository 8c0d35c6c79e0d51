import { isDeepStrictEqual } from 'node:util';
import { isEnteredByHand, stageFormat } from '@pelota/rules/competition/stages';
import { completeTable, tableErrors } from '@pelota/rules/competition/tableRules';
import { formatErrors } from '@pelota/rules/match/formats';
import { completeRanking } from '@pelota/rules/ranking/seasonRanking';
import { assertValid } from '../../../http/errors.js';
import { registerLabel } from '../../base/labels/labels.js';
import { notify } from '../../base/notifications/notify.js';
import { changeCompetition, insertCompetition, removeCompetition } from '../facts/change.js';
import { deleteMatches } from '../matches/changes.js';
import { assertFormatFree, stageFormatErrors } from '../stages/formats.js';
import { delegateIdsOf, membersOfTeams } from '../teams/rosters.js';
import { describeCompetition } from './competitions.js';

/** The fields, checked, with the known spellings of their category and discipline. */
async function checkedFields(db, { category, format, gender = 'open', ...fields }) {
  assertValid(formatErrors(format));
  return {
    ...fields,
    gender,
    table: completeTable(fields.table),
    ranking: completeRanking(fields.ranking, fields.division),
    category: await registerLabel(db, 'category', category),
    format: { ...format, discipline: await registerLabel(db, 'discipline', format.discipline) },
  };
}

/** Refuses table points that make no sense, unless they are the `former` ones and made none before. */
function assertTable(edited, former, stages = []) {
  const errorsOf = ({ table, format }) =>
    tableErrors(table, [format, ...stages.map(stage => stageFormat(format, stage))]);
  const isKept = isDeepStrictEqual(edited.table.points, former?.table.points);
  const known = isKept ? errorsOf(former) : {};
  assertValid(
    Object.fromEntries(Object.entries(errorsOf(edited)).filter(([field]) => !known[field])),
  );
}

/** A copy names the competition that is its `source`. */
export async function createCompetition(call, { finished, ...fields }, source) {
  const competition = await checkedFields(call.db, fields);
  assertTable(competition, source);
  return editCompetition(call, await insertCompetition(call.db, competition), { finished });
}

async function announceTable(call, { competition, teams, matches, hasResult }, table) {
  const isKept = key => isDeepStrictEqual(table[key], competition.table[key]);
  if (Object.keys(table).every(isKept) || !matches.some(({ id }) => hasResult(id))) return;
  const members = await membersOfTeams(
    call.db,
    teams.map(({ id }) => id),
  );
  await notify(
    call,
    members.map(({ userId }) => userId),
    {
      kind: 'federation',
      key: ['points', 'tiebreaks'].every(isKept) ? 'table.moves' : 'table.changed',
      values: { name: competition.name },
      route: `/competitions/${competition.id}`,
    },
  );
}

async function announceReporters(call, { competition, teams }, delegatesReport) {
  await notify(
    call,
    await delegateIdsOf(
      call.db,
      teams.map(({ id }) => id),
    ),
    {
      kind: 'federation',
      key: delegatesReport ? 'competition.delegatesReport' : 'competition.officialsReport',
      values: { name: competition.name },
      route: '/my-matches',
    },
  );
}

export async function editCompetition(call, id, { finished, ...changes }) {
  await changeCompetition(call, id, async facts => {
    // Points that are the division's own follow it.
    const { ranking, division, ...stored } = facts.competition;
    const isUsual = ranking.win === completeRanking({}, division).win;
    const edited = await checkedFields(call.db, {
      ...{ ...stored, division },
      ranking: isUsual ? { places: ranking.places } : ranking,
      ...changes,
    });
    if (!isDeepStrictEqual(edited.format, facts.competition.format))
      await assertFormatFree(call.db, facts);
    for (const stage of facts.stages) assertValid(stageFormatErrors(edited.format, stage));
    assertTable(edited, facts.competition, facts.stages);
    await announceTable(call, facts, edited.table);
    if (edited.delegatesReport !== facts.competition.delegatesReport)
      await announceReporters(call, facts, edited.delegatesReport);
    facts.competition = edited;
    for (const stage of facts.stages.filter(isEnteredByHand))
      stage.closed = finished ?? stage.closed;
  });
  return describeCompetition(call.db, id);
}

export const deleteCompetition = (call, id) =>
  removeCompetition(call, id, async facts => {
    await deleteMatches(call.db, facts, () => true);
    Object.assign(facts, { teams: [], stages: [] });
  });
