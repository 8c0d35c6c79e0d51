import { createHash } from 'node:crypto';
import { t } from '@pelota/rules/language';
import { assertNotStale } from '../../../http/staleCheck.js';
import { storeTeams } from '../../competitions/teams/entries.js';
import { holdRegister } from '../../people/accounts/users.js';
import { loggedNames } from '../imports/api.js';
import { loadKnown, lockIfCurrent } from './known.js';
import { groupBy, rosterKey } from './matching.js';
import { planImport } from './plan.js';
import { describePlan } from './preview.js';
import { readTeamFile } from './teamFile.js';

const withOutcome = (rows, ...outcomes) => rows.filter(row => outcomes.includes(row.outcome));
const changesIn = plan => withOutcome(plan, 'new', 'changed');

/** Stands for all that a plan would store, and all that it would replace. */
function digestOf(plan) {
  const stateOf = team => team && [team.name, team.clubId, team.venue, rosterKey(team.members)];
  const changes = changesIn(plan).map(({ competition, team, before }) => [
    competition.id,
    before?.id,
    stateOf(before),
    stateOf(team),
  ]);
  return createHash('sha256').update(JSON.stringify(changes)).digest('hex');
}

async function planFile(call, file) {
  const known = await loadKnown(call, file.rows);
  const plan = await planImport(call, file.rows, known);
  const items = await describePlan(call, plan, known);
  return { file, plan, items, known, digest: digestOf(plan) };
}

/** The slow part of an import, which is done before its transaction so that it holds up no other call. */
export const prepareImport = async call => planFile(call, await readTeamFile(call));

/** The prepared import, or a new one if someone has changed what it rests on. The register is locked before the competitions, as in an erasure. */
async function lockedImport(call, prepared) {
  await holdRegister(call.db);
  return (await lockIfCurrent(call.db, prepared.known)) ? prepared : planFile(call, prepared.file);
}

/** If someone has stored the same file meanwhile, there is nothing left that the preview did not show. */
const asPreviewed = ({ plan, digest }, { query }) =>
  changesIn(plan).length
    ? {
        field: 'digest',
        was: query.digest,
        is: digest,
        message: () =>
          t(
            'Teams or members have changed since the preview, so nothing was imported. Preview the file again.',
          ),
      }
    : null;

async function store(call, prepared) {
  const current = await lockedImport(call, prepared);
  await assertNotStale({ lock: () => current, compare: [asPreviewed] }, call);
  const teamsIn = (rows, outcome) => withOutcome(rows, outcome).map(row => row.team);
  await storeTeams(
    call,
    [...groupBy(changesIn(current.plan), row => row.competition.id)].map(
      ([competitionId, rows]) => ({
        competitionId,
        added: teamsIn(rows, 'new'),
        changed: teamsIn(rows, 'changed'),
      }),
    ),
  );
  return current;
}

export async function importTeams(call, prepared) {
  const { preview = false } = call.query;
  const { file, items, digest } =
    preview || !changesIn(prepared.plan).length ? prepared : await store(call, prepared);
  return {
    preview,
    digest,
    added: withOutcome(items, 'new').length,
    updated: withOutcome(items, 'changed').length,
    known: withOutcome(items, 'known', 'repeated').length,
    ignoredColumns: file.ignoredColumns,
    ignoredSheets: file.ignoredSheets,
    items: preview
      ? items.map(row => (row.outcome === 'known' || row.was ? row : { ...row, id: null }))
      : items,
    next: null,
  };
}

/** What the staff log keeps of an import: its competitions and the counts. It names nobody. */
export const importSubject = ({ items, added, updated, known }) => ({
  name: loggedNames([...new Set(items.map(row => row.competitionName))]),
  added,
  updated,
  known,
});
